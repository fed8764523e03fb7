import { reasonSchema } from '@spruceline/contract';
import { useFormik } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import * as z from 'zod';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { bindTextField } from '../form/bindField';
import { useValidator } from '../form/useValidator';
import { Column } from '../layout/Column';
import { BarRow } from '../ui/BarRow';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';

const formSchema = z.object({ reason: reasonSchema });

interface Props {
  title: string;
  message: string;
  /** Each is submitted with one tap. */
  presets: string[];
  initialReason?: string | null;
  confirmLabel: string;
  /** If it throws, the dialog stays open and shows the error. */
  onSubmit: (reason: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ReasonDialog({
  presets,
  initialReason,
  confirmLabel,
  onSubmit,
  onClose,
  children,
  ...dialogProps
}: Props): ReactNode {
  const { t } = useTranslation(['cleaner', 'common']);
  const getErrorMessage = useErrorMessage();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function submitReason(reason: string): void {
    try {
      onSubmit(reason);
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  const form = useFormik({
    initialValues: { reason: initialReason ?? '' },
    validate: useValidator<z.input<typeof formSchema>>(formSchema),
    onSubmit: async values => submitReason(formSchema.parse(values).reason),
  });

  return (
    <Dialog
      {...dialogProps}
      // A tap outside is meant to hide the keyboard, so only Cancel drops typed text.
      onClose={form.dirty ? Keyboard.dismiss : onClose}
      actions={
        <>
          <Button
            compact
            variant="outline"
            label={t('common:actions.cancel')}
            onPress={onClose}
          />
          <Button compact label={confirmLabel} onPress={form.submitForm} />
        </>
      }
    >
      {errorMessage !== null && (
        <Notice variant="error" message={errorMessage} />
      )}
      <Column gap="sm">
        {presets.map(preset => (
          <BarRow
            key={preset}
            title={preset}
            color="caution"
            onPress={() => submitReason(preset)}
          />
        ))}
      </Column>
      <TextField
        label={t('reason.other')}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
        {...bindTextField(form, 'reason')}
      />
      {children}
    </Dialog>
  );
}
