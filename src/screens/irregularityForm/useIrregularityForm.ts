import { createIrregularitySchema } from '@spruceline/contract';
import { useFormik, type FormikProps } from 'formik';
import { useEffect, useState } from 'react';
import { useValidator } from '../../components/form/useValidator';
import { useDraft } from '../../data/core/useDraft';
import { useJobActions } from '../../data/jobs/useJobActions';
import { useDevice } from '../../device/DeviceContext';
import { useSaveAction } from '../../hooks/useSaveAction';
import {
  getDraftName,
  isDraftEmpty,
  type IrregularityDraft,
} from './irregularityDraft';

const formSchema = createIrregularitySchema.pick({
  category: true,
  severity: true,
  description: true,
});

type Outcome = 'reported' | 'discarded';

interface IrregularityFormState {
  form: FormikProps<IrregularityDraft>;
  /** Null while the form is being edited. */
  outcome: Outcome | null;
  /** False when the latest values could not be stored. */
  isDraftStored: boolean;
  discardDraft: () => void;
}

export function useIrregularityForm(jobId: string): IrregularityFormState {
  const { createId, files } = useDevice();
  const saveWrite = useSaveAction();
  const { reportIrregularity } = useJobActions(jobId);
  const { initialDraft, saveDraft, clearDraft } = useDraft<IrregularityDraft>(
    getDraftName(jobId),
  );
  const [initialValues] = useState<IrregularityDraft>(
    () =>
      initialDraft ?? {
        id: createId(),
        category: null,
        severity: 'medium',
        description: '',
        photoFileName: null,
      },
  );
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [isDraftStored, setIsDraftStored] = useState(true);

  const form = useFormik({
    initialValues,
    validate: useValidator<IrregularityDraft>(formSchema),
    async onSubmit(values) {
      if (
        saveWrite(() =>
          reportIrregularity({ ...values, ...formSchema.parse(values) }),
        )
      ) {
        clearDraft();
        setOutcome('reported');
      }
    },
  });

  // Stored on every change, because Android may end the app behind the camera.
  useEffect(() => {
    try {
      if (outcome !== null || isDraftEmpty(form.values)) {
        clearDraft();
      } else {
        saveDraft(form.values);
      }
      setIsDraftStored(true);
    } catch {
      setIsDraftStored(false);
    }
  }, [form.values, outcome, saveDraft, clearDraft]);

  function discardDraft(): void {
    setOutcome('discarded');
    if (form.values.photoFileName) {
      void files.deleteFile(form.values.photoFileName);
    }
  }

  return { form, outcome, isDraftStored, discardDraft };
}
