import { isEqual } from 'es-toolkit';

/** An edit sends only these, so that a colleague's change to another field holds. */
export function pickChangedFields<Values extends object>(
  values: Values,
  initialValues: NoInfer<Values>,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => !isEqual(value, initialValues[name as keyof Values]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
