import { IconButton } from "@amical/ui";
import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useUnreadNotificationCount } from "./useUnreadNotificationCount";

export function NotificationBell(): ReactNode {
  const { t } = useTranslation();
  const count = useUnreadNotificationCount();
  const label = t("notifications.title");
  return (
    <IconButton
      icon={Bell}
      label={count > 0 ? t("common.labelWithUnreadCount", { label, count }) : label}
      badgeCount={count}
      onPress={() => router.navigate("/notifications")}
    />
  );
}
