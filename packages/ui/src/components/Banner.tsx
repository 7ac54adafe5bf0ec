import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { XStack } from "tamagui";

import { type Tone, tones } from "../theme/themes";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useScreenReaderAlert } from "./useScreenReaderAlert";

type BannerProps = {
  tone: Tone;
  icon: LucideIcon;
  message: string;
  action?: { label: string; onPress: () => void };
};

export function Banner({ tone, icon, message, action }: BannerProps): ReactNode {
  const { background, foreground } = tones[tone];
  const isAlert = tone === "danger";
  useScreenReaderAlert(isAlert ? message : undefined);
  return (
    <XStack
      alignItems="center"
      gap="$3"
      paddingHorizontal="$3"
      paddingVertical="$2"
      borderRadius="$field"
      backgroundColor={`$${background}`}
    >
      <Icon icon={icon} size={18} color={foreground} />
      <Text
        role={isAlert ? "alert" : undefined}
        variant="captionStrong"
        color={`$${foreground}`}
        flex={1}
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={{ maxWidth: "38%" }}>
          <XStack minHeight="$touchTarget" alignItems="center">
            <Text
              variant="captionStrong"
              color={`$${foreground}`}
              textAlign="right"
              textDecorationLine="underline"
              flexShrink={1}
            >
              {action.label}
            </Text>
          </XStack>
        </Touchable>
      )}
    </XStack>
  );
}
