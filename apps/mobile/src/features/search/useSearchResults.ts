import { type CoachSearchResult, useSearchPagesInfiniteQuery } from "@amical/api-client";

import type { PagedQuery } from "../../components/query";
import { useDebouncedValue } from "../../lib/useDebouncedValue";
import { useSelectedTeam } from "../teams/useSelectedTeam";
import type { SearchFilters } from "./searchFilters";

type SearchResults = {
  query: PagedQuery<CoachSearchResult>;
  /** True while `query` still holds the results of the previous text or filters. */
  isOutdated: boolean;
};

/** Searches as the coach types. Each search has its own cache entry, so responses cannot race. */
export function useSearchResults(searchText: string, filters: SearchFilters): SearchResults {
  const debouncedText = useDebouncedValue(searchText);
  const teamId = useSelectedTeam()?.id;
  const query = useSearchPagesInfiniteQuery({
    ...filters,
    teamId,
    query: debouncedText || undefined,
  });
  // Keeping the previous results while the next ones load avoids a skeleton on each keystroke.
  const previousData = query.currentData || query.error ? undefined : query.data;
  return {
    query: { ...query, currentData: query.currentData ?? previousData },
    isOutdated: debouncedText !== searchText || previousData !== undefined,
  };
}
