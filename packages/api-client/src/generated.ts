import { baseApi as api } from "./baseApi";
export const addTagTypes = ["health", "auth", "coaches", "teams"] as const;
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
      updateOwnCoach: build.mutation<UpdateOwnCoachApiResponse, UpdateOwnCoachApiArg>({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.coachUpdate,
        }),
        invalidatesTags: ["coaches"],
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
export type UpdateOwnCoachApiResponse = /** status 200 Successful Response */ OwnCoach;
export type UpdateOwnCoachApiArg = {
  coachUpdate: CoachUpdate;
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
export type Health = {
  status: "ok";
};
export type FieldError = {
  field: string;
  code:
    | "conflict"
    | "duplicate_number"
    | "forbidden"
    | "internal_error"
    | "invalid_credentials"
    | "invalid_link"
    | "invalid_request"
    | "not_found"
    | "outside_france"
    | "rate_limited"
    | "required"
    | "service_unavailable"
    | "suspended"
    | "team_limit_reached"
    | "too_large"
    | "too_long"
    | "too_many"
    | "too_short"
    | "too_small"
    | "unauthorized"
    | "unverified";
  message: string;
  limit: number | null;
};
export type ErrorResponse = {
  code:
    | "conflict"
    | "duplicate_number"
    | "forbidden"
    | "internal_error"
    | "invalid_credentials"
    | "invalid_link"
    | "invalid_request"
    | "not_found"
    | "outside_france"
    | "rate_limited"
    | "required"
    | "service_unavailable"
    | "suspended"
    | "team_limit_reached"
    | "too_large"
    | "too_long"
    | "too_many"
    | "too_short"
    | "too_small"
    | "unauthorized"
    | "unverified";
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
export type CoachUpdate = {
  firstName?: string | null;
  lastName?: string | null;
  region?: Region | null;
  language?: Language | null;
  notifyNewCoach?: boolean | null;
  notifyNewMatch?: boolean | null;
  notifyByMail?: boolean | null;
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
  useUpdateOwnCoachMutation,
  useListOwnTeamsQuery,
  useCreateTeamMutation,
  useUpdateTeamMutation,
} = injectedRtkApi;
