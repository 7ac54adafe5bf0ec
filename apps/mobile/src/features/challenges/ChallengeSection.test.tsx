import type { ChallengeCard, ChallengeDirection, PageChallengeCard } from "@amical/api-client";
import { screen, waitFor } from "@testing-library/react-native";

import { buildChallenge } from "../../../tests/factories/challenges";
import { OTHER_COACH_ID } from "../../../tests/factories/coaches";
import { pressButton, renderScreen } from "../../../tests/render";
import { buildPage, mockRoute, mockRouteError } from "../../../tests/server";
import { ChallengeSection } from "./ChallengeSection";

function mockChallenges(...challenges: ChallengeCard[]) {
  mockRoute<PageChallengeCard>("get", "/challenges", buildPage(challenges));
}

function renderSection(direction: ChallengeDirection = "received") {
  return renderScreen(() => <ChallengeSection direction={direction} />);
}

it("does not offer Accept for a sent challenge", async () => {
  mockChallenges(buildChallenge({ direction: "sent" }));
  await renderSection("sent");
  await screen.findByText("Challenge sent");

  expect(screen.queryByRole("button", { name: "Accept" })).toBeNull();
});

it("warns of a schedule conflict before the coach accepts", async () => {
  mockChallenges(buildChallenge({ warnings: ["schedule_conflict"] }));
  await renderSection();

  expect(await screen.findByText(/another match within three hours/)).toBeOnTheScreen();
});

it("opens the profile of the opponent's coach", async () => {
  mockChallenges(buildChallenge());
  const { getPathname } = await renderSection();

  await pressButton("Coach of FC Vincennes");

  expect(getPathname()).toBe(`/coaches/${OTHER_COACH_ID}`);
});

it("explains the removal of a challenge that was withdrawn before its acceptance", async () => {
  mockChallenges(buildChallenge());
  await renderSection();
  await screen.findByText("Challenge received");
  mockChallenges();
  mockRouteError("post", "/challenges/:id/accept", 409, { code: "challenge_closed" });

  await pressButton("Accept");

  await waitFor(() => expect(screen.queryByText("Challenge received")).not.toBeOnTheScreen());
  expect(screen.getByText("This challenge is no longer pending")).toBeOnTheScreen();
});
