/**
 * Data for the states that the seed lacks. Scenes share a database, so these coaches are far from
 * the test logins, whose notifications and search results they would otherwise change.
 */

import type { TeamCreation } from "@amical/api-client";

import { type Api, type Coach, createCoach, createTeam, getParisSlot } from "../support/api";
import type { Opponents } from "../support/matches";

export const HOME_CLUB = "ES Vitry";
export const AWAY_CLUB = "FC Saint-Dizier";
export const LONG_CLUB = "Entente Sportive Saint-Rémy-en-Bouzemont-Saint-Genest";

const REGION = "grand_est";
const HOME_GROUND = { place: "Stade municipal, Vitry-le-François", lat: 48.7247, lng: 4.5844 };
const AWAY_GROUND = { place: "Stade du Jard, Saint-Dizier", lat: 48.6383, lng: 4.9497 };
const PLAYERS = "Lucas Adam Maël Sacha Lina Ethan Inès Rayan Noah Jade Tiago Jean-Baptiste"
  .split(" ")
  .map((name, index) => ({ name, number: index + 1 }));

export function createSceneCoach(api: Api, firstName = "Hugo", lastName = "Lambert") {
  return createCoach(api, { firstName, lastName, region: REGION });
}

export function createSceneTeam(coach: Coach, fields: Partial<TeamCreation>, ground = HOME_GROUND) {
  const defaults = { club: HOME_CLUB, kitColor: "blue", region: REGION, players: PLAYERS } as const;
  return createTeam(coach, { ...defaults, ...fields }, ground);
}

export async function createSceneOpponents(
  api: Api,
  awayTeamFields: Partial<TeamCreation> = {},
): Promise<Opponents> {
  const [homeCoach, awayCoach] = await Promise.all([
    createSceneCoach(api),
    createSceneCoach(api, "Alice", "Moreau"),
  ]);
  const [homeTeam, awayTeam] = await Promise.all([
    createSceneTeam(homeCoach, { playersPerSide: 8 }),
    createSceneTeam(
      awayCoach,
      { club: AWAY_CLUB, name: "U13 B", kitColor: "red", ...awayTeamFields },
      AWAY_GROUND,
    ),
  ]);
  return { homeCoach, awayCoach, homeTeam, awayTeam };
}

export function getMorningSlot(days: number) {
  return { ...getParisSlot({ days }), time: "10:30" };
}
