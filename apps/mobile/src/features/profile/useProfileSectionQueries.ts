import {
  useChallengePagesInfiniteQuery,
  useMatchPagesInfiniteQuery,
  useOwnAnnouncementPagesInfiniteQuery,
  useOwnInterestPagesInfiniteQuery,
} from "@amical/api-client";

import type { Query } from "../../components/query";

export const PROFILE_TAGS = ["announcements", "challenges", "matchLists"] as const;

/** Subscribes to the lists that the profile shows around the upcoming matches. */
export function useProfileSectionQueries(): Query<unknown>[] {
  return [
    useChallengePagesInfiniteQuery({ direction: "received" }),
    useChallengePagesInfiniteQuery({ direction: "sent" }),
    useOwnAnnouncementPagesInfiniteQuery(),
    useOwnInterestPagesInfiniteQuery(),
    useMatchPagesInfiniteQuery({ view: "awaiting_confirmation" }),
    useMatchPagesInfiniteQuery({ view: "history" }),
  ];
}
