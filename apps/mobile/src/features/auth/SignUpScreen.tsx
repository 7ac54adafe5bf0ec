import { fieldLimits, useRegisterCoachMutation } from "@amical/api-client";
import { Screen, ScreenScroll } from "@amical/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ActionButton } from "../../components/ActionButton";
import { DiscardGuard } from "../../components/form/DiscardGuard";
import { FormChoiceField } from "../../components/form/FormChoiceField";
import { useFormSubmission } from "../../components/form/useFormSubmission";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScreenTitle } from "../../components/ScreenTitle";
import { getCurrentLanguage } from "../../lib/i18n";
import { useRegionOptions } from "../places/regions";
import { EmailField, PasswordField } from "./credentialFields";
import { LegalNotice } from "./LegalNotice";
import { NameFields } from "./NameFields";
import { signUpSchema } from "./schemas";

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation();
  const regionOptions = useRegionOptions();
  const [registerCoach] = useRegisterCoachMutation();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { firstName: "", lastName: "", email: "", password: "" },
  });
  const { control, setFocus } = form;
  const submission = useFormSubmission(form, async (values) => {
    await registerCoach({ registration: { ...values, language: getCurrentLanguage() } }).unwrap();
    router.replace({
      pathname: "/check-mailbox",
      params: { email: values.email, purpose: "verification" },
    });
  });

  return (
    <Screen footer={<ActionButton label={t("auth.signUp.submit")} action={submission} />}>
      <ScreenHeader />
      <ScreenScroll>
        <ScreenTitle title={t("auth.signUp.title")} subtitle={t("auth.signUp.subtitle")} />
        <FormProvider {...form}>
          <NameFields onNext={() => setFocus("email")} />
        </FormProvider>
        <EmailField
          control={control}
          name="email"
          returnKeyType="next"
          onSubmitEditing={() => setFocus("password")}
        />
        <PasswordField
          control={control}
          name="password"
          autoComplete="new-password"
          returnKeyType="done"
          hint={t("errors.too_short", { limit: fieldLimits.Registration.password.minLength })}
        />
        <FormChoiceField
          control={control}
          name="region"
          label={t("common.region")}
          options={regionOptions}
          presentation="sheet"
        />
        <LegalNotice />
      </ScreenScroll>
      <DiscardGuard control={control} />
    </Screen>
  );
}
