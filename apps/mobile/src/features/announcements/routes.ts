import type { TeamSummary } from "@amical/api-client";
import { type Href, router } from "expo-router";

/** Add team, which continues to Create announcement once the team is saved. */
export const ADD_FIRST_TEAM_HREF: Href = {
  pathname: "/teams/new",
  params: { next: "announcement" },
};

export function openAnnouncement(id: string): void {
  router.navigate({ pathname: "/announcements/[id]", params: { id } });
}

export function openTeamProfile(team: TeamSummary): void {
  router.navigate({ pathname: "/coaches/[id]", params: { id: team.coachId, teamId: team.id } });
}

export function openConversation(coachId: string): void {
  router.navigate({ pathname: "/conversations/[coachId]", params: { coachId } });
}
