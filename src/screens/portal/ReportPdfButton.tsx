import type { JobSummary } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui/IconButton';
import { useReportPdf } from '../../data/report/useReportPdf';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormat } from '../../i18n/useFormat';

export function ReportPdfButton({ job }: { job: JobSummary }): ReactNode {
  const { t } = useTranslation('portal');
  const { formatDate } = useFormat();
  const showError = useErrorToast();
  const { sharePdf, isPending } = useReportPdf();
  return (
    <IconButton
      variant="plain"
      icon="file-pdf"
      label={t('job.downloadPdf', {
        site: job.siteName,
        date: formatDate(job.date),
      })}
      loading={isPending}
      onPress={() => sharePdf(job).catch(showError)}
    />
  );
}
