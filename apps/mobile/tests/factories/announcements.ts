import type {
  AnnouncementDetail,
  EligibleTeam,
  InterestSummary,
  ReceivedInterest,
  SuggestedOpponent,
  Venue,
} from "@amical/api-client";

import { buildOtherCoach, buildOwnCoach } from "./coaches";
import { buildOtherTeam, buildOwnTeam, OTHER_TEAM_ID, OWN_TEAM_ID } from "./teams";

export const ANNOUNCEMENT_ID = "00000000-0000-4000-8000-000000000041";
export const INTEREST_ID = "00000000-0000-4000-8000-000000000042";

export function buildGroundVenue(team = buildOtherTeam()): Venue {
  return {
    place: team.groundAddress,
    lat: team.groundLat,
    lng: team.groundLng,
    commune: team.groundCommune,
    departmentCode: team.groundDepartmentCode,
  };
}

/** By default a pending interest of the coach's own team. */
export function buildInterest(fields: Partial<InterestSummary> = {}): InterestSummary {
  return {
    id: INTEREST_ID,
    announcementId: ANNOUNCEMENT_ID,
    teamId: OWN_TEAM_ID,
    status: "pending",
    createdAt: "2027-01-08T10:00:00Z",
    ...fields,
  };
}

export function buildEligibleTeam(fields: Partial<EligibleTeam> = {}): EligibleTeam {
  return {
    team: buildOwnTeam(),
    distanceKm: 3,
    venue: buildGroundVenue(),
    warnings: [],
    interest: null,
    canShowInterest: true,
    ...fields,
  };
}

export function buildReceivedInterest(fields: Partial<ReceivedInterest> = {}): ReceivedInterest {
  return {
    ...buildInterest({ teamId: OTHER_TEAM_ID }),
    team: buildOtherTeam(),
    coach: buildOtherCoach(),
    distanceKm: 3,
    venue: buildGroundVenue(buildOwnTeam()),
    warnings: [],
    recentForm: [],
    ...fields,
  };
}

export function buildSuggestedOpponent(): SuggestedOpponent {
  return {
    team: buildOtherTeam(),
    coach: buildOtherCoach(),
    distanceKm: 3,
    recentForm: [],
    reasons: ["same_level", "free_that_day"],
  };
}

/** By default an open home announcement of FC Vincennes, which the coach's team can answer. */
export function buildAnnouncement(fields: Partial<AnnouncementDetail> = {}): AnnouncementDetail {
  const kickoff = new Date("2027-01-16T10:30");
  return {
    ...buildGroundVenue(),
    id: ANNOUNCEMENT_ID,
    kickoff: kickoff.toISOString(),
    date: "2027-01-16",
    time: "10:30",
    utcOffsetMinutes: -kickoff.getTimezoneOffset(),
    teamId: OTHER_TEAM_ID,
    team: buildOtherTeam(),
    coach: buildOtherCoach(),
    side: "home",
    note: "",
    status: "open",
    createdAt: "2027-01-08T09:00:00Z",
    distanceKm: 3.2,
    isSameLevel: false,
    interestCount: 0,
    isOwn: false,
    isAnswered: false,
    recentForm: [],
    shareUrl: `https://amical.example.org/a/${ANNOUNCEMENT_ID}`,
    matchId: null,
    interests: [],
    eligibleTeams: [buildEligibleTeam()],
    ...fields,
  };
}

export function buildOwnAnnouncement(fields: Partial<AnnouncementDetail> = {}): AnnouncementDetail {
  return buildAnnouncement({
    ...buildGroundVenue(buildOwnTeam()),
    teamId: OWN_TEAM_ID,
    team: buildOwnTeam(),
    coach: buildOwnCoach(),
    isOwn: true,
    eligibleTeams: [],
    ...fields,
  });
}
