import { act, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { buildOwnAnnouncement } from "../../../tests/factories/announcements";
import {
  buildConfirmedMatch,
  buildMatch,
  buildScoreReport,
} from "../../../tests/factories/matches";
import { mockMatchLists } from "../../../tests/matchLists";
import { pressButton, renderScreen } from "../../../tests/render";
import { buildPage, mockNetworkError, mockRoute } from "../../../tests/server";
import { UpcomingView } from "./UpcomingView";

function renderView(onShowHistory = jest.fn()) {
  return renderScreen(() => <UpcomingView onShowHistory={onShowHistory} />);
}

beforeEach(() => {
  for (const path of ["/challenges", "/me/announcements", "/me/interests"])
    mockRoute("get", path, buildPage([]));
});

it("leads a coach with no team to Add team", async () => {
  mockMatchLists({});
  const { getPathname } = await renderView();

  await pressButton("Add my team");

  expect(getPathname()).toBe("/teams/new");
});

it("skips cancelled and past matches to pick the next match", async () => {
  mockMatchLists({
    upcoming: [
      buildMatch({ needsScore: true, place: "Stade A" }),
      buildMatch({ state: "cancelled", place: "Stade B" }),
      buildMatch({ place: "Stade C" }),
      buildMatch({ place: "Stade D" }),
    ],
  });

  await renderView();

  // Only the card of the next match shows a place.
  expect(await screen.findByText(/^Stade/)).toHaveTextContent("Stade C");
});

it("opens a match in progress on the live screen", async () => {
  mockMatchLists({
    upcoming: [buildMatch({ state: "live", startedAt: new Date().toISOString() })],
  });
  const { getPathname } = await renderView();

  await pressButton(/FC Vincennes/);

  expect(getPathname()).toMatch(/\/live$/);
});

it.each([
  ["Score needed", { state: "ended" }],
  ["To confirm", { state: "ended", opponentReport: buildScoreReport(1, 2) }],
  ["Score sent", { state: "ended", ownReport: buildScoreReport(1, 2) }],
  ["Disputed", { state: "disputed" }],
] as const)("opens a result marked %s on the result screen", async (status, fields) => {
  mockMatchLists({ awaiting_confirmation: [buildMatch(fields)] });
  const { getPathname } = await renderView();

  await pressButton(new RegExp(status));

  expect(getPathname()).toMatch(/\/result$/);
});

it("loads the matches after the first page", async () => {
  mockMatchLists({ upcoming: [buildMatch({ time: "10:30" }), buildMatch({ time: "18:45" })] }, 1);
  await renderView();

  await pressButton("Show more");

  expect(await screen.findByText("18:45")).toBeOnTheScreen();
});

it("leads from the latest results to the history", async () => {
  const onShowHistory = jest.fn();
  mockMatchLists({ history: [buildConfirmedMatch()] });
  await renderView(onShowHistory);

  await pressButton("See all");

  expect(onShowHistory).toHaveBeenCalled();
});

it("recovers from a failed load with a pull", async () => {
  mockNetworkError("get", "/matches");
  await renderView();
  await screen.findByText("This could not be loaded");
  mockMatchLists({ upcoming: [buildMatch()], history: [buildConfirmedMatch()] });

  act(() => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText("Next match")).toBeOnTheScreen();
  expect(await screen.findByText("Latest results")).toBeOnTheScreen();
});

it("loads a section on Retry after a network error", async () => {
  mockMatchLists({});
  mockNetworkError("get", "/me/announcements");
  await renderView();
  await screen.findByRole("alert");
  mockRoute("get", "/me/announcements", buildPage([buildOwnAnnouncement()]));

  await pressButton("Retry");

  expect(await screen.findByText("My announcements")).toBeOnTheScreen();
});
