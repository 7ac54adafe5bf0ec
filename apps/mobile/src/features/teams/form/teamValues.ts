/** Conversions between the team form's values and the API's types. */

import type { OwnTeam, PlayerInput, Region, Sport, TeamInput } from "@amical/api-client";

import { buildAddressValue, EMPTY_ADDRESS } from "../../places/address";
import { getTeamGround } from "../teamGround";
import type { TeamValues, ValidTeamValues } from "./teamSchema";

type ClubValues = Pick<TeamValues, "club" | "kitColor" | "region" | "groundAddress">;

function buildClubValues(team: OwnTeam): ClubValues {
  const { club, kitColor, region } = team;
  return { club, kitColor, region, groundAddress: buildAddressValue(getTeamGround(team)) };
}

/** A coach's teams usually belong to one club, so a new one starts with that of `latestTeam`. */
export function buildNewTeamValues(
  region: Region,
  sport: Sport,
  latestTeam: OwnTeam | undefined,
): Omit<TeamValues, "category" | "level"> {
  return {
    club: "",
    name: "",
    kitColor: "green",
    sport,
    groundAddress: EMPTY_ADDRESS,
    region,
    prefDays: [],
    prefSide: "either",
    prefNote: "",
    gender: null,
    playersPerSide: null,
    division: "",
    players: [],
    ...(latestTeam && buildClubValues(latestTeam)),
  };
}

export function buildPlayerValues({
  id,
  name,
  number,
}: PlayerInput): TeamValues["players"][number] {
  return { id: id ?? undefined, name, number: String(number) };
}

export function buildTeamValues(team: OwnTeam): TeamValues {
  return {
    ...team,
    ...buildClubValues(team),
    division: team.division ?? "",
    players: team.players.map(buildPlayerValues),
  };
}

export function buildTeamInput(values: ValidTeamValues): TeamInput {
  return {
    ...values,
    groundAddress: values.groundAddress.place,
    groundLat: values.groundAddress.lat,
    groundLng: values.groundAddress.lng,
    division: values.division || null,
    players: values.players.map((player) => ({ ...player, number: Number(player.number) })),
  };
}
