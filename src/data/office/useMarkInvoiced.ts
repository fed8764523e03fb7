import { type JobSummary, MAX_JOBS_PER_REQUEST } from '@spruceline/contract';
import { chunk } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { NewWrite } from '../../store/Write';
import { jobKeys } from '../../sync/jobs/jobKeys';
import { useEnqueueWrite } from '../core/useEnqueueWrite';
import { officeKeys } from './officeKeys';

/** The returned function throws StorageFullError. */
export function useMarkInvoiced(
  customerId: string,
): (jobs: JobSummary[], invoiced: boolean) => void {
  const { t } = useTranslation('reports');
  const enqueueWrite = useEnqueueWrite();

  function createWrite(jobs: JobSummary[], invoiced: boolean): NewWrite {
    const jobIds = jobs.map(job => job.id);
    return {
      kind: 'job.invoiceMany',
      method: 'POST',
      path: '/jobs/invoiced',
      body: { jobIds, invoiced },
      recordId: `invoicing/${customerId}`,
      dependsOn: jobIds,
      summary: {
        subject: jobs[0]?.customerName ?? '',
        detail: t(invoiced ? 'invoice.marked' : 'invoice.unmarked', {
          count: jobs.length,
        }),
      },
      previews: jobIds.map(id => ({
        collection: 'jobs',
        id,
        action: 'update',
        fields: { invoiced },
      })),
      invalidates: [officeKeys.all, jobKeys.lists],
    };
  }

  return (jobs, invoiced) => {
    enqueueWrite(
      ...chunk(jobs, MAX_JOBS_PER_REQUEST).map(batch =>
        createWrite(batch, invoiced),
      ),
    );
  };
}
