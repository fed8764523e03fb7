import {
  getCompanyDate,
  getEarliestOpenDate,
  type Job,
  type JobSummary,
} from '@spruceline/contract';
import { groupBy, keyBy, uniq } from 'es-toolkit';
import type { UserActor } from '../../db/Actor';
import type { Transaction } from '../../db/Transaction';
import { requireFound } from '../../http/ProblemError';
import { getZoneOffsets } from '../accounts/zoneOffsets';
import type {
  IrregularityEntity,
  JobEntity,
  JobWorkerEntity,
  SignatureEntity,
  TaskEntryEntity,
} from './entities';
import {
  toIrregularity,
  toJobSummary,
  toSignature,
  toTaskEntry,
} from './jobRecords';
import {
  redactIrregularity,
  redactJobSummary,
  redactTask,
  type Viewer,
} from './redaction';

const SELECT_SITE_DETAILS = `
  SELECT id,
    (SELECT json_build_object('name', name, 'phone', phone) FROM contacts
     WHERE customer_id = sites.customer_id AND is_main) AS contact,
    CASE WHEN $2 = 'admin'
      OR EXISTS (SELECT FROM jobs WHERE customer_id = sites.customer_id AND site_id = sites.id AND status = 'in_progress')
      OR EXISTS (
        SELECT FROM jobs WHERE site_id = sites.id AND date >= $3
          AND (status = 'scheduled' OR (status = 'completed' AND date = $4))
      )
    THEN access_notes END AS access_notes
  FROM sites WHERE id = ANY($1)`;

interface SiteDetails {
  id: string;
  contact: NonNullable<Job['contact']> | null;
  accessNotes: string | null;
}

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

/** Resolves to `jobs` with their entries, without `accessNotes` and `contact`. */
export async function loadJobReports(
  transaction: Transaction,
  jobs: readonly JobEntity[],
  viewer: Viewer,
): Promise<Job[]> {
  const jobIds = jobs.map(job => job.id);
  const summaries = await loadJobSummaries(transaction, jobs, viewer);
  const tasks = await transaction.query<TaskEntryEntity>(
    'SELECT * FROM task_entries WHERE job_id = ANY($1) ORDER BY sort_order',
    [jobIds],
  );
  const irregularities = await transaction.query<IrregularityEntity>(
    'SELECT * FROM irregularities WHERE job_id = ANY($1) ORDER BY at, id',
    [jobIds],
  );
  const signatures = await transaction.query<SignatureEntity>(
    'SELECT * FROM signatures WHERE id = ANY($1)',
    [jobs.flatMap(job => job.signatureId ?? [])],
  );
  const tasksByJob = groupBy(tasks, row => row.jobId);
  const irregularitiesByJob = groupBy(irregularities, row => row.jobId);
  const signatureByJob = keyBy(signatures.map(toSignature), row => row.jobId);
  return summaries.map(job => ({
    ...job,
    tasks: (tasksByJob[job.id] ?? []).map(row =>
      redactTask(toTaskEntry(row), viewer),
    ),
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
  const zoneOffsets = getZoneOffsets(actor.timeZone);
  const sites = await transaction.query<SiteDetails>(SELECT_SITE_DETAILS, [
    uniq(jobs.map(job => job.siteId)),
    actor.role,
    getEarliestOpenDate(Date.now(), zoneOffsets),
    getCompanyDate(Date.now(), zoneOffsets),
  ]);
  const sitesById = keyBy(sites, site => site.id);
  return reports.map(job => ({
    ...job,
    accessNotes: sitesById[job.siteId]?.accessNotes ?? undefined,
    contact: sitesById[job.siteId]?.contact ?? undefined,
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
