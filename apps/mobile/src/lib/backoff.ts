import { SECOND_MS } from "./dates";

const MAX_BACKOFF_MS = 30 * SECOND_MS;

/** Returns an exponential delay with jitter, so that phones do not all retry at once. */
export function computeBackoffMs(failureCount: number): number {
  const ceilingMs = Math.min(SECOND_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return ceilingMs * (0.5 + Math.random() / 2);
}
