import * as Notifications from "expo-notifications";
import { Linking } from "react-native";

import type { PushAdapter, PushPermission } from "./types";

function convertPermission({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return "granted";
  // Android 13 and later have the status "denied" before the first request too.
  return canAskAgain ? "undetermined" : "denied";
}

/** Android needs a channel before its permission dialog and its token. iOS ignores the call. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync("default", {
    name: "Amical",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const push: PushAdapter = {
  async getPermission() {
    return convertPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    await createChannel();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  async getToken() {
    try {
      await createChannel();
      return String((await Notifications.getDevicePushTokenAsync()).data);
    } catch {
      // Expo Go, and an Android build without Firebase, have no push service.
      return null;
    }
  },

  openSystemSettings: () => Linking.openSettings(),

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
