import { useSheet } from "@amical/ui";
import { useNavigation } from "expo-router";
import {
  type NavigationAction,
  StackActions,
  usePreventRemove,
  useRoute,
} from "expo-router/react-navigation";
import { type ReactNode, useRef } from "react";
import { type Control, type FieldValues, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../ConfirmSheet";

/** Asks before its screen is left by any means, while the form has unsaved changes. */
export function DiscardGuard<Values extends FieldValues, ValidValues>({
  control,
}: {
  control: Control<Values, unknown, ValidValues>;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const sheet = useSheet();
  const blockedActionRef = useRef<NavigationAction>(null);
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });

  usePreventRemove(isDirty && !isSubmitting && !isSubmitSuccessful, ({ data }) => {
    blockedActionRef.current = data.action;
    // iOS presents no modal from a screen that another one covers.
    if (!navigation.isFocused()) navigation.dispatch(StackActions.popTo(route.name, route.params));
    sheet.open();
  });

  function leaveScreen(): void {
    if (blockedActionRef.current) navigation.dispatch(blockedActionRef.current);
  }

  return (
    <ConfirmSheet
      sheet={sheet}
      title={t("common.discard.title")}
      message={t("common.discard.message")}
      confirmLabel={t("common.discard.confirm")}
      cancelLabel={t("common.discard.cancel")}
      onConfirmed={leaveScreen}
    />
  );
}
