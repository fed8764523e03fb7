import type { JobSummary } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { useToast } from '../../components/ui/useToast';
import { useReportPdf } from '../../data/report/useReportPdf';
import { isOfflineError, useErrorMessage } from '../../i18n/useErrorMessage';

interface Props {
  job: JobSummary;
  compact?: boolean;
}

export function SharePdfButton({ job, compact }: Props): ReactNode {
  const { t } = useTranslation('report');
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { isPending, sharePdf } = useReportPdf();

  function showError(error: unknown): void {
    const message = isOfflineError(error)
      ? t('pdf.offline')
      : getErrorMessage(error);
    showToast(message, { isError: true });
  }

  return (
    <Button
      compact={compact}
      variant={job.status === 'completed' ? 'primary' : 'outline'}
      icon="file-pdf"
      label={t('pdf.share')}
      loading={isPending}
      onPress={() => void sharePdf(job).catch(showError)}
    />
  );
}
