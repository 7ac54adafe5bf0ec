import type { ChallengeDetail, Schedule } from "@amical/api-client";

import { buildOtherCoach } from "./coaches";
import { buildOtherTeam, buildOwnTeam, OTHER_TEAM_ID, OWN_TEAM_ID } from "./teams";

export const CHALLENGE_ID = "00000000-0000-4000-8000-000000000051";

/** Returns a kickoff at 11:00 in Vincennes, with the UTC offset of the device. */
export function buildSchedule(date = "2027-01-24"): Schedule {
  const kickoff = new Date(`${date}T11:00`);
  return {
    kickoff: kickoff.toISOString(),
    date,
    time: "11:00",
    utcOffsetMinutes: -kickoff.getTimezoneOffset(),
    place: "Stade Léon-Bonvoisin, Vincennes",
    lat: 48.8486,
    lng: 2.4377,
    commune: "Vincennes",
    departmentCode: "94",
  };
}

/** By default a pending challenge received from FC Vincennes, at their ground. */
export function buildChallenge(fields: Partial<ChallengeDetail> = {}): ChallengeDetail {
  return {
    ...buildSchedule(),
    id: CHALLENGE_ID,
    fromTeamId: OTHER_TEAM_ID,
    toTeamId: OWN_TEAM_ID,
    side: "home",
    note: "",
    status: "pending",
    replacedMatchId: null,
    matchId: null,
    createdAt: "2027-01-08T09:00:00Z",
    direction: "received",
    ownTeam: buildOwnTeam(),
    opponentTeam: buildOtherTeam(),
    warnings: [],
    opponentCoach: buildOtherCoach(),
    opponentRecentForm: [],
    distanceKm: 3,
    replacedSchedule: null,
    ...fields,
  };
}
