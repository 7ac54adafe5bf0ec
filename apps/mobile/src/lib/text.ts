import type { CoachSummary } from "@amical/api-client";

import { i18n } from "./i18n";

/** Counts characters as the server does. `length` would count an emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Joins the non-empty `parts`: "Football · U13 · Avancé". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** "3 km". Coordinates are accurate only to the commune, so there are no decimals. */
export function formatDistance(distanceKm: number | null): string | undefined {
  if (distanceKm === null) return undefined;
  return distanceKm < 1
    ? i18n.t("common.underOneKilometre")
    : i18n.t("common.kilometres", { distance: Math.round(distanceKm) });
}

export function formatCoachName({
  firstName,
  lastName,
}: Pick<CoachSummary, "firstName" | "lastName">): string {
  return `${firstName} ${lastName}`;
}
