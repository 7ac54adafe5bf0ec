import { useSheet } from "@amical/ui";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../../components/ConfirmSheet";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { pushPromptShown, selectIsPushPromptRequested } from "../../store/push";
import { useRequestPushPermission } from "./useRequestPushPermission";

/** iOS presents no modal while the caller's screen is in transition. */
const OPEN_DELAY_MS = 800;

/** Explains why the app asks for push permission, before the system's dialog. */
export function PushPromptSheet(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sheet = useSheet();
  const isRequested = useAppSelector(selectIsPushPromptRequested);
  const requestPermission = useRequestPushPermission();

  useEffect(() => {
    if (!isRequested) return;
    const timer = setTimeout(() => {
      sheet.open();
      dispatch(pushPromptShown());
    }, OPEN_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, isRequested, sheet]);

  return (
    <ConfirmSheet
      sheet={sheet}
      title={t("notifications.prompt.title")}
      message={t("notifications.prompt.message")}
      variant="primary"
      confirmLabel={t("notifications.prompt.confirm")}
      cancelLabel={t("notifications.prompt.cancel")}
      onConfirmed={requestPermission}
    />
  );
}
