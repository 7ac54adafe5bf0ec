import type { MatchSummary, MatchTeamSummary } from "@amical/api-client";
import type { CrestTeam } from "@amical/ui";

export type MatchSides = Pick<MatchSummary, "homeTeam" | "awayTeam" | "viewerSide">;

export function getOwnTeam(match: MatchSides): MatchTeamSummary {
  return match.viewerSide === "home" ? match.homeTeam : match.awayTeam;
}

export function getOpponentTeam(match: MatchSides): MatchTeamSummary {
  return match.viewerSide === "home" ? match.awayTeam : match.homeTeam;
}

/** Returns the `team` prop of a `Crest`, which is null for a deleted team. */
export function getCrestTeam(team: MatchTeamSummary): CrestTeam | null {
  return team.deleted ? null : team;
}
