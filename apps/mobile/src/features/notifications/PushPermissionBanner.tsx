import { Banner } from "@amical/ui";
import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../adapters/context";
import { useAppSelector } from "../../store/hooks";
import { selectPushPermission } from "../../store/push";
import { useRequestPushPermission } from "./useRequestPushPermission";

/** Leads to the system's permission dialog or settings. It renders nothing once push is allowed. */
export function PushPermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { push } = useAdapters();
  const permission = useAppSelector(selectPushPermission);
  const requestPermission = useRequestPushPermission();

  if (permission === null || permission === "granted") return null;
  return permission === "denied" ? (
    <Banner
      tone="warning"
      icon={BellOff}
      message={t("notifications.banner.denied")}
      action={{ label: t("notifications.banner.openSettings"), onPress: push.openSystemSettings }}
    />
  ) : (
    <Banner
      tone="success"
      icon={BellRing}
      message={t("notifications.banner.undetermined")}
      action={{ label: t("notifications.banner.enable"), onPress: requestPermission }}
    />
  );
}
