/**
 * Date formatting in the current language.
 *
 * A `date` argument is a venue-local `YYYY-MM-DD` or an ISO instant, shown in the device's zone.
 */

import type { Schedule } from "@amical/api-client";
import type { Locale } from "date-fns";
import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { enGB } from "date-fns/locale/en-GB";
import { fr } from "date-fns/locale/fr";
import { parseISO } from "date-fns/parseISO";

import { getCurrentLanguage, i18n } from "./i18n";
import { joinDetails } from "./text";

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

export type Kickoff = Pick<Schedule, "kickoff" | "date" | "time" | "utcOffsetMinutes">;

function getDateLocale(): Locale {
  return getCurrentLanguage() === "fr" ? fr : enGB;
}

function formatDate(date: string, pattern: string): string {
  return format(parseISO(date), pattern, { locale: getDateLocale() });
}

/** "16 janv." */
export function formatDayAndMonth(date: string): string {
  return formatDate(date, "d MMM");
}

/** "sam. 16 janv." */
export function formatShortDate(date: string): string {
  return formatDate(date, "EEE d MMM");
}

/** "Samedi 16 janvier" */
export function formatLongDate(date: string): string {
  const text = formatDate(date, "EEEE d MMMM");
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "16 janv. 2027" */
export function formatDateWithYear(date: string): string {
  return formatDate(date, "d MMM yyyy");
}

/** "janvier 2027" */
export function formatMonthAndYear(date: string): string {
  return formatDate(date, "MMMM yyyy");
}

/** Returns the local date of `instant` as `YYYY-MM-DD`. */
export function formatIsoDate(instant: Date | number | string): string {
  return format(instant, "yyyy-MM-dd");
}

/** Returns the local time of `instant` as `HH:MM`. */
export function formatTime(instant: Date | number | string): string {
  return format(instant, "HH:mm");
}

/** "40 secondes", "15 minutes", "2 jours" */
export function formatDuration(durationMs: number): string {
  return formatDistanceStrict(0, durationMs, { locale: getDateLocale(), roundingMethod: "ceil" });
}

/** "à l’instant", "il y a 12 min", "il y a 3 h", "il y a 2 j" */
export function formatAge(ageMs: number): string {
  const minutes = Math.floor(ageMs / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return i18n.t("common.age.now");
  if (hours < 1) return i18n.t("common.age.minutes", { minutes });
  if (hours < 24) return i18n.t("common.age.hours", { hours });
  return i18n.t("common.age.days", { days: Math.floor(hours / 24) });
}

export function isVenueInOtherTimeZone({ kickoff, utcOffsetMinutes }: Kickoff): boolean {
  return new Date(kickoff).getTimezoneOffset() + utcOffsetMinutes !== 0;
}

/** "10:30", labelled as local time when the venue's UTC offset is not the device's. */
export function formatKickoffTime(schedule: Kickoff): string {
  return isVenueInOtherTimeZone(schedule)
    ? `${schedule.time} (${i18n.t("common.localTime")})`
    : schedule.time;
}

/** "sam. 16 janv. · 10:30" */
export function formatShortKickoff(schedule: Kickoff): string {
  return joinDetails(formatShortDate(schedule.date), formatKickoffTime(schedule));
}

/** "Samedi 16 janvier · 10:30" */
export function formatLongKickoff(schedule: Kickoff): string {
  return joinDetails(formatLongDate(schedule.date), formatKickoffTime(schedule));
}

/** "dim. 24 janv. · 11:00 · Bondy" */
export function formatSchedule(schedule: Schedule): string {
  return joinDetails(formatShortKickoff(schedule), schedule.commune);
}
