import type {
  MatchDetail,
  MatchGoal,
  MatchTeamSummary,
  ScoreReport,
  TeamSummary,
} from "@amical/api-client";
import { randomUUID } from "expo-crypto";

import { formatIsoDate, formatTime, MINUTE_MS } from "../../src/lib/dates";
import { buildOtherCoach } from "./coaches";
import { buildOtherTeam, buildOwnTeam, OTHER_TEAM_ID, OWN_TEAM_ID } from "./teams";

export const MATCH_ID = "00000000-0000-4000-8000-000000000021";

export const DELETED_TEAM: MatchTeamSummary = {
  id: null,
  coachId: null,
  club: "",
  name: "",
  category: "U13",
  kitColor: "white",
  deleted: true,
};

function buildMatchTeam(team: TeamSummary): MatchTeamSummary {
  const { id, coachId, club, name, category, kitColor } = team;
  return { id, coachId, club, name, category, kitColor, deleted: false };
}

/** Returns the schedule fields of a match `offsetMinutes` from now, in the device's time zone. */
export function buildKickoff(offsetMinutes: number) {
  const kickoff = new Date(Date.now() + offsetMinutes * MINUTE_MS);
  return {
    kickoff: kickoff.toISOString(),
    date: formatIsoDate(kickoff),
    time: formatTime(kickoff),
    utcOffsetMinutes: -kickoff.getTimezoneOffset(),
    startAllowedAt: new Date(kickoff.getTime() - 30 * MINUTE_MS).toISOString(),
  };
}

/** By default a home match against FC Vincennes, scheduled in two days. */
export function buildMatch(fields: Partial<MatchDetail> = {}): MatchDetail {
  return {
    ...buildKickoff(2 * 24 * 60),
    id: MATCH_ID,
    version: 1,
    place: "Stade des Guilands, Montreuil",
    lat: 48.8641,
    lng: 2.4432,
    commune: "Montreuil",
    departmentCode: "93",
    sourceType: "challenge",
    sourceId: "00000000-0000-4000-8000-000000000022",
    sport: "football",
    playersPerSide: 8,
    state: "scheduled",
    startedAt: null,
    pausedAt: null,
    pausedMs: 0,
    endedAt: null,
    endedBy: null,
    homeScore: 0,
    awayScore: 0,
    cancelledBySide: null,
    cancellationReason: "",
    homeTeamId: OWN_TEAM_ID,
    awayTeamId: OTHER_TEAM_ID,
    homeTeam: buildMatchTeam(buildOwnTeam()),
    awayTeam: buildMatchTeam(buildOtherTeam()),
    viewerSide: "home",
    outcome: null,
    ownReport: null,
    opponentReport: null,
    needsScore: false,
    minute: null,
    serverTime: new Date().toISOString(),
    opponentCoach: buildOtherCoach(),
    goals: [],
    scoreDiffersFromGoals: false,
    homePlayers: [],
    awayPlayers: [],
    lastMeeting: null,
    ...fields,
  };
}

/** By default a 2–1 home win of a week ago. */
export function buildConfirmedMatch(fields: Partial<MatchDetail> = {}): MatchDetail {
  return buildMatch({
    ...buildKickoff(-7 * 24 * 60),
    state: "confirmed",
    homeScore: 2,
    awayScore: 1,
    outcome: "won",
    ...fields,
  });
}

/** By default a home goal by an unknown scorer. */
export function buildGoal(fields: Partial<MatchGoal> = {}): MatchGoal {
  return {
    id: randomUUID(),
    clientId: randomUUID(),
    matchId: MATCH_ID,
    teamId: OWN_TEAM_ID,
    side: "home",
    minute: 11,
    ownGoal: false,
    playerId: null,
    playerNumber: null,
    playerName: null,
    possibleDuplicate: false,
    ...fields,
  };
}

export function buildScoreReport(homeScore: number, awayScore: number): ScoreReport {
  return { homeScore, awayScore, reportedAt: new Date().toISOString() };
}
