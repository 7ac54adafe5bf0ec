import { type AddGoalCommand, useGetMatchQuery } from "@amical/api-client";
import {
  Button,
  Card,
  Icon,
  IconButton,
  Text,
  useScreenReaderAlert,
  XStack,
  YStack,
} from "@amical/ui";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getErrorMessage } from "../../../lib/apiError";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import {
  type Rejection,
  rejectionDismissed,
  selectRejections,
} from "../../../store/offlineQueue/slice";
import { convertGoalCommand, formatGoal } from "./goals";

/**
 * Shows the rejected goals over any screen until they are dismissed, one match at a time.
 *
 * It is not a sheet, because another one can be open and iOS shows one modal at a time.
 */
export function RejectedGoalsNotice(): ReactNode {
  const rejections = useAppSelector(selectRejections).flatMap(({ command, ...cause }) =>
    command.type === "goal.add" ? [{ command, ...cause }] : [],
  );
  const lastRejection = rejections.at(-1);
  if (!lastRejection) return null;
  const {
    command: { matchId },
    error,
    isRetraction,
  } = lastRejection;
  const commands = rejections
    .filter((rejection) => rejection.isRetraction === isRetraction)
    .map(({ command }) => command)
    .filter((command) => command.matchId === matchId);
  return <Notice matchId={matchId} commands={commands} error={error} isRetraction={isRetraction} />;
}

type NoticeProps = Omit<Rejection, "command"> & { matchId: string; commands: AddGoalCommand[] };

function Notice({ matchId, commands, error, isRetraction }: NoticeProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { currentData: match } = useGetMatchQuery({ id: matchId });
  const canReviewResult = error.code === "match_ended" && match?.state !== "confirmed";
  const title = isRetraction
    ? t("live.rejection.notDeleted")
    : t("live.rejection.title", { count: commands.length });
  useScreenReaderAlert(title);

  useEffect(() => {
    void notificationAsync(NotificationFeedbackType.Error);
  }, []);

  function dismissRejections(): void {
    for (const { clientId } of commands) dispatch(rejectionDismissed(clientId));
  }

  function openResult(): void {
    dismissRejections();
    router.navigate(`/matches/${matchId}/result`);
  }

  return (
    <Card
      position="absolute"
      top={insets.top + 8}
      left="$3"
      right="$3"
      borderColor="$danger"
      backgroundColor="$dangerSoft"
    >
      <XStack gap="$3">
        <Icon icon={CircleAlert} color="danger" />
        <YStack accessible role="alert" flex={1} gap="$1">
          <Text variant="cardTitle" color="$danger">
            {title}
          </Text>
          {match &&
            commands.map((command) => (
              <Text key={command.clientId} variant="label">
                {formatGoal(convertGoalCommand(command, match), match)}
              </Text>
            ))}
          <Text variant="caption">
            {canReviewResult ? t("live.rejection.matchEnded") : getErrorMessage(error)}
          </Text>
        </YStack>
        <YStack margin={-12}>
          <IconButton icon={X} label={t("common.close")} onPress={dismissRejections} />
        </YStack>
      </XStack>
      {canReviewResult && (
        <Button
          label={t("live.rejection.reviewResult")}
          variant="secondary"
          size="compact"
          onPress={openResult}
        />
      )}
    </Card>
  );
}
