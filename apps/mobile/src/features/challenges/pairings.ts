import type { PublicTeam } from "@amical/api-client";

export type Pairing = { ownTeam: PublicTeam; opponentTeam: PublicTeam };

/** Returns every pair of teams that play the same sport. */
export function listPairings(ownTeams: PublicTeam[], opponentTeams: PublicTeam[]): Pairing[] {
  return ownTeams.flatMap((ownTeam) =>
    opponentTeams
      .filter((opponentTeam) => opponentTeam.sport === ownTeam.sport)
      .map((opponentTeam) => ({ ownTeam, opponentTeam })),
  );
}

/** Prefers `toTeamId`, then `fromTeamId`, then equal categories, then the earliest of `pairings`. */
export function findBestPairing(
  pairings: Pairing[],
  { fromTeamId, toTeamId }: { fromTeamId?: string; toTeamId?: string },
): Pairing | undefined {
  const scores = pairings.map(
    ({ ownTeam, opponentTeam }) =>
      (opponentTeam.id === toTeamId ? 4 : 0) +
      (ownTeam.id === fromTeamId ? 2 : 0) +
      (ownTeam.category === opponentTeam.category ? 1 : 0),
  );
  return pairings[scores.indexOf(Math.max(...scores))];
}
