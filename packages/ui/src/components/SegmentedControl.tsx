import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import type { Option } from "./option";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <XStack
      role="radiogroup"
      aria-label={label}
      borderRadius="$field"
      backgroundColor="$surfaceMuted"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={{ flex: 1, padding: 3 }}
          >
            <YStack
              flexGrow={1}
              minHeight={38}
              justifyContent="center"
              paddingHorizontal="$1"
              borderRadius={10}
              backgroundColor={isSelected ? "$surfaceRaised" : "transparent"}
              boxShadow={isSelected ? "0 1px 3px rgba(0, 0, 0, 0.14)" : undefined}
            >
              <Text
                variant="captionStrong"
                textAlign="center"
                color={isSelected ? "$color" : "$colorSecondary"}
              >
                {option.label}
              </Text>
            </YStack>
          </Touchable>
        );
      })}
    </XStack>
  );
}
