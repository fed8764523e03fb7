import type {
  FeedEvent,
  Irregularity,
  JobSummary,
  Signature,
  TaskEntry,
} from '@spruceline/contract';
import type { Actor } from '../../db/Actor';
import type { EventPayload } from '../feed/EventRecorder';

// Each function takes the job as it is after the event, with its new revision.

export type JobChange = Extract<FeedEvent, { type: 'job_changed' }>['change'];

export interface EventOrigin {
  actorName: string | null;
  at: string;
  receivedAt: string;
}

export interface AreaProgress {
  areaDoneCount: number;
  areaTaskCount: number;
}

type JobHeader = Pick<
  JobSummary,
  'id' | 'revision' | 'customerId' | 'siteId' | 'siteName'
>;

/** Without the device's time `at`, the event happens when it is received. */
export function createEventOrigin(actor: Actor, at?: string): EventOrigin {
  const receivedAt = new Date().toISOString();
  const actorName = actor.role === 'system' ? null : actor.name;
  return { actorName, at: at ?? receivedAt, receivedAt };
}

function createHeader(
  { id, revision, customerId, siteId, siteName }: JobHeader,
  { actorName, at, receivedAt }: EventOrigin,
): Omit<JobHeader, 'id'> & EventOrigin & { jobId: string } {
  return {
    jobId: id,
    revision,
    customerId,
    siteId,
    siteName,
    actorName,
    at,
    receivedAt,
  };
}

export function createJobChangedEvent(
  job: JobSummary,
  change: JobChange,
  origin: EventOrigin,
): EventPayload {
  return { type: 'job_changed', ...createHeader(job, origin), change, job };
}

export function createJobStartedEvent(
  job: JobSummary,
  origin: EventOrigin,
): EventPayload {
  return { type: 'job_started', ...createHeader(job, origin), job };
}

export function createJobCompletedEvent(
  job: JobSummary,
  signature: Signature | null,
  origin: EventOrigin,
): EventPayload {
  const header = createHeader(job, origin);
  return { type: 'job_completed', ...header, job, signature };
}

export function createTaskEvent(
  job: JobHeader & Pick<JobSummary, 'doneCount' | 'taskCount'>,
  task: TaskEntry,
  { areaDoneCount, areaTaskCount }: AreaProgress,
  origin: EventOrigin,
): EventPayload {
  return {
    type: task.done ? 'task_done' : 'task_undone',
    ...createHeader(job, origin),
    taskId: task.id,
    task,
    doneCount: job.doneCount,
    taskCount: job.taskCount,
    areaDoneCount,
    areaTaskCount,
  };
}

export function createIrregularityEvent(
  job: JobHeader,
  irregularity: Irregularity,
  origin: EventOrigin,
): EventPayload {
  return {
    type: irregularity.resolved
      ? 'irregularity_resolved'
      : 'irregularity_created',
    ...createHeader(job, origin),
    irregularity,
  };
}
