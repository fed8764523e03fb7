import { Injectable } from '@nestjs/common';
import {
  addTimeFlags,
  type ChangeTasksResult,
  type TaskChange,
} from '@spruceline/contract';
import type { UserActor } from '../../../db/Actor';
import { findAppliedKeys } from '../../../db/appliedWrites';
import { Database } from '../../../db/Database';
import type { Transaction } from '../../../db/Transaction';
import { requireFound } from '../../../http/ProblemError';
import { EntryLocator } from '../../addresses/EntryLocator';
import { EventRecorder } from '../../feed/EventRecorder';
import { JobEntity } from '../entities';
import {
  createRuleContext,
  createUnassignedError,
  lockJob,
  requireSubscription,
} from '../jobGuards';
import { JobWriter } from '../JobWriter';
import { redactTask } from '../redaction';
import { TaskBatch } from './TaskBatch';
import { lockTaskState, saveTaskState } from './taskStatements';

/** For a user who is not on the job. A change that was applied before their removal succeeds. */
async function refuseUnappliedChanges(
  transaction: Transaction,
  actor: UserActor,
  jobId: string,
  changes: readonly TaskChange[],
): Promise<ChangeTasksResult> {
  const writeIds = changes.map(change => change.writeId);
  const appliedWriteIds = await findAppliedKeys(transaction, actor, writeIds);
  if (appliedWriteIds.size === 0) {
    requireFound(await transaction.manager.findOneBy(JobEntity, { id: jobId }));
    throw createUnassignedError(actor);
  }
  return {
    refused: writeIds
      .filter(writeId => !appliedWriteIds.has(writeId))
      .map(writeId => ({ writeId, code: 'forbidden' })),
    tasks: [],
    previousRevision: 0,
    revision: 0,
    lastEntryAt: null,
  };
}

@Injectable()
export class TaskChangeService {
  constructor(
    private readonly database: Database,
    private readonly entryLocator: EntryLocator,
    private readonly eventRecorder: EventRecorder,
    private readonly jobWriter: JobWriter,
  ) {}

  /** Each `writeId` makes its change idempotent, so `Idempotency-Key` is not read. */
  changeTasks(
    actor: UserActor,
    jobId: string,
    changes: TaskChange[],
  ): Promise<ChangeTasksResult> {
    const context = createRuleContext(actor, new Date().toISOString());
    return this.database.runAs(actor, async transaction => {
      const state = await lockTaskState(transaction, actor, jobId, changes);
      if (state === null) {
        return refuseUnappliedChanges(transaction, actor, jobId, changes);
      }
      requireSubscription(actor, state.startedAt, state.startReceivedAt);
      const previousRevision = state.revision;

      const batch = new TaskBatch(state);
      const locatedChanges = await this.entryLocator.locateStamps(
        transaction,
        jobId,
        state.site,
        changes,
      );
      for (const { stamp, location } of locatedChanges) {
        batch.addChange(stamp, { ...context, location });
      }
      if (batch.acceptedWriteIds.length > 0) {
        transaction.pipelineQuery(
          saveTaskState(
            transaction,
            actor,
            state,
            [...batch.updatesById.values()],
            batch.acceptedWriteIds,
          ),
        );
      }
      for (const event of batch.events) {
        this.eventRecorder.recordEvent(transaction, state, event);
      }

      let { revision } = state;
      const timeMark = addTimeFlags(state, batch.timeFlags);
      if (timeMark.timeFlags !== undefined) {
        const job = await lockJob(transaction, jobId);
        await this.jobWriter.changeJobs(
          transaction,
          actor,
          [job],
          'internal',
          timeMark,
        );
        revision = job.revision;
      }
      const tasks = [...batch.tasksById.values()].map(task =>
        redactTask(task, actor),
      );
      return {
        refused: batch.refused,
        tasks,
        previousRevision,
        revision,
        lastEntryAt: state.lastEntryAt,
      };
    });
  }
}
