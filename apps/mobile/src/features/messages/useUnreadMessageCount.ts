import { useCountUnreadMessagesQuery } from "@amical/api-client";

export function useUnreadMessageCount(): number {
  return useCountUnreadMessagesQuery().data?.unreadCount ?? 0;
}
