import { fieldLimits } from "@amical/api-client";
import { Banner, Row, RowGroup, Screen, ScreenScroll, useSheet, useToast } from "@amical/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import CalendarX from "lucide-react-native/icons/calendar-x";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Trophy from "lucide-react-native/icons/trophy";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/mini";

import { ActionButton } from "../../components/ActionButton";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { useFormSubmission } from "../../components/form/useFormSubmission";
import { ScreenHeader } from "../../components/ScreenHeader";
import { getErrorMessage, hasErrorCode } from "../../lib/apiError";
import { buildExactTextSchema } from "../../lib/validation";
import { useAppDispatch } from "../../store/hooks";
import { PasswordField } from "../auth/credentialFields";
import { deleteAccount } from "./deleteAccount";
import { ExportDataRow } from "./ExportDataRow";

const CONSEQUENCES = [
  { name: "data", icon: UserX },
  { name: "matches", icon: CalendarX },
  { name: "results", icon: Trophy },
] as const;

const deletionSchema = z.object({
  password: buildExactTextSchema({ ...fieldLimits.AccountDeletion.password, minLength: 1 }),
});

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const sheet = useSheet();
  const form = useForm({ resolver: zodResolver(deletionSchema), defaultValues: { password: "" } });
  const askForConfirmation = form.handleSubmit(sheet.open);
  const deletion = useFormSubmission(form, async ({ password }) => {
    try {
      await dispatch(deleteAccount(password));
      showToast(t("account.deletion.done"));
    } catch (error) {
      if (!hasErrorCode(error, "wrong_password")) throw error;
      form.setError("password", { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  });

  return (
    <Screen
      footer={
        <ActionButton
          label={t("account.deletion.submit")}
          variant="danger"
          action={{ ...deletion, run: askForConfirmation }}
        />
      }
    >
      <ScreenHeader title={t("profile.settings.deleteAccount")} />
      <ScreenScroll>
        <Banner tone="warning" icon={TriangleAlert} message={t("account.deletion.warning")} />
        <RowGroup>
          {CONSEQUENCES.map(({ name, icon }) => (
            <Row
              key={name}
              icon={icon}
              tone="neutral"
              title={t(`account.deletion.consequences.${name}.title`)}
              subtitle={t(`account.deletion.consequences.${name}.detail`)}
            />
          ))}
        </RowGroup>
        <PasswordField
          control={form.control}
          name="password"
          hint={t("account.deletion.passwordHint")}
          returnKeyType="done"
          onSubmitEditing={() => askForConfirmation()}
        />
        <RowGroup>
          <ExportDataRow />
        </RowGroup>
      </ScreenScroll>
      <ConfirmSheet
        sheet={sheet}
        title={t("account.deletion.confirmation.title")}
        message={t("account.deletion.confirmation.message")}
        confirmLabel={t("account.deletion.confirmation.confirm")}
        onConfirmed={deletion.run}
      />
    </Screen>
  );
}
