import type { Decision, EntryContext } from './decision';
import type { JobSummary, Signature } from './records';
import type { CloseJob, CompleteJob, Stamp } from './requests';
import {
  addTimeFlags,
  getDurationFlags,
  getJobMinutes,
  getLastEntryAt,
  getStampFlags,
} from './timeRules';

/** The stored fields of a job, without its workers. */
export type JobState = Omit<JobSummary, 'workerIds' | 'workers'>;
export type JobPatch = Partial<JobState>;

/** The fields of a job that has no entry. */
export const NOT_STARTED_FIELDS = {
  status: 'scheduled',
  doneCount: 0,
  startedAt: null,
  startedBy: null,
  startReceivedAt: null,
  startLat: null,
  startLng: null,
  address: null,
  siteProximity: null,
  lastEntryAt: null,
  finishedAt: null,
  finishedBy: null,
  finishReceivedAt: null,
  minutes: null,
  signatureId: null,
  signatureSkipReason: null,
} satisfies JobPatch;

/** Of two starts, the earliest one without a time flag takes precedence. */
function supersedesStart(
  job: JobState,
  at: string,
  context: EntryContext,
): boolean {
  if (job.startedAt === null || job.startReceivedAt === null) {
    return true;
  }
  const { receivedAt, zoneOffsets } = context;
  if (getStampFlags({ at, receivedAt }, job.date, zoneOffsets).length > 0) {
    return false;
  }
  const currentStart = { at: job.startedAt, receivedAt: job.startReceivedAt };
  return (
    at < job.startedAt ||
    getStampFlags(currentStart, job.date, zoneOffsets).length > 0
  );
}

function decideStartAfterSignOff(
  job: JobState,
  at: string,
  userId: string,
): Decision<JobPatch> {
  if (at === job.startedAt) {
    return { outcome: 'ignore' };
  }
  if (userId === job.finishedBy) {
    return { outcome: 'refuse', code: 'job_completed' };
  }
  if (job.startedAt !== null && at < job.startedAt) {
    return job.timeFlags?.includes('earlier_start')
      ? { outcome: 'ignore' }
      : { outcome: 'apply', patch: addTimeFlags(job, ['earlier_start']) };
  }
  // A refusal would block the partner's queued ticks, which are still valid.
  return job.finishedAt !== null && at <= job.finishedAt
    ? { outcome: 'ignore' }
    : { outcome: 'refuse', code: 'job_completed' };
}

export function decideStart(
  job: JobState,
  { at }: Stamp,
  context: EntryContext,
): Decision<JobPatch> {
  const { user, location, receivedAt, zoneOffsets } = context;
  if (job.status === 'cancelled') {
    return { outcome: 'refuse', code: 'job_cancelled' };
  }
  if (job.status === 'completed') {
    return decideStartAfterSignOff(job, at, user.id);
  }
  if (job.status === 'in_progress' && !supersedesStart(job, at, context)) {
    return { outcome: 'ignore' };
  }
  return {
    outcome: 'apply',
    patch: {
      status: 'in_progress',
      startedAt: at,
      startedBy: user.id,
      startReceivedAt: receivedAt,
      startLat: location.lat,
      startLng: location.lng,
      address: location.address,
      siteProximity: location.siteProximity,
      lastEntryAt: getLastEntryAt(job, at),
      ...addTimeFlags(
        job,
        getStampFlags({ at, receivedAt }, job.date, zoneOffsets),
      ),
    },
  };
}

export function decideCompletion(
  job: JobState,
  request: CompleteJob,
  { user, receivedAt, zoneOffsets }: Omit<EntryContext, 'location'>,
): Decision<{ job: JobPatch; signature: Signature | null }> {
  if (job.status === 'cancelled') {
    return { outcome: 'refuse', code: 'job_cancelled' };
  }
  if (job.status === 'scheduled' || job.startedAt === null) {
    return { outcome: 'refuse', code: 'job_not_started' };
  }
  const { at } = request;
  const afterSignOff = job.status === 'completed';
  const signature = request.signature
    ? {
        ...request.signature,
        jobId: job.id,
        imageUrl: null,
        signedAt: at,
        receivedAt,
        afterSignOff,
      }
    : null;
  if (afterSignOff) {
    return signature !== null && job.signatureId === null
      ? {
          outcome: 'apply',
          patch: { job: { signatureId: signature.id }, signature },
        }
      : { outcome: 'ignore' };
  }
  if (job.doneCount === 0) {
    return { outcome: 'refuse', code: 'no_task_done' };
  }
  const jobPatch: JobPatch = {
    status: 'completed',
    finishedAt: at,
    finishedBy: user.id,
    finishReceivedAt: receivedAt,
    minutes: getJobMinutes(job.startedAt, at),
    signatureId: signature?.id ?? null,
    signatureSkipReason: request.skipReason ?? null,
    ...addTimeFlags(job, [
      ...getStampFlags({ at, receivedAt }, job.date, zoneOffsets),
      ...getDurationFlags(job.startedAt, at),
    ]),
  };
  return { outcome: 'apply', patch: { job: jobPatch, signature } };
}

/** An admin's completion of a job that nobody finished: a skip at its last entry. */
export function decideClosure(
  job: JobState,
  { reason }: CloseJob,
  context: Omit<EntryContext, 'location'>,
): ReturnType<typeof decideCompletion> {
  const at = job.lastEntryAt ?? context.receivedAt;
  return decideCompletion(job, { at, skipReason: reason }, context);
}

export function decideCancellation(job: JobState): Decision<JobPatch> {
  if (job.status === 'cancelled') {
    return { outcome: 'ignore' };
  }
  if (job.status === 'completed') {
    return { outcome: 'refuse', code: 'job_completed' };
  }
  return job.doneCount > 0
    ? { outcome: 'refuse', code: 'job_started' }
    : { outcome: 'apply', patch: { status: 'cancelled' } };
}

export function decideReinstatement(job: JobState): Decision<JobPatch> {
  if (job.status === 'completed') {
    return { outcome: 'refuse', code: 'job_completed' };
  }
  if (job.status !== 'cancelled') {
    return { outcome: 'ignore' };
  }
  const status = job.startedAt === null ? 'scheduled' : 'in_progress';
  return { outcome: 'apply', patch: { status } };
}
