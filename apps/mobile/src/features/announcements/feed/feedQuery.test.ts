import type { FeedFilters } from "../../../store/feedFilters";
import { buildFeedQueryArg, getWiderRadius } from "./feedQuery";

const NO_FILTERS: FeedFilters = { sort: "recent", teamId: null, radiusKm: 30, datePreset: null };

it.each([
  ["thisWeekend", "2027-01-11", "2027-01-16", "2027-01-17"],
  ["thisWeekend", "2027-01-17", "2027-01-16", "2027-01-17"],
  ["nextWeekend", "2027-01-17", "2027-01-23", "2027-01-24"],
  ["nextSevenDays", "2027-01-28", "2027-01-28", "2027-02-04"],
] as const)("resolves %s on %s to the range %s to %s", (datePreset, today, dateFrom, dateTo) => {
  const now = new Date(`${today}T00:30`).getTime();

  expect(buildFeedQueryArg({ ...NO_FILTERS, datePreset }, now)).toMatchObject({ dateFrom, dateTo });
});

it("ignores the radius without a team", () => {
  expect(buildFeedQueryArg(NO_FILTERS, 0)).toEqual({ sort: "recent" });
});

it("omits the radius for any distance", () => {
  const queryArg = buildFeedQueryArg({ ...NO_FILTERS, teamId: "team", radiusKm: null }, 0);

  expect(queryArg.radiusKm).toBeUndefined();
});

it("widens the largest radius to any distance", () => {
  expect(getWiderRadius(100)).toBeNull();
});
