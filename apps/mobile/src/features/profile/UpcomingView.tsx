import { api, useMatchPagesInfiniteQuery } from "@amical/api-client";
import { ScreenScroll } from "@amical/ui";
import type { ReactNode } from "react";

import { ErrorBanner } from "../../components/ErrorBanner";
import { usePullToRefresh } from "../../components/usePullToRefresh";
import { useAppDispatch } from "../../store/hooks";
import { OwnAnnouncementSections } from "../announcements/OwnAnnouncementSections";
import { ChallengeSection } from "../challenges/ChallengeSection";
import { NoUpcomingMatchState } from "../matches/upcoming/NoUpcomingMatchState";
import { LatestResultSection, UnconfirmedResultSection } from "../matches/upcoming/resultSections";
import { UpcomingMatchSections } from "../matches/upcoming/UpcomingMatchSections";
import { PushPermissionBanner } from "../notifications/PushPermissionBanner";
import { PROFILE_TAGS, useProfileSectionQueries } from "./useProfileSectionQueries";

export function UpcomingView({ onShowHistory }: { onShowHistory: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const matchesQuery = useMatchPagesInfiniteQuery({ view: "upcoming" });
  const hasNoMatch = matchesQuery.currentData?.pages[0]?.items.length === 0;
  const failedQuery = useProfileSectionQueries().find(
    ({ currentData, error }) => error && !currentData,
  );
  const refreshControl = usePullToRefresh(refetchSections);

  function refetchSections(): Promise<unknown> {
    dispatch(api.util.invalidateTags([...PROFILE_TAGS]));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  }

  return (
    <ScreenScroll refreshControl={refreshControl}>
      <PushPermissionBanner />
      {matchesQuery.currentData && (
        <ErrorBanner error={failedQuery?.error} onRetry={refetchSections} />
      )}
      <ChallengeSection direction="received" />
      <UpcomingMatchSections query={matchesQuery} afterNextMatch={<UnconfirmedResultSection />} />
      <ChallengeSection direction="sent" />
      <OwnAnnouncementSections />
      {hasNoMatch && <NoUpcomingMatchState />}
      <LatestResultSection onShowHistory={onShowHistory} />
    </ScreenScroll>
  );
}
