import { router } from "expo-router";

/** Opens the profile of `coachId`, with the ground of `teamId` on its map. */
export function openCoachProfile(coachId: string, teamId: string | null | undefined): void {
  router.navigate({ pathname: "/coaches/[id]", params: { id: coachId, teamId } });
}
