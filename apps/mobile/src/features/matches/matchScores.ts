import type { MatchSummary, ScoreReportInput } from "@amical/api-client";

/** Returns the reported score, else the live one, or null for a match that has not been played. */
export function getDisplayedScore(match: MatchSummary): ScoreReportInput | null {
  if (match.state === "scheduled" || match.state === "cancelled") return null;
  return match.opponentReport ?? match.ownReport ?? match;
}
