/** What a match passes to other apps. */

import type { MatchSummary } from "@amical/api-client";

import type { CalendarEvent } from "../../../adapters/types";
import { formatKickoffTime, formatLongDate, MINUTE_MS } from "../../../lib/dates";
import { i18n } from "../../../lib/i18n";
import { formatClub } from "../matchLabels";

/** A match has no planned end, so this duration is an estimate. */
export const MATCH_DURATION_MS = 120 * MINUTE_MS;

/** "Match amical : ES Montreuil U13 A – FC Vincennes U13 B" */
function formatMatchTitle({ homeTeam, awayTeam }: MatchSummary): string {
  const [home, away] = [homeTeam, awayTeam].map((team) => `${formatClub(team)} ${team.name}`);
  return i18n.t("matches.details.title", { home, away });
}

export function formatMatchDetails(match: MatchSummary): string {
  return i18n.t("matches.details.message", {
    title: formatMatchTitle(match),
    date: formatLongDate(match.date),
    time: formatKickoffTime(match),
    place: match.place,
  });
}

export function buildCalendarEvent(match: MatchSummary): CalendarEvent {
  const startDate = new Date(match.kickoff);
  const endDate = new Date(startDate.getTime() + MATCH_DURATION_MS);
  return { title: formatMatchTitle(match), location: match.place, startDate, endDate };
}
