import type {
  AlertCreation,
  Category,
  Level,
  Region,
  SearchTarget,
  Sport,
} from "@amical/api-client";

import { i18n } from "../../lib/i18n";
import { joinDetails } from "../../lib/text";

export type SearchFilters = {
  target: SearchTarget;
  sport?: Sport;
  category?: Category;
  level?: Level;
  region?: Region;
};

export type FilterControlProps = {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
};

type ActiveFilter = { name: keyof SearchFilters; label: string };

export const DEFAULT_FILTERS: SearchFilters = { target: "teams" };

function listCriteria({ sport, category, level, region }: AlertCreation): ActiveFilter[] {
  const criteria: ActiveFilter[] = [];
  if (sport) criteria.push({ name: "sport", label: i18n.t(`enums.sport.${sport}`) });
  if (category) criteria.push({ name: "category", label: i18n.t(`enums.category.${category}`) });
  if (level) criteria.push({ name: "level", label: i18n.t(`enums.level.${level}`) });
  if (region) criteria.push({ name: "region", label: i18n.t(`enums.region.${region}`) });
  return criteria;
}

/** Lists the filters that differ from `DEFAULT_FILTERS`. */
export function listActiveFilters(filters: SearchFilters): ActiveFilter[] {
  const criteria = listCriteria(filters);
  if (filters.target === DEFAULT_FILTERS.target) return criteria;
  return [{ name: "target", label: i18n.t(`search.target.${filters.target}`) }, ...criteria];
}

/** "Futsal · U13 · Île-de-France", or "Futsal · Toute la France" without a region. */
export function formatAlertCriteria(alert: AlertCreation): string {
  const labels = listCriteria(alert).map(({ label }) => label);
  return joinDetails(...labels, !alert.region && i18n.t("search.filters.allRegions"));
}
