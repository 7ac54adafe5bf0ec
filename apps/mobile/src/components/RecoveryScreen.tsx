import { api } from "@amical/api-client";
import { Button, EmptyState, Screen, ScreenScroll } from "@amical/ui";
import type { ErrorBoundaryProps } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAppDispatch } from "../store/hooks";

/** Replaces the app after a render error. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function restartApp(): void {
    // Cached data that caused the error would cause it again.
    dispatch(api.util.resetApiState());
    void retry();
  }

  return (
    <Screen footer={<Button label={t("common.recovery.action")} onPress={restartApp} />}>
      <ScreenScroll>
        <EmptyState
          icon={TriangleAlert}
          title={t("common.recovery.title")}
          message={t("common.recovery.message")}
        />
      </ScreenScroll>
    </Screen>
  );
}
