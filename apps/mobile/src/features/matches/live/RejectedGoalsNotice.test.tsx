import type { MatchDetail } from "@amical/api-client";
import { act, screen } from "@testing-library/react-native";

import { buildGoalCommand, buildLiveMatch } from "../../../../tests/factories/liveMatches";
import { buildGoal, MATCH_ID } from "../../../../tests/factories/matches";
import { advanceTime, pressButton, renderScreen } from "../../../../tests/render";
import { mockRoute, mockRouteError } from "../../../../tests/server";
import { acceptLastCommand, rejectLastCommand } from "../../../../tests/socket";
import { commandQueued, goalRetracted } from "../../../store/offlineQueue/slice";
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

it("reports an undone goal that the end of the match made final", async () => {
  const command = buildGoalCommand();
  const match = buildLiveMatch({
    state: "ended",
    goals: [buildGoal({ clientId: command.clientId })],
  });
  mockRoute<MatchDetail>("get", `/matches/${MATCH_ID}`, match);
  mockRouteError("delete", "/goals/:id", 409, { code: "match_ended" });
  const { store } = await renderScreen(RejectedGoalsNotice);
  await act(async () => store.dispatch(commandQueued(command)));
  await act(async () => store.dispatch(goalRetracted(command.clientId)));

  await acceptLastCommand({ match });

  expect(await screen.findByRole("alert")).toHaveTextContent(/This goal was not deleted/);
});
