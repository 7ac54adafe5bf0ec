import type { MatchSummary } from "@amical/api-client";
import type { Href } from "expo-router";

import { isInProgress } from "./live/clock";

/** Returns the route of the screen that handles the current `state` of a match. */
export function getMatchHref(match: MatchSummary): Href {
  const { id, state } = match;
  if (isInProgress(match)) return `/matches/${id}/live`;
  if (state === "ended" || state === "disputed") return `/matches/${id}/result`;
  return `/matches/${id}`;
}
