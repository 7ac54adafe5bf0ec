import type {
  ChallengeCreation,
  ChallengeDetail,
  MatchDetail,
  MatchSummary,
  MatchView,
  PageMatchSummary,
  ScoreReportInput,
} from "@amical/api-client";

import {
  type Api,
  type Coach,
  createCoach,
  createTeam,
  getParisSlot,
  setServerClockOffset,
  VINCENNES,
} from "./api";

export type Opponents = Awaited<ReturnType<typeof createOpponents>>;

/** Creates two coaches with one team each. */
export async function createOpponents(api: Api) {
  const [homeCoach, awayCoach] = await Promise.all([
    createCoach(api, { firstName: "Hugo", lastName: "Lambert" }),
    createCoach(api, { firstName: "Alice", lastName: "Moreau" }),
  ]);
  const [homeTeam, awayTeam] = await Promise.all([
    createTeam(homeCoach, {
      kitColor: "blue",
      players: [
        { number: 7, name: "Inès" },
        { number: 9, name: "Noah" },
      ],
    }),
    createTeam(awayCoach, { kitColor: "red", players: [{ number: 10, name: "Jade" }] }, VINCENNES),
  ]);
  return { homeCoach, awayCoach, homeTeam, awayTeam };
}

/** Sends a challenge from the home coach. The default `slot` allows an immediate start. */
export function sendChallenge(
  { homeCoach, homeTeam, awayTeam }: Opponents,
  slot = getParisSlot({ minutes: 15 }),
) {
  return homeCoach.request<ChallengeDetail>("POST", "/challenges", {
    fromTeamId: homeTeam.id,
    toTeamId: awayTeam.id,
    venue: "our_ground",
    place: homeTeam.groundAddress,
    lat: homeTeam.groundLat,
    lng: homeTeam.groundLng,
    ...slot,
  } satisfies ChallengeCreation);
}

/** Schedules a match through an accepted challenge. */
export async function scheduleMatch(opponents: Opponents, slot?: { date: string; time: string }) {
  const { id } = await sendChallenge(opponents, slot);
  return opponents.awayCoach.request<MatchDetail>("POST", `/challenges/${id}/accept`);
}

/** Schedules a match and confirms `score`, with the server's clock moved past kickoff meanwhile. */
export async function createConfirmedMatch(
  api: Api,
  opponents: Opponents,
  score: ScoreReportInput,
) {
  const { id } = await scheduleMatch(opponents);
  const path = `/matches/${id}/score-report`;
  await setServerClockOffset(api, 60);
  await opponents.awayCoach.request("PUT", path, score);
  const match = await opponents.homeCoach.request<MatchDetail>("PUT", path, score);
  await setServerClockOffset(api, 0);
  return match;
}

/** Returns the detail of the first match in the `view` of `coach` that satisfies `predicate`. */
export async function findMatch(
  coach: Coach,
  view: MatchView,
  predicate: (match: MatchSummary) => boolean,
) {
  const { items } = await coach.request<PageMatchSummary>("GET", `/matches?view=${view}&limit=50`);
  const match = items.find(predicate);
  if (!match) throw new Error(`No match in view=${view} satisfies ${predicate}`);
  return coach.request<MatchDetail>("GET", `/matches/${match.id}`);
}
