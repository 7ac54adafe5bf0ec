import { api, useMatchPagesInfiniteQuery } from "@amical/api-client";
import { ScreenScroll } from "@amical/ui";
import type { ReactNode } from "react";

import { usePullToRefresh } from "../../components/usePullToRefresh";
import { useAppDispatch } from "../../store/hooks";
import { OwnAnnouncementSections } from "../announcements/OwnAnnouncementSections";
import { ChallengeSection } from "../challenges/ChallengeSection";
import { NoUpcomingMatchState } from "../matches/upcoming/NoUpcomingMatchState";
import { LatestResultSection, UnconfirmedResultSection } from "../matches/upcoming/resultSections";
import { UpcomingMatchSections } from "../matches/upcoming/UpcomingMatchSections";
import { PushPermissionBanner } from "../notifications/PushPermissionBanner";

export function UpcomingView({ onShowHistory }: { onShowHistory: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const matchesQuery = useMatchPagesInfiniteQuery({ view: "upcoming" });
  const hasNoMatch = matchesQuery.currentData?.pages[0]?.items.length === 0;
  const refreshControl = usePullToRefresh(() => {
    dispatch(api.util.invalidateTags(["announcements", "challenges", "matchLists"]));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  });
  return (
    <ScreenScroll refreshControl={refreshControl}>
      <PushPermissionBanner />
      <ChallengeSection direction="received" />
      <UnconfirmedResultSection />
      <UpcomingMatchSections query={matchesQuery} />
      <ChallengeSection direction="sent" />
      <OwnAnnouncementSections />
      {hasNoMatch && <NoUpcomingMatchState />}
      <LatestResultSection onShowHistory={onShowHistory} />
    </ScreenScroll>
  );
}
