import type { InboxNotification } from "@amical/api-client";
import { Card, Icon, Text, Touchable, YStack } from "@amical/ui";
import Bell from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatAge } from "../../lib/dates";
import { NOTIFICATION_ICONS } from "./notificationIcons";

type NotificationCardProps = { notification: InboxNotification; now: number; onPress: () => void };

export function NotificationCard({ notification, now, onPress }: NotificationCardProps): ReactNode {
  const { t } = useTranslation();
  const { kind, title, body, createdAt, readAt } = notification;
  const isUnread = readAt === null;
  const age = formatAge(now - Date.parse(createdAt));
  // A newer server can send a `kind` that this release does not know.
  const icon = NOTIFICATION_ICONS[kind] ?? Bell;
  return (
    <Touchable onPress={onPress}>
      <Card flexDirection="row" alignItems="flex-start">
        <YStack
          padding={10}
          borderRadius="$field"
          backgroundColor={isUnread ? "$primarySoft" : "$surfaceMuted"}
        >
          <Icon icon={icon} color={isUnread ? "primary" : "colorSecondary"} />
        </YStack>
        <YStack flex={1} gap="$0.5">
          <Text variant="label" fontFamily={isUnread ? "$bold" : "$semibold"}>
            {title}
          </Text>
          <Text variant="caption" color={isUnread ? "$color" : "$colorSecondary"}>
            {body}
          </Text>
          <Text variant="badge" color={isUnread ? "$primary" : "$colorSecondary"} marginTop="$0.5">
            {age}
          </Text>
        </YStack>
        {isUnread && (
          <YStack
            role="img"
            aria-label={t("notifications.unread")}
            width={10}
            height={10}
            marginTop="$1"
            borderRadius="$round"
            backgroundColor="$signal"
          />
        )}
      </Card>
    </Touchable>
  );
}
