import { type TeamSeason, useGetTeamSeasonQuery } from "@amical/api-client";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";

import type { Query } from "../../components/query";

export type SeasonSelection = {
  /** Undefined until the server has said which season is the current one. */
  currentStartYear: number | undefined;
  startYear: number | undefined;
  onSelect: (startYear: number) => void;
};

/** Loads the current season of a team, or the earlier one that the coach has selected. */
export function useSeasonSelection(
  teamId: string,
): SeasonSelection & { seasonQuery: Query<TeamSeason> } {
  const [selectedStartYear, setSelectedStartYear] = useState<number>();
  const currentQuery = useGetTeamSeasonQuery({ id: teamId });
  const currentStartYear = currentQuery.currentData?.startYear;
  const startYear = selectedStartYear ?? currentStartYear;
  const isCurrent = startYear === currentStartYear;
  const earlierQuery = useGetTeamSeasonQuery(isCurrent ? skipToken : { id: teamId, startYear });
  return {
    seasonQuery: isCurrent ? currentQuery : earlierQuery,
    currentStartYear,
    startYear,
    onSelect: setSelectedStartYear,
  };
}
