import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";

import { Field, FieldBox } from "./Field";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type PickerFieldProps = {
  label: string;
  valueText: string | undefined;
  onPress: () => void;
  placeholder?: string;
  hint?: string;
  error?: string;
  leading?: ReactNode;
  hasChevron?: boolean;
};

/** A field whose value is chosen in a sheet or a native picker. */
export function PickerField({
  label,
  valueText,
  onPress,
  placeholder = "",
  hint,
  error,
  leading,
  hasChevron,
}: PickerFieldProps): ReactNode {
  const displayedText = valueText ?? placeholder;
  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable aria-label={`${label}, ${displayedText}`} onPress={() => onPress()}>
        <FieldBox isInvalid={Boolean(error)}>
          {leading}
          <Text flex={1} numberOfLines={2} color={valueText ? "$color" : "$colorSecondary"}>
            {displayedText}
          </Text>
          {hasChevron && <Icon icon={ChevronDown} />}
        </FieldBox>
      </Touchable>
    </Field>
  );
}
