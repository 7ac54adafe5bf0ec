import type { MatchDetail } from "@amical/api-client";
import { Banner, Button, useSheet, XStack, YStack } from "@amical/ui";
import { impactAsync } from "expo-haptics";
import Clock from "lucide-react-native/icons/clock";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { useToastAction } from "../../../components/useToastAction";
import { useAppDispatch, useAppSelector, useIsOffline } from "../../../store/hooks";
import { sendClockCommand } from "../../../store/realtime/commands";
import { selectIsSocketConnected } from "../../../store/realtime/connection";
import { formatScore } from "../matchLabels";
import { GoalButtons } from "./GoalButtons";
import { computeScore } from "./goals";
import { useLiveGoals, useQueuedGoalCommands } from "./useLiveGoals";

export function LiveControls({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isSocketConnected = useAppSelector(selectIsSocketConnected);
  const isDisconnected = isOffline || !isSocketConnected;
  return (
    <>
      {/* Above the buttons, so that they do not move when the signal comes and goes. */}
      {isDisconnected && <Banner tone="warning" icon={CloudOff} message={t("live.disconnected")} />}
      <GoalButtons match={match} />
      <XStack gap="$2">
        <YStack flex={1}>
          <PauseButton match={match} isDisabled={isDisconnected} />
        </YStack>
        <YStack flex={1}>
          <EndButton match={match} isDisabled={isDisconnected} />
        </YStack>
      </XStack>
    </>
  );
}

type ClockButtonProps = { match: MatchDetail; isDisabled: boolean };

function PauseButton({ match, isDisabled }: ClockButtonProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPaused = match.state === "paused";
  const toggle = useToastAction(async () => {
    await dispatch(sendClockCommand(isPaused ? "match.resume" : "match.pause", match.id));
    void impactAsync();
  });
  return (
    <Button
      label={t(isPaused ? "live.resume" : "live.pause")}
      variant={isPaused ? "primary" : "secondary"}
      icon={isPaused ? Play : Pause}
      isIconFilled
      isDisabled={isDisabled}
      isLoading={toggle.isRunning}
      onPress={toggle.run}
    />
  );
}

function EndButton({ match, isDisabled }: ClockButtonProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sheet = useSheet();
  const score = computeScore(useLiveGoals(match));
  // The server rejects a goal that arrives after the end.
  const queuedGoalCount = useQueuedGoalCommands(match.id).length;

  async function endMatch(): Promise<void> {
    await dispatch(sendClockCommand("match.end", match.id));
    void impactAsync();
  }

  return (
    <>
      <Button
        label={t("live.end.action")}
        variant="secondary"
        icon={Square}
        isIconFilled
        isDisabled={isDisabled}
        onPress={sheet.open}
      />
      <ConfirmSheet
        sheet={sheet}
        title={t("live.end.title")}
        message={t("live.end.message", { score: formatScore(score) })}
        confirmLabel={t("live.end.confirm")}
        cancelLabel={t("live.end.cancel")}
        isDisabled={queuedGoalCount > 0}
        onConfirm={endMatch}
      >
        {queuedGoalCount > 0 && (
          <Banner
            tone="warning"
            icon={Clock}
            message={t("live.end.queuedGoals", { count: queuedGoalCount })}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
