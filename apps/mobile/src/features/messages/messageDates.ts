import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameYear } from "date-fns/isSameYear";

import { formatDateWithYear, formatDayAndMonth, formatLongDate, formatTime } from "../../lib/dates";
import { i18n } from "../../lib/i18n";

/** "Aujourd’hui", "Hier", "Samedi 2 janvier", "19 déc. 2026" */
export function formatDaySeparator(createdAt: string, now: number): string {
  const ageInDays = differenceInCalendarDays(now, createdAt);
  if (ageInDays <= 0) return i18n.t("common.today");
  if (ageInDays === 1) return i18n.t("common.yesterday");
  return isSameYear(now, createdAt) ? formatLongDate(createdAt) : formatDateWithYear(createdAt);
}

/** "18:06", "Hier", "2 janv.", "19 déc. 2026" */
export function formatLastMessageDate(createdAt: string, now: number): string {
  const ageInDays = differenceInCalendarDays(now, createdAt);
  if (ageInDays <= 0) return formatTime(createdAt);
  if (ageInDays > 1 && isSameYear(now, createdAt)) return formatDayAndMonth(createdAt);
  return formatDaySeparator(createdAt, now);
}
