import { toSafeFileName, type JobSummary } from '@spruceline/contract';
import { useLanguage } from '../../i18n/useLanguage';
import { useShareDownload } from '../core/useShareDownload';

interface ReportPdf {
  isPending: boolean;
  /** Opens the share sheet on a phone and saves the file in a browser. Rejects with ApiError. */
  sharePdf(job: Pick<JobSummary, 'id' | 'date' | 'siteName'>): Promise<void>;
}

export function useReportPdf(): ReportPdf {
  const language = useLanguage();
  const { isPending, mutateAsync } = useShareDownload();
  return {
    isPending,
    sharePdf: job =>
      mutateAsync({
        path: `/jobs/${job.id}/report.pdf`,
        params: { language },
        fileName: toSafeFileName(`${job.date} ${job.siteName}`, 'pdf'),
        mimeType: 'application/pdf',
      }),
  };
}
