import { type MatchDetail, type ScoreReportInput, useGetMatchQuery } from "@amical/api-client";
import { Screen, ScreenScroll, useSheet } from "@amical/ui";
import { Redirect, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { OfflineTag } from "../../../components/OfflineTag";
import type { Query } from "../../../components/query";
import { QueryScreen } from "../../../components/QueryScreen";
import { usePullToRefresh } from "../../../components/usePullToRefresh";
import { MatchFacts } from "../detail/MatchFacts";
import { GoalTimeline } from "../GoalTimeline";
import { isInProgress } from "../live/clock";
import { MatchHeader } from "../MatchHeader";
import { getMatchHref } from "../matchRoutes";
import { MatchStatus } from "../MatchStatus";
import { ResultActions } from "./ResultActions";
import { ResultSummary } from "./ResultSummary";
import { ScoreSheet } from "./ScoreSheet";
import { ScoreSteppers } from "./ScoreSteppers";

export function ResultScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetMatchQuery({ id });
  return (
    <QueryScreen query={query} title={t("result.title")}>
      {(match) =>
        isInProgress(match) || match.state === "cancelled" ? (
          <Redirect href={getMatchHref(match)} />
        ) : (
          <ResultReview match={match} query={query} />
        )
      }
    </QueryScreen>
  );
}

type ResultReviewProps = { match: MatchDetail; query: Query<MatchDetail> };

function ResultReview({ match, query }: ResultReviewProps): ReactNode {
  const { t } = useTranslation();
  const scoreSheet = useSheet();
  const refreshControl = usePullToRefresh(query.refetch);
  const [editedScore, setEditedScore] = useState<ScoreReportInput>();
  const isUnreported = match.state !== "confirmed" && !match.ownReport && !match.opponentReport;
  const draftMatch = isUnreported ? { ...match, ...editedScore } : match;
  return (
    <Screen
      isUnderStatusBar
      footer={<ResultActions match={draftMatch} onChangeScore={scoreSheet.open} />}
    >
      <MatchHeader match={match} title={t("result.title")}>
        <MatchStatus match={draftMatch} />
        <OfflineTag query={query} />
      </MatchHeader>
      <ScreenScroll refreshControl={refreshControl}>
        <ResultSummary match={match} />
        {isUnreported && (
          <ScoreSteppers match={match} score={draftMatch} onChange={setEditedScore} />
        )}
        <GoalTimeline match={match} />
        <MatchFacts match={match} />
      </ScreenScroll>
      <ScoreSheet sheet={scoreSheet} match={match} />
    </Screen>
  );
}
