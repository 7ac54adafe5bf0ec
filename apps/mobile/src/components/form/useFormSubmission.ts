import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";

import { getFieldErrorMessage, isApiError } from "../../lib/apiError";
import { type Action, useAction } from "../useAction";

/**
 * Validates `form` and passes its values to `onSubmit`.
 *
 * A server error on a request field is shown at the form field of the same name. Any other error
 * becomes the `error` of the action.
 */
export function useFormSubmission<Values extends FieldValues, ValidValues>(
  form: UseFormReturn<Values, unknown, ValidValues>,
  onSubmit: (values: ValidValues) => Promise<void>,
): Action {
  function isFormField(name: string): name is FieldPath<Values> {
    const [rootName = ""] = name.split(".");
    return rootName in form.getValues();
  }

  return useAction(
    form.handleSubmit(async (values) => {
      try {
        await onSubmit(values);
      } catch (error) {
        if (!isApiError(error) || error.fieldErrors.length === 0) throw error;
        for (const fieldError of error.fieldErrors) {
          const name = fieldError.field;
          if (!isFormField(name)) throw error;
          form.setError(name, { message: getFieldErrorMessage(fieldError) }, { shouldFocus: true });
        }
      }
    }),
  );
}
