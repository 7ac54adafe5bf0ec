import type { AnnouncementCard, PageAnnouncementCard } from "@amical/api-client";
import { act, screen, waitFor } from "@testing-library/react-native";

import { ANNOUNCEMENT_ID, buildAnnouncement } from "../../../tests/factories/announcements";
import { buildOwnTeam, OWN_TEAM_ID } from "../../../tests/factories/teams";
import {
  advanceTime,
  pressButton,
  renderScreen,
  selectOption,
  setNetworkConnected,
  toggleCheckbox,
} from "../../../tests/render";
import { buildPage, mockNetworkError, mockOwnTeams, mockRoute } from "../../../tests/server";
import { feedFiltersChanged } from "../../store/feedFilters";
import { MatchModeScreen } from "./MatchModeScreen";

function mockFeed(announcements: AnnouncementCard[]) {
  return mockRoute<PageAnnouncementCard>("get", "/announcements", buildPage(announcements));
}

async function renderFeed({
  announcements = [buildAnnouncement()],
  teams = [buildOwnTeam()],
} = {}) {
  mockOwnTeams(...teams);
  const requests = mockFeed(announcements);
  const view = await renderScreen(MatchModeScreen);
  await screen.findByText(announcements[0]?.team.club ?? "No announcements yet — post one");
  return {
    ...view,
    getLastQuery: () => Object.fromEntries(requests.at(-1)?.url.searchParams ?? []),
  };
}

it.each([
  ["3 km", { distanceKm: 3.2 }],
  ["Same level", { isSameLevel: true }],
  ["Travels", { side: "away" }],
  ["2 interested", { interestCount: 2 }],
  ["My announcement", { isOwn: true }],
  ["Interest sent", { isAnswered: true }],
  ["local time", { utcOffsetMinutes: buildAnnouncement().utcOffsetMinutes + 180 }],
] as const)("shows %j on a card with %j", async (expectedText, fields) => {
  await renderFeed({ announcements: [buildAnnouncement(fields)] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("opens unfiltered with the most recent first", async () => {
  const { getLastQuery } = await renderFeed();

  expect(getLastQuery()).toEqual({ sort: "recent" });
});

it("opens an announcement from its card", async () => {
  const { getPathname } = await renderFeed();

  await pressButton(/FC Vincennes/);

  expect(getPathname()).toBe(`/announcements/${ANNOUNCEMENT_ID}`);
});

it("sorts by soonest kickoff", async () => {
  const { getLastQuery } = await renderFeed();

  await pressButton("Newest");

  await waitFor(() => expect(getLastQuery()).toEqual({ sort: "soonest" }));
});

it("filters by the only team in one tap", async () => {
  const { getLastQuery } = await renderFeed();

  await toggleCheckbox("For my team");

  await waitFor(() =>
    expect(getLastQuery()).toMatchObject({ teamId: OWN_TEAM_ID, radiusKm: "30" }),
  );
});

it("asks which team to filter by when there are several", async () => {
  const teams = [buildOwnTeam(), buildOwnTeam({ id: "second-team", name: "Seniors" })];
  const { getLastQuery } = await renderFeed({ teams });

  await pressButton("For my team");
  await selectOption(/Seniors/);

  await waitFor(() => expect(getLastQuery()).toMatchObject({ teamId: "second-team" }));
});

it("ignores a remembered team that the coach no longer has", async () => {
  const { store, getLastQuery } = await renderFeed();

  await act(async () => store.dispatch(feedFiltersChanged({ teamId: "archived-team" })));
  await advanceTime(1000);

  expect(getLastQuery()).toEqual({ sort: "recent" });
});

it("offers a wider radius when nothing is found", async () => {
  const { getLastQuery } = await renderFeed({ announcements: [] });
  await toggleCheckbox("For my team");

  await pressButton("Search up to 50 km");

  await waitFor(() => expect(getLastQuery()).toMatchObject({ radiusKm: "50" }));
});

it("offers to clear the date when nothing is found", async () => {
  await renderFeed({ announcements: [] });
  await toggleCheckbox("This weekend");

  await pressButton("Search all dates");

  expect(screen.getByRole("checkbox", { name: "This weekend" })).not.toBeChecked();
});

it("leads from + to Add team when the coach has no team", async () => {
  const { getPathname } = await renderFeed({ teams: [] });

  await pressButton("Create announcement");

  expect(getPathname()).toBe("/teams/new");
});

it("disables + with the reason while offline", async () => {
  await renderFeed();

  await setNetworkConnected(false);

  expect(screen.getByRole("button", { name: "Create announcement" })).toBeDisabled();
  expect(screen.getByText("Posting needs a connection")).toBeOnTheScreen();
});

it("loads the feed on Retry after a network error", async () => {
  mockNetworkError("get", "/announcements");
  await renderScreen(MatchModeScreen);
  await screen.findByText("This could not be loaded");
  mockFeed([buildAnnouncement()]);

  await pressButton("Retry");

  expect(await screen.findByText("FC Vincennes")).toBeOnTheScreen();
});
