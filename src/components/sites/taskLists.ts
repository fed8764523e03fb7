import { type FormikProps, getIn } from 'formik';

export function omitBlankTasks(tasks: string[]): string[] {
  return tasks.filter(task => task.trim() !== '');
}

/** Returns the error of the task list at `path`, or of its first invalid task. */
export function getTaskListError<Values>(
  form: FormikProps<Values>,
  path: string,
): string | undefined {
  const errors: string | string[] | undefined = getIn(form.errors, path);
  return form.submitCount > 0 ? [errors].flat().find(Boolean) : undefined;
}
