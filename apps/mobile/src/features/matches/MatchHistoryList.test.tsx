import { screen } from "@testing-library/react-native";

import { buildConfirmedMatch, DELETED_TEAM } from "../../../tests/factories/matches";
import { buildOwnTeam } from "../../../tests/factories/teams";
import { mockMatchLists } from "../../../tests/matchLists";
import { renderScreen, selectOption } from "../../../tests/render";
import { mockOwnTeams } from "../../../tests/server";
import { MatchHistoryList } from "./MatchHistoryList";

it("explains an empty history", async () => {
  mockMatchLists({});

  await renderScreen(MatchHistoryList);

  expect(await screen.findByText("No results yet")).toBeOnTheScreen();
});

it("puts the viewer's score first for an away match", async () => {
  mockMatchLists({
    history: [
      buildConfirmedMatch({ viewerSide: "away", homeScore: 3, awayScore: 0, outcome: "lost" }),
    ],
  });

  await renderScreen(MatchHistoryList);

  expect(await screen.findByText("0 – 3")).toBeOnTheScreen();
});

it("keeps a match against a deleted team", async () => {
  mockMatchLists({ history: [buildConfirmedMatch({ awayTeam: DELETED_TEAM })] });

  await renderScreen(MatchHistoryList);

  expect(await screen.findByText("Deleted team")).toBeOnTheScreen();
});

it("shows one heading per month", async () => {
  const dates = ["2027-01-09", "2027-01-02", "2026-12-19"];
  mockMatchLists({ history: dates.map((date) => buildConfirmedMatch({ date })) });

  await renderScreen(MatchHistoryList);

  expect(await screen.findAllByText("December 2026")).toHaveLength(1);
  expect(screen.getAllByText("January 2027")).toHaveLength(1);
});

it("says when the selected team has no result", async () => {
  const teams = [buildOwnTeam(), buildOwnTeam({ id: "team-2", name: "Futsal" })];
  mockOwnTeams(...teams);
  mockMatchLists({ history: [buildConfirmedMatch()] });
  await renderScreen(MatchHistoryList);
  await screen.findByText("FC Vincennes");

  await selectOption("Futsal");

  expect(await screen.findByText("No results for this team yet")).toBeOnTheScreen();
});
