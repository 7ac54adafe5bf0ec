import type { TeamSeason } from "@amical/api-client";
import { RowGroup, YStack } from "@amical/ui";
import type { ReactNode } from "react";

import { RecentFormRow } from "../matches/RecentForm";
import { PlayingTimeBars } from "./PlayingTimeBars";
import { SeasonRecordCard } from "./SeasonRecordCard";
import { TopScorers } from "./TopScorers";

type SeasonStatisticsProps = { season: TeamSeason; isCurrent: boolean };

/** The recent form and the squad in `season` are today's, whichever season was requested. */
export function SeasonStatistics({ season, isCurrent }: SeasonStatisticsProps): ReactNode {
  return (
    <YStack gap="$3">
      <SeasonRecordCard season={season} />
      {isCurrent && season.recentForm.length > 0 && (
        <RowGroup>
          <RecentFormRow outcomes={season.recentForm} />
        </RowGroup>
      )}
      <TopScorers players={season.topScorers} />
      {(isCurrent || season.matchCount > 0) && <PlayingTimeBars season={season} />}
    </YStack>
  );
}
