import { Avatar, SegmentedControl, SkeletonBlock, Touchable, XStack, YStack } from "@amical/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useOwnCoach } from "../auth/useOwnCoach";
import { NotificationBell } from "../notifications/NotificationBell";

const AVATAR_SIZE = 36;

type ModePath = "/" | "/coach-mode";

/** The header of Match mode and Coach mode. */
export function HomeHeader({ modePath }: { modePath: ModePath }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const coach = useOwnCoach();
  return (
    <XStack
      alignItems="center"
      paddingTop={insets.top + 8}
      paddingLeft="$4"
      paddingRight="$3"
      backgroundColor="$background"
    >
      <YStack flex={1} marginRight="$1.5">
        <SegmentedControl<ModePath>
          label={t("profile.mode.label")}
          options={[
            { value: "/", label: t("profile.mode.match") },
            { value: "/coach-mode", label: t("profile.mode.coach") },
          ]}
          value={modePath}
          onChange={(path) => router.navigate(path)}
        />
      </YStack>
      <NotificationBell />
      <Touchable onPress={() => router.navigate("/profile")} style={{ padding: 4 }}>
        <YStack collapsable={false} role="img" aria-label={t("profile.open")}>
          {coach ? (
            <Avatar person={coach} size={AVATAR_SIZE} />
          ) : (
            <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius="$round" />
          )}
        </YStack>
      </Touchable>
    </XStack>
  );
}
