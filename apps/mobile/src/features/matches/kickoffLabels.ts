import type { MatchSummary } from "@amical/api-client";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";

import { formatKickoffTime, formatShortDate, type Kickoff, MINUTE_MS } from "../../lib/dates";
import { i18n } from "../../lib/i18n";

/** Returns the `YYYY-MM-DD` and `HH:MM` of `instant` at the UTC offset of the venue. */
function getVenueDateTime(match: Kickoff, instant: number): { date: string; time: string } {
  const isoText = new Date(instant + match.utcOffsetMinutes * MINUTE_MS).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

function countDaysUntilKickoff(match: Kickoff, now: number): number {
  const today = getVenueDateTime(match, now).date;
  return differenceInCalendarDays(parseISO(match.date), parseISO(today));
}

/** "Aujourd’hui", "Demain", "sam. 16 janv." */
export function formatKickoffDay(match: Kickoff, now: number): string {
  const dayCount = countDaysUntilKickoff(match, now);
  if (dayCount === 0) return i18n.t("common.today");
  if (dayCount === 1) return i18n.t("common.tomorrow");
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

/** "Disponible à partir de 10:00", with the date unless it is today. */
export function formatStartAvailability(match: MatchSummary, now: number): string {
  const start = getVenueDateTime(match, Date.parse(match.startAllowedAt));
  const time = formatKickoffTime({ ...match, ...start });
  return start.date === getVenueDateTime(match, now).date
    ? i18n.t("matches.start.availableToday", { time })
    : i18n.t("matches.start.availableLater", { date: formatShortDate(start.date), time });
}
