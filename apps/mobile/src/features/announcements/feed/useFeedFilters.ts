import type { OwnTeam } from "@amical/api-client";

import {
  type FeedFilters,
  feedFiltersChanged,
  selectFeedFilters,
} from "../../../store/feedFilters";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { useOwnTeams } from "../../teams/useOwnTeams";
import { useSelectedTeam } from "../../teams/useSelectedTeam";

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
  const selectedTeam = useSelectedTeam();
  return {
    filters: teams && !selectedTeam ? { ...filters, teamId: null } : filters,
    selectedTeam,
    changeFilters: (changes) => dispatch(feedFiltersChanged(changes)),
  };
}
