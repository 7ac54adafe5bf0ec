import { Icon, Text, XStack, YStack } from "@amical/ui";
import Check from "lucide-react-native/icons/check";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatTime, MINUTE_MS } from "../../lib/dates";
import { useServerNow } from "../../store/hooks";
import { MessageBubble } from "./MessageBubble";
import { formatDaySeparator } from "./messageDates";
import type { SentRow } from "./threadRows";

export const SentMessageRow = memo(function SentMessageRow({
  message,
  isOwn,
  isFirstOfDay,
  isLastOfGroup,
}: SentRow): ReactNode {
  const { t } = useTranslation();
  return (
    <YStack gap="$1" paddingBottom={isLastOfGroup ? "$3" : "$1"}>
      {isFirstOfDay && <DaySeparator createdAt={message.createdAt} />}
      <MessageBubble text={message.text} variant={isOwn ? "sent" : "received"} />
      {isLastOfGroup && (
        <XStack alignSelf={isOwn ? "flex-end" : "flex-start"} alignItems="center" gap="$1">
          <Text variant="caption" fontSize={12}>
            {formatTime(message.createdAt)}
          </Text>
          {isOwn && (
            <YStack accessible role="img" aria-label={t("messages.sent")}>
              <Icon icon={Check} size={14} color="colorSecondary" />
            </YStack>
          )}
        </XStack>
      )}
    </YStack>
  );
});

function DaySeparator({ createdAt }: { createdAt: string }): ReactNode {
  const now = useServerNow(MINUTE_MS);
  return (
    <Text role="heading" aria-level={2} variant="caption" textAlign="center" paddingVertical="$2">
      {formatDaySeparator(createdAt, now)}
    </Text>
  );
}
