import type { MatchDetail } from "@amical/api-client";
import { Button, XStack } from "@amical/ui";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionButton } from "../../../components/ActionButton";
import { ErrorBanner } from "../../../components/ErrorBanner";
import { OfflineNotice, OnlineButton } from "../../../components/OnlineButton";
import { formatScore } from "../matchLabels";
import { useReportScore } from "./useReportScore";

type ResultActionsProps = { match: MatchDetail; onChangeScore: () => void };

export function ResultActions({ match, onChangeScore }: ResultActionsProps): ReactNode {
  const { t } = useTranslation();
  const { ownReport, opponentReport } = match;
  const score = opponentReport ?? match;
  const report = useReportScore(match.id, score);

  if (match.state === "confirmed") return <ConfirmedActions matchId={match.id} />;
  if (!ownReport && !opponentReport) {
    return (
      <ActionButton action={report} label={t("result.submit", { score: formatScore(score) })} />
    );
  }
  return (
    <>
      {opponentReport && <ErrorBanner error={report.error} />}
      <OfflineNotice />
      <XStack flexWrap="wrap" gap="$2">
        <OnlineButton
          label={t(ownReport ? "result.change" : "result.dispute")}
          variant="secondary"
          flexGrow={1}
          onPress={onChangeScore}
        />
        {opponentReport && (
          <OnlineButton
            label={t("result.confirm", { score: formatScore(score) })}
            icon={Check}
            flexGrow={4}
            isLoading={report.isRunning}
            onPress={report.run}
          />
        )}
      </XStack>
    </>
  );
}

function ConfirmedActions({ matchId }: { matchId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <XStack flexWrap="wrap" gap="$2">
      <Button
        label={t("result.confirmed.viewMatch")}
        variant="secondary"
        flexGrow={1}
        onPress={() => router.dismissTo(`/matches/${matchId}`)}
      />
      <Button
        label={t("result.confirmed.whoPlayed")}
        icon={Users}
        flexGrow={2}
        onPress={() => router.push(`/matches/${matchId}/playing-time`)}
      />
    </XStack>
  );
}
