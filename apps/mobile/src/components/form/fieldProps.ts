import type { Control, FieldPath, FieldValues } from "react-hook-form";

/** Binds a component to the field `name` of a form. */
export type FormFieldProps<
  Values extends FieldValues,
  ValidValues,
  Name extends FieldPath<Values> = FieldPath<Values>,
> = {
  control: Control<Values, unknown, ValidValues>;
  name: Name;
};
