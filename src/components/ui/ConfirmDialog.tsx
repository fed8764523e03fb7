import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';

interface Props extends Omit<DialogProps, 'actions'> {
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  onConfirm: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  destructive,
  loading,
  onConfirm,
  ...dialogProps
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialogProps}
      actions={
        <>
          <Button
            compact
            variant="outline"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={dialogProps.onClose}
          />
          <Button
            compact
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            loading={loading}
            onPress={onConfirm}
          />
        </>
      }
    />
  );
}
