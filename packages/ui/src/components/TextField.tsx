import type { LucideIcon } from "lucide-react-native";
import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { YStack } from "tamagui";

import { fontFamilies } from "../theme/config";
import { useColors } from "../theme/useColors";
import { Field, FieldBox } from "./Field";
import { Icon } from "./Icon";

export type TextFieldProps = Omit<TextInputProps, "style"> & {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Marks the field when its error is shown elsewhere. */
  isInvalid?: boolean;
  icon?: LucideIcon;
  trailingButton?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isInvalid = Boolean(error),
  icon,
  trailingButton,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <FieldBox isFocused={isFocused} isInvalid={isInvalid}>
        {icon && <Icon icon={icon} size={18} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.colorSecondary}
          cursorColor={colors.primary}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.color }]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailingButton && <YStack marginHorizontal={-10}>{trailingButton}</YStack>}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    fontFamily: fontFamilies.medium,
    fontSize: 15,
    // The border of the box shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 92, paddingTop: 14, paddingBottom: 14, textAlignVertical: "top" },
});
