import type { ListAnnouncementsApiArg } from "@amical/api-client";
import { addDays } from "date-fns/addDays";
import { lastDayOfISOWeek } from "date-fns/lastDayOfISOWeek";

import { formatIsoDate } from "../../../lib/dates";
import type { DatePreset, FeedFilters } from "../../../store/feedFilters";

export const RADIUS_OPTIONS_KM = [10, 30, 50, 100];

type DateRange = { dateFrom: string; dateTo: string };

/** Returns the option that follows `radiusKm`, which is `null` (any distance) after the last. */
export function getWiderRadius(radiusKm: number): number | null {
  return RADIUS_OPTIONS_KM.find((optionKm) => optionKm > radiusKm) ?? null;
}

function getWeekendRange(dayInWeek: Date | number): DateRange {
  const sunday = lastDayOfISOWeek(dayInWeek);
  return { dateFrom: formatIsoDate(addDays(sunday, -1)), dateTo: formatIsoDate(sunday) };
}

function getDateRange(preset: DatePreset, now: number): DateRange {
  switch (preset) {
    case "thisWeekend":
      return getWeekendRange(now);
    case "nextWeekend":
      return getWeekendRange(addDays(now, 7));
    case "nextSevenDays":
      return { dateFrom: formatIsoDate(now), dateTo: formatIsoDate(addDays(now, 7)) };
  }
}

export function buildFeedQueryArg(
  { sort, teamId, radiusKm, datePreset }: FeedFilters,
  now: number,
): ListAnnouncementsApiArg {
  return {
    sort,
    ...(teamId && { teamId, radiusKm: radiusKm ?? undefined }),
    ...(datePreset && getDateRange(datePreset, now)),
  };
}
