import { useRequestPasswordResetMutation } from "@amical/api-client";
import { Screen, ScreenScroll } from "@amical/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ActionButton } from "../../components/ActionButton";
import { useFormSubmission } from "../../components/form/useFormSubmission";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScreenTitle } from "../../components/ScreenTitle";
import { EmailField } from "./credentialFields";
import { forgotPasswordSchema } from "./schemas";

export function ForgotPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const form = useForm({ resolver: zodResolver(forgotPasswordSchema), defaultValues: { email } });
  const submission = useFormSubmission(form, async (mailRequest) => {
    await requestPasswordReset({ mailRequest }).unwrap();
    router.replace({ pathname: "/check-mailbox", params: { ...mailRequest, purpose: "reset" } });
  });

  return (
    <Screen footer={<ActionButton label={t("auth.forgotPassword.submit")} action={submission} />}>
      <ScreenHeader />
      <ScreenScroll>
        <ScreenTitle
          title={t("auth.forgotPassword.title")}
          subtitle={t("auth.forgotPassword.subtitle")}
        />
        <EmailField
          control={form.control}
          name="email"
          returnKeyType="send"
          onSubmitEditing={submission.run}
        />
      </ScreenScroll>
    </Screen>
  );
}
