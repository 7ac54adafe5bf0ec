import { type ChallengeVenue, enumValues, fieldLimits } from "@amical/api-client";
import { z } from "zod/mini";

import { buildTextSchema } from "../../lib/validation";
import { getDefaultKickoff } from "../matches/defaultKickoff";
import { getPrefilledLocation, schedulePrefillSchema } from "../matches/schedulePrefill";
import {
  addressSchema,
  type AddressValue,
  buildAddressValue,
  EMPTY_ADDRESS,
  type Location,
} from "../places/address";
import { getTeamGround } from "../teams/teamGround";
import type { Pairing } from "./pairings";

/** The parameters of the route, which a link can set to anything. */
export const challengeParamsSchema = z.extend(schedulePrefillSchema, {
  coachId: z.string(),
  fromTeamId: z.optional(z.string()),
  toTeamId: z.optional(z.string()),
  venue: z.optional(z.enum(enumValues.ChallengeVenue)),
  replacedMatchId: z.optional(z.string()),
});

const commonFields = {
  date: z.string(),
  time: z.string(),
  note: buildTextSchema(fieldLimits.ChallengeCreation.note),
};

/** `address` keeps its text while a ground is selected, and is validated only when it is used. */
export const challengeSchema = z.discriminatedUnion("venue", [
  z.object({ ...commonFields, venue: z.literal("other_address"), address: addressSchema }),
  z.object({
    ...commonFields,
    venue: z.enum(["our_ground", "their_ground"]),
    address: z.custom<AddressValue>(),
  }),
]);

export type ChallengeParams = z.output<typeof challengeParamsSchema>;
export type ChallengeValues = z.input<typeof challengeSchema>;
export type ValidChallengeValues = z.output<typeof challengeSchema>;
export type Grounds = Record<Exclude<ChallengeVenue, "other_address">, Location>;

export function getGrounds({ ownTeam, opponentTeam }: Pairing, params: ChallengeParams): Grounds {
  // The opponent may be hosting the match to replace somewhere other than at their ground.
  const isPrefilledHost = params.venue === "their_ground" && params.toTeamId === opponentTeam.id;
  const prefilledGround = isPrefilledHost ? getPrefilledLocation(params) : undefined;
  return {
    our_ground: getTeamGround(ownTeam),
    their_ground: prefilledGround ?? getTeamGround(opponentTeam),
  };
}

function getPreferredVenue({ ownTeam, opponentTeam }: Pairing): ChallengeVenue {
  if (ownTeam.prefSide === "either")
    return opponentTeam.prefSide === "home" ? "their_ground" : "our_ground";
  return ownTeam.prefSide === "home" ? "our_ground" : "their_ground";
}

export function buildDefaultValues(pairing: Pairing, params: ChallengeParams): ChallengeValues {
  const kickoff = getDefaultKickoff(pairing.ownTeam, pairing.opponentTeam);
  const values = { date: params.date ?? kickoff.date, time: params.time ?? kickoff.time, note: "" };
  const location = getPrefilledLocation(params);
  if (!location || params.venue === "their_ground")
    return { ...values, venue: params.venue ?? getPreferredVenue(pairing), address: EMPTY_ADDRESS };
  if (location.place === pairing.ownTeam.groundAddress)
    return { ...values, venue: "our_ground", address: EMPTY_ADDRESS };
  return { ...values, venue: "other_address", address: buildAddressValue(location) };
}

export function getChosenLocation(values: ValidChallengeValues, grounds: Grounds): Location {
  return values.venue === "other_address" ? values.address : grounds[values.venue];
}
