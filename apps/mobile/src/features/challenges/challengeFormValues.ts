import {
  type ChallengeCreation,
  type ChallengeVenue,
  enumValues,
  fieldLimits,
  type PublicTeam,
} from "@amical/api-client";
import { z } from "zod/mini";

import { buildTextSchema } from "../../lib/validation";
import { addressSchema, type AddressValue, EMPTY_ADDRESS } from "../places/address";
import { getDefaultKickoff } from "./defaultKickoff";
import type { Pairing } from "./pairings";

type Location = Pick<ChallengeCreation, "place" | "lat" | "lng">;

/** The parameters of the route, which a link can set to anything. */
export const challengeParamsSchema = z.object({
  coachId: z.string(),
  fromTeamId: z.optional(z.string()),
  toTeamId: z.optional(z.string()),
  date: z.optional(z.iso.date()),
  time: z.optional(z.iso.time()),
  venue: z.optional(z.enum(enumValues.ChallengeVenue)),
  place: z.optional(z.string()),
  lat: z.optional(z.coerce.number()),
  lng: z.optional(z.coerce.number()),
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

function getTeamGround(team: PublicTeam): Location {
  return { place: team.groundAddress, lat: team.groundLat, lng: team.groundLng };
}

function getPrefilledLocation({ place, lat, lng }: ChallengeParams): Location | undefined {
  return place && lat !== undefined && lng !== undefined ? { place, lat, lng } : undefined;
}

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
  const { place: text, ...coordinates } = location;
  return { ...values, venue: "other_address", address: { text, coordinates } };
}

export function getChosenLocation(values: ValidChallengeValues, grounds: Grounds): Location {
  if (values.venue !== "other_address") return grounds[values.venue];
  const { text: place, ...coordinates } = values.address;
  return { place, ...coordinates };
}
