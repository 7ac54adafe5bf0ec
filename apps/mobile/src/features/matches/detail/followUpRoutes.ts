/** The prefilled forms that a match leads to. */

import type { MatchDetail } from "@amical/api-client";
import type { Href } from "expo-router";

import { getOpponentTeam, getOwnTeam } from "../matchTeams";

function buildChallengeHref(match: MatchDetail, params: Record<string, string | number>): Href {
  const opponentTeam = getOpponentTeam(match);
  return {
    pathname: "/challenges/new",
    params: {
      coachId: opponentTeam.coachId,
      fromTeamId: getOwnTeam(match).id,
      toTeamId: opponentTeam.id,
      ...params,
    },
  };
}

/** A challenge that replaces `match`, with the same place and home team. */
export function buildRescheduleHref(match: MatchDetail): Href {
  const { id: replacedMatchId, date, time, place, lat, lng } = match;
  const venue = match.viewerSide === "home" ? "our_ground" : "their_ground";
  return buildChallengeHref(match, { replacedMatchId, date, time, venue, place, lat, lng });
}

/** A challenge for the return match, at the ground of the team that played away. */
export function buildRematchHref(match: MatchDetail): Href {
  const venue = match.viewerSide === "home" ? "their_ground" : "our_ground";
  return buildChallengeHref(match, { venue });
}

/** An announcement for the slot of `match`. A past kickoff and the opponent's place are omitted. */
export function buildRepostHref(match: MatchDetail, now: number): Href {
  const { date, time, place, lat, lng } = match;
  return {
    pathname: "/announcements/new",
    params: {
      teamId: getOwnTeam(match).id,
      ...(now < Date.parse(match.kickoff) && { date, time }),
      ...(match.viewerSide === "home" && { place, lat, lng }),
    },
  };
}
