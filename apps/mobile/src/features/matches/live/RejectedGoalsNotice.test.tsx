import type { MatchDetail } from "@amical/api-client";
import { act, screen } from "@testing-library/react-native";

import { buildGoalCommand, buildLiveMatch } from "../../../../tests/factories/liveMatches";
import { MATCH_ID } from "../../../../tests/factories/matches";
import { advanceTime, pressButton, renderScreen } from "../../../../tests/render";
import { mockRoute } from "../../../../tests/server";
import { rejectLastCommand } from "../../../../tests/socket";
import { commandQueued } from "../../../store/offlineQueue/slice";
import { RejectedGoalsNotice } from "./RejectedGoalsNotice";

async function renderRejectedGoal(state: "ended" | "confirmed") {
  mockRoute<MatchDetail>("get", `/matches/${MATCH_ID}`, buildLiveMatch({ state }));
  const view = await renderScreen(RejectedGoalsNotice);
  await act(async () => view.store.dispatch(commandQueued(buildGoalCommand({ minute: 58 }))));
  await advanceTime(0);
  await rejectLastCommand(409, `match_${state}`);
  await advanceTime(1000);
  return view;
}

it("names the rejected goal", async () => {
  await renderRejectedGoal("ended");

  expect(screen.getByRole("alert")).toHaveTextContent(/58′ · ES Montreuil · #9 · Noah/);
});

it("leads to Result review when the match has ended", async () => {
  const { getPathname } = await renderRejectedGoal("ended");

  await pressButton("Review the result");

  expect(getPathname()).toBe(`/matches/${MATCH_ID}/result`);
});

it("does not lead to Result review when the result is confirmed", async () => {
  await renderRejectedGoal("confirmed");

  expect(screen.getByRole("alert")).toHaveTextContent(/The result is already confirmed/);
  expect(screen.queryByRole("button", { name: "Review the result" })).not.toBeOnTheScreen();
});

it("disappears when it is closed", async () => {
  await renderRejectedGoal("ended");

  await pressButton("Close");

  expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
});
