import { useMarkConversationReadMutation } from "@amical/api-client";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { useAppSelector } from "../../store/hooks";
import { selectIsSocketConnected } from "../../store/realtime/connection";

/** Marks the thread as read, once per `lastUnreadMessageId`, while the coach can see it. */
export function useMarkAsRead(coachId: string, lastUnreadMessageId: string | undefined): void {
  const [markConversationRead] = useMarkConversationReadMutation();
  const isScreenFocused = useIsFocused();
  const isAppInForeground = useAppSelector((state) => state.api.config.focused);
  const isConnected = useAppSelector(selectIsSocketConnected);
  const canMarkAsRead = isScreenFocused && isAppInForeground && isConnected;

  useEffect(() => {
    if (canMarkAsRead && lastUnreadMessageId) void markConversationRead({ coachId });
  }, [canMarkAsRead, coachId, lastUnreadMessageId, markConversationRead]);
}
