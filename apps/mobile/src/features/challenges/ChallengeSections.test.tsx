import type { ChallengeCard, PageChallengeCard } from "@amical/api-client";
import { screen, waitFor } from "@testing-library/react-native";

import { buildChallenge } from "../../../tests/factories/challenges";
import { OTHER_COACH_ID } from "../../../tests/factories/coaches";
import { pressButton, renderScreen } from "../../../tests/render";
import { buildPage, mockRoute, mockRouteError } from "../../../tests/server";
import { ChallengeSections } from "./ChallengeSections";

function mockChallenges(...challenges: ChallengeCard[]) {
  mockRoute<PageChallengeCard>("get", "/challenges", buildPage(challenges));
}

it("groups the challenges by direction", async () => {
  mockChallenges(buildChallenge({ id: "sent", direction: "sent" }), buildChallenge());
  await renderScreen(ChallengeSections);

  const [firstHeading, secondHeading] = await screen.findAllByRole("heading");

  expect(firstHeading).toHaveTextContent("Challenge received");
  expect(secondHeading).toHaveTextContent("Challenge sent");
});

it("warns of a schedule conflict before the coach accepts", async () => {
  mockChallenges(buildChallenge({ warnings: ["schedule_conflict"] }));
  await renderScreen(ChallengeSections);

  expect(await screen.findByText(/another match within three hours/)).toBeOnTheScreen();
});

it("opens the profile of the opponent's coach", async () => {
  mockChallenges(buildChallenge());
  const { getPathname } = await renderScreen(ChallengeSections);

  await pressButton("Coach of FC Vincennes");

  expect(getPathname()).toBe(`/coaches/${OTHER_COACH_ID}`);
});

it("explains the removal of a challenge that was withdrawn before its acceptance", async () => {
  mockChallenges(buildChallenge());
  await renderScreen(ChallengeSections);
  await screen.findByText("Challenge received");
  mockChallenges();
  mockRouteError("post", "/challenges/:id/accept", 409, { code: "challenge_closed" });

  await pressButton("Accept");

  await waitFor(() => expect(screen.queryByText("Challenge received")).not.toBeOnTheScreen());
  expect(screen.getByText("This challenge is no longer pending")).toBeOnTheScreen();
});
