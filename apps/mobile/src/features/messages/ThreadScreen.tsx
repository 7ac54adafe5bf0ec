import { useGetConversationQuery } from "@amical/api-client";
import { Screen } from "@amical/ui";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useRef } from "react";
import type { FlatList } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { hasErrorCode } from "../../lib/apiError";
import { usePushPrompt } from "../notifications/usePushPrompt";
import { Composer } from "./Composer";
import { MessageList } from "./MessageList";
import { NextMatchCard } from "./NextMatchCard";
import { ThreadHeader } from "./ThreadHeader";
import type { ThreadRow } from "./threadRows";
import { UnavailableThread } from "./UnavailableThread";
import { useMarkAsRead } from "./useMarkAsRead";
import { useMessageHistory } from "./useMessageHistory";

export function ThreadScreen(): ReactNode {
  const { coachId } = useLocalSearchParams<{ coachId: string }>();
  const insets = useSafeAreaInsets();
  const promptForPush = usePushPrompt();
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const { currentData: conversation, error } = useGetConversationQuery({ coachId });
  const historyQuery = useMessageHistory(coachId);
  const lastMessage = historyQuery.currentData?.pages[0]?.items[0];
  useMarkAsRead(coachId, conversation?.unreadCount ? lastMessage?.id : undefined);

  function handleSent(): void {
    listRef.current?.scrollToOffset({ offset: 0 });
    promptForPush();
  }

  if (hasErrorCode(error, "not_found")) return <UnavailableThread coachId={coachId} />;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which is part of the composer.
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <Screen>
        <ThreadHeader coachId={coachId} club={conversation?.club} historyQuery={historyQuery} />
        <NextMatchCard coachId={coachId} />
        <MessageList ref={listRef} coachId={coachId} query={historyQuery} />
        <Composer recipientId={coachId} onSent={handleSent} />
      </Screen>
    </KeyboardAvoidingView>
  );
}
