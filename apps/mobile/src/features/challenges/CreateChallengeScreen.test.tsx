import type {
  ChallengeDetail,
  ChallengePreview,
  CoachProfile,
  MatchDetail,
  TeamProfile,
} from "@amical/api-client";
import { screen } from "@testing-library/react-native";

import { buildChallenge } from "../../../tests/factories/challenges";
import { OTHER_COACH_ID } from "../../../tests/factories/coaches";
import { buildMatch, MATCH_ID } from "../../../tests/factories/matches";
import { buildCoachProfile, buildTeamProfile } from "../../../tests/factories/search";
import { buildOwnTeam, OTHER_TEAM_ID, OWN_TEAM_ID } from "../../../tests/factories/teams";
import { fillField, pressButton, renderScreen, selectOption } from "../../../tests/render";
import { mockNetworkError, mockOwnTeams, mockRoute, mockRouteError } from "../../../tests/server";
import { CreateChallengeScreen } from "./CreateChallengeScreen";

const IVRY_PARAMS = { place: "Stade Clerville, Ivry-sur-Seine", lat: "48.81", lng: "2.38" };

function mockOpponentTeams(...teams: TeamProfile[]) {
  mockRoute<CoachProfile>("get", "/coaches/:id", buildCoachProfile({ teams }));
}

function renderForm(params: Record<string, string> = {}) {
  return renderScreen(CreateChallengeScreen, { params: { coachId: OTHER_COACH_ID, ...params } });
}

async function renderRescheduleForm(params: Record<string, string> = {}) {
  const match = buildMatch();
  mockRoute<MatchDetail>("get", "/matches/:id", match);
  await renderForm({ replacedMatchId: match.id, date: match.date, time: match.time, ...params });
  await screen.findByText("FC Vincennes · U13 B");
}

/** Returns the body of the request. */
async function submitForm(buttonName = "Send the challenge") {
  const requests = mockRoute<ChallengeDetail>("post", "/challenges", buildChallenge());
  await pressButton(buttonName);
  await screen.findByText("Invitation sent");
  return requests[0]?.body;
}

beforeEach(() => {
  mockOwnTeams(buildOwnTeam());
  mockOpponentTeams(buildTeamProfile());
  mockRoute<ChallengePreview>("get", "/challenges/preview", { warnings: [] });
});

describe("teams", () => {
  it("selects the opponent of the same category by default", async () => {
    mockOpponentTeams(buildTeamProfile({ id: "u15", category: "U15" }), buildTeamProfile());
    await renderForm();

    expect(await submitForm()).toMatchObject({ fromTeamId: OWN_TEAM_ID, toTeamId: OTHER_TEAM_ID });
  });

  it("changes the opponent to the sport of the selected own team", async () => {
    mockOwnTeams(buildOwnTeam(), buildOwnTeam({ id: "own-futsal", sport: "futsal" }));
    mockOpponentTeams(buildTeamProfile(), buildTeamProfile({ id: "futsal", sport: "futsal" }));
    await renderForm();

    await pressButton(/Your team/);
    await selectOption(/Futsal/);

    expect(await submitForm()).toMatchObject({ fromTeamId: "own-futsal", toTeamId: "futsal" });
  });

  it("leads to Add team when no own team plays the opponent's sport", async () => {
    mockOpponentTeams(buildTeamProfile({ sport: "futsal" }));
    const { getPathname, getSearchParams } = await renderForm();

    await pressButton("Add team");

    expect(getPathname()).toBe("/teams/new");
    expect(getSearchParams()).toMatchObject({ sport: "futsal" });
  });

  it("explains that the opponent has no team", async () => {
    mockOpponentTeams();
    await renderForm();

    expect(await screen.findByText("Sophie has no team yet")).toBeOnTheScreen();
  });
});

describe("venue", () => {
  it("sends the opponent's ground for Their ground", async () => {
    await renderForm();

    await selectOption("Their ground");

    expect(await submitForm()).toMatchObject({
      venue: "their_ground",
      place: "Stade Léon-Bonvoisin, Vincennes",
    });
  });

  it("requires an address for Elsewhere", async () => {
    await renderForm();

    await selectOption("Elsewhere");
    await pressButton("Send the challenge");

    expect(await screen.findByRole("alert")).toHaveTextContent("Required");
  });

  it("treats a prefilled place that is not the own ground as another address", async () => {
    await renderForm({ venue: "our_ground", ...IVRY_PARAMS });

    expect(await submitForm()).toMatchObject({ venue: "other_address", lat: 48.81, lng: 2.38 });
  });

  it("keeps the opponent as the host of a prefilled place", async () => {
    await renderForm({ venue: "their_ground", toTeamId: OTHER_TEAM_ID, ...IVRY_PARAMS });

    expect(await submitForm()).toMatchObject({ venue: "their_ground", place: IVRY_PARAMS.place });
  });
});

describe("another date", () => {
  it("names the match to replace", async () => {
    await renderRescheduleForm({ date: "2099-01-01" });

    expect(await submitForm("Send the proposal")).toMatchObject({ replacedMatchId: MATCH_ID });
  });

  it("rejects a proposal that changes nothing", async () => {
    await renderRescheduleForm();

    await pressButton("Send the proposal");

    expect(await screen.findByRole("alert")).toHaveTextContent("Change the date, time or location");
  });
});

it("shows the server's warnings before sending", async () => {
  mockOpponentTeams(buildTeamProfile({ category: "U14" }));
  mockRoute<ChallengePreview>("get", "/challenges/preview", { warnings: ["category_mismatch"] });
  await renderForm();

  expect(await screen.findByText("Different category: U14")).toBeOnTheScreen();
});

it("explains a date that the server rejects", async () => {
  mockRouteError("post", "/challenges", 422, {
    code: "kickoff_too_far",
    fieldErrors: [{ field: "date", code: "kickoff_too_far", message: "", limit: 180 }],
  });
  await renderForm();

  await pressButton("Send the challenge");

  expect(await screen.findByRole("alert")).toHaveTextContent("At most 180 days ahead");
});

it("keeps the form values after a network error", async () => {
  mockNetworkError("post", "/challenges");
  await renderForm();
  await fillField("Note (optional)", "Three periods");
  await pressButton("Send the challenge");
  await screen.findByRole("alert");

  expect(await submitForm("Retry")).toMatchObject({ note: "Three periods" });
});

it("shows the not-found state for a link with a malformed date", async () => {
  await renderForm({ date: "tomorrow" });

  expect(await screen.findByText("This is no longer available")).toBeOnTheScreen();
});
