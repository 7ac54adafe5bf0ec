import { useSignOutMutation } from "@amical/api-client";
import { Row } from "@amical/ui";
import LogOut from "lucide-react-native/icons/log-out";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useAppDispatch } from "../../store/hooks";
import { signedOut } from "../../store/session";

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [revokeSession, { isLoading }] = useSignOutMutation();

  async function signOut(): Promise<void> {
    // The phone discards the session even when the server cannot be reached to revoke it.
    await revokeSession();
    dispatch(signedOut());
  }

  return (
    <Row
      icon={LogOut}
      tone="neutral"
      title={t("auth.signOut.title")}
      trailing={isLoading && <ActivityIndicator />}
      isDisabled={isLoading}
      onPress={signOut}
    />
  );
}
