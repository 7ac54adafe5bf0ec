import type { Lineup, LineupPlayer, MatchDetail } from "@amical/api-client";
import { screen, waitFor } from "@testing-library/react-native";

import { buildConfirmedMatch, MATCH_ID } from "../../../tests/factories/matches";
import { buildOwnTeam, INES, NOAH, OWN_TEAM_ID } from "../../../tests/factories/teams";
import { pressButton, renderScreen, toggleCheckbox } from "../../../tests/render";
import { mockNetworkError, mockOwnTeams, mockRoute, mockRouteError } from "../../../tests/server";
import { PlayingTimeScreen } from "./PlayingTimeScreen";

const LINEUP_PATH = "/matches/:id/lineup";
const PLAYERS: LineupPlayer[] = [
  { ...INES, played: true },
  { ...NOAH, played: false },
];

function renderPlayingTime(players = PLAYERS) {
  mockRoute<MatchDetail>("get", "/matches/:id", buildConfirmedMatch());
  mockRoute<Lineup>("get", LINEUP_PATH, { players });
  return renderScreen(PlayingTimeScreen, { params: { id: MATCH_ID } });
}

it("saves only the ticked players", async () => {
  const requests = mockRoute<Lineup>("put", LINEUP_PATH, { players: PLAYERS });
  await renderPlayingTime();

  await toggleCheckbox(/Inès/);
  await toggleCheckbox(/Noah/);
  await pressButton("Save");

  await waitFor(() => expect(requests[0]?.body).toEqual({ playerIds: [NOAH.id] }));
});

it("ticks the whole squad with one press", async () => {
  await renderPlayingTime();

  await pressButton("Everyone played");

  expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(2);
});

it("keeps the ticks after a network error", async () => {
  mockNetworkError("put", LINEUP_PATH);
  await renderPlayingTime();

  await toggleCheckbox(/Noah/);
  await pressButton("Save");

  await screen.findByRole("button", { name: "Retry" });
  expect(screen.getByRole("checkbox", { name: /Noah/ })).toBeChecked();
});

it("omits a ticked player who has left the squad from the next attempt", async () => {
  const requests = mockRouteError("put", LINEUP_PATH, 422, { code: "unknown_player" });
  await renderPlayingTime();
  await toggleCheckbox(/Noah/);
  mockRoute<Lineup>("get", LINEUP_PATH, { players: [{ ...NOAH, played: false }] });
  await pressButton("Save");
  await waitFor(() => expect(screen.queryByText("Inès")).not.toBeOnTheScreen());

  await pressButton("Save");

  await waitFor(() => expect(requests[1]?.body).toEqual({ playerIds: [NOAH.id] }));
});

it("leads to the team form when the team has no players", async () => {
  mockOwnTeams(buildOwnTeam());
  const { getPathname } = await renderPlayingTime([]);

  await pressButton("Add players");

  expect(getPathname()).toBe(`/teams/${OWN_TEAM_ID}/edit`);
});

it("does not offer Add players for an archived team", async () => {
  await renderPlayingTime([]);
  await screen.findByText("This team is archived");

  expect(screen.queryByRole("button", { name: "Add players" })).not.toBeOnTheScreen();
});
