import { type ChallengeCard, useWithdrawChallengeMutation } from "@amical/api-client";
import { useSheet, useToast } from "@amical/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../../components/ConfirmSheet";
import { OfflineNotice, OnlineButton } from "../../components/OnlineButton";
import { getChallengeKind } from "./challengeLabels";

export function WithdrawChallengeButton({ challenge }: { challenge: ChallengeCard }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const sheet = useSheet();
  const [withdrawChallenge] = useWithdrawChallengeMutation();

  async function sendWithdrawal(): Promise<void> {
    await withdrawChallenge({ id: challenge.id }).unwrap();
    showToast(t("challenges.withdraw.done"));
  }

  return (
    <>
      <OfflineNotice />
      <OnlineButton
        label={t("challenges.withdraw.action")}
        variant="secondary"
        onPress={sheet.open}
      />
      <ConfirmSheet
        sheet={sheet}
        title={t("challenges.withdraw.title")}
        message={t(`challenges.${getChallengeKind(challenge)}.closingConsequence`, {
          club: challenge.opponentTeam.club,
        })}
        confirmLabel={t("challenges.withdraw.confirm")}
        onConfirm={sendWithdrawal}
      />
    </>
  );
}
