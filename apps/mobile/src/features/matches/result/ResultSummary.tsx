import type { MatchDetail, MatchTeamSummary, ScoreReport } from "@amical/api-client";
import { Crest, Row, RowGroup, Text, YStack } from "@amical/ui";
import { router } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatAge, MINUTE_MS } from "../../../lib/dates";
import { formatCoachName } from "../../../lib/text";
import { useServerNow } from "../../../store/hooks";
import { formatClub, formatScore } from "../matchLabels";
import { getOpponentTeam, getOwnTeam } from "../matchTeams";

type ResultStep = "unstarted" | "unreported" | "sent" | "received" | "disputed" | "confirmed";

function getResultStep({ state, ownReport, opponentReport }: MatchDetail): ResultStep {
  if (state === "confirmed" || state === "disputed") return state;
  if (opponentReport) return "received";
  if (ownReport) return "sent";
  return state === "scheduled" ? "unstarted" : "unreported";
}

/** Returns the name of the opposing coach, or of their club when that coach is hidden. */
function formatOpponent(match: MatchDetail): string {
  const coach = match.opponentCoach;
  return coach ? formatCoachName(coach) : formatClub(getOpponentTeam(match));
}

function useReportAge(report: ScoreReport | null): string | undefined {
  const now = useServerNow(MINUTE_MS);
  return report ? formatAge(now - Date.parse(report.reportedAt)) : undefined;
}

/** Says where the result stands and who must act next. */
export function ResultSummary({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  const step = getResultStep(match);
  const age = useReportAge(match.opponentReport);
  return (
    <>
      <YStack gap="$1">
        <Text role="heading" aria-level={2} variant="subtitle">
          {t(`result.${step}.title`)}
        </Text>
        <Text variant="secondary">
          {t(`result.${step}.message`, { name: formatOpponent(match), age })}
        </Text>
      </YStack>
      {step === "disputed" && <DisputedReports match={match} />}
    </>
  );
}

function DisputedReports({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  const { ownReport, opponentReport, opponentCoach } = match;
  return (
    <RowGroup>
      {ownReport && (
        <ReportRow author={t("result.disputed.you")} team={getOwnTeam(match)} report={ownReport} />
      )}
      {opponentReport && (
        <ReportRow
          author={formatOpponent(match)}
          team={getOpponentTeam(match)}
          report={opponentReport}
        />
      )}
      {opponentCoach && (
        <Row
          icon={MessageCircle}
          title={t("result.disputed.openThread", { name: opponentCoach.firstName })}
          onPress={() => router.push(`/conversations/${opponentCoach.id}`)}
        />
      )}
    </RowGroup>
  );
}

type ReportRowProps = { author: string; team: MatchTeamSummary; report: ScoreReport };

function ReportRow({ author, team, report }: ReportRowProps): ReactNode {
  const age = useReportAge(report);
  return (
    <Row
      title={author}
      subtitle={age}
      leading={<Crest team={team} />}
      trailing={
        <Text variant="figure" fontSize={22}>
          {formatScore(report)}
        </Text>
      }
    />
  );
}
