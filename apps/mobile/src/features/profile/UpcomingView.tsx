import { useMatchPagesInfiniteQuery } from "@amical/api-client";
import { ScreenScroll } from "@amical/ui";
import type { ReactNode } from "react";

import { getLoadedItems } from "../../components/query";
import { MatchCard } from "../matches/MatchCard";

export function UpcomingView(_props: { onShowHistory: () => void }): ReactNode {
  const query = useMatchPagesInfiniteQuery({ view: "upcoming" });
  return (
    <ScreenScroll>
      {getLoadedItems(query).map((match) => (
        <MatchCard key={match.id} match={match} />
      ))}
    </ScreenScroll>
  );
}
