import { TextField, type TextFieldProps } from "@amical/ui";
import type { ReactNode } from "react";
import { type FieldValues, useController } from "react-hook-form";

import type { FormFieldProps } from "./fieldProps";

export type FormTextFieldProps<Values extends FieldValues, ValidValues> = FormFieldProps<
  Values,
  ValidValues
> &
  TextFieldProps;

export function FormTextField<Values extends FieldValues, ValidValues>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, ValidValues>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      // The keyboard stays open while the focus moves to the next field.
      submitBehavior={fieldProps.returnKeyType === "next" ? "submit" : undefined}
      {...fieldProps}
    />
  );
}
