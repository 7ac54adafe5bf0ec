import { api, type InboxNotification, useMarkNotificationReadMutation } from "@amical/api-client";
import { router } from "expo-router";

import { isLinkablePath } from "../../lib/navigation";
import { useAppDispatch } from "../../store/hooks";

type NotificationLink = Pick<InboxNotification, "id" | "path" | "readAt">;

function openPath(path: string): void {
  // A newer server can name a screen that this release does not have.
  if (!isLinkablePath(path)) router.navigate("/notifications");
  // The tabs are already at the bottom of the stack, and `navigate` would push them again.
  else if (path === "/" && router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

/** Returns a function that marks a notification as read and opens its screen. */
export function useOpenNotification(): (notification: NotificationLink) => void {
  const dispatch = useAppDispatch();
  const [markNotificationRead] = useMarkNotificationReadMutation();
  return ({ id, path, readAt }) => {
    if (readAt === null) void markNotificationRead({ id });
    // Match mode stays mounted, so opening it does not refetch it.
    if (path === "/") dispatch(api.util.invalidateTags(["feed"]));
    openPath(path);
  };
}
