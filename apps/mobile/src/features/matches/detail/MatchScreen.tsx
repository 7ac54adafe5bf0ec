import { type MatchDetail, useGetMatchQuery } from "@amical/api-client";
import { Screen, ScreenScroll, SkeletonBlock, SkeletonRows, useSheet, YStack } from "@amical/ui";
import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OfflineTag } from "../../../components/OfflineTag";
import type { Query } from "../../../components/query";
import { QueryScreen } from "../../../components/QueryScreen";
import { usePullToRefresh } from "../../../components/usePullToRefresh";
import { MatchHeader } from "../MatchHeader";
import { getMatchHref } from "../matchRoutes";
import { MatchStatus } from "../MatchStatus";
import { CancelledMatchBody, CancelledMatchFooter } from "./CancelledMatch";
import { CancelMatchSheet } from "./CancelMatchSheet";
import { ConfirmedMatchBody, ConfirmedMatchFooter } from "./ConfirmedMatch";
import { MatchMenuButton } from "./MatchMenuButton";
import { ScheduledMatchBody } from "./ScheduledMatchBody";
import { ScheduledMatchFooter } from "./ScheduledMatchFooter";

export function MatchScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetMatchQuery({ id });
  return (
    <QueryScreen
      query={query}
      title={t("matches.title")}
      notFoundTitle={t("matches.notFound")}
      skeleton={<MatchSkeleton />}
    >
      {(match) => <MatchContent match={match} query={query} />}
    </QueryScreen>
  );
}

const STATE_COMPONENTS = {
  scheduled: { Body: ScheduledMatchBody, Footer: ScheduledMatchFooter },
  cancelled: { Body: CancelledMatchBody, Footer: CancelledMatchFooter },
  confirmed: { Body: ConfirmedMatchBody, Footer: ConfirmedMatchFooter },
};

type MatchContentProps = { match: MatchDetail; query: Query<MatchDetail> };

function MatchContent({ match, query }: MatchContentProps): ReactNode {
  const { t } = useTranslation();
  const refreshControl = usePullToRefresh(query.refetch);
  const cancelSheet = useSheet();
  const notPlayedSheet = useSheet();
  const { state } = match;
  if (state !== "scheduled" && state !== "cancelled" && state !== "confirmed")
    return <Redirect href={getMatchHref(match)} />;

  const { Body, Footer } = STATE_COMPONENTS[state];
  return (
    <Screen isUnderStatusBar footer={<Footer match={match} onNotPlayed={notPlayedSheet.open} />}>
      <MatchHeader
        match={match}
        title={t("matches.title")}
        trailing={
          state === "scheduled" && <MatchMenuButton match={match} onCancel={cancelSheet.open} />
        }
      >
        <MatchStatus match={match} />
        <OfflineTag query={query} />
      </MatchHeader>
      <ScreenScroll refreshControl={refreshControl}>
        <Body match={match} />
      </ScreenScroll>
      {/* These stay mounted in every state, since their request changes it before they close. */}
      <CancelMatchSheet sheet={cancelSheet} matchId={match.id} kind="cancel" />
      <CancelMatchSheet sheet={notPlayedSheet} matchId={match.id} kind="notPlayed" />
    </Screen>
  );
}

function MatchSkeleton(): ReactNode {
  return (
    <YStack gap="$4">
      <SkeletonBlock height={132} borderRadius="$card" />
      <SkeletonRows count={3} />
    </YStack>
  );
}
