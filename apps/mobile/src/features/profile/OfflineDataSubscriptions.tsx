import {
  useConversationPagesInfiniteQuery,
  useGetMatchQuery,
  useListLeastUsedPlayersQuery,
  useMatchPagesInfiniteQuery,
} from "@amical/api-client";
import type { ReactNode } from "react";

import { getLoadedItems } from "../../components/query";
import { groupUpcomingMatches } from "../matches/upcoming/groupUpcomingMatches";
import { useProfileSectionQueries } from "./useProfileSectionQueries";

const SUBSCRIBED_MATCH_COUNT = 3;

/** Keeps in the cache what a coach needs at a ground with no signal, before its screen is opened. */
export function OfflineDataSubscriptions(): ReactNode {
  useConversationPagesInfiniteQuery();
  useProfileSectionQueries();
  const upcomingQuery = useMatchPagesInfiniteQuery({ view: "upcoming" });

  return groupUpcomingMatches(getLoadedItems(upcomingQuery))
    .scheduled.slice(0, SUBSCRIBED_MATCH_COUNT)
    .map(({ id }) => <MatchSubscription key={id} id={id} />);
}

function MatchSubscription({ id }: { id: string }): ReactNode {
  useGetMatchQuery({ id });
  useListLeastUsedPlayersQuery({ id });
  return null;
}
