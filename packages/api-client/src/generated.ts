import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "health",
  "auth",
  "coaches",
  "account",
  "places",
  "teams",
  "notifications",
  "messages",
  "matches",
  "announcements",
  "challenges",
  "statistics",
  "search",
  "moderation",
  "realtime",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["health"],
      }),
      getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
        query: () => ({ url: `/health/ready` }),
        providesTags: ["health"],
      }),
      registerCoach: build.mutation<RegisterCoachApiResponse, RegisterCoachApiArg>({
        query: (queryArg) => ({
          url: `/auth/register`,
          method: "POST",
          body: queryArg.registration,
        }),
        invalidatesTags: ["auth"],
      }),
      verifyEmail: build.mutation<VerifyEmailApiResponse, VerifyEmailApiArg>({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: "POST",
          params: {
            token: queryArg.token,
          },
        }),
        invalidatesTags: ["auth"],
      }),
      resendVerification: build.mutation<ResendVerificationApiResponse, ResendVerificationApiArg>({
        query: (queryArg) => ({
          url: `/auth/resend`,
          method: "POST",
          body: queryArg.mailRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      requestPasswordReset: build.mutation<
        RequestPasswordResetApiResponse,
        RequestPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/forgot`,
          method: "POST",
          body: queryArg.mailRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      resetPassword: build.mutation<ResetPasswordApiResponse, ResetPasswordApiArg>({
        query: (queryArg) => ({
          url: `/auth/reset-password`,
          method: "POST",
          body: queryArg.passwordReset,
        }),
        invalidatesTags: ["auth"],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: (queryArg) => ({
          url: `/auth/login`,
          method: "POST",
          body: queryArg.credentials,
        }),
        invalidatesTags: ["auth"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/logout`, method: "POST" }),
        invalidatesTags: ["auth"],
      }),
      getOwnCoach: build.query<GetOwnCoachApiResponse, GetOwnCoachApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["coaches"],
      }),
      deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
        query: (queryArg) => ({
          url: `/me`,
          method: "DELETE",
          body: queryArg.accountDeletion,
        }),
        invalidatesTags: ["account"],
      }),
      updateOwnCoach: build.mutation<UpdateOwnCoachApiResponse, UpdateOwnCoachApiArg>({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.coachUpdate,
        }),
        invalidatesTags: ["coaches"],
      }),
      searchPlaces: build.query<SearchPlacesApiResponse, SearchPlacesApiArg>({
        query: (queryArg) => ({
          url: `/places`,
          params: {
            query: queryArg.query,
          },
        }),
        providesTags: ["places"],
      }),
      listOwnTeams: build.query<ListOwnTeamsApiResponse, ListOwnTeamsApiArg>({
        query: () => ({ url: `/me/teams` }),
        providesTags: ["teams"],
      }),
      createTeam: build.mutation<CreateTeamApiResponse, CreateTeamApiArg>({
        query: (queryArg) => ({
          url: `/teams`,
          method: "POST",
          body: queryArg.teamCreation,
        }),
        invalidatesTags: ["teams"],
      }),
      updateTeam: build.mutation<UpdateTeamApiResponse, UpdateTeamApiArg>({
        query: (queryArg) => ({
          url: `/teams/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
          body: queryArg.teamInput,
        }),
        invalidatesTags: ["teams"],
      }),
      listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["notifications"],
      }),
      countUnreadNotifications: build.query<
        CountUnreadNotificationsApiResponse,
        CountUnreadNotificationsApiArg
      >({
        query: () => ({ url: `/notifications/unread-count` }),
        providesTags: ["notifications"],
      }),
      markAllNotificationsRead: build.mutation<
        MarkAllNotificationsReadApiResponse,
        MarkAllNotificationsReadApiArg
      >({
        query: () => ({ url: `/notifications/read`, method: "POST" }),
        invalidatesTags: ["notifications"],
      }),
      markNotificationRead: build.mutation<
        MarkNotificationReadApiResponse,
        MarkNotificationReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/${encodeURIComponent(String(queryArg.id))}/read`,
          method: "POST",
        }),
        invalidatesTags: ["notifications"],
      }),
      registerPushToken: build.mutation<RegisterPushTokenApiResponse, RegisterPushTokenApiArg>({
        query: (queryArg) => ({
          url: `/me/push-token`,
          method: "PUT",
          body: queryArg.pushTokenRegistration,
        }),
        invalidatesTags: ["notifications"],
      }),
      listConversations: build.query<ListConversationsApiResponse, ListConversationsApiArg>({
        query: (queryArg) => ({
          url: `/conversations`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["messages"],
      }),
      countUnreadMessages: build.query<CountUnreadMessagesApiResponse, CountUnreadMessagesApiArg>({
        query: () => ({ url: `/conversations/unread-count` }),
        providesTags: ["messages"],
      }),
      getConversation: build.query<GetConversationApiResponse, GetConversationApiArg>({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.coachId))}`,
        }),
        providesTags: ["messages"],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.coachId))}/messages`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["messages"],
      }),
      markConversationRead: build.mutation<
        MarkConversationReadApiResponse,
        MarkConversationReadApiArg
      >({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.coachId))}/read`,
          method: "POST",
        }),
        invalidatesTags: ["messages"],
      }),
      listMatches: build.query<ListMatchesApiResponse, ListMatchesApiArg>({
        query: (queryArg) => ({
          url: `/matches`,
          params: {
            view: queryArg.view,
            teamId: queryArg.teamId,
            opponentCoachId: queryArg.opponentCoachId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["matches"],
      }),
      getMatch: build.query<GetMatchApiResponse, GetMatchApiArg>({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["matches"],
      }),
      cancelMatch: build.mutation<CancelMatchApiResponse, CancelMatchApiArg>({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["matches"],
      }),
      reportScore: build.mutation<ReportScoreApiResponse, ReportScoreApiArg>({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/score-report`,
          method: "PUT",
          body: queryArg.scoreReportInput,
        }),
        invalidatesTags: ["matches"],
      }),
      deleteGoal: build.mutation<DeleteGoalApiResponse, DeleteGoalApiArg>({
        query: (queryArg) => ({
          url: `/goals/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
          params: {
            onlyIfDuplicate: queryArg.onlyIfDuplicate,
          },
        }),
        invalidatesTags: ["matches"],
      }),
      listAnnouncements: build.query<ListAnnouncementsApiResponse, ListAnnouncementsApiArg>({
        query: (queryArg) => ({
          url: `/announcements`,
          params: {
            sort: queryArg.sort,
            teamId: queryArg.teamId,
            radiusKm: queryArg.radiusKm,
            dateFrom: queryArg.dateFrom,
            dateTo: queryArg.dateTo,
            excludeOwn: queryArg.excludeOwn,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["announcements"],
      }),
      createAnnouncement: build.mutation<CreateAnnouncementApiResponse, CreateAnnouncementApiArg>({
        query: (queryArg) => ({
          url: `/announcements`,
          method: "POST",
          body: queryArg.announcementCreation,
        }),
        invalidatesTags: ["announcements"],
      }),
      getAnnouncement: build.query<GetAnnouncementApiResponse, GetAnnouncementApiArg>({
        query: (queryArg) => ({
          url: `/announcements/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["announcements"],
      }),
      withdrawAnnouncement: build.mutation<
        WithdrawAnnouncementApiResponse,
        WithdrawAnnouncementApiArg
      >({
        query: (queryArg) => ({
          url: `/announcements/${encodeURIComponent(String(queryArg.id))}/withdraw`,
          method: "POST",
        }),
        invalidatesTags: ["announcements"],
      }),
      createInterest: build.mutation<CreateInterestApiResponse, CreateInterestApiArg>({
        query: (queryArg) => ({
          url: `/announcements/${encodeURIComponent(String(queryArg.id))}/interests`,
          method: "POST",
          body: queryArg.interestCreation,
        }),
        invalidatesTags: ["announcements"],
      }),
      acceptInterest: build.mutation<AcceptInterestApiResponse, AcceptInterestApiArg>({
        query: (queryArg) => ({
          url: `/interests/${encodeURIComponent(String(queryArg.id))}/accept`,
          method: "POST",
        }),
        invalidatesTags: ["announcements"],
      }),
      declineInterest: build.mutation<DeclineInterestApiResponse, DeclineInterestApiArg>({
        query: (queryArg) => ({
          url: `/interests/${encodeURIComponent(String(queryArg.id))}/decline`,
          method: "POST",
        }),
        invalidatesTags: ["announcements"],
      }),
      withdrawInterest: build.mutation<WithdrawInterestApiResponse, WithdrawInterestApiArg>({
        query: (queryArg) => ({
          url: `/interests/${encodeURIComponent(String(queryArg.id))}/withdraw`,
          method: "POST",
        }),
        invalidatesTags: ["announcements"],
      }),
      listOwnAnnouncements: build.query<
        ListOwnAnnouncementsApiResponse,
        ListOwnAnnouncementsApiArg
      >({
        query: (queryArg) => ({
          url: `/me/announcements`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["announcements"],
      }),
      listOwnInterests: build.query<ListOwnInterestsApiResponse, ListOwnInterestsApiArg>({
        query: (queryArg) => ({
          url: `/me/interests`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["announcements"],
      }),
      listChallenges: build.query<ListChallengesApiResponse, ListChallengesApiArg>({
        query: (queryArg) => ({
          url: `/challenges`,
          params: {
            direction: queryArg.direction,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["challenges"],
      }),
      createChallenge: build.mutation<CreateChallengeApiResponse, CreateChallengeApiArg>({
        query: (queryArg) => ({
          url: `/challenges`,
          method: "POST",
          body: queryArg.challengeCreation,
        }),
        invalidatesTags: ["challenges"],
      }),
      previewChallenge: build.query<PreviewChallengeApiResponse, PreviewChallengeApiArg>({
        query: (queryArg) => ({
          url: `/challenges/preview`,
          params: {
            date: queryArg.date,
            time: queryArg.time,
            place: queryArg.place,
            lat: queryArg.lat,
            lng: queryArg.lng,
            fromTeamId: queryArg.fromTeamId,
            toTeamId: queryArg.toTeamId,
            replacedMatchId: queryArg.replacedMatchId,
          },
        }),
        providesTags: ["challenges"],
      }),
      getChallenge: build.query<GetChallengeApiResponse, GetChallengeApiArg>({
        query: (queryArg) => ({
          url: `/challenges/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["challenges"],
      }),
      acceptChallenge: build.mutation<AcceptChallengeApiResponse, AcceptChallengeApiArg>({
        query: (queryArg) => ({
          url: `/challenges/${encodeURIComponent(String(queryArg.id))}/accept`,
          method: "POST",
        }),
        invalidatesTags: ["challenges"],
      }),
      declineChallenge: build.mutation<DeclineChallengeApiResponse, DeclineChallengeApiArg>({
        query: (queryArg) => ({
          url: `/challenges/${encodeURIComponent(String(queryArg.id))}/decline`,
          method: "POST",
        }),
        invalidatesTags: ["challenges"],
      }),
      withdrawChallenge: build.mutation<WithdrawChallengeApiResponse, WithdrawChallengeApiArg>({
        query: (queryArg) => ({
          url: `/challenges/${encodeURIComponent(String(queryArg.id))}/withdraw`,
          method: "POST",
        }),
        invalidatesTags: ["challenges"],
      }),
      listSuggestedOpponents: build.query<
        ListSuggestedOpponentsApiResponse,
        ListSuggestedOpponentsApiArg
      >({
        query: (queryArg) => ({
          url: `/announcements/${encodeURIComponent(String(queryArg.id))}/suggestions`,
        }),
        providesTags: ["challenges"],
      }),
      getLineup: build.query<GetLineupApiResponse, GetLineupApiArg>({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/lineup`,
        }),
        providesTags: ["statistics"],
      }),
      replaceLineup: build.mutation<ReplaceLineupApiResponse, ReplaceLineupApiArg>({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/lineup`,
          method: "PUT",
          body: queryArg.lineupInput,
        }),
        invalidatesTags: ["statistics"],
      }),
      listLeastUsedPlayers: build.query<
        ListLeastUsedPlayersApiResponse,
        ListLeastUsedPlayersApiArg
      >({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/least-used-players`,
        }),
        providesTags: ["statistics"],
      }),
      getTeamSeason: build.query<GetTeamSeasonApiResponse, GetTeamSeasonApiArg>({
        query: (queryArg) => ({
          url: `/teams/${encodeURIComponent(String(queryArg.id))}/season`,
          params: {
            startYear: queryArg.startYear,
          },
        }),
        providesTags: ["statistics"],
      }),
      searchCoaches: build.query<SearchCoachesApiResponse, SearchCoachesApiArg>({
        query: (queryArg) => ({
          url: `/search/coaches`,
          params: {
            query: queryArg.query,
            sport: queryArg.sport,
            category: queryArg.category,
            level: queryArg.level,
            region: queryArg.region,
            teamId: queryArg.teamId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["search"],
      }),
      searchTeams: build.query<SearchTeamsApiResponse, SearchTeamsApiArg>({
        query: (queryArg) => ({
          url: `/search/teams`,
          params: {
            query: queryArg.query,
            sport: queryArg.sport,
            category: queryArg.category,
            level: queryArg.level,
            region: queryArg.region,
            teamId: queryArg.teamId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["search"],
      }),
      getCoachProfile: build.query<GetCoachProfileApiResponse, GetCoachProfileApiArg>({
        query: (queryArg) => ({
          url: `/coaches/${encodeURIComponent(String(queryArg.id))}`,
          params: {
            teamId: queryArg.teamId,
          },
        }),
        providesTags: ["search"],
      }),
      listAlerts: build.query<ListAlertsApiResponse, ListAlertsApiArg>({
        query: () => ({ url: `/alerts` }),
        providesTags: ["search"],
      }),
      createAlert: build.mutation<CreateAlertApiResponse, CreateAlertApiArg>({
        query: (queryArg) => ({
          url: `/alerts`,
          method: "POST",
          body: queryArg.alertCreation,
        }),
        invalidatesTags: ["search"],
      }),
      deleteAlert: build.mutation<DeleteAlertApiResponse, DeleteAlertApiArg>({
        query: (queryArg) => ({
          url: `/alerts/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["search"],
      }),
      listSharedOpenItems: build.query<ListSharedOpenItemsApiResponse, ListSharedOpenItemsApiArg>({
        query: (queryArg) => ({
          url: `/coaches/${encodeURIComponent(String(queryArg.id))}/open-items`,
        }),
        providesTags: ["moderation"],
      }),
      blockCoach: build.mutation<BlockCoachApiResponse, BlockCoachApiArg>({
        query: (queryArg) => ({
          url: `/coaches/${encodeURIComponent(String(queryArg.id))}/block`,
          method: "PUT",
        }),
        invalidatesTags: ["moderation"],
      }),
      unblockCoach: build.mutation<UnblockCoachApiResponse, UnblockCoachApiArg>({
        query: (queryArg) => ({
          url: `/coaches/${encodeURIComponent(String(queryArg.id))}/block`,
          method: "DELETE",
        }),
        invalidatesTags: ["moderation"],
      }),
      listBlockedCoaches: build.query<ListBlockedCoachesApiResponse, ListBlockedCoachesApiArg>({
        query: (queryArg) => ({
          url: `/me/blocks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["moderation"],
      }),
      createAbuseReport: build.mutation<CreateAbuseReportApiResponse, CreateAbuseReportApiArg>({
        query: (queryArg) => ({
          url: `/abuse-reports`,
          method: "POST",
          body: queryArg.abuseReportCreation,
        }),
        invalidatesTags: ["moderation"],
      }),
      listTeamOpenItems: build.query<ListTeamOpenItemsApiResponse, ListTeamOpenItemsApiArg>({
        query: (queryArg) => ({
          url: `/teams/${encodeURIComponent(String(queryArg.id))}/open-items`,
        }),
        providesTags: ["account"],
      }),
      archiveTeam: build.mutation<ArchiveTeamApiResponse, ArchiveTeamApiArg>({
        query: (queryArg) => ({
          url: `/teams/${encodeURIComponent(String(queryArg.id))}/archive`,
          method: "POST",
        }),
        invalidatesTags: ["account"],
      }),
      requestDataExport: build.mutation<RequestDataExportApiResponse, RequestDataExportApiArg>({
        query: () => ({ url: `/me/export`, method: "POST" }),
        invalidatesTags: ["account"],
      }),
      requireSocketUpgrade: build.query<
        RequireSocketUpgradeApiResponse,
        RequireSocketUpgradeApiArg
      >({
        query: () => ({ url: `/ws` }),
        providesTags: ["realtime"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse = /** status 200 Successful Response */ Health;
export type GetReadinessApiArg = void;
export type RegisterCoachApiResponse = unknown;
export type RegisterCoachApiArg = {
  registration: Registration;
};
export type VerifyEmailApiResponse = unknown;
export type VerifyEmailApiArg = {
  token: string;
};
export type ResendVerificationApiResponse = unknown;
export type ResendVerificationApiArg = {
  mailRequest: MailRequest;
};
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  mailRequest: MailRequest;
};
export type ResetPasswordApiResponse = unknown;
export type ResetPasswordApiArg = {
  passwordReset: PasswordReset;
};
export type SignInApiResponse = /** status 200 Successful Response */ SignInResult;
export type SignInApiArg = {
  credentials: Credentials;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetOwnCoachApiResponse = /** status 200 Successful Response */ OwnCoach;
export type GetOwnCoachApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  accountDeletion: AccountDeletion;
};
export type UpdateOwnCoachApiResponse = /** status 200 Successful Response */ OwnCoach;
export type UpdateOwnCoachApiArg = {
  coachUpdate: CoachUpdate;
};
export type SearchPlacesApiResponse = /** status 200 Successful Response */ PagePlace;
export type SearchPlacesApiArg = {
  query: string;
};
export type ListOwnTeamsApiResponse = /** status 200 Successful Response */ PageOwnTeam;
export type ListOwnTeamsApiArg = void;
export type CreateTeamApiResponse = /** status 201 Successful Response */ OwnTeam;
export type CreateTeamApiArg = {
  teamCreation: TeamCreation;
};
export type UpdateTeamApiResponse = /** status 200 Successful Response */ OwnTeam;
export type UpdateTeamApiArg = {
  id: string;
  teamInput: TeamInput;
};
export type ListNotificationsApiResponse =
  /** status 200 Successful Response */ PageInboxNotification;
export type ListNotificationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CountUnreadNotificationsApiResponse =
  /** status 200 Successful Response */ UnreadNotificationCount;
export type CountUnreadNotificationsApiArg = void;
export type MarkAllNotificationsReadApiResponse = unknown;
export type MarkAllNotificationsReadApiArg = void;
export type MarkNotificationReadApiResponse = unknown;
export type MarkNotificationReadApiArg = {
  id: string;
};
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
  pushTokenRegistration: PushTokenRegistration;
};
export type ListConversationsApiResponse =
  /** status 200 Successful Response */ PageConversationSummary;
export type ListConversationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CountUnreadMessagesApiResponse =
  /** status 200 Successful Response */ UnreadMessageCount;
export type CountUnreadMessagesApiArg = void;
export type GetConversationApiResponse = /** status 200 Successful Response */ ConversationHeader;
export type GetConversationApiArg = {
  coachId: string;
};
export type ListMessagesApiResponse = /** status 200 Successful Response */ PageChatMessage;
export type ListMessagesApiArg = {
  coachId: string;
  cursor?: string | null;
  limit?: number;
};
export type MarkConversationReadApiResponse = unknown;
export type MarkConversationReadApiArg = {
  coachId: string;
};
export type ListMatchesApiResponse = /** status 200 Successful Response */ PageMatchSummary;
export type ListMatchesApiArg = {
  view?: MatchView;
  teamId?: string | null;
  opponentCoachId?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type GetMatchApiResponse = /** status 200 Successful Response */ MatchDetail;
export type GetMatchApiArg = {
  id: string;
};
export type CancelMatchApiResponse = /** status 200 Successful Response */ MatchDetail;
export type CancelMatchApiArg = {
  id: string;
  body: MatchCancellation | null;
};
export type ReportScoreApiResponse = /** status 200 Successful Response */ MatchDetail;
export type ReportScoreApiArg = {
  id: string;
  scoreReportInput: ScoreReportInput;
};
export type DeleteGoalApiResponse = /** status 200 Successful Response */ MatchDetail;
export type DeleteGoalApiArg = {
  id: string;
  onlyIfDuplicate?: boolean;
};
export type ListAnnouncementsApiResponse =
  /** status 200 Successful Response */ PageAnnouncementCard;
export type ListAnnouncementsApiArg = {
  sort?: AnnouncementSort;
  teamId?: string | null;
  radiusKm?: number | null;
  dateFrom?: string | null;
  dateTo?: string | null;
  excludeOwn?: boolean;
  cursor?: string | null;
  limit?: number;
};
export type CreateAnnouncementApiResponse =
  /** status 201 Successful Response */ AnnouncementDetail;
export type CreateAnnouncementApiArg = {
  announcementCreation: AnnouncementCreation;
};
export type GetAnnouncementApiResponse = /** status 200 Successful Response */ AnnouncementDetail;
export type GetAnnouncementApiArg = {
  id: string;
};
export type WithdrawAnnouncementApiResponse = unknown;
export type WithdrawAnnouncementApiArg = {
  id: string;
};
export type CreateInterestApiResponse = /** status 201 Successful Response */ InterestSummary;
export type CreateInterestApiArg = {
  id: string;
  interestCreation: InterestCreation;
};
export type AcceptInterestApiResponse = /** status 200 Successful Response */ MatchDetail;
export type AcceptInterestApiArg = {
  id: string;
};
export type DeclineInterestApiResponse = unknown;
export type DeclineInterestApiArg = {
  id: string;
};
export type WithdrawInterestApiResponse = unknown;
export type WithdrawInterestApiArg = {
  id: string;
};
export type ListOwnAnnouncementsApiResponse =
  /** status 200 Successful Response */ PageAnnouncementCard;
export type ListOwnAnnouncementsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListOwnInterestsApiResponse = /** status 200 Successful Response */ PageSentInterest;
export type ListOwnInterestsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListChallengesApiResponse = /** status 200 Successful Response */ PageChallengeCard;
export type ListChallengesApiArg = {
  direction?: ChallengeDirection | null;
  cursor?: string | null;
  limit?: number;
};
export type CreateChallengeApiResponse = /** status 201 Successful Response */ ChallengeDetail;
export type CreateChallengeApiArg = {
  challengeCreation: ChallengeCreation;
};
export type PreviewChallengeApiResponse = /** status 200 Successful Response */ ChallengePreview;
export type PreviewChallengeApiArg = {
  date: string;
  time: string;
  place: string;
  lat: number;
  lng: number;
  fromTeamId: string;
  toTeamId: string;
  /** A scheduled match of the two teams, which acceptance replaces. */
  replacedMatchId?: string | null;
};
export type GetChallengeApiResponse = /** status 200 Successful Response */ ChallengeDetail;
export type GetChallengeApiArg = {
  id: string;
};
export type AcceptChallengeApiResponse = /** status 200 Successful Response */ MatchDetail;
export type AcceptChallengeApiArg = {
  id: string;
};
export type DeclineChallengeApiResponse = unknown;
export type DeclineChallengeApiArg = {
  id: string;
};
export type WithdrawChallengeApiResponse = unknown;
export type WithdrawChallengeApiArg = {
  id: string;
};
export type ListSuggestedOpponentsApiResponse =
  /** status 200 Successful Response */ PageSuggestedOpponent;
export type ListSuggestedOpponentsApiArg = {
  id: string;
};
export type GetLineupApiResponse = /** status 200 Successful Response */ Lineup;
export type GetLineupApiArg = {
  id: string;
};
export type ReplaceLineupApiResponse = /** status 200 Successful Response */ Lineup;
export type ReplaceLineupApiArg = {
  id: string;
  lineupInput: LineupInput;
};
export type ListLeastUsedPlayersApiResponse =
  /** status 200 Successful Response */ PagePlayerSeason;
export type ListLeastUsedPlayersApiArg = {
  id: string;
};
export type GetTeamSeasonApiResponse = /** status 200 Successful Response */ TeamSeason;
export type GetTeamSeasonApiArg = {
  id: string;
  startYear?: number | null;
};
export type SearchCoachesApiResponse = /** status 200 Successful Response */ PageCoachSearchResult;
export type SearchCoachesApiArg = {
  query?: string;
  sport?: Sport | null;
  category?: Category | null;
  level?: Level | null;
  region?: Region | null;
  /** The own team that distances are measured from. */
  teamId?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type SearchTeamsApiResponse = /** status 200 Successful Response */ PageTeamSearchResult;
export type SearchTeamsApiArg = {
  query?: string;
  sport?: Sport | null;
  category?: Category | null;
  level?: Level | null;
  region?: Region | null;
  /** The own team that distances are measured from. */
  teamId?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type GetCoachProfileApiResponse = /** status 200 Successful Response */ CoachProfile;
export type GetCoachProfileApiArg = {
  id: string;
  /** The own team that distances are measured from. */
  teamId?: string | null;
};
export type ListAlertsApiResponse = /** status 200 Successful Response */ PageSavedAlert;
export type ListAlertsApiArg = void;
export type CreateAlertApiResponse = /** status 201 Successful Response */ SavedAlert;
export type CreateAlertApiArg = {
  alertCreation: AlertCreation;
};
export type DeleteAlertApiResponse = unknown;
export type DeleteAlertApiArg = {
  id: string;
};
export type ListSharedOpenItemsApiResponse = /** status 200 Successful Response */ PageOpenItem;
export type ListSharedOpenItemsApiArg = {
  id: string;
};
export type BlockCoachApiResponse = unknown;
export type BlockCoachApiArg = {
  id: string;
};
export type UnblockCoachApiResponse = unknown;
export type UnblockCoachApiArg = {
  id: string;
};
export type ListBlockedCoachesApiResponse = /** status 200 Successful Response */ PageBlockedCoach;
export type ListBlockedCoachesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateAbuseReportApiResponse = unknown;
export type CreateAbuseReportApiArg = {
  abuseReportCreation: AbuseReportCreation;
};
export type ListTeamOpenItemsApiResponse = /** status 200 Successful Response */ PageOpenItem;
export type ListTeamOpenItemsApiArg = {
  id: string;
};
export type ArchiveTeamApiResponse = unknown;
export type ArchiveTeamApiArg = {
  id: string;
};
export type RequestDataExportApiResponse = unknown;
export type RequestDataExportApiArg = void;
export type RequireSocketUpgradeApiResponse = unknown;
export type RequireSocketUpgradeApiArg = void;
export type Health = {
  status: "ok";
};
export type FieldError = {
  field: string;
  code:
    | "alert_limit_reached"
    | "announcement_closed"
    | "announcement_limit_reached"
    | "body_too_large"
    | "challenge_closed"
    | "conflict"
    | "duplicate_challenge"
    | "duplicate_number"
    | "forbidden"
    | "goal_limit_reached"
    | "interest_closed"
    | "internal_error"
    | "invalid_credentials"
    | "invalid_link"
    | "invalid_request"
    | "kickoff_in_past"
    | "kickoff_too_far"
    | "match_cancelled"
    | "match_confirmed"
    | "match_ended"
    | "match_in_progress"
    | "match_not_replaceable"
    | "match_not_started"
    | "nonexistent_time"
    | "not_found"
    | "outside_france"
    | "rate_limited"
    | "required"
    | "same_coach"
    | "service_unavailable"
    | "sport_locked"
    | "sport_mismatch"
    | "start_too_early"
    | "suspended"
    | "team_limit_reached"
    | "too_large"
    | "too_long"
    | "too_many"
    | "too_short"
    | "too_small"
    | "unauthorized"
    | "unknown_player"
    | "unverified"
    | "wrong_password";
  message: string;
  limit: number | null;
};
export type ErrorResponse = {
  code:
    | "alert_limit_reached"
    | "announcement_closed"
    | "announcement_limit_reached"
    | "body_too_large"
    | "challenge_closed"
    | "conflict"
    | "duplicate_challenge"
    | "duplicate_number"
    | "forbidden"
    | "goal_limit_reached"
    | "interest_closed"
    | "internal_error"
    | "invalid_credentials"
    | "invalid_link"
    | "invalid_request"
    | "kickoff_in_past"
    | "kickoff_too_far"
    | "match_cancelled"
    | "match_confirmed"
    | "match_ended"
    | "match_in_progress"
    | "match_not_replaceable"
    | "match_not_started"
    | "nonexistent_time"
    | "not_found"
    | "outside_france"
    | "rate_limited"
    | "required"
    | "same_coach"
    | "service_unavailable"
    | "sport_locked"
    | "sport_mismatch"
    | "start_too_early"
    | "suspended"
    | "team_limit_reached"
    | "too_large"
    | "too_long"
    | "too_many"
    | "too_short"
    | "too_small"
    | "unauthorized"
    | "unknown_player"
    | "unverified"
    | "wrong_password";
  message: string;
  fieldErrors?: FieldError[];
};
export type Region =
  | "auvergne_rhone_alpes"
  | "bourgogne_franche_comte"
  | "bretagne"
  | "centre_val_de_loire"
  | "corse"
  | "grand_est"
  | "guadeloupe"
  | "guyane"
  | "hauts_de_france"
  | "ile_de_france"
  | "la_reunion"
  | "martinique"
  | "mayotte"
  | "normandie"
  | "nouvelle_aquitaine"
  | "occitanie"
  | "pays_de_la_loire"
  | "provence_alpes_cote_d_azur";
export type Language = "fr" | "en";
export type Registration = {
  firstName: string;
  lastName: string;
  email: string;
  password: string;
  region: Region;
  language?: Language;
};
export type MailRequest = {
  email: string;
};
export type PasswordReset = {
  token: string;
  password: string;
};
export type OwnCoach = {
  id: string;
  firstName: string;
  lastName: string;
  region: Region;
  avatarUrl: string | null;
  email: string;
  language: Language;
  notifyNewCoach: boolean;
  notifyNewMatch: boolean;
  notifyByMail: boolean;
  createdAt: string;
};
export type SignInResult = {
  token: string;
  coach: OwnCoach;
};
export type Credentials = {
  email: string;
  password: string;
};
export type AccountDeletion = {
  password: string;
};
export type CoachUpdate = {
  firstName?: string | null;
  lastName?: string | null;
  region?: Region | null;
  language?: Language | null;
  pushToken?: string | null;
  notifyNewCoach?: boolean | null;
  notifyNewMatch?: boolean | null;
  notifyByMail?: boolean | null;
};
export type Place = {
  code: string;
  name: string;
  postcode: string;
  departmentCode: string;
  departmentName: string;
  region: Region;
  lat: number;
  lng: number;
  address: string;
  distanceKm: number | null;
};
export type PagePlace = {
  items: Place[];
  nextCursor: string | null;
};
export type Sport = "football" | "futsal" | "street";
export type Category =
  | "U7"
  | "U8"
  | "U9"
  | "U10"
  | "U11"
  | "U12"
  | "U13"
  | "U14"
  | "U15"
  | "U16"
  | "U17"
  | "U18"
  | "U19"
  | "senior"
  | "veteran";
export type Level = "beginner" | "intermediate" | "advanced" | "elite";
export type KitColor =
  | "blue"
  | "sky"
  | "navy"
  | "green"
  | "yellow"
  | "orange"
  | "red"
  | "maroon"
  | "pink"
  | "purple"
  | "black"
  | "white";
export type Gender = "men" | "women" | "mixed";
export type Weekday =
  | "monday"
  | "tuesday"
  | "wednesday"
  | "thursday"
  | "friday"
  | "saturday"
  | "sunday";
export type SidePreference = "home" | "away" | "either";
export type OwnPlayer = {
  id: string;
  name: string;
  number: number;
};
export type OwnTeam = {
  id: string;
  coachId: string;
  club: string;
  name: string;
  sport: Sport;
  category: Category;
  level: Level;
  kitColor: KitColor;
  gender: Gender | null;
  playersPerSide: number | null;
  division: string | null;
  region: Region;
  groundAddress: string;
  groundLat: number;
  groundLng: number;
  groundCommune: string;
  groundDepartmentCode: string;
  prefDays: Weekday[];
  prefSide: SidePreference;
  prefNote: string;
  players: OwnPlayer[];
};
export type PageOwnTeam = {
  items: OwnTeam[];
  nextCursor: string | null;
};
export type PlayerInput = {
  /** The player to update; absent for a new one. */
  id?: string | null;
  name: string;
  number: number;
};
export type TeamCreation = {
  club: string;
  name: string;
  sport: Sport;
  category: Category;
  level: Level;
  region: Region;
  kitColor?: KitColor;
  gender?: Gender | null;
  playersPerSide?: number | null;
  division?: string | null;
  groundAddress: string;
  groundLat: number;
  groundLng: number;
  prefDays?: Weekday[];
  prefSide?: SidePreference;
  prefNote?: string;
  players?: PlayerInput[];
  /** Idempotency key. */
  clientId?: string;
};
export type TeamInput = {
  club: string;
  name: string;
  sport: Sport;
  category: Category;
  level: Level;
  region: Region;
  kitColor?: KitColor;
  gender?: Gender | null;
  playersPerSide?: number | null;
  division?: string | null;
  groundAddress: string;
  groundLat: number;
  groundLng: number;
  prefDays?: Weekday[];
  prefSide?: SidePreference;
  prefNote?: string;
  players?: PlayerInput[];
};
export type NotificationKind =
  | "coach_joined"
  | "alert_matched"
  | "message_received"
  | "announcement_posted"
  | "announcements_grouped"
  | "announcement_withdrawn"
  | "interest_received"
  | "interest_declined"
  | "interest_withdrawn"
  | "challenge_received"
  | "challenge_declined"
  | "challenge_withdrawn"
  | "reschedule_proposed"
  | "match_scheduled"
  | "match_rescheduled"
  | "match_cancelled"
  | "match_reminder"
  | "result_requested"
  | "result_reminder"
  | "result_disputed"
  | "result_confirmed";
export type InboxNotification = {
  id: string;
  kind: NotificationKind;
  subjectId: string;
  title: string;
  body: string;
  /** The app route that the notification opens. */
  path: string;
  createdAt: string;
  readAt: string | null;
};
export type PageInboxNotification = {
  items: InboxNotification[];
  nextCursor: string | null;
};
export type UnreadNotificationCount = {
  unreadCount: number;
};
export type PushTokenRegistration = {
  pushToken: string;
};
export type CoachSummary = {
  id: string;
  firstName: string;
  lastName: string;
  region: Region;
  avatarUrl: string | null;
};
export type ChatMessage = {
  id: string;
  clientId: string;
  senderId: string;
  recipientId: string;
  text: string;
  createdAt: string;
};
export type ConversationSummary = {
  coach: CoachSummary;
  club: string | null;
  unreadCount: number;
  id: string;
  participantIds: string[];
  lastMessage: ChatMessage;
};
export type PageConversationSummary = {
  items: ConversationSummary[];
  nextCursor: string | null;
};
export type UnreadMessageCount = {
  unreadCount: number;
};
export type ConversationHeader = {
  coach: CoachSummary;
  club: string | null;
  unreadCount: number;
};
export type PageChatMessage = {
  items: ChatMessage[];
  nextCursor: string | null;
};
export type SourceType = "announcement" | "challenge";
export type MatchState =
  | "scheduled"
  | "live"
  | "paused"
  | "ended"
  | "confirmed"
  | "disputed"
  | "cancelled";
export type Side = "home" | "away";
export type MatchTeamSummary = {
  id: string | null;
  coachId: string | null;
  club: string;
  name: string;
  category: Category;
  kitColor: KitColor;
  deleted: boolean;
};
export type Outcome = "won" | "drawn" | "lost";
export type ScoreReport = {
  homeScore: number;
  awayScore: number;
  reportedAt: string;
};
export type MatchSummary = {
  kickoff: string;
  date: string;
  time: string;
  utcOffsetMinutes: number;
  place: string;
  lat: number;
  lng: number;
  commune: string;
  departmentCode: string;
  id: string;
  /** Increases with every change of the match. */
  version: number;
  sourceType: SourceType;
  sourceId: string;
  sport: Sport;
  playersPerSide: number | null;
  state: MatchState;
  startedAt: string | null;
  pausedAt: string | null;
  /** The total duration of the finished pauses. */
  pausedMs: number;
  endedAt: string | null;
  endedBy: string | null;
  homeScore: number;
  awayScore: number;
  cancelledBySide: Side | null;
  cancellationReason: string;
  homeTeamId: string | null;
  awayTeamId: string | null;
  homeTeam: MatchTeamSummary;
  awayTeam: MatchTeamSummary;
  viewerSide: Side;
  /** The viewer's, once the match is confirmed. */
  outcome: Outcome | null;
  ownReport: ScoreReport | null;
  opponentReport: ScoreReport | null;
  /** Kickoff has passed with no start and no score report. */
  needsScore: boolean;
  /** The displayed minute at `serverTime`. */
  minute: number | null;
  startAllowedAt: string;
  serverTime: string;
};
export type PageMatchSummary = {
  items: MatchSummary[];
  nextCursor: string | null;
};
export type MatchView = "upcoming" | "awaiting_confirmation" | "history";
export type MatchGoal = {
  id: string;
  clientId: string;
  matchId: string;
  teamId: string | null;
  side: Side;
  minute: number;
  ownGoal: boolean;
  playerId: string | null;
  playerNumber: number | null;
  /** Set only for a player of the viewer's team. */
  playerName: string | null;
  /** The other coach may have entered the same goal. */
  possibleDuplicate: boolean;
};
export type MatchPlayer = {
  id: string;
  number: number;
  /** Null for a player of the opponent. */
  name: string | null;
};
export type MatchDetail = {
  kickoff: string;
  date: string;
  time: string;
  utcOffsetMinutes: number;
  place: string;
  lat: number;
  lng: number;
  commune: string;
  departmentCode: string;
  id: string;
  /** Increases with every change of the match. */
  version: number;
  sourceType: SourceType;
  sourceId: string;
  sport: Sport;
  playersPerSide: number | null;
  state: MatchState;
  startedAt: string | null;
  pausedAt: string | null;
  /** The total duration of the finished pauses. */
  pausedMs: number;
  endedAt: string | null;
  endedBy: string | null;
  homeScore: number;
  awayScore: number;
  cancelledBySide: Side | null;
  cancellationReason: string;
  homeTeamId: string | null;
  awayTeamId: string | null;
  homeTeam: MatchTeamSummary;
  awayTeam: MatchTeamSummary;
  viewerSide: Side;
  /** The viewer's, once the match is confirmed. */
  outcome: Outcome | null;
  ownReport: ScoreReport | null;
  opponentReport: ScoreReport | null;
  /** Kickoff has passed with no start and no score report. */
  needsScore: boolean;
  /** The displayed minute at `serverTime`. */
  minute: number | null;
  startAllowedAt: string;
  serverTime: string;
  /** Null if that coach is deleted, suspended or blocked. */
  opponentCoach: CoachSummary | null;
  /** In chronological order. */
  goals: MatchGoal[];
  scoreDiffersFromGoals: boolean;
  homePlayers: MatchPlayer[];
  awayPlayers: MatchPlayer[];
  lastMeeting: MatchSummary | null;
};
export type MatchCancellation = {
  reason?: string;
};
export type ScoreReportInput = {
  homeScore: number;
  awayScore: number;
};
export type AnnouncementStatus = "open" | "matched" | "cancelled" | "expired";
export type TeamSummary = {
  id: string;
  coachId: string;
  club: string;
  name: string;
  sport: Sport;
  category: Category;
  level: Level;
  kitColor: KitColor;
  gender: Gender | null;
  playersPerSide: number | null;
  division: string | null;
};
export type AnnouncementCard = {
  kickoff: string;
  date: string;
  time: string;
  utcOffsetMinutes: number;
  place: string;
  lat: number;
  lng: number;
  commune: string;
  departmentCode: string;
  id: string;
  teamId: string;
  /** The side of the poster. */
  side: Side;
  note: string;
  status: AnnouncementStatus;
  createdAt: string;
  team: TeamSummary;
  distanceKm: number | null;
  /** Same sport, category and level. */
  isSameLevel: boolean;
  /** The number of coaches with a pending interest. */
  interestCount: number;
  isOwn: boolean;
  /** A team of the viewer has a pending interest. */
  isAnswered: boolean;
};
export type PageAnnouncementCard = {
  items: AnnouncementCard[];
  nextCursor: string | null;
};
export type AnnouncementSort = "recent" | "soonest";
export type Venue = {
  place: string;
  lat: number;
  lng: number;
  commune: string;
  departmentCode: string;
};
export type MatchWarning = "category_mismatch" | "schedule_conflict";
export type InterestStatus = "pending" | "accepted" | "declined" | "cancelled" | "expired";
export type ReceivedInterest = {
  team: TeamSummary;
  /** From the team's ground to the announced place. */
  distanceKm: number;
  venue: Venue;
  warnings: MatchWarning[];
  id: string;
  announcementId: string;
  teamId: string;
  status: InterestStatus;
  createdAt: string;
  coach: CoachSummary;
  recentForm: Outcome[];
};
export type InterestSummary = {
  id: string;
  announcementId: string;
  teamId: string;
  status: InterestStatus;
  createdAt: string;
};
export type EligibleTeam = {
  team: TeamSummary;
  /** From the team's ground to the announced place. */
  distanceKm: number;
  venue: Venue;
  warnings: MatchWarning[];
  interest: InterestSummary | null;
  canShowInterest: boolean;
};
export type AnnouncementDetail = {
  kickoff: string;
  date: string;
  time: string;
  utcOffsetMinutes: number;
  place: string;
  lat: number;
  lng: number;
  commune: string;
  departmentCode: string;
  id: string;
  teamId: string;
  /** The side of the poster. */
  side: Side;
  note: string;
  status: AnnouncementStatus;
  createdAt: string;
  team: TeamSummary;
  distanceKm: number | null;
  /** Same sport, category and level. */
  isSameLevel: boolean;
  /** The number of coaches with a pending interest. */
  interestCount: number;
  isOwn: boolean;
  /** A team of the viewer has a pending interest. */
  isAnswered: boolean;
  coach: CoachSummary;
  recentForm: Outcome[];
  shareUrl: string;
  /** Set only for the two coaches of the match. */
  matchId: string | null;
  /** Empty unless the viewer is the poster. */
  interests: ReceivedInterest[];
  /** Empty for the poster. */
  eligibleTeams: EligibleTeam[];
};
export type AnnouncementCreation = {
  date: string;
  time: string;
  place: string;
  lat: number;
  lng: number;
  /** Idempotency key. */
  clientId?: string;
  teamId: string;
  side: Side;
  note?: string;
};
export type InterestCreation = {
  teamId: string;
};
export type AnnouncementSummary = {
  kickoff: string;
  date: string;
  time: string;
  utcOffsetMinutes: number;
  place: string;
  lat: number;
  lng: number;
  commune: string;
  departmentCode: string;
  id: string;
  teamId: string;
  /** The side of the poster. */
  side: Side;
  note: string;
  status: AnnouncementStatus;
  createdAt: string;
  team: TeamSummary;
};
export type SentInterest = {
  id: string;
  announcementId: string;
  teamId: string;
  status: InterestStatus;
  createdAt: string;
  team: TeamSummary;
  announcement: AnnouncementSummary;
};
export type PageSentInterest = {
  items: SentInterest[];
  nextCursor: string | null;
};
export type ChallengeStatus = "pending" | "accepted" | "declined" | "cancelled" | "expired";
export type ChallengeDirection = "received" | "sent";
export type ChallengeCard = {
  kickoff: string;
  date: string;
  time: string;
  utcOffsetMinutes: number;
  place: string;
  lat: number;
  lng: number;
  commune: string;
  departmentCode: string;
  id: string;
  fromTeamId: string;
  toTeamId: string;
  /** The side of the challenger. */
  side: Side;
  note: string;
  status: ChallengeStatus;
  replacedMatchId: string | null;
  matchId: string | null;
  createdAt: string;
  direction: ChallengeDirection;
  ownTeam: TeamSummary;
  opponentTeam: TeamSummary;
  /** For the viewer's team. */
  warnings: MatchWarning[];
};
export type PageChallengeCard = {
  items: ChallengeCard[];
  nextCursor: string | null;
};
export type Schedule = {
  kickoff: string;
  date: string;
  time: string;
  utcOffsetMinutes: number;
  place: string;
  lat: number;
  lng: number;
  commune: string;
  departmentCode: string;
};
export type ChallengeDetail = {
  kickoff: string;
  date: string;
  time: string;
  utcOffsetMinutes: number;
  place: string;
  lat: number;
  lng: number;
  commune: string;
  departmentCode: string;
  id: string;
  fromTeamId: string;
  toTeamId: string;
  /** The side of the challenger. */
  side: Side;
  note: string;
  status: ChallengeStatus;
  replacedMatchId: string | null;
  matchId: string | null;
  createdAt: string;
  direction: ChallengeDirection;
  ownTeam: TeamSummary;
  opponentTeam: TeamSummary;
  /** For the viewer's team. */
  warnings: MatchWarning[];
  opponentCoach: CoachSummary;
  opponentRecentForm: Outcome[];
  /** From the ground of the viewer's team to the place. */
  distanceKm: number;
  replacedSchedule: Schedule | null;
};
export type ChallengeVenue = "our_ground" | "their_ground" | "other_address";
export type ChallengeCreation = {
  date: string;
  time: string;
  place: string;
  lat: number;
  lng: number;
  fromTeamId: string;
  toTeamId: string;
  /** A scheduled match of the two teams, which acceptance replaces. */
  replacedMatchId?: string | null;
  /** Idempotency key. */
  clientId?: string;
  /** Decides the home team, not the place. */
  venue?: ChallengeVenue;
  note?: string;
};
export type ChallengePreview = {
  warnings: MatchWarning[];
};
export type PublicTeam = {
  id: string;
  coachId: string;
  club: string;
  name: string;
  sport: Sport;
  category: Category;
  level: Level;
  kitColor: KitColor;
  gender: Gender | null;
  playersPerSide: number | null;
  division: string | null;
  region: Region;
  groundAddress: string;
  groundLat: number;
  groundLng: number;
  groundCommune: string;
  groundDepartmentCode: string;
  prefDays: Weekday[];
  prefSide: SidePreference;
  prefNote: string;
};
export type SuggestionReason =
  | "same_level"
  | "close_level"
  | "nearby"
  | "prefers_day"
  | "free_that_day";
export type SuggestedOpponent = {
  team: PublicTeam;
  coach: CoachSummary;
  distanceKm: number;
  recentForm: Outcome[];
  reasons: SuggestionReason[];
};
export type PageSuggestedOpponent = {
  items: SuggestedOpponent[];
  nextCursor: string | null;
};
export type LineupPlayer = {
  id: string;
  name: string;
  number: number;
  played: boolean;
};
export type Lineup = {
  /** The whole squad, by shirt number. */
  players: LineupPlayer[];
};
export type LineupInput = {
  playerIds: string[];
};
export type PlayerSeason = {
  id: string;
  name: string;
  number: number;
  matchCount: number;
  goalCount: number;
};
export type PagePlayerSeason = {
  items: PlayerSeason[];
  nextCursor: string | null;
};
export type TeamSeason = {
  startYear: number;
  matchCount: number;
  won: number;
  drawn: number;
  lost: number;
  goalsFor: number;
  goalsAgainst: number;
  /** Most recent first, across seasons. */
  recentForm: Outcome[];
  topScorers: PlayerSeason[];
  /** The whole squad, fewest matches first. */
  players: PlayerSeason[];
};
export type TeamProfile = {
  id: string;
  coachId: string;
  club: string;
  name: string;
  sport: Sport;
  category: Category;
  level: Level;
  kitColor: KitColor;
  gender: Gender | null;
  playersPerSide: number | null;
  division: string | null;
  region: Region;
  groundAddress: string;
  groundLat: number;
  groundLng: number;
  groundCommune: string;
  groundDepartmentCode: string;
  prefDays: Weekday[];
  prefSide: SidePreference;
  prefNote: string;
  /** Null when the viewer has no team. */
  distanceKm: number | null;
  /** Most recent first. */
  recentForm: Outcome[];
};
export type CoachSearchResult = {
  /** The id of the coach. */
  id: string;
  coach: CoachSummary;
  /** The coach's team that fits the search best. */
  team: TeamProfile | null;
};
export type PageCoachSearchResult = {
  items: CoachSearchResult[];
  nextCursor: string | null;
};
export type TeamSearchResult = {
  /** The id of the team. */
  id: string;
  coach: CoachSummary;
  team: TeamProfile;
};
export type PageTeamSearchResult = {
  items: TeamSearchResult[];
  nextCursor: string | null;
};
export type CoachProfile = {
  id: string;
  firstName: string;
  lastName: string;
  region: Region;
  avatarUrl: string | null;
  playedMatchCount: number;
  teams: TeamProfile[];
};
export type SearchTarget = "coaches" | "teams";
export type SavedAlert = {
  id: string;
  target: SearchTarget;
  sport: Sport | null;
  category: Category | null;
  level: Level | null;
  region: Region | null;
  createdAt: string;
};
export type PageSavedAlert = {
  items: SavedAlert[];
  nextCursor: string | null;
};
export type AlertCreation = {
  sport?: Sport | null;
  category?: Category | null;
  level?: Level | null;
  region?: Region | null;
  target: SearchTarget;
};
export type OpenItemKind = "announcement" | "interest" | "challenge" | "match";
export type OpenItem = {
  kickoff: string;
  date: string;
  time: string;
  utcOffsetMinutes: number;
  place: string;
  lat: number;
  lng: number;
  commune: string;
  departmentCode: string;
  kind: OpenItemKind;
  id: string;
  ownTeamName: string;
  /** Null for an announcement. */
  opponentClub: string | null;
};
export type PageOpenItem = {
  items: OpenItem[];
  nextCursor: string | null;
};
export type BlockedCoach = {
  id: string;
  firstName: string;
  lastName: string;
  region: Region;
  avatarUrl: string | null;
  blockedAt: string;
};
export type PageBlockedCoach = {
  items: BlockedCoach[];
  nextCursor: string | null;
};
export type AbuseSubjectType = "coach" | "announcement" | "conversation";
export type AbuseReason =
  | "spam"
  | "harassment"
  | "inappropriate_content"
  | "fake_profile"
  | "child_safety"
  | "other";
export type AbuseReportCreation = {
  subjectType: AbuseSubjectType;
  /** For a conversation, the id of the other coach. */
  subjectId: string;
  reason?: AbuseReason;
  note?: string;
  /** Idempotency key. */
  clientId?: string;
};
export type AddGoalCommand = {
  /** Idempotency key. */
  clientId: string;
  matchId: string;
  /** The team whose score increases, also for an own goal. */
  teamId: string;
  playerId?: string | null;
  ownGoal?: boolean;
  /** The minute at which the goal was tapped; by default, the current one. */
  minute?: number | null;
  type: "goal.add";
};
export type MatchClockCommand = {
  clientId: string;
  type: "match.start" | "match.pause" | "match.resume" | "match.end";
  matchId: string;
};
export type SendMessageCommand = {
  clientId: string;
  recipientId: string;
  text: string;
  type: "message.send";
};
export type PingFrame = {
  type: "ping";
};
export type ClientFrame =
  | ({
      type: "goal.add";
    } & AddGoalCommand)
  | ({
      type: "match.end";
    } & MatchClockCommand)
  | ({
      type: "match.pause";
    } & MatchClockCommand)
  | ({
      type: "match.resume";
    } & MatchClockCommand)
  | ({
      type: "match.start";
    } & MatchClockCommand)
  | ({
      type: "message.send";
    } & SendMessageCommand)
  | ({
      type: "ping";
    } & PingFrame);
export type AnnouncementEventFrame = {
  type: "announcement.updated" | "interest.new";
  announcementId: string;
};
export type ChallengeEventFrame = {
  type: "challenge.new" | "challenge.updated";
  challengeId: string;
};
export type CommandAcceptedFrame = {
  type: "command.accepted";
  clientId: string;
  message: ChatMessage | null;
  match: MatchDetail | null;
};
export type CommandRejectedFrame = {
  type: "command.rejected";
  clientId: string | null;
  status: number;
  code:
    | "alert_limit_reached"
    | "announcement_closed"
    | "announcement_limit_reached"
    | "body_too_large"
    | "challenge_closed"
    | "conflict"
    | "duplicate_challenge"
    | "duplicate_number"
    | "forbidden"
    | "goal_limit_reached"
    | "interest_closed"
    | "internal_error"
    | "invalid_credentials"
    | "invalid_link"
    | "invalid_request"
    | "kickoff_in_past"
    | "kickoff_too_far"
    | "match_cancelled"
    | "match_confirmed"
    | "match_ended"
    | "match_in_progress"
    | "match_not_replaceable"
    | "match_not_started"
    | "nonexistent_time"
    | "not_found"
    | "outside_france"
    | "rate_limited"
    | "required"
    | "same_coach"
    | "service_unavailable"
    | "sport_locked"
    | "sport_mismatch"
    | "start_too_early"
    | "suspended"
    | "team_limit_reached"
    | "too_large"
    | "too_long"
    | "too_many"
    | "too_short"
    | "too_small"
    | "unauthorized"
    | "unknown_player"
    | "unverified"
    | "wrong_password";
  message: string;
  fieldErrors: FieldError[];
  retryAfterSeconds: number | null;
};
export type ConversationEventFrame = {
  type: "conversation.read";
  coachId: string;
};
export type MatchEventFrame = {
  type: "match.updated" | "result.requested";
  match: MatchDetail;
};
export type MessageEventFrame = {
  type: "message.new";
  message: ChatMessage;
};
export type NotificationEventFrame = {
  type: "notification.new";
  subjectId: string;
};
export type PongFrame = {
  type: "pong";
  serverTime: string;
};
export type ServerFrame =
  | ({
      type: "announcement.updated";
    } & AnnouncementEventFrame)
  | ({
      type: "challenge.new";
    } & ChallengeEventFrame)
  | ({
      type: "challenge.updated";
    } & ChallengeEventFrame)
  | ({
      type: "command.accepted";
    } & CommandAcceptedFrame)
  | ({
      type: "command.rejected";
    } & CommandRejectedFrame)
  | ({
      type: "conversation.read";
    } & ConversationEventFrame)
  | ({
      type: "interest.new";
    } & AnnouncementEventFrame)
  | ({
      type: "match.updated";
    } & MatchEventFrame)
  | ({
      type: "message.new";
    } & MessageEventFrame)
  | ({
      type: "notification.new";
    } & NotificationEventFrame)
  | ({
      type: "pong";
    } & PongFrame)
  | ({
      type: "result.requested";
    } & MatchEventFrame);
export type SocketFrames = {
  client: ClientFrame;
  server: ServerFrame;
};
export const {
  useGetHealthQuery,
  useGetReadinessQuery,
  useRegisterCoachMutation,
  useVerifyEmailMutation,
  useResendVerificationMutation,
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
  useSignInMutation,
  useSignOutMutation,
  useGetOwnCoachQuery,
  useDeleteAccountMutation,
  useUpdateOwnCoachMutation,
  useSearchPlacesQuery,
  useListOwnTeamsQuery,
  useCreateTeamMutation,
  useUpdateTeamMutation,
  useListNotificationsQuery,
  useCountUnreadNotificationsQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
  useRegisterPushTokenMutation,
  useListConversationsQuery,
  useCountUnreadMessagesQuery,
  useGetConversationQuery,
  useListMessagesQuery,
  useMarkConversationReadMutation,
  useListMatchesQuery,
  useGetMatchQuery,
  useCancelMatchMutation,
  useReportScoreMutation,
  useDeleteGoalMutation,
  useListAnnouncementsQuery,
  useCreateAnnouncementMutation,
  useGetAnnouncementQuery,
  useWithdrawAnnouncementMutation,
  useCreateInterestMutation,
  useAcceptInterestMutation,
  useDeclineInterestMutation,
  useWithdrawInterestMutation,
  useListOwnAnnouncementsQuery,
  useListOwnInterestsQuery,
  useListChallengesQuery,
  useCreateChallengeMutation,
  usePreviewChallengeQuery,
  useGetChallengeQuery,
  useAcceptChallengeMutation,
  useDeclineChallengeMutation,
  useWithdrawChallengeMutation,
  useListSuggestedOpponentsQuery,
  useGetLineupQuery,
  useReplaceLineupMutation,
  useListLeastUsedPlayersQuery,
  useGetTeamSeasonQuery,
  useSearchCoachesQuery,
  useSearchTeamsQuery,
  useGetCoachProfileQuery,
  useListAlertsQuery,
  useCreateAlertMutation,
  useDeleteAlertMutation,
  useListSharedOpenItemsQuery,
  useBlockCoachMutation,
  useUnblockCoachMutation,
  useListBlockedCoachesQuery,
  useCreateAbuseReportMutation,
  useListTeamOpenItemsQuery,
  useArchiveTeamMutation,
  useRequestDataExportMutation,
  useRequireSocketUpgradeQuery,
} = injectedRtkApi;
