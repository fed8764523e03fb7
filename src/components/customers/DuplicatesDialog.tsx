import type { Customer, DuplicateReason } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../i18n/joinParts';
import { BarRow } from '../ui/BarRow';
import { ConfirmDialog } from '../ui/ConfirmDialog';

const MAX_LISTED_DUPLICATES = 5;

interface Props {
  duplicates: { customer: Customer; reasons: DuplicateReason[] }[];
  onOpen: (customerId: string) => void;
  onCreate: () => void;
  onClose: () => void;
}

export function DuplicatesDialog({
  duplicates,
  onOpen,
  onCreate,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation(['records', 'common']);
  return (
    <ConfirmDialog
      title={t('duplicate.title')}
      message={t('duplicate.message', { count: duplicates.length })}
      cancelLabel={t('common:discard.keep')}
      confirmLabel={t('duplicate.create')}
      onConfirm={onCreate}
      onClose={onClose}
    >
      {duplicates
        .slice(0, MAX_LISTED_DUPLICATES)
        .map(({ customer, reasons }) => (
          <BarRow
            key={customer.id}
            color="caution"
            title={customer.name}
            caption={joinParts(
              ...reasons.map(reason => t(`duplicate.${reason}`)),
              !customer.active && t('status.inactive'),
            )}
            onPress={() => onOpen(customer.id)}
          />
        ))}
    </ConfirmDialog>
  );
}
