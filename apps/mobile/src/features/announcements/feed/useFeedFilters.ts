import type { OwnTeam } from "@amical/api-client";

import {
  type FeedFilters,
  feedFiltersChanged,
  selectFeedFilters,
} from "../../../store/feedFilters";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { useOwnTeams } from "../../teams/useOwnTeams";

type FeedFilterState = {
  filters: FeedFilters;
  selectedTeam: OwnTeam | undefined;
  changeFilters: (changes: Partial<FeedFilters>) => void;
};

/** Reads and changes the remembered filters. The `teamId` of an archived team reads as `null`. */
export function useFeedFilters(): FeedFilterState {
  const dispatch = useAppDispatch();
  const filters = useAppSelector(selectFeedFilters);
  const teams = useOwnTeams().currentData;
  const selectedTeam = teams?.find((team) => team.id === filters.teamId);
  return {
    filters: teams && !selectedTeam ? { ...filters, teamId: null } : filters,
    selectedTeam,
    changeFilters: (changes) => dispatch(feedFiltersChanged(changes)),
  };
}
