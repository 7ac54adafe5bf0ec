import { type Href, router } from "expo-router";

/** Add team, which continues to Create announcement once the team is saved. */
export const ADD_FIRST_TEAM_HREF: Href = {
  pathname: "/teams/new",
  params: { next: "announcement" },
};

export function openAnnouncement(id: string): void {
  router.navigate(`/announcements/${id}`);
}
