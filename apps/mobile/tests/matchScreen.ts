import type { MatchDetail, PagePlayerSeason, PlayerSeason } from "@amical/api-client";
import { screen } from "@testing-library/react-native";

import { MatchScreen } from "../src/features/matches/detail/MatchScreen";
import { renderScreen } from "./render";
import { buildPage, mockRoute } from "./server";

/** Renders the match screen, and resolves once it shows `match`. */
export async function renderMatchScreen(match: MatchDetail, leastUsedPlayers: PlayerSeason[] = []) {
  const path = `/matches/${match.id}`;
  mockRoute<MatchDetail>("get", path, match);
  mockRoute<PagePlayerSeason>("get", `${path}/least-used-players`, buildPage(leastUsedPlayers));
  const view = await renderScreen(MatchScreen, { params: { id: match.id } });
  await screen.findByText(match.homeTeam.club);
  return view;
}
