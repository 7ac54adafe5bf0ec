import type { KitColor, Side } from "@amical/api-client";
import { brandColors, kitColors } from "@amical/ui";

import { formatClub } from "../matchLabels";
import type { MatchSides } from "../matchTeams";

/** Returns the club of `side`, with the team's name when both teams are of one club. */
export function formatSide(match: MatchSides, side: Side): string {
  const team = match[`${side}Team`];
  return match.homeTeam.club === match.awayTeam.club
    ? `${team.name} ${team.club}`
    : formatClub(team);
}

/** Returns the kit colour of `side`. The away side gets another when both kits are the same. */
export function getDistinctKitColor({ homeTeam, awayTeam }: MatchSides, side: Side): KitColor {
  if (side === "home") return homeTeam.kitColor;
  if (awayTeam.kitColor !== homeTeam.kitColor) return awayTeam.kitColor;
  const isDarkKit = kitColors[homeTeam.kitColor].text === brandColors.white;
  return isDarkKit ? "yellow" : "navy";
}
