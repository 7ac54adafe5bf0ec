import type {
  AnnouncementDetail,
  InterestSummary,
  MatchDetail,
  PageSuggestedOpponent,
} from "@amical/api-client";
import { screen, waitFor } from "@testing-library/react-native";

import {
  ANNOUNCEMENT_ID,
  buildAnnouncement,
  buildEligibleTeam,
  buildGroundVenue,
  buildInterest,
  buildOwnAnnouncement,
  buildReceivedInterest,
  buildSuggestedOpponent,
  INTEREST_ID,
} from "../../../tests/factories/announcements";
import { OTHER_COACH_ID } from "../../../tests/factories/coaches";
import { buildMatch, MATCH_ID } from "../../../tests/factories/matches";
import { buildOwnTeam, OTHER_TEAM_ID, OWN_TEAM_ID } from "../../../tests/factories/teams";
import {
  pressButton,
  renderScreen,
  selectOption,
  setNetworkConnected,
} from "../../../tests/render";
import { buildPage, mockRoute, mockRouteError } from "../../../tests/server";
import { AnnouncementScreen } from "./AnnouncementScreen";

const ANNOUNCEMENT_PATH = `/announcements/${ANNOUNCEMENT_ID}`;
const INTEREST_PATH = `/interests/${INTEREST_ID}`;

async function renderAnnouncement(announcement: AnnouncementDetail) {
  mockRoute<AnnouncementDetail>("get", ANNOUNCEMENT_PATH, announcement);
  const view = await renderScreen(AnnouncementScreen, { params: { id: ANNOUNCEMENT_ID } });
  await screen.findByText("Saturday 16 January · 10:30");
  return view;
}

describe("another coach's announcement", () => {
  function mockInterestCreation() {
    return mockRoute<InterestSummary>("post", `${ANNOUNCEMENT_PATH}/interests`, buildInterest());
  }

  it("shows interest with the only eligible team in one tap", async () => {
    const requests = mockInterestCreation();
    await renderAnnouncement(buildAnnouncement());

    await pressButton("I'm interested");

    await waitFor(() => expect(requests[0]?.body).toEqual({ teamId: OWN_TEAM_ID }));
  });

  it("shows interest with the team picked among several", async () => {
    const requests = mockInterestCreation();
    const secondTeam = buildEligibleTeam({
      team: buildOwnTeam({ id: "second-team", name: "U14" }),
    });
    await renderAnnouncement(
      buildAnnouncement({ eligibleTeams: [buildEligibleTeam(), secondTeam] }),
    );

    await pressButton("Change");
    await selectOption(/U14/);
    await pressButton("I'm interested");

    await waitFor(() => expect(requests[0]?.body).toEqual({ teamId: "second-team" }));
  });

  it("names the coach's own ground as the venue when the poster travels", async () => {
    const eligibleTeams = [buildEligibleTeam({ venue: buildGroundVenue(buildOwnTeam()) })];

    await renderAnnouncement(buildAnnouncement({ side: "away", eligibleTeams }));

    expect(screen.getByText("Venue: Stade des Guilands, Montreuil")).toBeOnTheScreen();
  });

  it("warns of a schedule conflict before the coach commits", async () => {
    const eligibleTeams = [buildEligibleTeam({ warnings: ["schedule_conflict"] })];

    await renderAnnouncement(buildAnnouncement({ eligibleTeams }));

    expect(screen.getByText(/another match within three hours/)).toBeOnTheScreen();
  });

  it("leads to Add team with the sport when no team plays it", async () => {
    const { getSearchParams } = await renderAnnouncement(buildAnnouncement({ eligibleTeams: [] }));

    await pressButton("Add team");

    expect(getSearchParams()).toEqual({ path: ["teams", "new"], sport: "football" });
  });

  it("withdraws a pending interest after a confirmation", async () => {
    const requests = mockRoute("post", `${INTEREST_PATH}/withdraw`);
    const eligibleTeams = [
      buildEligibleTeam({ interest: buildInterest(), canShowInterest: false }),
    ];
    await renderAnnouncement(buildAnnouncement({ isAnswered: true, eligibleTeams }));

    await pressButton("Withdraw");
    await pressButton("Withdraw my interest");

    await waitFor(() => expect(requests).toHaveLength(1));
  });

  it("disables the interest while offline", async () => {
    await renderAnnouncement(buildAnnouncement());

    await setNetworkConnected(false);

    expect(screen.getByRole("button", { name: "I'm interested" })).toBeDisabled();
  });

  it("reports the announcement", async () => {
    const requests = mockRoute("post", "/abuse-reports");
    await renderAnnouncement(buildAnnouncement());

    await pressButton("More actions");
    await pressButton("Report this announcement");
    await selectOption("Spam");
    await pressButton("Send the report");

    await screen.findByText("Report sent");
    expect(requests[0]?.body).toMatchObject({
      subjectType: "announcement",
      subjectId: ANNOUNCEMENT_ID,
    });
  });

  it("opens the poster's profile", async () => {
    const { getPathname } = await renderAnnouncement(buildAnnouncement());

    await pressButton(/Sophie Martin/);

    expect(getPathname()).toBe(`/coaches/${OTHER_COACH_ID}`);
  });
});

