import type { ChatMessage } from "@amical/api-client";
import { EmptyState, SkeletonBlock, YStack } from "@amical/ui";
import CloudOff from "lucide-react-native/icons/cloud-off";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, ScrollView } from "react-native";

import { ErrorBanner } from "../../components/ErrorBanner";
import { getLoadedItems, type PagedQuery } from "../../components/query";
import { QueryView } from "../../components/QueryView";
import { ShowMoreButton } from "../../components/ShowMoreButton";
import { useAppSelector, useIsOffline } from "../../store/hooks";
import { SentMessageRow } from "./SentMessageRow";
import { buildThreadRows, getRowKey, type ThreadRow } from "./threadRows";
import { UnsentMessageRow } from "./UnsentMessageRow";
import { selectUnsentMessages } from "./unsentMessages";

/** The height of the mounted rows, in viewports. */
const WINDOW_SIZE = 9;

type MessageListProps = {
  coachId: string;
  query: PagedQuery<ChatMessage>;
  ref: Ref<FlatList<ThreadRow>>;
};

export function MessageList({ coachId, query, ref }: MessageListProps): ReactNode {
  const unsentMessages = useAppSelector(selectUnsentMessages);
  const rows = buildThreadRows(coachId, getLoadedItems(query), unsentMessages);

  if (rows.length === 0) {
    return (
      <ScrollView
        tabIndex={0}
        contentContainerStyle={{ flexGrow: 1, justifyContent: "center", padding: 16 }}
      >
        <EmptyThread query={query} />
      </ScrollView>
    );
  }
  // FlashList cannot be inverted, which keeps the last message in view when the keyboard opens.
  return (
    <FlatList
      ref={ref}
      inverted
      tabIndex={0}
      data={rows}
      keyExtractor={getRowKey}
      renderItem={({ item }) =>
        item.kind === "sent" ? (
          <SentMessageRow {...item} />
        ) : (
          <UnsentMessageRow message={item.message} isEditable />
        )
      }
      ListFooterComponent={<HistoryStatus query={query} />}
      onEndReached={() => query.hasNextPage && !query.error && query.fetchNextPage()}
      initialNumToRender={20}
      windowSize={WINDOW_SIZE}
      // A new message scrolls into view only while the coach is not reading older ones.
      maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 120 }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: 16 }}
    />
  );
}

function HistoryStatus({ query }: Pick<MessageListProps, "query">): ReactNode {
  if (query.hasNextPage) return <ShowMoreButton query={query} />;
  return (
    <YStack paddingVertical="$2">
      {!query.currentData && <ErrorBanner error={query.error} onRetry={query.refetch} />}
    </YStack>
  );
}

function EmptyThread({ query }: Pick<MessageListProps, "query">): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (isOffline && !query.currentData) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t("messages.offlineThread.title")}
        message={t("messages.offlineThread.message")}
      />
    );
  }
  return (
    <QueryView
      query={query}
      skeleton={<ThreadSkeleton />}
      notFoundTitle={t("messages.coachUnavailable")}
    >
      {() => (
        <EmptyState
          icon={MessageCircle}
          title={t("messages.emptyThread")}
          message={t("messages.privacy")}
        />
      )}
    </QueryView>
  );
}

function ThreadSkeleton(): ReactNode {
  return (
    <YStack gap="$3">
      <SkeletonBlock width="70%" height={62} borderRadius={18} />
      <SkeletonBlock width="55%" height={41} borderRadius={18} alignSelf="flex-end" />
      <SkeletonBlock width="45%" height={41} borderRadius={18} />
      <SkeletonBlock width="75%" height={62} borderRadius={18} alignSelf="flex-end" />
    </YStack>
  );
}
