import { hasErrorCode } from "../lib/apiError";

/** The part of an RTK Query hook result that the shared components read. */
export type Query<Data> = {
  /** The data for the current arguments. `data` would keep that of the previous arguments. */
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
};

export type PagedQuery<Item> = Query<{ pages: { items: Item[] }[] }> & {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
};

export function getLoadedItems<Item>(query: PagedQuery<Item>): Item[] {
  return query.currentData?.pages.flatMap((page) => page.items) ?? [];
}

/** Returns the data of `query`, unless the server has since said that it no longer exists. */
export function getDisplayableData<Data>(query: Query<Data>): Data | undefined {
  return hasErrorCode(query.error, "not_found") ? undefined : query.currentData;
}