describe("the coach's own announcement", () => {
  const answeredAnnouncement = buildOwnAnnouncement({
    interests: [buildReceivedInterest()],
    interestCount: 1,
  });

  beforeEach(() => {
    mockRoute<PageSuggestedOpponent>(
      "get",
      `${ANNOUNCEMENT_PATH}/suggestions`,
      buildPage([buildSuggestedOpponent()]),
    );
  });

  it("opens the match after accepting an interest", async () => {
    mockRoute<MatchDetail>("post", `${INTEREST_PATH}/accept`, buildMatch());
    const { getPathname } = await renderAnnouncement(answeredAnnouncement);

    await pressButton("Accept, FC Vincennes");

    await waitFor(() => expect(getPathname()).toBe(`/matches/${MATCH_ID}`));
  });

  it("explains that an interest was withdrawn before its acceptance", async () => {
    mockRouteError("post", `${INTEREST_PATH}/accept`, 409, { code: "interest_closed" });
    await renderAnnouncement(answeredAnnouncement);
    mockRoute<AnnouncementDetail>("get", ANNOUNCEMENT_PATH, buildOwnAnnouncement());

    await pressButton("Accept, FC Vincennes");

    await screen.findByText(/No answer yet/);
    expect(screen.getByText(/already been answered or withdrawn/)).toBeOnTheScreen();
  });

  it("declines an interest after a confirmation", async () => {
    const requests = mockRoute("post", `${INTEREST_PATH}/decline`);
    await renderAnnouncement(answeredAnnouncement);

    await pressButton("Decline, FC Vincennes");
    await pressButton("Decline this team");

    await waitFor(() => expect(requests).toHaveLength(1));
  });

  it("names the interested team's ground when the coach travels", async () => {
    const interests = [buildReceivedInterest({ venue: buildGroundVenue() })];

    await renderAnnouncement({ ...answeredAnnouncement, side: "away", interests });

    expect(screen.getByText("Venue: Stade Léon-Bonvoisin, Vincennes")).toBeOnTheScreen();
  });

  it("withdraws the announcement after a confirmation", async () => {
    const requests = mockRoute("post", `${ANNOUNCEMENT_PATH}/withdraw`);
    await renderAnnouncement(buildOwnAnnouncement());

    await pressButton("More actions");
    await pressButton("Withdraw the announcement");
    await pressButton("Withdraw");

    await waitFor(() => expect(requests).toHaveLength(1));
  });

  it.each([
    [{ side: "away" }, { venue: "their_ground" }],
    [{ place: "Parc Montreau" }, { place: "Parc Montreau" }],
  ] as const)("prefills a suggested challenge for %j with %j", async (fields, expectedParams) => {
    const { getSearchParams } = await renderAnnouncement(buildOwnAnnouncement(fields));

    await pressButton("Challenge, FC Vincennes");

    expect(getSearchParams()).toMatchObject({
      toTeamId: OTHER_TEAM_ID,
      date: "2027-01-16",
      ...expectedParams,
    });
  });
});

describe("a closed announcement", () => {
  it.each([
    ["matched", "This team has found its opponent."],
    ["cancelled", "This announcement was withdrawn."],
    ["expired", "The date of this announcement has passed."],
  ] as const)("explains the status %s", async (status, expectedText) => {
    await renderAnnouncement(buildAnnouncement({ status }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("leads a coach of its match to that match", async () => {
    const { getPathname } = await renderAnnouncement(
      buildAnnouncement({ status: "matched", matchId: MATCH_ID }),
    );

    await pressButton("View match");

    expect(getPathname()).toBe(`/matches/${MATCH_ID}`);
  });

  it("says that a deleted announcement is no longer available", async () => {
    mockRouteError("get", ANNOUNCEMENT_PATH, 404, { code: "not_found" });

    await renderScreen(AnnouncementScreen, { params: { id: ANNOUNCEMENT_ID } });

    expect(await screen.findByText("This announcement is no longer available")).toBeOnTheScreen();
  });
});
