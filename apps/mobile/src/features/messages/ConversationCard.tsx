import { Card, CountBadge, Text, Touchable, XStack, YStack } from "@amical/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { i18n } from "../../lib/i18n";
import { useAppSelector } from "../../store/hooks";
import { selectDraft } from "../../store/offlineQueue/slice";
import type { ConversationRow } from "./conversationRows";
import { formatCorrespondentName, selectCorrespondent } from "./correspondent";
import { CorrespondentAvatar } from "./CorrespondentAvatar";
import { formatLastMessageDate } from "./messageDates";

function formatPreview(
  { coachId, conversation, unsentMessage }: ConversationRow,
  draft: string,
): string {
  if (draft !== "" && !conversation?.unreadCount) return i18n.t("messages.draft", { text: draft });
  const message = unsentMessage ?? conversation?.lastMessage;
  const text = message?.text ?? "";
  return message?.recipientId === coachId ? i18n.t("messages.ownPreview", { text }) : text;
}

function formatStatus(
  { conversation, unsentMessage }: ConversationRow,
  now: number,
): string | undefined {
  if (unsentMessage) return i18n.t(unsentMessage.error ? "messages.notSent" : "messages.sending");
  return conversation && formatLastMessageDate(conversation.lastMessage.createdAt, now);
}

export function ConversationCard({ row, now }: { row: ConversationRow; now: number }): ReactNode {
  const { t } = useTranslation();
  const { coachId, conversation, unsentMessage } = row;
  const coach = useAppSelector(
    (state) => conversation?.coach ?? selectCorrespondent(state, coachId),
  );
  const draft = useAppSelector((state) => selectDraft(state, coachId));
  const count = conversation?.unreadCount ?? 0;
  const name = formatCorrespondentName(coach);
  const preview = formatPreview(row, draft.trim()).replace(/\s+/g, " ");
  const status = formatStatus(row, now);
  return (
    <Touchable onPress={() => router.navigate(`/conversations/${coachId}`)}>
      <Card flexDirection="row" alignItems="center" paddingVertical="$3">
        <CorrespondentAvatar coach={coach} />
        <YStack flex={1} gap="$0.5">
          <XStack alignItems="center" gap="$2">
            <Text variant="cardTitle" numberOfLines={1} flex={1}>
              {name}
            </Text>
            <Text variant="badge" color={unsentMessage?.error ? "$danger" : "$colorSecondary"}>
              {status}
            </Text>
          </XStack>
          {conversation?.club ? (
            <Text variant="badge" color="$primary" numberOfLines={1}>
              {conversation.club}
            </Text>
          ) : null}
          <XStack alignItems="center" gap="$2">
            <Text variant={count > 0 ? "label" : "secondary"} numberOfLines={1} flex={1}>
              {preview}
            </Text>
            {count > 0 && (
              <YStack
                collapsable={false}
                role="img"
                aria-label={t("messages.unreadCount", { count })}
              >
                <CountBadge count={count} />
              </YStack>
            )}
          </XStack>
        </YStack>
      </Card>
    </Touchable>
  );
}
