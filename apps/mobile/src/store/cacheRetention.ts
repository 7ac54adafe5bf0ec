import { api } from "@amical/api-client";
import type { Middleware } from "@reduxjs/toolkit";

import type { RootState } from "./rootReducer";

const MAX_RETAINED_ENTRY_COUNT = 200;

/**
 * Keeps the most recent cache entries that no screen is using.
 *
 * RTK Query removes such an entry after a delay, on invalidation and on reconnection, so its screen
 * would wait for the network again. A stale entry is harmless, since every mount revalidates it.
 */
export const retainCacheEntries: Middleware<object, RootState> = (store) => (next) => (action) => {
  if (!api.internalActions.removeQueryResult.match(action)) return next(action);
  const { queries } = store.getState().api;
  const fulfilledAt = queries[action.payload.queryCacheKey]?.fulfilledTimeStamp;
  if (fulfilledAt === undefined) return next(action);
  const newerEntries = Object.values(queries).filter(
    (entry) => (entry?.fulfilledTimeStamp ?? 0) > fulfilledAt,
  );
  return newerEntries.length < MAX_RETAINED_ENTRY_COUNT ? action : next(action);
};
