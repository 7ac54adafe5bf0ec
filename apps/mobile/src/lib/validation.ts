/** Zod schemas for the limits that the server publishes, so that a form reports them at once. */

import { z } from "zod/mini";

import { getFieldErrorMessage } from "./apiError";
import { countCodePoints } from "./text";

type TextLimits = { minLength?: number; maxLength: number };

/** Schema options for a missing value. The message is translated when the check fails. */
export const REQUIRED = {
  error: (): string => getFieldErrorMessage({ code: "required", limit: null }),
};

/** Text in which every character counts, such as a password. */
export function buildExactTextSchema({
  minLength = 0,
  maxLength,
}: TextLimits): z.ZodMiniString<string> {
  return z.string().check(
    z.refine((text) => minLength === 0 || text !== "", REQUIRED),
    z.refine((text) => countCodePoints(text) >= minLength, {
      error: () => getFieldErrorMessage({ code: "too_short", limit: minLength }),
    }),
    z.refine((text) => countCodePoints(text) <= maxLength, {
      error: () => getFieldErrorMessage({ code: "too_long", limit: maxLength }),
    }),
  );
}

/** Text that is trimmed and normalized before it is measured, as on the server. */
export function buildTextSchema(limits: TextLimits): z.ZodMiniType<string, string> {
  return z.pipe(z.string().check(z.trim(), z.normalize()), buildExactTextSchema(limits));
}
