import type { AddGoalCommand, MatchDetail } from "@amical/api-client";
import { randomUUID } from "expo-crypto";

import { MINUTE_MS } from "../../src/lib/dates";
import { buildKickoff, buildMatch, MATCH_ID } from "./matches";
import { OWN_TEAM_ID } from "./teams";

export const OWN_PLAYER = { id: "00000000-0000-4000-8000-000000000109", number: 9, name: "Noah" };

/** By default a home match against FC Vincennes at 0–0, at the start of its 11th minute. */
export function buildLiveMatch(fields: Partial<MatchDetail> = {}): MatchDetail {
  return buildMatch({
    ...buildKickoff(-10),
    state: "live",
    startedAt: new Date(Date.now() - 10 * MINUTE_MS).toISOString(),
    minute: 11,
    homePlayers: [OWN_PLAYER],
    ...fields,
  });
}

export function buildGoalCommand(fields: Partial<AddGoalCommand> = {}): AddGoalCommand {
  return {
    type: "goal.add",
    clientId: randomUUID(),
    matchId: MATCH_ID,
    teamId: OWN_TEAM_ID,
    playerId: OWN_PLAYER.id,
    minute: 11,
    ...fields,
  };
}
