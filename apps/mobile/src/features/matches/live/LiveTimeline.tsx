import type { MatchDetail } from "@amical/api-client";
import { Ball, Banner, Card, Section, Text, TextButton, useSheet, YStack } from "@amical/ui";
import Copy from "lucide-react-native/icons/copy";
import Undo2 from "lucide-react-native/icons/undo-2";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { ErrorBanner } from "../../../components/ErrorBanner";
import { OfflineNotice } from "../../../components/OnlineButton";
import { useAction } from "../../../components/useAction";
import { useAppDispatch, useIsOffline } from "../../../store/hooks";
import { deleteGoal } from "./deleteGoal";
import { GoalList } from "./GoalList";
import { type DisplayedGoal, formatGoal } from "./goals";

type LiveTimelineProps = { match: MatchDetail; goals: DisplayedGoal[] };

export function LiveTimeline({ match, goals }: LiveTimelineProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const deletionSheet = useSheet();
  const [selectedGoal, setSelectedGoal] = useState<DisplayedGoal>();
  const isDeletionDisabled = useIsOffline() && !selectedGoal?.isPending;
  const lastGoal = goals.at(-1);

  function requestDeletion(goal: DisplayedGoal): void {
    setSelectedGoal(goal);
    deletionSheet.open();
  }

  return (
    <Section
      title={t("live.timeline.title")}
      action={
        lastGoal && (
          <TextButton
            icon={Undo2}
            label={t("live.timeline.undo")}
            onPress={() => requestDeletion(lastGoal)}
          />
        )
      }
    >
      {lastGoal ? (
        <>
          <GoalList
            match={match}
            goals={goals}
            onGoalPress={requestDeletion}
            renderGoalFooter={(goal) =>
              goal.possibleDuplicate && <DuplicateWarning matchId={match.id} goal={goal} />
            }
          />
          <Text variant="caption" textAlign="center">
            {t("live.timeline.deletionHint")}
          </Text>
        </>
      ) : (
        <EmptyTimeline />
      )}
      <ConfirmSheet
        sheet={deletionSheet}
        title={t("live.deletion.title")}
        message={t("live.deletion.message", {
          goal: selectedGoal && formatGoal(selectedGoal, match),
        })}
        confirmLabel={t("live.deletion.confirm")}
        cancelLabel={t("live.deletion.cancel")}
        isDisabled={isDeletionDisabled}
        onConfirm={selectedGoal && (() => dispatch(deleteGoal(match.id, selectedGoal.clientId)))}
      >
        {isDeletionDisabled && <OfflineNotice />}
      </ConfirmSheet>
    </Section>
  );
}

function DuplicateWarning({ matchId, goal }: { matchId: string; goal: DisplayedGoal }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const deletion = useAction(() => dispatch(deleteGoal(matchId, goal.clientId)));
  return (
    <YStack gap="$1" marginBottom="$1.5">
      <Banner
        tone="warning"
        icon={Copy}
        message={t("live.timeline.duplicate")}
        action={{
          label: t(deletion.isRunning ? "live.deletion.running" : "common.delete"),
          onPress: deletion.run,
        }}
      />
      <ErrorBanner error={deletion.error} />
    </YStack>
  );
}

function EmptyTimeline(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card alignItems="center" gap="$1.5" paddingVertical="$6">
      <Ball size={36} color="primary" />
      <Text variant="cardTitle" textAlign="center">
        {t("live.timeline.emptyTitle")}
      </Text>
      <Text variant="secondary" textAlign="center">
        {t("live.timeline.emptyMessage")}
      </Text>
    </Card>
  );
}
