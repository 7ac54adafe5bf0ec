import { useRegisterPushTokenMutation } from "@amical/api-client";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

import { useAdapters } from "../../adapters/context";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { pushPermissionRead, selectPushPermission } from "../../store/push";
import { selectIsSocketConnected } from "../../store/realtime/connection";
import { PushPromptSheet } from "./PushPromptSheet";
import { useOpenNotification } from "./useOpenNotification";

/** Connects the signed-in app to the phone's push service. */
export function PushManager(): ReactNode {
  usePermissionSync();
  useTokenRegistration();
  useTapNavigation();
  return <PushPromptSheet />;
}

/** Reads the permission again in the foreground, since the system settings can change it. */
function usePermissionSync(): void {
  const { push } = useAdapters();
  const dispatch = useAppDispatch();
  useEffect(() => {
    async function readPermission(): Promise<void> {
      dispatch(pushPermissionRead(await push.getPermission()));
    }
    void readPermission();
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "active") void readPermission();
    });
    return () => subscription.remove();
  }, [dispatch, push]);
}

/** Registers the token on each connection, which covers a failed request and a rotated token. */
function useTokenRegistration(): void {
  const { push } = useAdapters();
  const isGranted = useAppSelector(selectPushPermission) === "granted";
  const isConnected = useAppSelector(selectIsSocketConnected);
  const [registerPushToken] = useRegisterPushTokenMutation();
  useEffect(() => {
    async function registerDevice(): Promise<void> {
      const pushToken = await push.getToken();
      if (pushToken !== null) await registerPushToken({ pushTokenRegistration: { pushToken } });
    }
    if (isGranted && isConnected) void registerDevice();
  }, [isConnected, isGranted, push, registerPushToken]);
}

function useTapNavigation(): void {
  const { push } = useAdapters();
  const openNotification = useOpenNotification();
  const handleTap = useEffectEvent(({ notificationId, path }: Record<string, unknown>) => {
    if (typeof notificationId === "string" && typeof path === "string")
      openNotification({ id: notificationId, path, readAt: null });
  });
  useEffect(() => push.subscribeToTaps((data) => handleTap(data)), [push]);
}
