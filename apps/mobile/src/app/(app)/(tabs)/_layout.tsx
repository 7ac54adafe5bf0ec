import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { HomeHeader } from "../../../features/profile/HomeHeader";
import { HomeTabBar } from "../../../features/profile/HomeTabBar";

export default function TabsLayout(): ReactNode {
  return (
    <Tabs tabBar={(props) => <HomeTabBar {...props} />}>
      <Tabs.Screen name="index" options={{ header: () => <HomeHeader modePath="/" /> }} />
      <Tabs.Screen
        name="coach-mode"
        options={{ header: () => <HomeHeader modePath="/coach-mode" /> }}
      />
      <Tabs.Screen name="messages" options={{ headerShown: false }} />
      <Tabs.Screen name="profile" options={{ headerShown: false }} />
    </Tabs>
  );
}
