import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { XStack } from "tamagui";

import type { ColorName } from "../theme/themes";
import { useColors } from "../theme/useColors";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export type ButtonVariant = "primary" | "accent" | "secondary" | "danger" | "onDark";
type ButtonColors = { foreground: ColorName; background?: ColorName; border?: ColorName };

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { foreground: "onPrimary", background: "primary" },
  accent: { foreground: "onAccent", background: "accent" },
  secondary: { foreground: "color", background: "surface", border: "borderColor" },
  danger: { foreground: "surface", background: "danger" },
  onDark: { foreground: "white", border: "whiteSecondary" },
};
const DISABLED_COLORS: ButtonColors = { foreground: "colorSecondary", background: "surfaceMuted" };

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: "regular" | "compact";
  icon?: LucideIcon;
  isIconFilled?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** The share of a row's free width that the button takes. */
  flexGrow?: number;
  accessibilityLabel?: string;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isIconFilled,
  isDisabled = false,
  isLoading = false,
  flexGrow,
  accessibilityLabel = label,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, background, border } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const isCompact = size === "compact";
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={flexGrow ? { flexGrow, flexShrink: 1 } : undefined}
    >
      <XStack
        minHeight={isCompact ? "$touchTarget" : "$control"}
        alignItems="center"
        justifyContent="center"
        gap="$2"
        paddingHorizontal="$3"
        paddingVertical="$1"
        borderRadius={isCompact ? "$field" : "$button"}
        borderWidth={border ? 1 : 0}
        borderColor={border && `$${border}`}
        backgroundColor={background && `$${background}`}
      >
        {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
        {icon && !isLoading && (
          <Icon icon={icon} size={18} color={foreground} isFilled={isIconFilled} />
        )}
        <Text
          variant="cardTitle"
          fontSize={isCompact ? 14 : 15}
          color={`$${foreground}`}
          textAlign="center"
          flexShrink={1}
        >
          {label}
        </Text>
      </XStack>
    </Touchable>
  );
}
