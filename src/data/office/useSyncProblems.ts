import { LIMITS, type SyncProblem } from '@spruceline/contract';
import { useTranslation } from 'react-i18next';
import { useEnqueueWrite } from '../core/useEnqueueWrite';
import { useListOverlay } from '../core/useOverlay';
import { usePagedQuery } from '../core/usePagedQuery';
import type { NewWrite } from '../../store/Write';
import { officeKeys } from './officeKeys';

type Request = Pick<
  NewWrite,
  'kind' | 'method' | 'path' | 'body' | 'recordId' | 'reply' | 'invalidates'
>;

/** Both throw StorageFullError. */
interface ProblemActions {
  dismissProblem(): void;
  /** Undefined unless one request applies the problem's `remedy`. */
  applyRemedy?: () => void;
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

function createRemedyRequest({
  remedy,
  job,
  userId,
}: SyncProblem): Request | undefined {
  if (remedy === 'reactivate_worker') {
    return {
      kind: 'user.update',
      method: 'PATCH',
      path: `/users/${userId}`,
      body: { active: true },
      recordId: userId,
      invalidates: [['users']],
    };
  }
  if (remedy === 'reinstate_job' && job) {
    return {
      kind: 'job.reinstate',
      method: 'POST',
      path: `/jobs/${job.id}/reinstate`,
      recordId: job.id,
      reply: 'job',
    };
  }
  if (remedy === 'assign_worker' && job) {
    const body = { workerIds: [...job.workerIds, userId] };
    return {
      kind: 'job.update',
      method: 'PATCH',
      path: `/jobs/${job.id}`,
      body,
      recordId: job.id,
      reply: 'job',
    };
  }
  return undefined;
}

export function useProblemActions(problem: SyncProblem): ProblemActions {
  const { t } = useTranslation('office');
  const enqueueWrite = useEnqueueWrite();
  const { id } = problem;
  const remedyRequest = createRemedyRequest(problem);

  function enqueueRequest(
    { invalidates = [], ...request }: Request,
    detail: string,
    fields: Partial<SyncProblem>,
  ): void {
    enqueueWrite({
      ...request,
      summary: { subject: problem.job?.siteName ?? problem.userName, detail },
      previews: [{ collection: 'syncProblems', id, action: 'update', fields }],
      invalidates: [officeKeys.all, ...invalidates],
    });
  }

  return {
    dismissProblem: () =>
      enqueueRequest(
        {
          kind: 'syncProblem.dismiss',
          method: 'POST',
          path: `/sync-problems/${id}/dismiss`,
          recordId: id,
        },
        t('problem.dismissed'),
        { dismissed: true },
      ),
    applyRemedy:
      remedyRequest &&
      (() =>
        enqueueRequest(remedyRequest, t('problem.remedyApplied'), {
          remedy: 'retry_on_device',
        })),
  };
}
