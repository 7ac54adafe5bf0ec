import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import { type Tone, tones } from "../theme/themes";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type RowProps = {
  title: string;
  subtitle?: string;
  /** Shown on a tile in the colours of `tone`. */
  icon?: LucideIcon;
  tone?: Tone;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
};

export function Row({
  title,
  subtitle,
  icon,
  tone = "success",
  leading,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} size={18} color="colorSecondary" />,
  isDisabled,
}: RowProps): ReactNode {
  const { background, foreground } = tones[tone];
  const content = (
    <XStack
      minHeight="$control"
      alignItems="center"
      gap="$3"
      paddingVertical={10}
      opacity={isDisabled ? 0.5 : 1}
    >
      {leading}
      {icon && (
        <YStack padding={10} borderRadius={10} backgroundColor={`$${background}`}>
          <Icon icon={icon} size={18} color={foreground} />
        </YStack>
      )}
      <YStack flex={1} gap="$0.5">
        <Text variant="label" color={tone === "danger" ? "$danger" : "$color"}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </YStack>
      {trailing}
    </XStack>
  );
  if (!onPress) return content;
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}
