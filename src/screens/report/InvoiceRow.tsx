import type { JobSummary } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import { useSetInvoiced } from '../../data/report/useSetInvoiced';
import { useSaveAction } from '../../hooks/useSaveAction';

export function InvoiceRow({ job }: { job: JobSummary }): ReactNode {
  const { t } = useTranslation('report');
  const saveWrite = useSaveAction();
  const setInvoiced = useSetInvoiced(job);
  return (
    <Notice
      variant={job.invoiced ? 'success' : 'info'}
      icon={job.invoiced ? 'circle-check' : 'file-invoice'}
      message={t(job.invoiced ? 'invoice.invoiced' : 'invoice.notInvoiced')}
      action={{
        label: t(job.invoiced ? 'invoice.unmark' : 'invoice.mark'),
        onPress: () => saveWrite(() => setInvoiced(!job.invoiced)),
      }}
    />
  );
}
