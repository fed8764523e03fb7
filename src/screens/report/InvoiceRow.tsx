import type { JobSummary } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarRow } from '../../components/ui/BarRow';
import { Button } from '../../components/ui/Button';
import { useToast } from '../../components/ui/useToast';
import { useSetInvoiced } from '../../data/report/useSetInvoiced';
import { useErrorMessage } from '../../i18n/useErrorMessage';

export function InvoiceRow({ job }: { job: JobSummary }): ReactNode {
  const { t } = useTranslation('report');
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const setInvoiced = useSetInvoiced(job);

  function toggleInvoiced(): void {
    try {
      setInvoiced(!job.invoiced);
    } catch (error) {
      showToast(getErrorMessage(error), { isError: true });
    }
  }

  return (
    <BarRow
      title={t(job.invoiced ? 'invoice.invoiced' : 'invoice.notInvoiced')}
      color={job.invoiced ? 'accent' : 'inkMuted'}
      actions={
        <Button
          compact
          variant="text"
          icon={job.invoiced ? 'rotate-left' : 'file-invoice'}
          label={t(job.invoiced ? 'invoice.unmark' : 'invoice.mark')}
          onPress={toggleInvoiced}
        />
      }
    />
  );
}
