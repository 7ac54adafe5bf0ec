import type { OpenItem } from "@amical/api-client";

import { buildSchedule } from "./challenges";
import { MATCH_ID } from "./matches";

export function buildOpenMatchItem(): OpenItem {
  return {
    ...buildSchedule(),
    id: MATCH_ID,
    kind: "match",
    ownTeamName: "U13 A",
    opponentClub: "FC Vincennes",
  };
}
