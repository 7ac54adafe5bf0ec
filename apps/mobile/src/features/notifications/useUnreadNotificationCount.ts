import { useCountUnreadNotificationsQuery } from "@amical/api-client";

export function useUnreadNotificationCount(): number {
  return useCountUnreadNotificationsQuery().data?.unreadCount ?? 0;
}
