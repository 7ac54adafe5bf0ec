import { useRequestPasswordResetMutation, useResendVerificationMutation } from "@amical/api-client";
import { Button, EmptyState, Screen, ScreenScroll, useToast } from "@amical/ui";
import { router, useLocalSearchParams } from "expo-router";
import MailCheck from "lucide-react-native/icons/mail-check";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionButton } from "../../components/ActionButton";
import { ScreenHeader } from "../../components/ScreenHeader";
import { useAction } from "../../components/useAction";
import { SECOND_MS } from "../../lib/dates";
import { useNow } from "../../lib/useNow";

const RESEND_DELAY_SECONDS = 60;

type MailParams = { email: string; purpose: "verification" | "reset" };

export function CheckMailboxScreen(): ReactNode {
  const { t } = useTranslation();
  const { email, purpose } = useLocalSearchParams<MailParams>();
  return (
    <Screen
      footer={
        <>
          <ResendButton email={email} purpose={purpose} />
          <Button
            label={t("auth.signIn.title")}
            onPress={() => router.dismissTo({ pathname: "/sign-in", params: { email } })}
          />
        </>
      }
    >
      <ScreenHeader />
      <ScreenScroll>
        <EmptyState
          icon={MailCheck}
          title={t("auth.mailbox.title")}
          message={t(`auth.mailbox.${purpose}`, { email })}
        />
      </ScreenScroll>
    </Screen>
  );
}

function ResendButton({ email, purpose }: MailParams): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const [resendVerification] = useResendVerificationMutation();
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const [sentAt, setSentAt] = useState(Date.now);
  const elapsedSeconds = Math.max(0, Math.floor((useNow(SECOND_MS) - sentAt) / SECOND_MS));
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;

  const resend = useAction(async () => {
    const sendMail = purpose === "reset" ? requestPasswordReset : resendVerification;
    await sendMail({ mailRequest: { email } }).unwrap();
    setSentAt(Date.now());
    showToast(t("auth.mailbox.resent"));
  });

  return (
    <ActionButton
      label={
        remainingSeconds > 0
          ? t("auth.mailbox.resendIn", { seconds: remainingSeconds })
          : t("auth.mailbox.resend")
      }
      variant="secondary"
      isDisabled={remainingSeconds > 0}
      action={resend}
    />
  );
}
