import { Injectable } from '@nestjs/common';
import {
  type CreateJob,
  decideJobEdit,
  mergePlannedTasks,
  type PlannedTask,
  type UpdateJob,
} from '@spruceline/contract';
import { difference, isEqual, partition, pickBy } from 'es-toolkit';
import { Any, Not } from 'typeorm';
import type { Actor } from '../../../db/Actor';
import type { Transaction } from '../../../db/Transaction';
import { createValidationError } from '../../../http/validation';
import {
  IrregularityEntity,
  type JobEntity,
  JobWorkerEntity,
  TaskEntryEntity,
} from '../entities';
import { createEventOrigin, createJobChangedEvent } from '../jobEvents';
import { requireAccepted } from '../jobGuards';
import { JobWriter } from '../JobWriter';
import {
  deleteWorkers,
  insertTasks,
  insertWorkers,
  readPlannedTasks,
  toTaskRows,
  updateTasks,
} from './planRows';
import {
  lockSite,
  type PlanningSite,
  requireActiveSite,
  validateTasks,
  validateWorkers,
} from './planValidation';

interface JobPlan extends Omit<CreateJob, 'siteId'> {
  id: string;
  repeatId?: string;
  occurrenceDate?: string;
}

const INSERT_JOBS = `
  INSERT INTO jobs (id, company_id, customer_id, customer_name, site_id, site_name, site_address,
    date, start_time, note, task_count, repeat_id, occurrence_date)
  SELECT id, $2, $3, $4, $5, $6, $7, date, "startTime", coalesce(note, ''), "taskCount", "repeatId", "occurrenceDate"
  FROM json_to_recordset($1) AS plan (
    id uuid, date date, "startTime" text, note text, "taskCount" integer, "repeatId" uuid, "occurrenceDate" date
  )
  ON CONFLICT DO NOTHING RETURNING *`;

/** Writes the plan of a job: its site, date, workers and tasks. */
@Injectable()
export class JobPlanner {
  constructor(private readonly jobWriter: JobWriter) {}

  /** Skips a plan whose id or occurrence already exists. */
  async insertJobs(
    transaction: Transaction,
    actor: Actor,
    site: PlanningSite,
    plans: readonly JobPlan[],
  ): Promise<void> {
    const jobRows = plans.map(({ tasks, ...plan }) => ({
      ...plan,
      taskCount: tasks.length,
    }));
    const jobs = await transaction.query<JobEntity>(INSERT_JOBS, [
      JSON.stringify(jobRows),
      site.companyId,
      site.customerId,
      site.customerName,
      site.siteId,
      site.siteName,
      site.siteAddress,
    ]);
    const newPlans = plans.filter(({ id }) => jobs.some(job => job.id === id));
    await insertWorkers(
      transaction,
      newPlans.flatMap(({ id, workerIds }) =>
        workerIds.map(userId => ({ jobId: id, userId })),
      ),
    );
    await insertTasks(
      transaction,
      newPlans.flatMap(({ id, tasks }) => toTaskRows(site, id, tasks)),
    );
    const origin = createEventOrigin(actor);
    await this.jobWriter.recordEvents(transaction, jobs, job =>
      createJobChangedEvent(job, 'planned', origin),
    );
  }

  /** `job` must be locked. An edit that changes nothing records no event. */
  async editJob(
    transaction: Transaction,
    actor: Actor,
    job: JobEntity,
    edit: UpdateJob,
  ): Promise<void> {
    const tasks = await readPlannedTasks(transaction, job.id);
    const fields = requireAccepted(decideJobEdit(job, tasks, edit)) ?? {};
    const patch = {
      ...pickBy(fields, (value, field) => value !== job[field]),
      ...(await this.editTasks(transaction, job, tasks, edit)),
    };
    const changesWorkers =
      edit.workerIds !== undefined &&
      (await this.editWorkers(transaction, job, edit.workerIds));
    const { siteId = job.siteId, date = job.date } = patch;
    if (siteId !== job.siteId || date !== job.date) {
      const { manager } = transaction;
      await manager.update(
        JobWorkerEntity,
        { jobId: job.id },
        { siteId, date },
      );
      await manager.update(IrregularityEntity, { jobId: job.id }, { siteId });
    }
    const { invoiced, timeNote, ...planPatch } = patch;
    const changesPlan = changesWorkers || Object.keys(planPatch).length > 0;
    if (changesPlan || Object.keys(patch).length > 0) {
      const change = changesPlan ? 'edited' : 'internal';
      await this.jobWriter.changeJobs(transaction, actor, [job], change, patch);
    }
  }

  /** Takes `workerId` off the locked `jobs`, and puts `successorId` on them. */
  async replaceWorker(
    transaction: Transaction,
    actor: Actor,
    jobs: JobEntity[],
    workerId: string,
    successorId: string | null,
  ): Promise<void> {
    const jobIds = jobs.map(job => job.id);
    await deleteWorkers(transaction, jobIds, [workerId]);
    if (successorId !== null) {
      const rows = jobIds.map(jobId => ({ jobId, userId: successorId }));
      await insertWorkers(transaction, rows);
    }
    for (const job of jobs) {
      this.jobWriter.recordRemoval(transaction, job, workerId);
    }
    await this.jobWriter.changeJobs(transaction, actor, jobs, 'edited');
  }

  /** Resolves to the fields of the job that follow from its tasks and site. */
  private async editTasks(
    transaction: Transaction,
    job: JobEntity,
    currentTasks: PlannedTask[],
    edit: UpdateJob,
  ): Promise<Partial<JobEntity>> {
    const { siteId = job.siteId } = edit;
    const tasks = mergePlannedTasks(currentTasks, edit);
    if (siteId === job.siteId && isEqual(tasks, currentTasks)) {
      return {};
    }
    const site = await lockSite(transaction, siteId);
    if (site.customerId !== job.customerId) {
      const detail = "Must be a site of the job's customer";
      throw createValidationError([
        { field: 'siteId', code: 'invalid', detail },
      ]);
    }
    if (siteId !== job.siteId) {
      requireActiveSite(site);
    }
    validateTasks(site, tasks);
    const currentIds = new Set(currentTasks.map(task => task.id));
    const [keptRows, newRows] = partition(
      toTaskRows(site, job.id, tasks),
      row => currentIds.has(row.id),
    );
    await transaction.manager.delete(TaskEntryEntity, {
      jobId: job.id,
      id: Not(Any(keptRows.map(row => row.id))),
    });
    await updateTasks(transaction, keptRows);
    await insertTasks(transaction, newRows);
    const { siteName, siteAddress } = site;
    return { taskCount: tasks.length, siteName, siteAddress };
  }

  /** Resolves to whether the workers changed. */
  private async editWorkers(
    transaction: Transaction,
    job: JobEntity,
    workerIds: string[],
  ): Promise<boolean> {
    const jobId = job.id;
    const rows = await transaction.manager.findBy(JobWorkerEntity, { jobId });
    const currentIds = rows.map(row => row.userId);
    const addedIds = difference(workerIds, currentIds);
    const removedIds = difference(currentIds, workerIds);
    await validateWorkers(transaction, job.companyId, addedIds);
    await insertWorkers(
      transaction,
      addedIds.map(userId => ({ jobId, userId })),
    );
    await deleteWorkers(transaction, [jobId], removedIds);
    for (const workerId of removedIds) {
      this.jobWriter.recordRemoval(transaction, job, workerId);
    }
    return addedIds.length + removedIds.length > 0;
  }
}
