import { enumValues, fieldLimits, type OwnTeam } from "@amical/api-client";
import { z } from "zod/mini";

import { buildTextSchema } from "../../../lib/validation";
import { challengeParamsSchema } from "../../challenges/challengeFormValues";
import { getDefaultKickoff } from "../../challenges/defaultKickoff";
import { addressSchema } from "../../places/address";

export const announcementSchema = z.object({
  teamId: z.string(),
  date: z.string(),
  time: z.string(),
  side: z.enum(enumValues.Side),
  place: addressSchema,
  note: buildTextSchema(fieldLimits.AnnouncementCreation.note),
});

const prefillSchema = z.extend(
  z.pick(challengeParamsSchema, { date: true, time: true, place: true, lat: true, lng: true }),
  { teamId: z.optional(z.string()) },
);

export type AnnouncementValues = z.input<typeof announcementSchema>;
export type AnnouncementPrefill = z.output<typeof prefillSchema>;

/** Reads the route parameters of the form. Any link can set them, so malformed ones give no prefill. */
export function parsePrefill(routeParams: unknown): AnnouncementPrefill {
  return prefillSchema.safeParse(routeParams).data ?? {};
}

/** Returns values that can be posted unchanged: `prefill`, completed from `team`. */
export function buildDefaultValues(
  team: OwnTeam,
  { date, time, place, lat, lng }: AnnouncementPrefill,
): AnnouncementValues {
  const kickoff = getDefaultKickoff(team);
  return {
    teamId: team.id,
    date: date ?? kickoff.date,
    time: time ?? kickoff.time,
    side: team.prefSide === "away" ? "away" : "home",
    place:
      place && lat !== undefined && lng !== undefined
        ? { text: place, coordinates: { lat, lng } }
        : { text: team.groundAddress, coordinates: { lat: team.groundLat, lng: team.groundLng } },
    note: "",
  };
}
