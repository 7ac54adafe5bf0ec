import type { MatchSummary } from "@amical/api-client";
import type { Href } from "expo-router";

/** Returns the route of the screen that handles the current `state` of a match. */
export function getMatchHref({ id, state }: Pick<MatchSummary, "id" | "state">): Href {
  if (state === "live" || state === "paused") return `/matches/${id}/live`;
  if (state === "ended" || state === "disputed") return `/matches/${id}/result`;
  return `/matches/${id}`;
}
