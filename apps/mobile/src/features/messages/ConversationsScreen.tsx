import { useConversationPagesInfiniteQuery } from "@amical/api-client";
import { Button, EmptyState, Screen, SkeletonRows, YStack } from "@amical/ui";
import { router } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OfflineTag } from "../../components/OfflineTag";
import { PagedList } from "../../components/PagedList";
import { getLoadedItems } from "../../components/query";
import { ScreenTitle } from "../../components/ScreenTitle";
import { MINUTE_MS } from "../../lib/dates";
import { useAppSelector, useServerNow } from "../../store/hooks";
import { ConversationCard } from "./ConversationCard";
import { buildConversationRows } from "./conversationRows";
import { selectUnsentMessages } from "./unsentMessages";

export function ConversationsScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow(MINUTE_MS);
  const query = useConversationPagesInfiniteQuery();
  const rows = buildConversationRows(getLoadedItems(query), useAppSelector(selectUnsentMessages));
  const hasData = query.currentData !== undefined || rows.length > 0;
  return (
    <Screen>
      <YStack paddingHorizontal="$4" paddingTop="$3">
        <ScreenTitle title={t("messages.title")} trailing={<OfflineTag query={query} />} />
      </YStack>
      <PagedList
        query={{ ...query, currentData: hasData ? { pages: [{ items: rows }] } : undefined }}
        getKey={(row) => row.coachId}
        renderItem={(row) => <ConversationCard row={row} now={now} />}
        skeleton={<SkeletonRows />}
        emptyState={
          <EmptyState
            icon={MessageCircle}
            title={t("messages.empty.title")}
            message={t("messages.privacy")}
          >
            <Button
              label={t("messages.empty.action")}
              onPress={() => router.navigate("/coach-mode")}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
