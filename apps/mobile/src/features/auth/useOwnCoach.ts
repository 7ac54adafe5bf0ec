import { type OwnCoach, useGetOwnCoachQuery } from "@amical/api-client";

/** Reads the signed-in coach from the cache, which the signed-in layout keeps up to date. */
export function useOwnCoach(): OwnCoach | undefined {
  return useGetOwnCoachQuery(undefined, { refetchOnMountOrArgChange: false }).data;
}
