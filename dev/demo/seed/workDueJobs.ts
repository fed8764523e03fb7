import { addDays, HOUR_MS } from '@spruceline/contract';
import { groupBy } from 'es-toolkit';
import type {
  JobEntity,
  JobWorkerEntity,
  TaskEntryEntity,
} from '../../../server/src/features/jobs/entities';
import { INCIDENTS } from '../content/incidents';
import { SITES } from '../content/sites';
import { JobRecorder } from './JobRecorder';
import { createJobScript } from './jobScripts';
import { playScript } from './playScript';
import { type PlayedJob, savePlayedJobs } from './savePlayedJobs';
import type { SeedContext } from './SeedContext';

/** A running job with a newer entry may be the developer's, and is left alone. */
const ABANDONED_AFTER_MS = 3 * HOUR_MS;

// A job dated before the latest started one was seen by an earlier run, so a
// missed job stays missed.
const SELECT_DUE_JOBS = `
  SELECT * FROM jobs WHERE company_id = $1 AND date <= $2 AND CASE status
    WHEN 'in_progress' THEN date < $2 AND last_entry_at < $3
    WHEN 'scheduled' THEN date >= (
      SELECT coalesce(max(date), '-infinity') FROM jobs WHERE company_id = $1 AND started_at IS NOT NULL
    )
  END ORDER BY date DESC`;

const UPDATE_LAST_SEEN = `
  UPDATE users SET last_seen_at = greatest(last_seen_at, (
    SELECT max(j.last_entry_at) FROM jobs j JOIN job_workers w ON w.job_id = j.id
    WHERE w.user_id = users.id AND j.last_entry_at <= $2
  )) WHERE company_id = $1 AND role = 'cleaner'`;

export async function workDueJobs(
  context: SeedContext,
  { withIncidents }: { withIncidents: boolean },
): Promise<void> {
  const { transaction, companyId, now, today } = context;
  const jobs = await transaction.query<JobEntity>(SELECT_DUE_JOBS, [
    companyId,
    today,
    new Date(now - ABANDONED_AFTER_MS),
  ]);

  async function readRowsByJob<Row extends { jobId: string }>(
    table: string,
    order: string,
  ): Promise<Record<string, Row[]>> {
    const rows = await transaction.query<Row>(
      `SELECT * FROM ${table} WHERE job_id = ANY($1) ORDER BY ${order}`,
      [jobs.map(job => job.id)],
    );
    return groupBy(rows, row => row.jobId);
  }
  const tasksByJob = await readRowsByJob<TaskEntryEntity>(
    'task_entries',
    'sort_order',
  );
  const workersByJob = await readRowsByJob<JobWorkerEntity>(
    'job_workers',
    'name',
  );
  // The office invoices a month on the fifth day of the next.
  const firstUninvoicedMonth = addDays(today, -4).slice(0, 7);

  const playedJobs = SITES.flatMap(site => {
    const siteJobs = jobs.filter(
      job => job.siteName === site.name && job.id in workersByJob,
    );
    const earlierJobs = siteJobs.filter(job => job.date < addDays(today, -1));
    return siteJobs.map((job): PlayedJob => {
      const incident =
        withIncidents && INCIDENTS[site.name]?.[earlierJobs.indexOf(job)];
      const script = { ...createJobScript(context, job, site), ...incident };
      const recorder = new JobRecorder(
        job,
        tasksByJob[job.id] ?? [],
        workersByJob[job.id] ?? [],
      );
      playScript(context, recorder, script, site);
      job.invoiced =
        job.status === 'completed' && job.date < firstUninvoicedMonth;
      return { recorder, script };
    });
  });
  await savePlayedJobs(
    context,
    playedJobs.filter(({ recorder }) => recorder.events.length > 0),
  );
  await transaction.query(UPDATE_LAST_SEEN, [companyId, new Date(now)]);
}
