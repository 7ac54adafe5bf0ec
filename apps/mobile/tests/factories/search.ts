import type { CoachProfile, SavedAlert, TeamProfile, TeamSearchResult } from "@amical/api-client";

import { buildOtherCoach } from "./coaches";
import { buildOtherTeam } from "./teams";

export function buildTeamProfile(fields: Partial<TeamProfile> = {}): TeamProfile {
  return { ...buildOtherTeam(), distanceKm: 3.2, recentForm: [], ...fields };
}

export function buildCoachProfile(fields: Partial<CoachProfile> = {}): CoachProfile {
  return { ...buildOtherCoach(), playedMatchCount: 0, teams: [buildTeamProfile()], ...fields };
}

export function buildTeamSearchResult(teamFields: Partial<TeamProfile> = {}): TeamSearchResult {
  const team = buildTeamProfile(teamFields);
  return { id: team.id, coach: buildOtherCoach(), team };
}

export function buildSavedAlert(fields: Partial<SavedAlert> = {}): SavedAlert {
  return {
    id: "00000000-0000-4000-8000-000000000071",
    target: "teams",
    sport: "futsal",
    category: "U13",
    level: null,
    region: null,
    createdAt: "2027-01-01T09:00:00Z",
    ...fields,
  };
}
