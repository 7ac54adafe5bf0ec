import {
  useMarkAllNotificationsReadMutation,
  useNotificationPagesInfiniteQuery,
} from "@amical/api-client";
import {
  Button,
  EmptyState,
  IconButton,
  Screen,
  Section,
  SkeletonRows,
  TextButton,
  YStack,
} from "@amical/ui";
import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import CheckCheck from "lucide-react-native/icons/check-check";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OfflineTag } from "../../components/OfflineTag";
import { PagedList } from "../../components/PagedList";
import { getLoadedItems, type Query } from "../../components/query";
import { ScreenHeader } from "../../components/ScreenHeader";
import { useToastAction } from "../../components/useToastAction";
import { MINUTE_MS } from "../../lib/dates";
import { useServerNow } from "../../store/hooks";
import { NotificationCard } from "./NotificationCard";
import { useOpenNotification } from "./useOpenNotification";
import { useUnreadNotificationCount } from "./useUnreadNotificationCount";

function openSettings(): void {
  router.navigate("/settings/notifications");
}

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow(MINUTE_MS);
  const query = useNotificationPagesInfiniteQuery();
  const openNotification = useOpenNotification();
  return (
    <Screen>
      <ScreenHeader
        title={t("notifications.title")}
        trailing={
          <IconButton
            icon={Settings}
            label={t("profile.settings.notifications")}
            onPress={openSettings}
          />
        }
      />
      {getLoadedItems(query).length > 0 && <InboxToolbar query={query} />}
      <PagedList
        query={query}
        getKey={(notification) => notification.id}
        renderItem={(notification) => (
          <NotificationCard
            notification={notification}
            now={now}
            onPress={() => openNotification(notification)}
          />
        )}
        skeleton={<SkeletonRows />}
        emptyState={
          <EmptyState
            icon={Bell}
            title={t("notifications.empty.title")}
            message={t("notifications.empty.message")}
          >
            <Button label={t("notifications.empty.action")} onPress={openSettings} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

function InboxToolbar({ query }: { query: Query<unknown> }): ReactNode {
  const { t } = useTranslation();
  const count = useUnreadNotificationCount();
  const [markAllNotificationsRead] = useMarkAllNotificationsReadMutation();
  const markingAsRead = useToastAction(() => markAllNotificationsRead().unwrap());

  return (
    <YStack minHeight="$touchTarget" justifyContent="center" paddingHorizontal="$4">
      <Section
        title={count > 0 ? t("notifications.unreadCount", { count }) : t("notifications.allRead")}
        action={
          <OfflineTag query={query}>
            {count > 0 && (
              <TextButton
                icon={CheckCheck}
                label={t("notifications.markAllRead")}
                isDisabled={markingAsRead.isRunning}
                onPress={markingAsRead.run}
              />
            )}
          </OfflineTag>
        }
      />
    </YStack>
  );
}
