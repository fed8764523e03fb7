import {
  type Irregularity,
  resolveIrregularitySchema,
} from '@spruceline/contract';
import { useFormik } from 'formik';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { bindTextField } from '../../components/form/bindField';
import { useValidator } from '../../components/form/useValidator';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { TextField } from '../../components/ui/TextField';
import { useToast } from '../../components/ui/useToast';
import { useResolveIrregularity } from '../../data/office/useIrregularities';
import { useErrorMessage } from '../../i18n/useErrorMessage';

const INITIAL_VALUES = { resolved: true, resolutionNote: '' };

interface Props {
  irregularity: Irregularity;
  /** Styles the button as its screen's main action. */
  prominent?: boolean;
}

/** The form outlives its dialog, so closing the dialog keeps the typed note. */
export function ResolveButton({ irregularity, prominent }: Props): ReactNode {
  const { t } = useTranslation('office');
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const resolveIrregularity = useResolveIrregularity(irregularity);
  const [isOpen, setIsOpen] = useState(false);
  const form = useFormik({
    initialValues: INITIAL_VALUES,
    validate: useValidator<typeof INITIAL_VALUES>(resolveIrregularitySchema),
    async onSubmit({ resolutionNote }, { setFieldError }) {
      try {
        resolveIrregularity(resolutionNote.trim());
        setIsOpen(false);
        showToast(t('resolve.done'));
      } catch (error) {
        setFieldError('resolutionNote', getErrorMessage(error));
      }
    },
  });
  if (irregularity.resolved) {
    return null;
  }
  return (
    <>
      <Button
        compact={!prominent}
        variant={prominent ? 'primary' : 'outline'}
        icon="check"
        label={t('resolve.action')}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmDialog
        visible={isOpen}
        title={t('resolve.title')}
        message={irregularity.description}
        confirmLabel={t('resolve.confirm')}
        onConfirm={form.submitForm}
        onClose={() => setIsOpen(false)}
      >
        <TextField
          multiline
          autoFocus
          label={t('resolve.note')}
          hint={t('resolve.hint', { customer: irregularity.customerName })}
          {...bindTextField(form, 'resolutionNote')}
        />
      </ConfirmDialog>
    </>
  );
}
