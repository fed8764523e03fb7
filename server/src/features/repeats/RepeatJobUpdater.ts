import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  diffPlannedTasks,
  isOccurrence,
  type PlannedTask,
  type RepeatTask,
  type UpdateJob,
  type UpdateRepeat,
} from '@spruceline/contract';
import { groupBy, pick } from 'es-toolkit';
import type { UserActor } from '../../db/Actor';
import type { Transaction } from '../../db/Transaction';
import type { JobEntity, RepeatEntity } from '../jobs/entities';
import { lockJobs } from '../jobs/jobGuards';
import { JobWriter } from '../jobs/JobWriter';
import { JobPlanner } from '../jobs/planning/JobPlanner';
import { readPlannedTasks } from '../jobs/planning/planRows';
import { listPlannableTasks, lockSite } from '../jobs/planning/planValidation';
import { createWorkerResolver } from './repeatWorkers';

const PLAN_FIELDS = ['startTime', 'note', 'workerIds', 'tasks'] as const;
type PlanField = (typeof PLAN_FIELDS)[number];

/** A task that stays keeps its id, because an offline phone may have ticked it. */
function assignTaskIds(
  tasks: readonly RepeatTask[],
  currentTasks: readonly PlannedTask[],
): PlannedTask[] {
  const getKey = ({ areaId, label }: RepeatTask): string => areaId + label;
  const unusedTasksByKey = groupBy(currentTasks, getKey);
  return tasks.map(task => ({
    ...task,
    id: unusedTasksByKey[getKey(task)]?.shift()?.id ?? randomUUID(),
  }));
}

/** Brings the existing jobs of a changed repeat in line with it. Started jobs stay as they are. */
@Injectable()
export class RepeatJobUpdater {
  constructor(
    private readonly jobPlanner: JobPlanner,
    private readonly jobWriter: JobWriter,
  ) {}

  /** Copies only the fields in `edit`, so a job keeps its own changes to the others. */
  async applyEdit(
    transaction: Transaction,
    actor: UserActor,
    repeat: RepeatEntity,
    edit: UpdateRepeat,
  ): Promise<void> {
    const fields = PLAN_FIELDS.filter(field => edit[field] !== undefined);
    const jobs = await lockJobs(
      transaction,
      `repeat_id = $1 AND date >= $2 AND status = 'scheduled'`,
      [repeat.id, edit.from],
    );
    await this.copyFields(transaction, actor, repeat, jobs, fields);
  }

  /** Cancels the jobs from `from` on that left the recurrence, and reinstates those that returned. */
  async applyRecurrence(
    transaction: Transaction,
    actor: UserActor,
    repeat: RepeatEntity,
    from: string,
  ): Promise<void> {
    const jobs = await lockJobs(
      transaction,
      'repeat_id = $1 AND occurrence_date >= $2',
      [repeat.id, from],
    );
    const isDue = (job: JobEntity): boolean =>
      isOccurrence(repeat, job.occurrenceDate ?? job.date);
    const droppedJobs = jobs.filter(
      job => job.status === 'scheduled' && !isDue(job),
    );
    const returnedJobs = jobs.filter(
      job => job.cancelCause === 'repeat_changed' && isDue(job),
    );
    await this.jobWriter.changeJobs(
      transaction,
      actor,
      droppedJobs,
      'cancelled',
      { status: 'cancelled', cancelCause: 'repeat_changed' },
    );
    await this.jobWriter.changeJobs(
      transaction,
      actor,
      returnedJobs,
      'reinstated',
      { status: 'scheduled', cancelCause: null },
    );
    await this.copyFields(
      transaction,
      actor,
      repeat,
      returnedJobs,
      PLAN_FIELDS,
    );
  }

  /** Also keeps the jobs of an inactive site from being reinstated with it. */
  async cancelJobs(
    transaction: Transaction,
    actor: UserActor,
    repeatId: string,
    from: string,
  ): Promise<void> {
    const jobs = await lockJobs(
      transaction,
      `repeat_id = $1 AND date >= $2 AND status = 'scheduled'`,
      [repeatId, from],
    );
    await this.jobWriter.changeJobs(transaction, actor, jobs, 'cancelled', {
      status: 'cancelled',
      cancelCause: 'admin',
    });
    await transaction.query(
      `UPDATE jobs SET cancel_cause = 'admin' WHERE repeat_id = $1 AND date >= $2 AND cancel_cause = 'site_inactive'`,
      [repeatId, from],
    );
  }

  private async copyFields(
    transaction: Transaction,
    actor: UserActor,
    repeat: RepeatEntity,
    jobs: JobEntity[],
    fields: readonly PlanField[],
  ): Promise<void> {
    const site = await lockSite(transaction, repeat.siteId);
    const plan: Partial<Pick<RepeatEntity, PlanField>> = pick(
      { ...repeat, tasks: listPlannableTasks(site, repeat.tasks) },
      fields,
    );
    const { workerIds, tasks, ...sharedEdit } = plan;
    const getWorkerIds = await createWorkerResolver(transaction, repeat);
    for (const job of jobs) {
      const currentTasks = await readPlannedTasks(transaction, job.id);
      const edit: UpdateJob = {
        ...sharedEdit,
        ...(workerIds && { workerIds: getWorkerIds(job.date) }),
        // A job that was moved to another site has none of the repeat's areas.
        ...(tasks &&
          job.siteId === repeat.siteId &&
          diffPlannedTasks(currentTasks, assignTaskIds(tasks, currentTasks))),
      };
      await this.jobPlanner.editJob(transaction, actor, job, edit);
    }
  }
}
