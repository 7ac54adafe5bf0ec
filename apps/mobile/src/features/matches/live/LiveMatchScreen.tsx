import { type MatchDetail, useGetMatchQuery } from "@amical/api-client";
import { IconButton, Screen, ScreenScroll } from "@amical/ui";
import { useKeepAwake } from "expo-keep-awake";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OfflineTag } from "../../../components/OfflineTag";
import type { Query } from "../../../components/query";
import { QueryScreen } from "../../../components/QueryScreen";
import { usePullToRefresh } from "../../../components/usePullToRefresh";
import { MatchHeader } from "../MatchHeader";
import { getMatchHref } from "../matchRoutes";
import { ScoreFigure } from "../Scoreboard";
import { isInProgress } from "./clock";
import { computeScore } from "./goals";
import { LiveControls } from "./LiveControls";
import { LiveTimeline } from "./LiveTimeline";
import { MatchClock } from "./MatchClock";
import { useLiveGoals } from "./useLiveGoals";

export function LiveMatchScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetMatchQuery({ id });
  return (
    <QueryScreen query={query} title={t("live.title")}>
      {(match) =>
        isInProgress(match) ? (
          <LiveMatch match={match} query={query} />
        ) : (
          <Redirect href={getMatchHref(match)} />
        )
      }
    </QueryScreen>
  );
}

function LiveMatch({ match, query }: { match: MatchDetail; query: Query<MatchDetail> }): ReactNode {
  const { t } = useTranslation();
  const goals = useLiveGoals(match);
  const refreshControl = usePullToRefresh(query.refetch);
  const { opponentCoach } = match;
  // Releasing the lock rejects when the system refused it or has destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Screen isUnderStatusBar footer={<LiveControls match={match} />}>
      <MatchHeader
        match={match}
        title={t(match.state === "paused" ? "live.pausedTitle" : "live.title")}
        trailing={
          opponentCoach && (
            <IconButton
              icon={MessageCircle}
              label={t("common.message")}
              variant="onDark"
              onPress={() => router.push(`/conversations/${opponentCoach.id}`)}
            />
          )
        }
      >
        <ScoreFigure score={computeScore(goals)} />
        <MatchClock match={match} />
        <OfflineTag query={query} />
      </MatchHeader>
      <ScreenScroll refreshControl={refreshControl}>
        <LiveTimeline match={match} goals={goals} />
      </ScreenScroll>
    </Screen>
  );
}
