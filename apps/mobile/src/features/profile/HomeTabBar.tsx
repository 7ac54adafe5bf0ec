import { api } from "@amical/api-client";
import { CountBadge, Icon, Text, Touchable, XStack } from "@amical/ui";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { LucideIcon } from "lucide-react-native";
import CircleUser from "lucide-react-native/icons/circle-user";
import Megaphone from "lucide-react-native/icons/megaphone";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Search from "lucide-react-native/icons/search";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useAppDispatch } from "../../store/hooks";
import { LiveMatchBar } from "../matches/live/LiveMatchBar";
import { useUnreadMessageCount } from "../messages/useUnreadMessageCount";
import { PROFILE_TAGS } from "./useProfileSectionQueries";

const TABS = [
  { routeName: "index", icon: Megaphone, labelKey: "profile.tabs.matchMode", tags: ["feed"] },
  { routeName: "coach-mode", icon: Search, labelKey: "profile.tabs.coachMode", tags: ["search"] },
  {
    routeName: "messages",
    icon: MessageCircle,
    labelKey: "profile.tabs.messages",
    tags: ["messages"],
  },
  { routeName: "profile", icon: CircleUser, labelKey: "profile.tabs.profile", tags: PROFILE_TAGS },
] as const;

export function HomeTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unreadMessageCount = useUnreadMessageCount();
  const selectedTab = TABS.find(({ routeName }) => routeName === state.routes[state.index]?.name);

  // A tab's screen stays mounted, so returning to it would not revalidate its lists.
  useEffect(() => {
    if (selectedTab) dispatch(api.util.invalidateTags([...selectedTab.tags]));
  }, [dispatch, selectedTab]);

  return (
    <>
      <LiveMatchBar />
      <XStack
        role="tablist"
        paddingBottom={insets.bottom}
        borderTopWidth={1}
        borderColor="$borderColor"
        backgroundColor="$surface"
      >
        {TABS.map(({ routeName, icon, labelKey }) => (
          <Tab
            key={routeName}
            icon={icon}
            label={t(labelKey)}
            unreadCount={routeName === "messages" ? unreadMessageCount : 0}
            isSelected={routeName === selectedTab?.routeName}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </XStack>
    </>
  );
}

type TabProps = {
  icon: LucideIcon;
  label: string;
  unreadCount: number;
  isSelected: boolean;
  onPress: () => void;
};

function Tab({ icon, label, unreadCount, isSelected, onPress }: TabProps): ReactNode {
  const { t } = useTranslation();
  const color = isSelected ? "primary" : "colorSecondary";
  return (
    <Touchable
      role="tab"
      aria-label={
        unreadCount > 0 ? t("common.labelWithUnreadCount", { label, count: unreadCount }) : label
      }
      aria-selected={isSelected}
      onPress={onPress}
      style={{ flex: 1, alignItems: "center", gap: 3, paddingVertical: 8 }}
    >
      <Icon icon={icon} size={23} color={color} />
      <Text variant="badge" fontSize={11} color={`$${color}`} textAlign="center">
        {label}
      </Text>
      <XStack position="absolute" top={3} left="50%" marginLeft={3}>
        <CountBadge count={unreadCount} />
      </XStack>
    </Touchable>
  );
}
