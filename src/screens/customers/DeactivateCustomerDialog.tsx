import type { Customer, CustomerSummary } from '@spruceline/contract';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconLine } from '../../components/customers/IconLine';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { useSetCustomerActive } from './useSetCustomerActive';

interface Props {
  customer: Customer;
  summary: CustomerSummary | undefined;
  title: string;
  message?: string;
  onClose: () => void;
}

export function DeactivateCustomerDialog({
  customer,
  summary,
  ...dialogProps
}: Props): ReactNode {
  const { t } = useTranslation('records');
  const setActive = useSetCustomerActive(customer);
  const futureJobCount = sumBy(
    summary?.sites ?? [],
    site => site.futureJobCount,
  );

  return (
    <ConfirmDialog
      {...dialogProps}
      destructive
      confirmLabel={t('status.deactivate')}
      onConfirm={() => {
        dialogProps.onClose();
        setActive(false);
      }}
    >
      <IconLine
        icon="calendar-xmark"
        color="caution"
        text={
          futureJobCount > 0
            ? t('status.cancelsJobCount', { count: futureJobCount })
            : t('status.cancelsJobs')
        }
      />
      <IconLine
        icon="circle-pause"
        color="caution"
        text={t('status.pausesAccess')}
      />
      <IconLine icon="file-circle-check" text={t('status.keepsReports')} />
      <IconLine icon="rotate-left" text={t('status.canUndo')} />
    </ConfirmDialog>
  );
}
