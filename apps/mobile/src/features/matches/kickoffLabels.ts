import type { MatchSummary } from "@amical/api-client";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";

import { formatShortDate, MINUTE_MS } from "../../lib/dates";
import { i18n } from "../../lib/i18n";

type Kickoff = Pick<MatchSummary, "kickoff" | "date" | "utcOffsetMinutes">;

/** Counts calendar days in the time zone of the venue. */
function countDaysUntilKickoff({ date, utcOffsetMinutes }: Kickoff, now: number): number {
  const venueDate = new Date(now + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 10);
  return differenceInCalendarDays(parseISO(date), parseISO(venueDate));
}

/** "Aujourd’hui", "Demain", "sam. 16 janv." */
export function formatKickoffDay(match: Kickoff, now: number): string {
  const dayCount = countDaysUntilKickoff(match, now);
  if (dayCount === 0) return i18n.t("matches.today");
  if (dayCount === 1) return i18n.t("matches.tomorrow");
  return formatShortDate(match.date);
}

/** "Dans 12 min", "Dans 3 h", "Dans 2 jours", and "Non lancé" from kickoff on. */
export function formatCountdown(match: Kickoff, now: number): string {
  const minutes = Math.ceil((Date.parse(match.kickoff) - now) / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  if (minutes <= 0) return i18n.t("matches.status.notStarted");
  if (hours < 1) return i18n.t("matches.countdown.minutes", { minutes });
  if (hours < 24) return i18n.t("matches.countdown.hours", { hours });
  return i18n.t("matches.countdown.days", { count: countDaysUntilKickoff(match, now) });
}
