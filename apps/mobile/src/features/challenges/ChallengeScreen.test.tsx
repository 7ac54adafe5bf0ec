import type { ChallengeDetail, MatchDetail } from "@amical/api-client";
import { screen, waitFor } from "@testing-library/react-native";

import { buildChallenge, buildSchedule, CHALLENGE_ID } from "../../../tests/factories/challenges";
import { buildMatch, MATCH_ID } from "../../../tests/factories/matches";
import { pressButton, renderScreen, setNetworkConnected } from "../../../tests/render";
import { mockRoute } from "../../../tests/server";
import { ChallengeScreen } from "./ChallengeScreen";

async function renderChallenge(fields: Partial<ChallengeDetail> = {}) {
  mockRoute<ChallengeDetail>("get", "/challenges/:id", buildChallenge(fields));
  const view = await renderScreen(ChallengeScreen, { params: { id: CHALLENGE_ID } });
  await screen.findByText("Sophie Martin");
  return view;
}

it("opens the match after an acceptance", async () => {
  mockRoute<MatchDetail>("post", "/challenges/:id/accept", buildMatch());
  const { getPathname } = await renderChallenge();

  await pressButton("Accept");

  await waitFor(() => expect(getPathname()).toBe(`/matches/${MATCH_ID}`));
});

it("does not offer Accept to the sender", async () => {
  await renderChallenge({ direction: "sent" });

  expect(screen.queryByRole("button", { name: "Accept" })).toBeNull();
});

it.each([
  ["sent", "home", /You host/],
  ["sent", "away", /You travel/],
  ["received", "home", /You travel/],
  ["received", "away", /You host/],
] as const)("shows the viewer's side when %s with side %s", async (direction, side, expected) => {
  await renderChallenge({ direction, side });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each(["declined", "cancelled", "expired"] as const)(
  "offers a new challenge once %s",
  async (status) => {
    const { getPathname } = await renderChallenge({ status });

    await pressButton("New challenge");

    expect(getPathname()).toBe("/challenges/new");
  },
);

it("leads to the match once accepted", async () => {
  const { getPathname } = await renderChallenge({ status: "accepted", matchId: MATCH_ID });

  await pressButton("View match");

  expect(getPathname()).toBe(`/matches/${MATCH_ID}`);
});

it("shows the date that a proposal replaces", async () => {
  await renderChallenge({
    replacedMatchId: MATCH_ID,
    replacedSchedule: buildSchedule("2027-01-17"),
  });

  expect(screen.getByText("Instead of Sun 17 Jan · 11:00 · Vincennes")).toBeOnTheScreen();
});

it("disables Accept while offline", async () => {
  await renderChallenge();

  await setNetworkConnected(false);

  expect(screen.getByRole("button", { name: "Accept" })).toBeDisabled();
});
