import * as Notifications from "expo-notifications";
import { Linking } from "react-native";

import type { PushAdapter, PushPermission } from "./types";

function convertPermission({
  granted,
  status,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return "granted";
  return status === Notifications.PermissionStatus.UNDETERMINED ? "undetermined" : "denied";
}

export const push: PushAdapter = {
  async getPermission() {
    return convertPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    // Android shows its permission dialog only once a channel exists.
    await Notifications.setNotificationChannelAsync("default", {
      name: "Amical",
      importance: Notifications.AndroidImportance.HIGH,
    });
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  async getToken() {
    try {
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
