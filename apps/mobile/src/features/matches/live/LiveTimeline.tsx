import type { MatchDetail } from "@amical/api-client";
import { Ball, Card, IconButton, Section, Text, TextButton, useSheet } from "@amical/ui";
import Trash from "lucide-react-native/icons/trash";
import Undo2 from "lucide-react-native/icons/undo-2";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { OfflineNotice } from "../../../components/OnlineButton";
import { useToastAction } from "../../../components/useToastAction";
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
            renderGoalAction={(goal) =>
              goal.possibleDuplicate && <DeleteDuplicateButton matchId={match.id} goal={goal} />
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

type DeleteDuplicateButtonProps = { matchId: string; goal: DisplayedGoal };

function DeleteDuplicateButton({ matchId, goal }: DeleteDuplicateButtonProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // The opponent can be deleting the other copy at the same time.
  const deletion = useToastAction(() =>
    dispatch(deleteGoal(matchId, goal.clientId, { onlyIfDuplicate: true })),
  );
  return (
    <IconButton
      icon={Trash}
      label={t("live.deletion.duplicate")}
      variant="outlined"
      isDisabled={deletion.isRunning}
      onPress={deletion.run}
    />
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
