import type { ListMatchesApiResponse, MatchDetail } from "@amical/api-client";
import { act, screen } from "@testing-library/react-native";

import { buildGoalCommand, buildLiveMatch } from "../../../../tests/factories/liveMatches";
import { buildMatch, MATCH_ID } from "../../../../tests/factories/matches";
import { advanceTime, pressButton, renderScreen } from "../../../../tests/render";
import { buildPage, mockRoute } from "../../../../tests/server";
import { commandQueued } from "../../../store/offlineQueue/slice";
import { LiveMatchBar } from "./LiveMatchBar";

async function renderBar(match: MatchDetail) {
  mockRoute<ListMatchesApiResponse>("get", "/matches", buildPage([match]));
  mockRoute<MatchDetail>("get", `/matches/${MATCH_ID}`, match);
  const view = await renderScreen(LiveMatchBar);
  await advanceTime(1000);
  return view;
}

it("leads back to the live match", async () => {
  const { getPathname } = await renderBar(buildLiveMatch());

  await pressButton(/FC Vincennes/);

  expect(getPathname()).toBe(`/matches/${MATCH_ID}/live`);
});

it("counts the pending goals", async () => {
  const { store } = await renderBar(buildLiveMatch());

  await act(async () => store.dispatch(commandQueued(buildGoalCommand())));

  expect(await screen.findByText("1 – 0")).toBeOnTheScreen();
});

it("renders nothing without a match in progress", async () => {
  await renderBar(buildMatch());

  expect(screen.queryByRole("button")).not.toBeOnTheScreen();
});
