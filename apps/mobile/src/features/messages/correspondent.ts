import { api, type CoachSummary } from "@amical/api-client";

import { i18n } from "../../lib/i18n";
import { formatCoachName } from "../../lib/text";
import type { RootState } from "../../store/rootReducer";

/** Finds a coach in the cached responses, to name a thread that is first opened offline. */
export function selectCorrespondent(state: RootState, coachId: string): CoachSummary | undefined {
  const { conversationPages, getCoachProfile, getConversation, getMatch } = api.endpoints;
  const conversations = conversationPages
    .select()(state)
    .data?.pages.flatMap(({ items }) => items);
  const profileArgs = api.util.selectCachedArgsForQuery(state, "getCoachProfile");
  const matchArgs = api.util.selectCachedArgsForQuery(state, "getMatch");
  const coaches = [
    getConversation.select({ coachId })(state).data?.coach,
    ...profileArgs.map((arg) => getCoachProfile.select(arg)(state).data),
    ...(conversations ?? []).map(({ coach }) => coach),
    ...matchArgs.map((arg) => getMatch.select(arg)(state).data?.opponentCoach ?? undefined),
  ];
  return coaches.find((coach) => coach?.id === coachId);
}

export function formatCorrespondentName(coach: CoachSummary | undefined): string {
  return coach ? formatCoachName(coach) : i18n.t("messages.unknownCoach");
}
