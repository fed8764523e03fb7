import {
  type CreateJob,
  decideClosure,
  type Job,
  type JobSummary,
  type UpdateJob,
} from '@spruceline/contract';
import { useTranslation } from 'react-i18next';
import type { NewWrite } from '../../store/Write';
import { useSession } from '../account/useSession';
import { useEnqueueWrite } from '../core/useEnqueueWrite';
import { useWorkers } from '../workers/useUsers';
import {
  type CustomerSite,
  previewNewJob,
  previewWorkers,
} from './jobPreviews';
import { listPlanDependencies } from './listPlanDependencies';

type JobReference = Pick<JobSummary, 'id' | 'siteName'> & Partial<JobSummary>;

/** Each write is stored when it returns, or throws StorageFullError. */
interface JobWrites {
  createJob(
    request: CreateJob & { id: string },
    customerSite: CustomerSite,
  ): void;
  /** `taskPreview` shows the result of an edit to the site or the tasks. */
  updateJob(
    job: JobReference,
    edit: UpdateJob,
    taskPreview?: Partial<Job>,
  ): void;
  cancelJob(job: JobReference): void;
  reinstateJob(job: JobReference): void;
  closeJob(job: JobSummary, reason: string): void;
}

export function useJobWrites(): JobWrites {
  const { t } = useTranslation('planning');
  const { user, company } = useSession();
  const { workers } = useWorkers();
  const enqueueWrite = useEnqueueWrite();

  function enqueueJobWrite(
    job: JobReference,
    action: 'create' | 'update' | 'cancel' | 'reinstate' | 'close',
    fields: Partial<Job>,
    request: Partial<Pick<NewWrite, 'method' | 'path' | 'body'>> = {},
  ): void {
    const previewAction = action === 'create' ? 'create' : 'update';
    enqueueWrite({
      kind: `job.${action}`,
      method: 'POST',
      path: `/jobs/${job.id}/${action}`,
      ...request,
      recordId: job.id,
      dependsOn: listPlanDependencies({
        ...fields,
        customerId: fields.tasks && job.customerId,
      }),
      summary: { subject: job.siteName, detail: t(`writes.job.${action}`) },
      previews: [
        { collection: 'jobs', id: job.id, action: previewAction, fields },
      ],
      reply: 'job',
    });
  }

  return {
    createJob(request, customerSite) {
      const job = previewNewJob(request, customerSite, workers);
      enqueueJobWrite(job, 'create', job, { path: '/jobs', body: request });
    },
    updateJob(job, edit, taskPreview) {
      const { workerIds, tasks, removedTaskIds, ...fields } = edit;
      enqueueJobWrite(
        job,
        'update',
        {
          ...fields,
          ...taskPreview,
          ...(workerIds && previewWorkers(workerIds, workers)),
        },
        { method: 'PATCH', path: `/jobs/${job.id}`, body: edit },
      );
    },
    cancelJob: job => enqueueJobWrite(job, 'cancel', { status: 'cancelled' }),
    reinstateJob: job =>
      enqueueJobWrite(job, 'reinstate', {
        status: job.startedAt ? 'in_progress' : 'scheduled',
      }),
    closeJob(job, reason) {
      const body = { reason };
      const decision = decideClosure(job, body, {
        user,
        receivedAt: new Date().toISOString(),
        zoneOffsets: company.zoneOffsets,
      });
      const fields = decision.outcome === 'apply' ? decision.patch.job : {};
      enqueueJobWrite(job, 'close', fields, { body });
    },
  };
}
