import type { OwnPlayer, TeamSeason } from "@amical/api-client";

export const INES: OwnPlayer = {
  id: "00000000-0000-4000-8000-000000000107",
  name: "Inès",
  number: 7,
};
export const NOAH: OwnPlayer = {
  id: "00000000-0000-4000-8000-000000000109",
  name: "Noah",
  number: 9,
};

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
