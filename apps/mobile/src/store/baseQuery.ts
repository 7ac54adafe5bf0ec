import { type ApiBaseQuery, type ErrorResponse } from "@amical/api-client";
import { fetchBaseQuery, type FetchBaseQueryError } from "@reduxjs/toolkit/query";

import type { ApiError } from "../lib/apiError";
import { SECOND_MS } from "../lib/dates";
import { signedOut } from "./session";

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

function isErrorResponse(data: unknown): data is ErrorResponse {
  return typeof data === "object" && data !== null && "code" in data;
}

function convertFetchError(error: FetchBaseQueryError, response: Response | undefined): ApiError {
  const retryAfterSeconds = Number(response?.headers.get("Retry-After")) || 0;
  if (isErrorResponse(error.data)) {
    return { code: error.data.code, fieldErrors: error.data.fieldErrors ?? [], retryAfterSeconds };
  }
  return { code: response ? "internal_error" : "network", fieldErrors: [], retryAfterSeconds };
}

export function createBaseQuery(apiUrl: string, getToken: () => string | undefined): ApiBaseQuery {
  const sendRequest = fetchBaseQuery({ baseUrl: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  return async (args, queryApi, extraOptions) => {
    const token = getToken();
    const headers = token ? { Authorization: `Bearer ${token}` } : undefined;
    const result = await sendRequest({ ...args, headers }, queryApi, extraOptions);
    if (!result.error) return { data: result.data };
    // A late 401 for a previous token must not end the current session.
    if (result.error.status === 401 && token && token === getToken())
      queryApi.dispatch(signedOut());
    return { error: convertFetchError(result.error, result.meta?.response) };
  };
}
