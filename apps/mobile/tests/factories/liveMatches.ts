import type { AddGoalCommand, MatchDetail } from "@amical/api-client";
import { randomUUID } from "expo-crypto";

import { MINUTE_MS } from "../../src/lib/dates";
import { buildKickoff, buildMatch, MATCH_ID } from "./matches";
import { NOAH, OWN_TEAM_ID } from "./teams";

/** By default a home match against FC Vincennes at 0–0, at the start of its 11th minute. */
export function buildLiveMatch(fields: Partial<MatchDetail> = {}): MatchDetail {
  return buildMatch({
    ...buildKickoff(-10),
    state: "live",
    startedAt: new Date(Date.now() - 10 * MINUTE_MS).toISOString(),
    minute: 11,
    homePlayers: [NOAH],
    ...fields,
  });
}

export function buildGoalCommand(fields: Partial<AddGoalCommand> = {}): AddGoalCommand {
  return {
    type: "goal.add",
    clientId: randomUUID(),
    matchId: MATCH_ID,
    teamId: OWN_TEAM_ID,
    playerId: NOAH.id,
    minute: 11,
    ...fields,
  };
}
