import { signerNameSchema } from '@spruceline/contract';
import { useFormik, type FormikProps } from 'formik';
import { useRef, useState, type RefObject } from 'react';
import * as z from 'zod';
import { useValidator } from '../../components/form/useValidator';
import type { SignaturePadHandle } from '../../components/signature/SignaturePad';
import { containsLine, type Stroke } from '../../components/signature/strokes';
import { useJobActions } from '../../data/jobs/useJobActions';
import { useDevice } from '../../device/DeviceContext';
import { useErrorToast } from '../../hooks/useErrorToast';

const formSchema = z.object({ signerName: signerNameSchema });
type FormValues = z.input<typeof formSchema>;

interface SignatureFormState {
  form: FormikProps<FormValues>;
  padRef: RefObject<SignaturePadHandle | null>;
  strokes: Stroke[];
  /** True after Confirm was pressed without a drawn line. */
  isSignatureMissing: boolean;
  isCompleted: boolean;
  addStroke: (stroke: Stroke) => void;
  clearStrokes: () => void;
  /** Throws StorageFullError. */
  skipSignature: (skipReason: string) => void;
}

/** `at` is the end of work. Undefined means the moment of saving. */
export function useSignatureForm(
  jobId: string,
  at: string | undefined,
): SignatureFormState {
  const { createId, files } = useDevice();
  const showError = useErrorToast();
  const { completeJob } = useJobActions(jobId);
  const padRef = useRef<SignaturePadHandle>(null);
  const [id] = useState(createId);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [isCompleted, setIsCompleted] = useState(false);
  const hasSignature = containsLine(strokes);

  async function saveSignature(
    pad: SignaturePadHandle,
    signerName: string,
  ): Promise<void> {
    const fileName = await files.savePng(await pad.exportPng());
    try {
      completeJob({ signature: { id, signerName, fileName }, at });
    } catch (error) {
      await files.deleteFile(fileName);
      throw error;
    }
    setIsCompleted(true);
  }

  const form = useFormik({
    initialValues: { signerName: '' },
    validate: useValidator<FormValues>(formSchema),
    async onSubmit(values) {
      if (hasSignature && padRef.current) {
        const { signerName } = formSchema.parse(values);
        await saveSignature(padRef.current, signerName).catch(showError);
      }
    },
  });

  return {
    form,
    padRef,
    strokes,
    isSignatureMissing: form.submitCount > 0 && !hasSignature,
    isCompleted,
    addStroke: stroke => setStrokes(previous => [...previous, stroke]),
    clearStrokes: () => setStrokes([]),
    skipSignature(skipReason) {
      completeJob({ skipReason, at });
      setIsCompleted(true);
    },
  };
}
