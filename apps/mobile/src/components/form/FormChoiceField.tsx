import { ChipGroup, Field, type Option, SegmentedControl, SelectField } from "@amical/ui";
import type { ReactNode } from "react";
import {
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { FormFieldProps } from "./fieldProps";

type FormChoiceFieldProps<
  Values extends FieldValues,
  ValidValues,
  Name extends FieldPath<Values>,
> = FormFieldProps<Values, ValidValues, Name> & {
  label: string;
  hint?: string;
  options: readonly Option<FieldPathValue<Values, Name>>[];
  presentation: "chips" | "segments" | "sheet";
};

/** A field that holds one of `options`. */
export function FormChoiceField<
  Values extends FieldValues,
  ValidValues,
  Name extends FieldPath<Values>,
>({
  control,
  name,
  label,
  hint,
  options,
  presentation,
}: FormChoiceFieldProps<Values, ValidValues, Name>): ReactNode {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const fieldProps = { label, hint, error: fieldState.error?.message };

  if (presentation === "sheet") {
    return (
      <SelectField
        {...fieldProps}
        placeholder={t("common.choose")}
        options={options}
        value={value}
        onChange={onChange}
      />
    );
  }
  return (
    <Field {...fieldProps}>
      {presentation === "segments" ? (
        <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
      ) : (
        <ChipGroup label={label} options={options} value={value} onChange={onChange} />
      )}
    </Field>
  );
}
