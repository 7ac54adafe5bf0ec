import { fieldLimits, type MatchSummary } from "@amical/api-client";

import { MINUTE_MS } from "../../../lib/dates";

type ClockFields = Pick<MatchSummary, "startedAt" | "pausedAt" | "pausedMs">;

export function isInProgress({ state }: MatchSummary): boolean {
  return state === "live" || state === "paused";
}

/** Returns the displayed minute of a match in progress at `serverNow`, in milliseconds. */
export function computeMinute(
  { startedAt, pausedAt, pausedMs }: ClockFields,
  serverNow: number,
): number {
  const { minimum, maximum } = fieldLimits.AddGoalCommand.minute;
  const instant = pausedAt === null ? serverNow : Date.parse(pausedAt);
  const playedMs = startedAt === null ? 0 : instant - Date.parse(startedAt) - pausedMs;
  // Network latency can put `serverNow` slightly before `startedAt`.
  return Math.min(Math.max(Math.floor(playedMs / MINUTE_MS) + 1, minimum), maximum);
}

export function formatMinute(minute: number): string {
  return `${minute}′`;
}
