import { LIMITS, type SyncProblem } from '@spruceline/contract';
import { useTranslation } from 'react-i18next';
import { useEnqueueWrite } from '../core/useEnqueueWrite';
import { useListOverlay } from '../core/useOverlay';
import { usePagedQuery } from '../core/usePagedQuery';
import { usePendingWrites } from '../core/usePendingWrites';
import { useJobWrites } from '../planning/useJobWrites';
import { useWorkers } from '../workers/useUsers';
import { useWorkerActions } from '../workers/useWorkerActions';
import { officeKeys } from './officeKeys';

/** The functions throw StorageFullError. */
interface ProblemActions {
  dismissProblem(): void;
  /** Has no effect unless `remedy` is a change to the job or the worker. */
  applyRemedy(): void;
  /** True while a write in the outbox may be about to change `remedy`. */
  isRemedyPending: boolean;
}

/** Includes the dismissed ones, whose work stays on the job. */
export function useJobProblems(jobId: string): SyncProblem[] {
  const { items } = usePagedQuery<SyncProblem>({
    queryKey: officeKeys.jobProblems(jobId),
    path: '/sync-problems',
    params: { jobId, limit: LIMITS.pageSize },
  });
  return useListOverlay('syncProblems', items);
}

export function useProblemActions({
  id,
  remedy,
  job,
  userId,
  userName,
}: SyncProblem): ProblemActions {
  const { t } = useTranslation('office');
  const enqueueWrite = useEnqueueWrite();
  const { reinstateJob, updateJob } = useJobWrites();
  const { updateWorker } = useWorkerActions();
  const worker = useWorkers().workers.find(user => user.id === userId);
  const pendingWrites = usePendingWrites(
    ({ recordId }) => recordId === job?.id || recordId === userId,
  );

  return {
    isRemedyPending: pendingWrites.length > 0,
    applyRemedy() {
      if (remedy === 'reinstate_job' && job) {
        reinstateJob(job);
      } else if (remedy === 'assign_worker' && job) {
        updateJob(job, { workerIds: [...job.workerIds, userId] });
      } else if (remedy === 'reactivate_worker' && worker) {
        updateWorker(worker, { active: true });
      }
    },
    dismissProblem() {
      enqueueWrite({
        kind: 'syncProblem.dismiss',
        method: 'POST',
        path: `/sync-problems/${id}/dismiss`,
        recordId: id,
        summary: {
          subject: job?.siteName ?? userName,
          detail: t('problem.dismissed'),
        },
        previews: [
          {
            collection: 'syncProblems',
            id,
            action: 'update',
            fields: { dismissed: true },
          },
        ],
        invalidates: [officeKeys.all],
      });
    },
  };
}
