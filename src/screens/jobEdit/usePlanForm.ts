import { useNavigation } from '@react-navigation/native';
import { createJobSchema, createRepeatSchema } from '@spruceline/contract';
import { type FormikErrors, type FormikProps, useFormik } from 'formik';
import { useState } from 'react';
import { useValidator } from '../../components/form/useValidator';
import { useSaveAction } from '../../hooks/useSaveAction';
import { type PlanValues, toJobRequest, toRepeatRequest } from './planValues';

export type PlanFormState = FormikProps<PlanValues>;

interface Options {
  /** Called once, so that a live change to the record leaves the form as it is. */
  createInitialValues: () => PlanValues;
  /** The rules that the schemas cannot check. */
  validateDates?: (values: PlanValues) => FormikErrors<PlanValues>;
  enqueuePlan: (values: PlanValues, initialValues: PlanValues) => void;
}

export function usePlanForm({
  createInitialValues,
  validateDates,
  enqueuePlan,
}: Options): PlanFormState {
  const navigation = useNavigation();
  const saveWrite = useSaveAction();
  const [initialValues] = useState(createInitialValues);
  const validateJob = useValidator(createJobSchema, toJobRequest);
  const validateRepeat = useValidator(createRepeatSchema, toRepeatRequest);
  return useFormik({
    initialValues,
    validate: values => ({
      ...validateDates?.(values),
      ...(values.isRepeating ? validateRepeat(values) : validateJob(values)),
    }),
    onSubmit: (values, { setSubmitting }) => {
      if (saveWrite(() => enqueuePlan(values, initialValues))) {
        navigation.goBack();
      } else {
        setSubmitting(false);
      }
    },
  });
}
