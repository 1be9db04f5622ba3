import type { FieldValues, Path, UseFormReturn } from "react-hook-form";

import { formatApiError, getApiError } from "./api/errors";

/** Returns a `handleError` that shows a server error beside the form field that it names. */
export function createFieldErrorHandler<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, "getValues" | "setError">,
): (error: unknown) => boolean {
  return (error) => {
    const fieldNames = Object.keys(getApiError(error)?.fieldErrors ?? {});
    const fieldName = fieldNames.find((name): name is Path<Values> => name in form.getValues());
    if (fieldName === undefined) return false;
    form.setError(fieldName, { message: formatApiError(error) }, { shouldFocus: true });
    return true;
  };
}
