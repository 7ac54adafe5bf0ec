import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { styled, YStack } from "tamagui";

import type { ColorName } from "../theme/themes";
import { CountBadge } from "./CountBadge";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const ICON_COLORS = {
  plain: "color",
  onDark: "white",
  outlined: "color",
  solid: "background",
  primary: "onPrimary",
} satisfies Record<string, ColorName>;

const Frame = styled(YStack, {
  width: "$touchTarget",
  height: "$touchTarget",
  alignItems: "center",
  justifyContent: "center",
  borderRadius: "$field",
  variants: {
    variant: {
      plain: {},
      onDark: {},
      outlined: { borderWidth: 1, borderColor: "$borderColor", backgroundColor: "$surface" },
      solid: { width: "$control", height: "$control", backgroundColor: "$color" },
      primary: { borderRadius: "$round", backgroundColor: "$primary" },
    },
  } as const,
});

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  badgeCount?: number;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  badgeCount = 0,
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()}>
      <Frame variant={variant} opacity={isDisabled ? 0.4 : 1}>
        <Icon icon={icon} size={22} color={ICON_COLORS[variant]} />
        <YStack position="absolute" top={2} right={0}>
          <CountBadge count={badgeCount} />
        </YStack>
      </Frame>
    </Touchable>
  );
}
