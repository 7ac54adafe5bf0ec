import { type BaseQueryFn, createApi, type FetchArgs } from "@reduxjs/toolkit/query/react";

export type ApiBaseQuery = BaseQueryFn<FetchArgs, unknown, unknown>;

/** The store's thunk `extraArgument`. The app supplies the server address and the session with it. */
export type ApiExtraArgument = { baseQuery: ApiBaseQuery };

function isApiExtraArgument(extra: unknown): extra is ApiExtraArgument {
  return typeof extra === "object" && extra !== null && "baseQuery" in extra;
}

const delegateToStoreBaseQuery: ApiBaseQuery = (args, queryApi, extraOptions) => {
  if (!isApiExtraArgument(queryApi.extra)) {
    throw new Error("The store's thunk extraArgument must have a baseQuery");
  }
  return queryApi.extra.baseQuery(args, queryApi, extraOptions);
};

export const baseApi = createApi({
  baseQuery: delegateToStoreBaseQuery,
  // A screen renders its cached data at once and revalidates it in the background.
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
