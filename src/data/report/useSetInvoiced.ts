import type { JobSummary } from '@spruceline/contract';
import { useTranslation } from 'react-i18next';
import { useEnqueueWrite } from '../core/useEnqueueWrite';

/** The returned function throws StorageFullError. */
export function useSetInvoiced(job: JobSummary): (invoiced: boolean) => void {
  const { t } = useTranslation('report');
  const enqueueWrite = useEnqueueWrite();
  return invoiced => {
    const fields = { invoiced };
    enqueueWrite({
      kind: 'job.invoice',
      method: 'PATCH',
      path: `/jobs/${job.id}`,
      body: fields,
      recordId: job.id,
      summary: {
        subject: job.siteName,
        detail: t(invoiced ? 'invoice.marked' : 'invoice.unmarked'),
      },
      previews: [{ collection: 'jobs', id: job.id, action: 'update', fields }],
      reply: 'job',
    });
  };
}
