import {
  decideCompletion,
  decideStart,
  decideTaskChange,
  type EntryContext,
  type Job,
  type Session,
  type Stamp,
  type TaskEntry,
} from '@spruceline/contract';
import type { Write } from '../../store/Write';
import { hasIrregularity, mergeIrregularity, mergeTasks } from './jobUpdates';
import { isJobWrite, type JobWrite, type JobWriteBodies } from './jobWrites';

export interface TaskView extends TaskEntry {
  /** True while the state comes from the outbox, so its address is unknown. */
  isPending?: boolean;
}

function createEntryContext(stamp: Stamp, session: Session): EntryContext {
  return {
    user: session.user,
    location: {
      lat: stamp.lat ?? null,
      lng: stamp.lng ?? null,
      address: null,
      siteProximity: null,
    },
    receivedAt: stamp.at,
    zoneOffsets: session.company.zoneOffsets,
  };
}

function addIrregularity(
  job: Job,
  body: JobWriteBodies['job.irregularity'],
  { user, location, receivedAt }: EntryContext,
): Job {
  const { accuracy, ...fields } = body;
  return mergeIrregularity(job, {
    ...fields,
    ...location,
    siteId: job.siteId,
    siteName: job.siteName,
    customerId: job.customerId,
    customerName: job.customerName,
    photoUrl: null,
    receivedAt,
    reportedBy: user.id,
    reportedByName: user.name,
    resolved: false,
    resolvedAt: null,
    resolutionNote: null,
    afterSignOff: job.status === 'completed',
  });
}

function applyWrite(
  job: Job,
  write: JobWrite<'job.start' | 'job.irregularity' | 'job.complete'>,
  context: EntryContext,
): Job {
  switch (write.kind) {
    case 'job.start': {
      const decision = decideStart(job, write.body, context);
      return decision.outcome === 'apply' ? { ...job, ...decision.patch } : job;
    }
    case 'job.irregularity':
      return hasIrregularity(job, write.body.id)
        ? job
        : addIrregularity(job, write.body, context);
    case 'job.complete': {
      const decision = decideCompletion(job, write.body, context);
      return decision.outcome === 'apply'
        ? { ...job, ...decision.patch.job, signature: decision.patch.signature }
        : job;
    }
  }
}

function applyWrites(
  baseJob: Job,
  writes: readonly Write[],
  session: Session,
): Job {
  if (writes.length === 0) {
    return baseJob;
  }
  let job = baseJob;
  const tasks = new Map<string, TaskView>(
    job.tasks.map(task => [task.id, task]),
  );
  const changedTasks: TaskView[] = [];
  for (const write of writes) {
    if (!isJobWrite(write) || write.failure) {
      continue;
    }
    const context = createEntryContext(write.body, session);
    if (write.kind !== 'job.task') {
      job = applyWrite(mergeTasks(job, changedTasks), write, context);
      continue;
    }
    const task = tasks.get(write.body.id);
    const change = { ...write.body, writeId: write.id };
    const decision = task && decideTaskChange(job, task, change, context);
    if (task && decision?.outcome === 'apply') {
      const changedTask = { ...task, ...decision.patch, isPending: true };
      tasks.set(task.id, changedTask);
      changedTasks.push(changedTask);
    }
  }
  return mergeTasks(job, changedTasks);
}

const lastOverlays = new WeakMap<Job, { writes: readonly Write[]; job: Job }>();

/**
 * Applies a cleaner's `writes` to the server's copy by the server's own rules.
 * Continues from the previous result where it can, so a tap applies one write.
 */
export function overlayJob(
  serverJob: Job,
  writes: readonly Write[],
  session: Session,
): Job {
  const last = lastOverlays.get(serverJob);
  const job = last?.writes.every((write, index) => write === writes[index])
    ? applyWrites(last.job, writes.slice(last.writes.length), session)
    : applyWrites(serverJob, writes, session);
  lastOverlays.set(serverJob, { writes, job });
  return job;
}
