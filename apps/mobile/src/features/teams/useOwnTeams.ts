import { type OwnTeam, useListOwnTeamsQuery } from "@amical/api-client";

import type { Query } from "../../components/query";

/** Reads the coach's teams, oldest first, from the cache that the signed-in layout keeps up to date. */
export function useOwnTeams(): Query<OwnTeam[]> {
  const query = useListOwnTeamsQuery(undefined, { refetchOnMountOrArgChange: false });
  return { ...query, currentData: query.currentData?.items };
}
