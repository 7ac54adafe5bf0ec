import {
  type ChallengeCard,
  useAcceptChallengeMutation,
  useDeclineChallengeMutation,
} from "@amical/api-client";
import { type ButtonProps, useSheet, useToast, XStack } from "@amical/ui";
import { notificationAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../../components/ConfirmSheet";
import { OfflineNotice, OnlineButton } from "../../components/OnlineButton";
import { useToastAction } from "../../components/useToastAction";
import { getChallengeKind } from "./challengeLabels";

type ChallengeAnswerButtonsProps = {
  challenge: ChallengeCard;
  size?: ButtonProps["size"];
  onAccepted?: (matchId: string) => void;
};

export function ChallengeAnswerButtons({
  challenge,
  size,
  onAccepted,
}: ChallengeAnswerButtonsProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const declineSheet = useSheet();
  const [acceptChallenge, { isSuccess: isAccepted }] = useAcceptChallengeMutation();
  const [declineChallenge, { isSuccess: isDeclined }] = useDeclineChallengeMutation();
  const isAnswered = isAccepted || isDeclined;
  const kind = getChallengeKind(challenge);

  const acceptance = useToastAction(async () => {
    const match = await acceptChallenge({ id: challenge.id }).unwrap();
    void notificationAsync();
    showToast(t(`challenges.${kind}.accepted`));
    onAccepted?.(match.id);
  });

  async function sendDecline(): Promise<void> {
    await declineChallenge({ id: challenge.id }).unwrap();
    showToast(t("challenges.decline.done"));
  }

  return (
    <>
      <OfflineNotice />
      <XStack gap="$2">
        <OnlineButton
          label={t("common.decline")}
          variant="secondary"
          size={size}
          flexGrow={1}
          isDisabled={isAnswered || acceptance.isRunning}
          onPress={declineSheet.open}
        />
        <OnlineButton
          label={t("common.accept")}
          size={size}
          flexGrow={1}
          isDisabled={isAnswered}
          isLoading={acceptance.isRunning}
          onPress={acceptance.run}
        />
      </XStack>
      <ConfirmSheet
        sheet={declineSheet}
        title={t("challenges.decline.title")}
        message={t(`challenges.${kind}.closingConsequence`, { club: challenge.opponentTeam.club })}
        confirmLabel={t("challenges.decline.confirm")}
        onConfirm={sendDecline}
      />
    </>
  );
}
