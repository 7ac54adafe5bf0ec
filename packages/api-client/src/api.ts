import { pagedApi } from "./pagedEndpoints";

/** The lists in which an announcement, an interest, a challenge or a match can appear. */
const SCHEDULE_TAGS = ["announcements", "challenges", "matches"] as const;
const TEAM_TAGS = [...SCHEDULE_TAGS, "teams", "search", "statistics"] as const;
const BLOCK_TAGS = [...SCHEDULE_TAGS, "moderation", "search", "messages", "notifications"] as const;

// A generated mutation invalidates its own feature. These ones change other features too.
export const api = pagedApi.enhanceEndpoints({
  addTagTypes: ["feed", "matchLists"],
  endpoints: {
    acceptChallenge: { invalidatesTags: SCHEDULE_TAGS },
    acceptInterest: { invalidatesTags: SCHEDULE_TAGS },
    archiveTeam: { invalidatesTags: TEAM_TAGS },
    blockCoach: { invalidatesTags: BLOCK_TAGS },
    cancelMatch: { invalidatesTags: SCHEDULE_TAGS },
    createTeam: { invalidatesTags: TEAM_TAGS },
    markConversationRead: { invalidatesTags: ["messages", "notifications"] },
    reportScore: { invalidatesTags: ["matches", "statistics"] },
    unblockCoach: { invalidatesTags: BLOCK_TAGS },
    updateOwnCoach: { invalidatesTags: ["coaches", "notifications", "search"] },
    updateTeam: { invalidatesTags: TEAM_TAGS },

    announcementPages: { providesTags: ["announcements", "feed"] },
    // A match event carries the match itself, so it invalidates only the lists.
    matchPages: { providesTags: ["matches", "matchLists"] },
    // A response and a socket event can arrive in either order.
    getMatch: {
      merge: (cachedMatch, match) => (match.version < cachedMatch.version ? cachedMatch : match),
    },
  },
});
