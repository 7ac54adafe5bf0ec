import type { OwnPlayer, OwnTeam, PublicTeam } from "@amical/api-client";

import { OTHER_COACH_ID, OWN_COACH_ID } from "./coaches";

export const OWN_TEAM_ID = "00000000-0000-4000-8000-000000000011";
export const OTHER_TEAM_ID = "00000000-0000-4000-8000-000000000012";

export const INES: OwnPlayer = {
  id: "00000000-0000-4000-8000-000000000107",
  name: "Inès",
  number: 7,
};
export const NOAH: OwnPlayer = {
  id: "00000000-0000-4000-8000-000000000109",
  name: "Noah",
  number: 9,
};

export function buildOtherTeam(fields: Partial<PublicTeam> = {}): PublicTeam {
  return {
    id: OTHER_TEAM_ID,
    coachId: OTHER_COACH_ID,
    club: "FC Vincennes",
    name: "U13 B",
    sport: "football",
    category: "U13",
    level: "advanced",
    kitColor: "red",
    gender: null,
    playersPerSide: 8,
    division: null,
    region: "ile_de_france",
    groundAddress: "Stade Léon-Bonvoisin, Vincennes",
    groundLat: 48.8486,
    groundLng: 2.4377,
    groundCommune: "Vincennes",
    groundDepartmentCode: "94",
    prefDays: ["saturday"],
    prefSide: "home",
    prefNote: "",
    ...fields,
  };
}

export function buildOwnTeam(fields: Partial<OwnTeam> = {}): OwnTeam {
  return {
    ...buildOtherTeam(),
    id: OWN_TEAM_ID,
    coachId: OWN_COACH_ID,
    club: "ES Montreuil",
    name: "U13 A",
    kitColor: "blue",
    groundAddress: "Stade des Guilands, Montreuil",
    groundLat: 48.8641,
    groundLng: 2.4432,
    groundCommune: "Montreuil",
    groundDepartmentCode: "93",
    players: [],
    ...fields,
  };
}
