import type {
  AnnouncementCreation,
  AnnouncementDetail,
  InterestSummary,
  OwnTeam,
} from "@amical/api-client";

import { type Coach, getParisSlot } from "./api";

/** Posts a home announcement at the ground of `team`, by default for this time tomorrow. */
export function postAnnouncement(
  coach: Coach,
  team: OwnTeam,
  fields: Partial<AnnouncementCreation> = {},
) {
  return coach.request<AnnouncementDetail>("POST", "/announcements", {
    teamId: team.id,
    side: "home",
    place: team.groundAddress,
    lat: team.groundLat,
    lng: team.groundLng,
    ...getParisSlot({ days: 1 }),
    ...fields,
  } satisfies AnnouncementCreation);
}

export function showInterest(coach: Coach, team: OwnTeam, announcementId: string) {
  return coach.request<InterestSummary>("POST", `/announcements/${announcementId}/interests`, {
    teamId: team.id,
  });
}
