/** The part of the RTK Query cache that is written to AsyncStorage. */

import { api } from "@amical/api-client";
import { QueryStatus } from "@reduxjs/toolkit/query";
import Constants from "expo-constants";

import type { RootState } from "./rootReducer";

/** Android fails to read an entry over 2 MB, and a UTF-16 code unit takes up to 3 bytes. */
const MAX_SNAPSHOT_LENGTH = 600_000;

type ApiState = RootState["api"];
type CacheSnapshot = { appVersion: string | undefined; queries: ApiState["queries"] };

function keepFirstPage(data: unknown): unknown {
  const isPaged =
    typeof data === "object" && data !== null && "pages" in data && "pageParams" in data;
  if (!isPaged || !Array.isArray(data.pages) || !Array.isArray(data.pageParams)) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/** Serializes the most recently fetched entries of `queries` that fit in the size cap. */
export function serializeCache(queries: ApiState["queries"]): string {
  const entriesByRecency = Object.entries(queries).sort(
    ([, first], [, second]) => (second?.fulfilledTimeStamp ?? 0) - (first?.fulfilledTimeStamp ?? 0),
  );
  const keptQueries: Record<string, object> = {};
  let totalLength = 0;
  for (const [cacheKey, entry] of entriesByRecency) {
    if (entry?.data === undefined) continue;
    // An entry that is being refetched, or whose refetch failed, still has its last data.
    const keptEntry = {
      ...entry,
      status: QueryStatus.fulfilled,
      error: undefined,
      data: keepFirstPage(entry.data),
    };
    const entryLength = JSON.stringify([cacheKey, keptEntry]).length;
    if (totalLength + entryLength > MAX_SNAPSHOT_LENGTH) continue;
    keptQueries[cacheKey] = keptEntry;
    totalLength += entryLength;
  }
  return JSON.stringify({ appVersion: Constants.expoConfig?.version, queries: keptQueries });
}

/** Restores a snapshot. One from another app version is dropped, as response shapes can differ. */
export function deserializeCache(text: string): ApiState {
  const snapshot: CacheSnapshot = JSON.parse(text);
  const emptyState = api.reducer(undefined, api.util.resetApiState());
  return snapshot.appVersion === Constants.expoConfig?.version
    ? { ...emptyState, queries: snapshot.queries }
    : emptyState;
}
