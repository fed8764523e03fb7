import {
  type Job,
  type JobSummary,
  type TaskEntry,
  taskEntrySchema,
} from '@spruceline/contract';
import { groupBy, keyBy, snakeCase, uniq } from 'es-toolkit';
import type { UserActor } from '../../db/Actor';
import type { Transaction } from '../../db/Transaction';
import { requireFound } from '../../http/ProblemError';
import type { ContactEntity } from '../customers/entities';
import type {
  IrregularityEntity,
  JobEntity,
  JobWorkerEntity,
  SignatureEntity,
} from './entities';
import { toIrregularity, toJobSummary, toSignature } from './jobRecords';
import { readAccessNotes } from './readAccessNotes';
import {
  redactIrregularity,
  redactJobSummary,
  redactTask,
  type Viewer,
} from './redaction';

const TASK_COLUMNS = Object.keys(taskEntrySchema.shape).map(snakeCase).join();

/** Keeps the order of `jobIds`, and omits the jobs that the policies hide. */
export function readJobRows(
  transaction: Transaction,
  jobIds: readonly string[],
): Promise<JobEntity[]> {
  return transaction.query(
    'SELECT * FROM jobs WHERE id = ANY($1) ORDER BY array_position($1, id)',
    [jobIds],
  );
}

export async function loadJobSummaries(
  transaction: Transaction,
  jobs: readonly JobEntity[],
  viewer: Viewer,
): Promise<JobSummary[]> {
  const workers = await transaction.query<JobWorkerEntity>(
    'SELECT job_id, user_id, name FROM job_workers WHERE job_id = ANY($1) ORDER BY name, user_id',
    [jobs.map(job => job.id)],
  );
  const workersByJob = groupBy(workers, worker => worker.jobId);
  return jobs.map(job =>
    redactJobSummary(toJobSummary(job, workersByJob[job.id] ?? []), viewer),
  );
}

function readTasks(
  transaction: Transaction,
  jobIds: string[],
): Promise<TaskEntry[]> {
  // With this setting, the policy checks a cleaner's assignment for each job, not each task.
  transaction.pipelineQuery(
    transaction.query(`SELECT set_config('actor.job_ids', $1, true)`, [
      jobIds.join(),
    ]),
  );
  return transaction.query(
    `SELECT ${TASK_COLUMNS} FROM task_entries WHERE job_id = ANY($1) ORDER BY sort_order`,
    [jobIds],
  );
}

/** Resolves to `jobs` with their entries, without `accessNotes` and `contact`. */
export async function loadJobReports(
  transaction: Transaction,
  jobs: readonly JobEntity[],
  viewer: Viewer,
): Promise<Job[]> {
  const jobIds = jobs.map(job => job.id);
  const [summaries, irregularities, signatures, tasks] = await Promise.all([
    loadJobSummaries(transaction, jobs, viewer),
    transaction.query<IrregularityEntity>(
      'SELECT * FROM irregularities WHERE job_id = ANY($1) ORDER BY at, id',
      [jobIds],
    ),
    transaction.query<SignatureEntity>(
      'SELECT * FROM signatures WHERE id = ANY($1)',
      [jobs.flatMap(job => job.signatureId ?? [])],
    ),
    readTasks(transaction, jobIds),
  ]);
  const tasksByJob = groupBy(tasks, row => row.jobId);
  const irregularitiesByJob = groupBy(irregularities, row => row.jobId);
  const signatureByJob = keyBy(signatures.map(toSignature), row => row.jobId);
  return summaries.map(job => ({
    ...job,
    tasks: (tasksByJob[job.id] ?? []).map(task => redactTask(task, viewer)),
    irregularities: (irregularitiesByJob[job.id] ?? []).map(row =>
      redactIrregularity(toIrregularity(row, job), viewer),
    ),
    signature: signatureByJob[job.id] ?? null,
  }));
}

/** Resolves to `jobs` as `GET /jobs/:id` returns them to `actor`. */
export async function loadJobs(
  transaction: Transaction,
  jobs: readonly JobEntity[],
  actor: UserActor,
): Promise<Job[]> {
  const reports = await loadJobReports(transaction, jobs, actor);
  if (actor.role === 'customer') {
    return reports;
  }
  const accessNotesBySite = await readAccessNotes(
    transaction,
    actor,
    uniq(jobs.map(job => job.siteId)),
  );
  const contacts = await transaction.query<ContactEntity>(
    'SELECT customer_id, name, phone FROM contacts WHERE customer_id = ANY($1) AND is_main',
    [uniq(jobs.map(job => job.customerId))],
  );
  const contactByCustomer = new Map(
    contacts.map(({ customerId, name, phone }) => [
      customerId,
      { name, phone },
    ]),
  );
  return reports.map(job => ({
    ...job,
    accessNotes: accessNotesBySite.get(job.siteId),
    contact: contactByCustomer.get(job.customerId),
  }));
}

export async function readJob(
  transaction: Transaction,
  jobId: string,
  actor: UserActor,
): Promise<Job> {
  const rows = await readJobRows(transaction, [jobId]);
  const [job] = await loadJobs(transaction, rows, actor);
  return requireFound(job);
}
