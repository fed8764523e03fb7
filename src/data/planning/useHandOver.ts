import {
  applyHandOvers,
  type HandOver,
  type JobSummary,
} from '@spruceline/contract';
import { useTranslation } from 'react-i18next';
import { jobKeys } from '../../sync/jobs/jobKeys';
import { useEnqueueWrite } from '../core/useEnqueueWrite';
import { useWorkers } from '../workers/useUsers';
import { previewWorkers } from './jobPreviews';

/** `jobs` are the affected jobs that the device knows. The function throws StorageFullError. */
export function useHandOver(): (
  handOver: HandOver,
  jobs: readonly JobSummary[],
) => void {
  const { t } = useTranslation('planning');
  const { workers } = useWorkers();
  const enqueueWrite = useEnqueueWrite();
  return (handOver, jobs) => {
    const worker = workers.find(({ id }) => id === handOver.fromWorkerId);
    enqueueWrite({
      kind: 'worker.handOver',
      method: 'POST',
      path: '/jobs/hand-over',
      body: handOver,
      // Keeps a later deactivation of the worker behind the hand-over.
      recordId: handOver.fromWorkerId,
      dependsOn: [handOver.toWorkerId, ...jobs.map(job => job.id)],
      summary: { subject: worker?.name ?? '', detail: t('writes.handOver') },
      previews: jobs.map(({ id, date, workerIds }) => ({
        collection: 'jobs',
        id,
        action: 'update',
        fields: previewWorkers(
          applyHandOvers(workerIds, date, [handOver]),
          workers,
        ),
      })),
      invalidates: [jobKeys.all],
    });
  };
}
