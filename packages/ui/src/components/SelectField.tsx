import type { ReactNode } from "react";

import type { Option } from "./option";
import { OptionSheet } from "./OptionSheet";
import { PickerField } from "./PickerField";
import { useSheet } from "./useSheet";

type SelectFieldProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  hint?: string;
  error?: string;
};

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const sheet = useSheet();
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={selectedOption?.label}
        leading={selectedOption?.leading}
        hasChevron
        onPress={sheet.open}
      />
      <OptionSheet
        sheet={sheet}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
