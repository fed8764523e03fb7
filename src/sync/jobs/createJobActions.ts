import type {
  IrregularityCategory,
  Severity,
  Stamp,
} from '@spruceline/contract';
import type { NewWrite } from '../../store/Write';
import { FIRST_FIX_TIMEOUT_MS } from '../LocationTracker';
import { enqueueWrites } from '../outbox/outboxActions';
import { getHoldMs } from '../outbox/selectBatch';
import type { UserContext } from '../UserContext';
import { hasIrregularity } from './jobUpdates';
import { getJobView, type JobView } from './jobViews';
import type { JobWriteBodies } from './jobWrites';

export interface IrregularityInput {
  /** Created when the form opens, so that saving twice makes one record. */
  id: string;
  category: IrregularityCategory;
  severity: Severity;
  description: string;
  /** A file in the FileStore. The outbox deletes it after the upload. */
  photoFileName?: string | null;
}

export type CompletionInput = {
  /** When the work ended. Defaults to now. */
  at?: string;
} & (
  | { signature: { id: string; signerName: string; fileName: string } }
  | { skipReason: string }
);

/** Each action is stored when it returns, or throws StorageFullError. */
export interface JobActions {
  startJob(): void;
  setTaskDone(taskId: string, done: boolean): void;
  setTasksDone(taskIds: readonly string[], done: boolean): void;
  setNotDoneReason(taskId: string, reason: string | null): void;
  reportIrregularity(input: IrregularityInput): void;
  completeJob(input: CompletionInput): void;
}

type TaskChangeInput = Omit<JobWriteBodies['job.task'], keyof Stamp>;

export function createJobActions(
  context: UserContext,
  jobId: string,
): JobActions {
  const { jobCache, locationTracker, outbox } = context;
  // Work on a job that was just taken from the cleaner still needs its names.
  let lastKnownJob = jobCache.getJob(jobId);

  function getCurrentJob(): JobView | undefined {
    const work = { writes: outbox.getItems(), uploads: [] };
    return getJobView(
      context,
      jobId,
      jobCache.getJob(jobId) ?? undefined,
      work,
    );
  }

  function describeWrite(
    taskId?: string,
  ): Pick<NewWrite, 'recordId' | 'summary'> {
    lastKnownJob = jobCache.getJob(jobId) ?? lastKnownJob;
    const task = lastKnownJob?.tasks.find(({ id }) => id === taskId);
    return {
      recordId: jobId,
      summary: { subject: lastKnownJob?.siteName ?? '', detail: task?.label },
    };
  }

  async function addFirstFix(writeIds: string[]): Promise<void> {
    const position =
      await locationTracker.waitForPosition(FIRST_FIX_TIMEOUT_MS);
    // After its hold a write may have been sent, so its body must not change.
    outbox.update(writeIds, write => ({
      heldUntil: undefined,
      body: getHoldMs(write) > 0 ? { ...write.body, ...position } : write.body,
    }));
  }

  function enqueueWithFirstFix(write: NewWrite): void {
    if (locationTracker.getPosition()) {
      enqueueWrites(context, [write]);
      return;
    }
    const heldUntil = Date.now() + FIRST_FIX_TIMEOUT_MS;
    void addFirstFix(enqueueWrites(context, [{ ...write, heldUntil }]));
  }

  function changeTasks(changes: readonly TaskChangeInput[]): void {
    const stamp = locationTracker.createStamp();
    const tasks = changes.every(change => change.done)
      ? []
      : getCurrentJob()?.tasks;
    // An untick names the tick on screen, so it cannot erase a partner's unseen one.
    const getDoneAt = (taskId: string): string | null =>
      tasks?.find(({ id }) => id === taskId)?.doneAt ?? null;
    enqueueWrites(
      context,
      changes.map(change => ({
        ...describeWrite(change.id),
        kind: 'job.task',
        method: 'PATCH',
        path: `/jobs/${jobId}/task-entries`,
        body: {
          ...stamp,
          ...change,
          ...(!change.done && { expectedDoneAt: getDoneAt(change.id) }),
        },
      })),
    );
  }

  function startJob(): void {
    if (getCurrentJob()?.startedBy === context.session.getState().user.id) {
      return;
    }
    enqueueWithFirstFix({
      ...describeWrite(),
      kind: 'job.start',
      method: 'POST',
      path: `/jobs/${jobId}/start`,
      body: locationTracker.createStamp(),
      reply: 'job',
    });
  }

  function reportIrregularity(input: IrregularityInput): void {
    const { id, category, severity, description, photoFileName } = input;
    const job = getCurrentJob();
    if (job && hasIrregularity(job, id)) {
      return;
    }
    const body: JobWriteBodies['job.irregularity'] = {
      ...locationTracker.createStamp(),
      id,
      jobId,
      category,
      severity,
      description,
      hasPhoto: Boolean(photoFileName),
    };
    enqueueWithFirstFix({
      ...describeWrite(),
      kind: 'job.irregularity',
      method: 'POST',
      path: '/irregularities',
      body,
      reply: 'irregularity',
      attachment: photoFileName
        ? { kind: 'photo', targetId: id, localPath: photoFileName }
        : undefined,
    });
  }

  function completeJob(input: CompletionInput): void {
    const stamp = locationTracker.createStamp();
    const body = { ...stamp, at: input.at ?? stamp.at };
    const write: NewWrite = {
      ...describeWrite(),
      kind: 'job.complete',
      method: 'POST',
      path: `/jobs/${jobId}/complete`,
      reply: 'job',
    };
    if ('skipReason' in input) {
      const { skipReason } = input;
      enqueueWrites(context, [{ ...write, body: { ...body, skipReason } }]);
      return;
    }
    const { id, signerName, fileName } = input.signature;
    if (getCurrentJob()?.signatureId !== id) {
      enqueueWrites(context, [
        {
          ...write,
          body: { ...body, signature: { id, signerName } },
          attachment: { kind: 'signature', targetId: id, localPath: fileName },
        },
      ]);
    }
  }

  return {
    startJob,
    setTaskDone: (id, done) => changeTasks([{ id, done }]),
    setTasksDone: (ids, done) => changeTasks(ids.map(id => ({ id, done }))),
    setNotDoneReason: (id, notDoneReason) =>
      changeTasks([{ id, done: false, notDoneReason }]),
    reportIrregularity,
    completeJob,
  };
}
