import { useSignOutMutation } from "@amical/api-client";
import { Row, useSheet } from "@amical/ui";
import LogOut from "lucide-react-native/icons/log-out";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { ConfirmSheet } from "../../components/ConfirmSheet";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { selectQueuedCommands } from "../../store/offlineQueue/slice";
import { signedOut } from "../../store/session";

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sheet = useSheet();
  const queuedCount = useAppSelector(selectQueuedCommands).length;
  const [revokeSession, { isLoading }] = useSignOutMutation();

  async function signOut(): Promise<void> {
    // The phone discards the session even when the server cannot be reached to revoke it.
    await revokeSession();
    dispatch(signedOut());
  }

  return (
    <>
      <Row
        icon={LogOut}
        tone="neutral"
        title={t("auth.signOut.title")}
        trailing={isLoading && <ActivityIndicator />}
        isDisabled={isLoading}
        onPress={queuedCount > 0 ? sheet.open : signOut}
      />
      <ConfirmSheet
        sheet={sheet}
        title={t("auth.signOut.unsent.title")}
        message={t("auth.signOut.unsent.message", { count: queuedCount })}
        confirmLabel={t("auth.signOut.unsent.confirm")}
        onConfirmed={signOut}
      />
    </>
  );
}
