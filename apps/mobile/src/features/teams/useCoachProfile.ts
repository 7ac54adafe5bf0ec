import { type CoachProfile, useGetCoachProfileQuery } from "@amical/api-client";

import type { Query } from "../../components/query";
import { useSelectedTeam } from "./useSelectedTeam";

/** Loads a coach and their teams, with the distances from the viewer's selected team. */
export function useCoachProfile(coachId: string): Query<CoachProfile> {
  return useGetCoachProfileQuery({ id: coachId, teamId: useSelectedTeam()?.id });
}
