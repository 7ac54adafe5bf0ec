import { useListOwnTeamsQuery } from "@amical/api-client";
import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { RejectedGoalsNotice } from "../../features/matches/live/RejectedGoalsNotice";
import { useRejectedMessageToast } from "../../features/messages/useRejectedMessageToast";
import { PushManager } from "../../features/notifications/PushManager";
import { OfflineDataSubscriptions } from "../../features/profile/OfflineDataSubscriptions";
import { useLanguageSync } from "../../features/profile/useLanguageSync";

// A screen that a link opens has the tabs below it.
export const unstable_settings = { anchor: "(tabs)" };

export default function SignedInLayout(): ReactNode {
  useLanguageSync();
  useRejectedMessageToast();
  // Keeps the teams up to date for `useOwnTeams`, which most screens call.
  useListOwnTeamsQuery();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <RejectedGoalsNotice />
      <PushManager />
      <OfflineDataSubscriptions />
    </>
  );
}
