import type { FieldError } from '@spruceline/contract';
import { getIn, setIn, type FormikErrors } from 'formik';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that translates field errors, of a schema or of the server, for formik. */
export function useFieldErrors<Values>(): (
  fieldErrors: readonly FieldError[],
) => FormikErrors<Values> {
  const { t } = useTranslation();
  return useCallback(
    fieldErrors =>
      fieldErrors.reduce<FormikErrors<Values>>(
        (errors, { field, code, limit }) =>
          getIn(errors, field)
            ? errors
            : setIn(errors, field, t(`fieldError.${code}`, { limit })),
        {},
      ),
    [t],
  );
}
