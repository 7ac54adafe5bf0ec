import type { AnnouncementDetail, PageAnnouncementCard } from "@amical/api-client";
import { screen, waitFor } from "@testing-library/react-native";

import {
  ANNOUNCEMENT_ID,
  buildAnnouncement,
  buildOwnAnnouncement,
} from "../../../tests/factories/announcements";
import { buildOwnTeam, OWN_TEAM_ID } from "../../../tests/factories/teams";
import { fillField, pressButton, renderScreen, selectOption } from "../../../tests/render";
import { buildPage, mockOwnTeams, mockRoute, mockRouteError } from "../../../tests/server";
import { CreateAnnouncementScreen } from "./CreateAnnouncementScreen";

const SECOND_TEAM = buildOwnTeam({
  id: "second-team",
  name: "U13 C",
  groundAddress: "Gymnase Curie, Bondy",
  groundLat: 48.9,
  prefDays: ["wednesday"],
  prefSide: "away",
});
const BOTH_TEAMS = [buildOwnTeam(), SECOND_TEAM];

function renderForm({ teams = [buildOwnTeam()], params = {} } = {}) {
  mockOwnTeams(...teams);
  return renderScreen(CreateAnnouncementScreen, { params });
}

/** Submits the form and returns the request body. */
async function submitForm() {
  const requests = mockRoute<AnnouncementDetail>("post", "/announcements", buildOwnAnnouncement());
  await pressButton("Post announcement");
  await screen.findByText("Announcement posted");
  return requests[0]?.body;
}

async function selectSecondTeam() {
  await pressButton(/^Team,/);
  await selectOption(/U13 C/);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-11T12:00") });
  mockRoute<PageAnnouncementCard>("get", "/announcements", buildPage([]));
});

it("posts the team's ground, side and next preferred day without any input", async () => {
  await renderForm();

  expect(await submitForm()).toMatchObject({
    teamId: OWN_TEAM_ID,
    date: "2027-01-16",
    side: "home",
    place: "Stade des Guilands, Montreuil",
    lat: 48.8641,
    lng: 2.4432,
  });
});

it("opens the announcement after posting", async () => {
  const { getPathname } = await renderForm();

  await submitForm();

  expect(getPathname()).toBe(`/announcements/${ANNOUNCEMENT_ID}`);
});

it("takes the slot from the route parameters", async () => {
  const slot = { teamId: SECOND_TEAM.id, date: "2027-02-03", time: "19:15", place: "Ivry" };
  await renderForm({ teams: BOTH_TEAMS, params: { ...slot, lat: "48.81", lng: "2.38" } });

  expect(await submitForm()).toMatchObject({ ...slot, lat: 48.81, lng: 2.38 });
});

it("ignores a malformed date parameter", async () => {
  await renderForm({ params: { date: "2027-02-31" } });

  expect(await submitForm()).toMatchObject({ date: "2027-01-16" });
});

it("applies the defaults of a newly selected team", async () => {
  await renderForm({ teams: BOTH_TEAMS });

  await selectSecondTeam();

  expect(await submitForm()).toMatchObject({
    teamId: SECOND_TEAM.id,
    date: "2027-01-13",
    side: "away",
    place: "Gymnase Curie, Bondy",
    lat: 48.9,
  });
});

it("keeps an edited place when the team changes", async () => {
  mockRoute("get", "/places", buildPage([]));
  await renderForm({ teams: BOTH_TEAMS });
  await fillField("Place", "Parc Montreau");

  await selectSecondTeam();

  expect(screen.getByDisplayValue("Parc Montreau")).toBeOnTheScreen();
});

it("shows a rejected date at its field", async () => {
  mockRouteError("post", "/announcements", 422, {
    code: "kickoff_too_far",
    fieldErrors: [{ field: "date", code: "kickoff_too_far", message: "", limit: 180 }],
  });
  await renderForm();

  await pressButton("Post announcement");

  expect(await screen.findByRole("alert")).toHaveTextContent("At most 180 days ahead");
});

it("repeats the same request, with its clientId, after a failure", async () => {
  const failedRequests = mockRouteError("post", "/announcements", 503, {
    code: "service_unavailable",
  });
  await renderForm();
  await fillField("Note (optional)", "Referee provided");
  await pressButton("Post announcement");
  await screen.findByRole("alert");

  expect(await submitForm()).toEqual(failedRequests[0]?.body);
});

it("opens an announcement that already fits the day", async () => {
  mockRoute<PageAnnouncementCard>("get", "/announcements", buildPage([buildAnnouncement()]));
  const { getPathname } = await renderForm();

  await pressButton(/1 U13 team near you/);
  await pressButton(/FC Vincennes/);

  await waitFor(() => expect(getPathname()).toBe(`/announcements/${ANNOUNCEMENT_ID}`));
});

it("leads to Add team when the coach has no team", async () => {
  const { getPathname } = await renderForm({ teams: [] });

  await pressButton("Add team");

  expect(getPathname()).toBe("/teams/new");
});
