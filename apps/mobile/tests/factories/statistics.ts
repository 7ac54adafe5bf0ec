import type { TeamSeason } from "@amical/api-client";

import { INES, NOAH } from "./teams";

export function buildTeamSeason(fields: Partial<TeamSeason> = {}): TeamSeason {
  const scorer = { ...NOAH, matchCount: 2, goalCount: 4 };
  return {
    startYear: 2026,
    matchCount: 6,
    won: 3,
    drawn: 1,
    lost: 2,
    goalsFor: 11,
    goalsAgainst: 8,
    recentForm: ["won"],
    topScorers: [scorer],
    players: [scorer, { ...INES, matchCount: 6, goalCount: 0 }],
    ...fields,
  };
}
