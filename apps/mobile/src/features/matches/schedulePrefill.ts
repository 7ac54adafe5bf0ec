import { z } from "zod/mini";

import type { Location } from "../places/address";

/** The route parameters that prefill the kickoff and location of an announcement or a challenge. */
export const schedulePrefillSchema = z.object({
  date: z.optional(z.iso.date()),
  time: z.optional(z.iso.time()),
  place: z.optional(z.string()),
  lat: z.optional(z.coerce.number()),
  lng: z.optional(z.coerce.number()),
});

type SchedulePrefill = z.output<typeof schedulePrefillSchema>;

export function getPrefilledLocation({ place, lat, lng }: SchedulePrefill): Location | undefined {
  return place && lat !== undefined && lng !== undefined ? { place, lat, lng } : undefined;
}
