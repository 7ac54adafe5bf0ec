import type { OwnTeam } from "@amical/api-client";

import { selectFeedFilters } from "../../store/feedFilters";
import { useAppSelector } from "../../store/hooks";
import { useOwnTeams } from "./useOwnTeams";

/** Returns the team that filters Match mode. Without one, distances are from the first team. */
export function useSelectedTeam(): OwnTeam | undefined {
  const { teamId } = useAppSelector(selectFeedFilters);
  return useOwnTeams().currentData?.find((team) => team.id === teamId);
}
