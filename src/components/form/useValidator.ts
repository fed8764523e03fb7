import { toFieldErrors } from '@spruceline/contract';
import { getIn, type FormikErrors } from 'formik';
import type * as z from 'zod';
import { useFieldErrors } from './useFieldErrors';

/**
 * Returns formik's `validate` for `schema`. `toInput` converts the form's values
 * to the schema's input. An error of the whole input is stored under `form`.
 */
export function useValidator<Values>(
  schema: z.ZodType,
  toInput: (values: Values) => unknown = values => values,
): (values: Values) => FormikErrors<Values> {
  const translateErrors = useFieldErrors<Values>();
  return values => {
    const input = toInput(values);
    const issues = schema.safeParse(input).error?.issues ?? [];
    return translateErrors(
      toFieldErrors(issues).map(error => {
        // zod reports an empty id, date or enum as malformed.
        const isMissing =
          error.code === 'invalid' && (getIn(input, error.field) ?? '') === '';
        return {
          ...error,
          field: error.field || 'form',
          code: isMissing ? 'required' : error.code,
        };
      }),
    );
  };
}
