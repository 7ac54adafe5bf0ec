import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { XStack } from "tamagui";

import type { ColorName } from "../theme/themes";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type TextButtonProps = {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  color?: ColorName;
  isDisabled?: boolean;
};

export function TextButton({
  label,
  onPress,
  icon,
  color = "primary",
  isDisabled,
}: TextButtonProps): ReactNode {
  const foreground = isDisabled ? "colorSecondary" : color;
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()}>
      <XStack
        minHeight="$touchTarget"
        minWidth="$touchTarget"
        alignItems="center"
        justifyContent="center"
        gap="$1.5"
      >
        {icon && <Icon icon={icon} size={16} color={foreground} />}
        <Text variant="captionStrong" color={`$${foreground}`} flexShrink={1}>
          {label}
        </Text>
      </XStack>
    </Touchable>
  );
}
