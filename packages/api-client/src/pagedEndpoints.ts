/** The paged lists as infinite queries, which the generator does not write. */

import type * as Generated from "./generated";
import { generatedApi } from "./generated";

type Cursor = string | null;
type Page = { nextCursor: Cursor };
type Filters<Arg> = Omit<Arg, "cursor">;

const infiniteQueryOptions = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page): Cursor => lastPage.nextCursor,
};

export const pagedApi = generatedApi.enhanceEndpoints({ addTagTypes: ["thread"] }).injectEndpoints({
  endpoints: (build) => {
    function defineList<Response extends Page, Arg extends object | void = void>(
      url: string,
      tag: (typeof Generated.addTagTypes)[number],
    ) {
      return build.infiniteQuery<Response, Arg, Cursor>({
        infiniteQueryOptions,
        query: ({ queryArg, pageParam }) => ({
          url,
          params: { ...queryArg, cursor: pageParam ?? undefined },
        }),
        providesTags: [tag],
      });
    }

    return {
      announcementPages: defineList<
        Generated.ListAnnouncementsApiResponse,
        Filters<Generated.ListAnnouncementsApiArg>
      >("/announcements", "announcements"),
      ownAnnouncementPages: defineList<Generated.ListOwnAnnouncementsApiResponse>(
        "/me/announcements",
        "announcements",
      ),
      ownInterestPages: defineList<Generated.ListOwnInterestsApiResponse>(
        "/me/interests",
        "announcements",
      ),
      challengePages: defineList<
        Generated.ListChallengesApiResponse,
        Filters<Generated.ListChallengesApiArg>
      >("/challenges", "challenges"),
      matchPages: defineList<
        Generated.ListMatchesApiResponse,
        Filters<Generated.ListMatchesApiArg>
      >("/matches", "matches"),
      conversationPages: defineList<Generated.ListConversationsApiResponse>(
        "/conversations",
        "messages",
      ),
      notificationPages: defineList<Generated.ListNotificationsApiResponse>(
        "/notifications",
        "notifications",
      ),
      blockedCoachPages: defineList<Generated.ListBlockedCoachesApiResponse>(
        "/me/blocks",
        "moderation",
      ),
      searchPages: build.infiniteQuery<
        Generated.SearchCoachesApiResponse,
        Filters<Generated.SearchCoachesApiArg> & { target: "coaches" | "teams" },
        Cursor
      >({
        infiniteQueryOptions,
        query: ({ queryArg: { target, ...filters }, pageParam }) => ({
          url: `/search/${target}`,
          params: { ...filters, cursor: pageParam ?? undefined },
        }),
        providesTags: ["search"],
      }),
      messagePages: build.infiniteQuery<
        Generated.ListMessagesApiResponse,
        { coachId: string },
        Cursor
      >({
        infiniteQueryOptions,
        query: ({ queryArg, pageParam }) => ({
          url: `/conversations/${encodeURIComponent(queryArg.coachId)}/messages`,
          params: { cursor: pageParam ?? undefined, limit: 50 },
        }),
        providesTags: (_result, _error, { coachId }) => [{ type: "thread", id: coachId }],
      }),
    };
  },
});

export const {
  useAnnouncementPagesInfiniteQuery,
  useBlockedCoachPagesInfiniteQuery,
  useChallengePagesInfiniteQuery,
  useConversationPagesInfiniteQuery,
  useMatchPagesInfiniteQuery,
  useMessagePagesInfiniteQuery,
  useNotificationPagesInfiniteQuery,
  useOwnAnnouncementPagesInfiniteQuery,
  useOwnInterestPagesInfiniteQuery,
  useSearchPagesInfiniteQuery,
} = pagedApi;
