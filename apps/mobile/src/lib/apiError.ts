import type { ErrorResponse, FieldError } from "@amical/api-client";

import { formatDuration, SECOND_MS } from "./dates";
import { i18n } from "./i18n";

type ApiErrorCode = ErrorResponse["code"] | "network";

/** The `error` of every failed query and mutation. */
export type ApiError = { code: ApiErrorCode; fieldErrors: FieldError[]; retryAfterSeconds: number };

const TRANSIENT_ERROR_CODES: ApiErrorCode[] = [
  "network",
  "rate_limited",
  "service_unavailable",
  "internal_error",
];

export function isApiError(error: unknown): error is ApiError {
  return typeof error === "object" && error !== null && "code" in error && "fieldErrors" in error;
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return isApiError(error) && error.code === code;
}

/** Tells whether the request that failed with `error` can succeed unchanged later. */
export function isTransientError(error: unknown): boolean {
  return isApiError(error) && TRANSIENT_ERROR_CODES.includes(error.code);
}

export function getFieldErrorMessage({ code, limit }: Pick<FieldError, "code" | "limit">): string {
  return i18n.t(`errors.${code}`, { limit });
}

/** Returns what went wrong, in the coach's language. */
export function getErrorMessage(error: unknown): string {
  if (!isApiError(error)) return i18n.t("errors.internal_error");
  const [fieldError] = error.fieldErrors;
  if (fieldError) return getFieldErrorMessage(fieldError);
  return i18n.t(`errors.${error.code}`, {
    delay: formatDuration(error.retryAfterSeconds * SECOND_MS),
  });
}
