import { api, useResendVerificationMutation, useSignInMutation } from "@amical/api-client";
import { Screen, ScreenScroll, SwitchRow, TextButton, YStack } from "@amical/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ActionButton } from "../../components/ActionButton";
import { useFormSubmission } from "../../components/form/useFormSubmission";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScreenTitle } from "../../components/ScreenTitle";
import { useAction } from "../../components/useAction";
import { hasErrorCode } from "../../lib/apiError";
import { useAppDispatch } from "../../store/hooks";
import { signedIn } from "../../store/session";
import { EmailField, PasswordField } from "./credentialFields";
import { signInSchema } from "./schemas";

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  const [signIn, { originalArgs: lastRequest }] = useSignInMutation();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email, password: "", isRemembered: true },
  });
  const { control, getValues, setFocus } = form;
  const submission = useFormSubmission(form, async ({ isRemembered, ...credentials }) => {
    const { token, coach } = await signIn({ credentials }).unwrap();
    dispatch(
      api.util.upsertQueryEntries([{ endpointName: "getOwnCoach", arg: undefined, value: coach }]),
    );
    dispatch(signedIn({ token, coachId: coach.id, isRemembered }));
  });

  return (
    <Screen
      footer={
        <>
          <ActionButton label={t("auth.signIn.title")} action={submission} />
          {lastRequest && hasErrorCode(submission.error, "unverified") && (
            <ResendVerificationButton email={lastRequest.credentials.email} />
          )}
        </>
      }
    >
      <ScreenHeader />
      <ScreenScroll>
        <ScreenTitle title={t("auth.signIn.title")} subtitle={t("auth.signIn.subtitle")} />
        <EmailField
          control={control}
          name="email"
          returnKeyType="next"
          onSubmitEditing={() => setFocus("password")}
        />
        <PasswordField
          control={control}
          name="password"
          returnKeyType="go"
          onSubmitEditing={submission.run}
        />
        <YStack>
          <Controller
            control={control}
            name="isRemembered"
            render={({ field }) => (
              <SwitchRow
                title={t("auth.signIn.rememberMe")}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <TextButton
            label={t("auth.forgotPassword.title")}
            onPress={() =>
              router.navigate({
                pathname: "/forgot-password",
                params: { email: getValues("email") },
              })
            }
          />
        </YStack>
      </ScreenScroll>
    </Screen>
  );
}

function ResendVerificationButton({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const [resendVerification] = useResendVerificationMutation();
  const resend = useAction(async () => {
    await resendVerification({ mailRequest: { email } }).unwrap();
    router.navigate({ pathname: "/check-mailbox", params: { email, purpose: "verification" } });
  });
  return <ActionButton label={t("auth.mailbox.resend")} variant="secondary" action={resend} />;
}
