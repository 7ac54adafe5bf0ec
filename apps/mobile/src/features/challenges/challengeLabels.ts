import type { ChallengeCard } from "@amical/api-client";

import { i18n } from "../../lib/i18n";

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
