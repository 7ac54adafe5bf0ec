import { enumValues, fieldLimits } from "@amical/api-client";
import type { Control } from "react-hook-form";
import { z } from "zod/mini";

import { i18n } from "../../../lib/i18n";
import { buildTextSchema, REQUIRED } from "../../../lib/validation";
import { addressSchema } from "../../places/address";
import { isShirtNumber, SHIRT_NUMBER_LIMITS } from "../squad/shirtNumbers";

const playerSchema = z.object({
  id: z.optional(z.string()),
  name: buildTextSchema(fieldLimits.PlayerInput.name),
  number: z.string().check(
    z.refine((text) => isShirtNumber(Number(text)), {
      error: () => i18n.t("teams.squad.errors.invalidNumber", SHIRT_NUMBER_LIMITS),
    }),
  ),
});

const playersSchema = z.array(playerSchema).check(({ value: players, issues }) => {
  const numbers = players.map((player) => Number(player.number));
  numbers.forEach((number, index) => {
    if (!isShirtNumber(number) || numbers.indexOf(number) === index) return;
    const message = i18n.t("errors.duplicate_number");
    issues.push({ code: "custom", input: number, path: [index, "number"], message });
  });
});

export const teamSchema = z.object({
  club: buildTextSchema(fieldLimits.TeamInput.club),
  name: buildTextSchema(fieldLimits.TeamInput.name),
  kitColor: z.enum(enumValues.KitColor),
  sport: z.enum(enumValues.Sport),
  category: z.enum(enumValues.Category, REQUIRED),
  level: z.enum(enumValues.Level, REQUIRED),
  groundAddress: addressSchema,
  region: z.enum(enumValues.Region),
  prefDays: z.array(z.enum(enumValues.Weekday)),
  prefSide: z.enum(enumValues.SidePreference),
  prefNote: buildTextSchema(fieldLimits.TeamInput.prefNote),
  gender: z.nullable(z.enum(enumValues.Gender)),
  playersPerSide: z.nullable(z.number()),
  division: buildTextSchema(fieldLimits.TeamInput.division),
  players: playersSchema,
});

export type TeamValues = z.input<typeof teamSchema>;
export type ValidTeamValues = z.output<typeof teamSchema>;
export type TeamFieldsProps = { control: Control<TeamValues, unknown, ValidTeamValues> };
