import type { MatchSummary } from "@amical/api-client";

import { isInProgress } from "../live/clock";

type UpcomingGroups = Record<
  "inProgress" | "needingScore" | "scheduled" | "cancelled",
  MatchSummary[]
>;

/** Splits the server's `upcoming` view by state. Each group keeps the order of `matches`. */
export function groupUpcomingMatches(matches: MatchSummary[]): UpcomingGroups {
  return {
    inProgress: matches.filter(isInProgress),
    needingScore: matches.filter(({ needsScore }) => needsScore),
    scheduled: matches.filter(({ state, needsScore }) => state === "scheduled" && !needsScore),
    cancelled: matches.filter(({ state }) => state === "cancelled"),
  };
}
