import type { MatchDetail } from "@amical/api-client";
import { screen } from "@testing-library/react-native";

import { LiveMatchScreen } from "../src/features/matches/live/LiveMatchScreen";
import { buildLiveMatch } from "./factories/liveMatches";
import { MATCH_ID } from "./factories/matches";
import { advanceTime, pressButton, renderScreen } from "./render";
import { mockRoute } from "./server";

export async function renderLiveMatch(fields: Partial<MatchDetail> = {}) {
  // The minute must not depend on the real duration of the first render.
  jest.useFakeTimers({ now: Date.now() });
  mockRoute<MatchDetail>("get", `/matches/${MATCH_ID}`, buildLiveMatch(fields));
  const view = await renderScreen(LiveMatchScreen, { params: { id: MATCH_ID } });
  await screen.findByRole("timer");
  await advanceTime(1000);
  return view;
}

/** Presses a button of a sheet, and waits for that sheet to close. */
export async function pressSheetButton(name: string) {
  await pressButton(name);
  await advanceTime(1000);
}

export async function addHomeGoal(scorer = "#9 · Noah") {
  await pressButton("+ Goal · ES Montreuil");
  await pressSheetButton(scorer);
}
