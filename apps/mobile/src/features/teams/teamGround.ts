import type { PublicTeam } from "@amical/api-client";

import type { Location } from "../places/address";

export function getTeamGround(team: PublicTeam): Location {
  return { place: team.groundAddress, lat: team.groundLat, lng: team.groundLng };
}
