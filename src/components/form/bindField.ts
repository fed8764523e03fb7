import { getIn, type FormikProps } from 'formik';

type Form<Values> = Pick<
  FormikProps<Values>,
  'values' | 'errors' | 'touched' | 'submitCount' | 'setFieldValue'
>;

interface FieldBinding<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
}

interface TextFieldBinding {
  value: string;
  error: string | undefined;
  onChangeText: (value: string) => void;
}

/** Errors show from the first submit on, so that leaving a field never moves the button under a thumb. */
export function getFieldError<Values>(
  form: Form<Values>,
  path: string,
): string | undefined {
  const error: unknown = getIn(form.errors, path);
  const isShown = form.submitCount > 0 || getIn(form.touched, path) === true;
  return isShown && typeof error === 'string' ? error : undefined;
}

/** Returns the props that connect a Select, chips or a date or time field to formik. */
export function bindField<Values, Name extends keyof Values & string>(
  form: Form<Values>,
  name: Name,
): FieldBinding<Values[Name]> {
  return {
    value: form.values[name],
    error: getFieldError(form, name),
    onChange: value => void form.setFieldValue(name, value),
  };
}

/** Returns the props that connect a TextField to formik. `path` may be dotted: `tasks.2.label`. */
export function bindTextField<Values>(
  form: Form<Values>,
  path: (keyof Values & string) | `${keyof Values & string}.${string}`,
): TextFieldBinding {
  return {
    value: getIn(form.values, path) ?? '',
    error: getFieldError(form, path),
    onChangeText: value => void form.setFieldValue(path, value),
  };
}
