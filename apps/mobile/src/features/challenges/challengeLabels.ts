import type { ChallengeCard, Schedule } from "@amical/api-client";

import { formatKickoffTime, formatShortDate } from "../../lib/dates";
import { i18n } from "../../lib/i18n";
import { joinDetails } from "../../lib/text";

/** Returns the group of strings for `challenge`: a proposal of another date has its own wording. */
export function getChallengeKind(challenge: ChallengeCard): "challenge" | "reschedule" {
  return challenge.replacedMatchId ? "reschedule" : "challenge";
}

/** "US Bondy défie vos U13 A" */
export function formatChallengeSummary(challenge: ChallengeCard): string {
  return i18n.t(`challenges.${getChallengeKind(challenge)}.summary.${challenge.direction}`, {
    club: challenge.opponentTeam.club,
    team: challenge.ownTeam.name,
  });
}

/** "dim. 24 janv. · 11:00 · Bondy" */
export function formatSchedule(schedule: Schedule): string {
  return joinDetails(formatShortDate(schedule.date), formatKickoffTime(schedule), schedule.commune);
}
