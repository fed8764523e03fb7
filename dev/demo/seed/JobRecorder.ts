import { randomUUID } from 'node:crypto';
import {
  type CompleteJob,
  type Decision,
  decideCancellation,
  decideCompletion,
  decideStart,
  decideTaskChange,
  type EntryContext,
  getLastEntryAt,
  type Stamp,
} from '@spruceline/contract';
import type { EventPayload } from '../../../server/src/features/feed/EventRecorder';
import type {
  IrregularityEntity,
  JobEntity,
  JobWorkerEntity,
  SignatureEntity,
  TaskEntryEntity,
} from '../../../server/src/features/jobs/entities';
import {
  createIrregularityEvent,
  createJobChangedEvent,
  createJobCompletedEvent,
  createJobStartedEvent,
  createTaskEvent,
  type EventOrigin,
} from '../../../server/src/features/jobs/jobEvents';
import {
  toIrregularity,
  toJobReference,
  toJobSummary,
  toTaskEntry,
} from '../../../server/src/features/jobs/jobRecords';
import type { DemoIrregularity } from '../content/irregularities';

export type Entry = Stamp & EntryContext;

function requirePatch<Patch>(decision: Decision<Patch>): Patch {
  if (decision.outcome !== 'apply') {
    throw new Error(
      `A demo entry was not applied: ${JSON.stringify(decision)}`,
    );
  }
  return decision.patch;
}

function toOrigin({ at, receivedAt, user }: Entry): EventOrigin {
  return { at, receivedAt, actorName: user.name };
}

/**
 * Applies entries to a job's rows in memory, by the contract's rules. Unlike the
 * server's services, it accepts a receive time in the past.
 */
export class JobRecorder {
  readonly events: EventPayload[] = [];
  irregularity?: IrregularityEntity;
  signature?: SignatureEntity;

  constructor(
    readonly job: JobEntity,
    readonly tasks: TaskEntryEntity[],
    readonly workers: JobWorkerEntity[],
  ) {}

  startJob(entry: Entry): void {
    this.reviseJob({
      ...requirePatch(decideStart(this.job, entry, entry)),
      startAccuracy: entry.accuracy,
    });
    this.events.push(
      createJobStartedEvent(
        toJobSummary(this.job, this.workers),
        toOrigin(entry),
      ),
    );
  }

  /** Ticks `task`, unless `notDoneReason` is given. */
  changeTask(
    task: TaskEntryEntity,
    entry: Entry,
    notDoneReason?: string,
  ): void {
    const done = notDoneReason === undefined;
    const change = {
      writeId: task.id,
      id: task.id,
      at: entry.at,
      done,
      notDoneReason,
    };
    Object.assign(
      task,
      requirePatch(decideTaskChange(this.job, task, change, entry)),
    );
    task.accuracy = done ? (entry.accuracy ?? null) : null;
    this.reviseJob(
      done
        ? {
            doneCount: this.job.doneCount + 1,
            lastEntryAt: getLastEntryAt(this.job, entry.at),
          }
        : {},
    );
    const areaTasks = this.tasks.filter(({ areaId }) => areaId === task.areaId);
    const progress = {
      areaTaskCount: areaTasks.length,
      areaDoneCount: areaTasks.filter(areaTask => areaTask.done).length,
    };
    this.events.push(
      createTaskEvent(this.job, toTaskEntry(task), progress, toOrigin(entry)),
    );
  }

  reportIrregularity(
    { category, severity, description, photo }: DemoIrregularity,
    entry: Entry,
  ): void {
    this.reviseJob({ lastEntryAt: getLastEntryAt(this.job, entry.at) });
    this.saveIrregularity(entry, {
      ...toJobReference(this.job),
      ...entry.location,
      id: randomUUID(),
      siteId: this.job.siteId,
      category,
      severity,
      description,
      hasPhoto: photo !== undefined,
      photoUrl: null,
      at: entry.at,
      receivedAt: entry.receivedAt,
      accuracy: entry.accuracy ?? null,
      reportedBy: entry.user.id,
      reportedByName: entry.user.name,
      resolved: false,
      resolvedAt: null,
      resolutionNote: null,
      afterSignOff: false,
    });
  }

  resolveIrregularity(
    irregularity: IrregularityEntity,
    resolutionNote: string,
    entry: Entry,
  ): void {
    this.reviseJob({});
    this.saveIrregularity(entry, {
      ...irregularity,
      resolved: true,
      resolvedAt: entry.at,
      resolutionNote,
    });
  }

  completeJob(request: Omit<CompleteJob, 'at'>, entry: Entry): void {
    const { job, signature } = requirePatch(
      decideCompletion(this.job, { ...request, at: entry.at }, entry),
    );
    this.reviseJob(job);
    if (signature !== null) {
      this.signature = {
        ...signature,
        ...toJobReference(this.job),
        collectedBy: entry.user.id,
      };
    }
    this.events.push(
      createJobCompletedEvent(
        toJobSummary(this.job, this.workers),
        signature,
        toOrigin(entry),
      ),
    );
  }

  cancelJob(entry: Entry): void {
    this.reviseJob({
      ...requirePatch(decideCancellation(this.job)),
      cancelCause: 'admin',
    });
    this.events.push(
      createJobChangedEvent(
        toJobSummary(this.job, this.workers),
        'cancelled',
        toOrigin(entry),
      ),
    );
  }

  private saveIrregularity(
    entry: Entry,
    irregularity: IrregularityEntity,
  ): void {
    this.irregularity = irregularity;
    this.events.push(
      createIrregularityEvent(
        this.job,
        toIrregularity(irregularity, this.job),
        toOrigin(entry),
      ),
    );
  }

  private reviseJob(patch: Partial<JobEntity>): void {
    Object.assign(this.job, patch, { revision: this.job.revision + 1 });
  }
}
