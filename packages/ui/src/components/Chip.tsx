import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { styled, XStack } from "tamagui";

import { Icon } from "./Icon";
import type { Option } from "./option";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ChipProps = {
  label: string;
  onPress: () => void;
  role?: "button" | "radio" | "checkbox";
  isSelected?: boolean;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  role = "button",
  isSelected = false,
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const foreground = isSelected ? "background" : "color";
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={() => onPress()}
      // The padding extends the 36 px chip to a 44 px touch target.
      style={{ paddingVertical: 4, maxWidth: 280 }}
    >
      <XStack
        minHeight={36}
        minWidth="$touchTarget"
        alignItems="center"
        justifyContent="center"
        gap="$1.5"
        paddingHorizontal={14}
        borderRadius="$round"
        borderWidth={1}
        borderColor={isSelected ? "$color" : "$borderColor"}
        backgroundColor={isSelected ? "$color" : "$surface"}
      >
        <Text variant="captionStrong" color={`$${foreground}`} numberOfLines={1} flexShrink={1}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={15} color={foreground} />}
      </XStack>
    </Touchable>
  );
}

export const ChipRow = styled(XStack, { flexWrap: "wrap", columnGap: "$2" });

type ChipGroupProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

/** Chips of which at most one is selected. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
