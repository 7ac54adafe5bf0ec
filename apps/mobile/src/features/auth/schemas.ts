import { enumValues, fieldLimits } from "@amical/api-client";
import { z } from "zod/mini";

import { i18n } from "../../lib/i18n";
import { buildExactTextSchema, buildTextSchema, REQUIRED } from "../../lib/validation";

const emailSchema = z
  .string()
  .check(
    z.trim(),
    z.minLength(1, REQUIRED),
    z.regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, { error: () => i18n.t("auth.invalidEmail") }),
  );

export const coachDetailsSchema = z.object({
  firstName: buildTextSchema(fieldLimits.Registration.firstName),
  lastName: buildTextSchema(fieldLimits.Registration.lastName),
  region: z.enum(enumValues.Region, REQUIRED),
});

export const signUpSchema = z.extend(coachDetailsSchema, {
  email: emailSchema,
  password: buildExactTextSchema(fieldLimits.Registration.password),
});

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().check(z.minLength(1, REQUIRED)),
  isRemembered: z.boolean(),
});

export const forgotPasswordSchema = z.object({ email: emailSchema });
