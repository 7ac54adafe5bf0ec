import { enumValues, fieldLimits, type OwnTeam } from "@amical/api-client";
import { z } from "zod/mini";

import { buildTextSchema } from "../../../lib/validation";
import { getDefaultKickoff } from "../../matches/defaultKickoff";
import { getPrefilledLocation, schedulePrefillSchema } from "../../matches/schedulePrefill";
import { addressSchema, buildAddressValue } from "../../places/address";
import { getTeamGround } from "../../teams/teamGround";

export const announcementSchema = z.object({
  teamId: z.string(),
  date: z.string(),
  time: z.string(),
  side: z.enum(enumValues.Side),
  place: addressSchema,
  note: buildTextSchema(fieldLimits.AnnouncementCreation.note),
});

const prefillSchema = z.extend(schedulePrefillSchema, { teamId: z.optional(z.string()) });

type AnnouncementValues = z.input<typeof announcementSchema>;
export type AnnouncementPrefill = z.output<typeof prefillSchema>;

/** Reads the route parameters of the form. Any link can set them, so malformed ones give no prefill. */
export function parsePrefill(routeParams: unknown): AnnouncementPrefill {
  return prefillSchema.safeParse(routeParams).data ?? {};
}

/** Returns values that can be posted unchanged: `prefill`, completed from `team`. */
export function buildDefaultValues(
  team: OwnTeam,
  prefill: AnnouncementPrefill,
): AnnouncementValues {
  const kickoff = getDefaultKickoff(team);
  return {
    teamId: team.id,
    date: prefill.date ?? kickoff.date,
    time: prefill.time ?? kickoff.time,
    side: team.prefSide === "away" ? "away" : "home",
    place: buildAddressValue(getPrefilledLocation(prefill) ?? getTeamGround(team)),
    note: "",
  };
}
