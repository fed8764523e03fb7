import type { TaskChange, TaskEntry } from '@spruceline/contract';
import type { UserActor } from '../../../db/Actor';
import type { Transaction } from '../../../db/Transaction';
import type { SitePosition } from '../../addresses/siteLocation';
import type { JobEntity } from '../entities';
import type { AreaProgress } from '../jobEvents';

// Ticks are the hot path: one round trip reads and one writes. An array
// parameter is wrapped in a subquery to hide its length from the planner, which
// would otherwise plan each call anew.

export type JobProgress = Pick<
  JobEntity,
  | 'id'
  | 'companyId'
  | 'customerId'
  | 'siteId'
  | 'siteName'
  | 'date'
  | 'status'
  | 'revision'
  | 'taskCount'
  | 'doneCount'
  | 'startedAt'
  | 'startReceivedAt'
  | 'lastEntryAt'
  | 'finishedAt'
  | 'finishedBy'
  | 'timeFlags'
>;

interface LockedJob extends JobProgress {
  site: SitePosition;
}

interface TaskDetails {
  tasks: TaskEntry[];
  progressByArea: Record<string, AreaProgress>;
  appliedWriteIds: string[];
}

/** A job with only the tasks, areas and write ids that a request names. */
export type TaskState = LockedJob & TaskDetails;

export interface TaskUpdate extends TaskEntry {
  /** Of a new tick's fix. Omitted where the stored tick stays. */
  accuracy?: number | null;
}

function formatInstant(column: string): string {
  return `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const LOCK_JOB = `
  SELECT id, company_id, customer_id, site_id, site_name, date, status, revision, task_count, done_count,
    started_at, start_received_at, last_entry_at, finished_at, finished_by, time_flags,
    (SELECT json_build_object('lat', lat, 'lng', lng, 'address', address) FROM sites WHERE id = site_id) AS site,
    set_config('actor.job_ids', id::text, true)
  FROM jobs WHERE id = $1 FOR NO KEY UPDATE`;

// A statement of its own, so that its snapshot includes the previous lock holder's changes.
const SELECT_TASKS = `
  WITH task AS (
    SELECT id, job_id AS "jobId", area_id AS "areaId", area_name AS "areaName", area_type AS "areaType", label,
      done, ${formatInstant('done_at')} AS "doneAt", done_by AS "doneBy", done_by_name AS "doneByName",
      ${formatInstant('received_at')} AS "receivedAt", lat, lng, address, site_proximity AS "siteProximity",
      not_done_reason AS "notDoneReason", after_sign_off AS "afterSignOff", ${formatInstant('undone_at')} AS "undoneAt"
    FROM task_entries WHERE id = ANY((SELECT $2::uuid[])::uuid[])
  )
  SELECT actor_is_assigned($1) AS is_assigned,
    (SELECT coalesce(json_agg(task), '[]') FROM task WHERE "jobId" = $1) AS tasks,
    (SELECT coalesce(json_object_agg(area_id, area), '{}') FROM (
      SELECT area_id, count(*) AS "areaTaskCount", count(*) FILTER (WHERE done <> after_sign_off) AS "areaDoneCount"
      FROM task_entries WHERE job_id = $1 AND area_id = ANY(ARRAY(SELECT "areaId" FROM task)) GROUP BY area_id
    ) area) AS progress_by_area,
    (SELECT coalesce(json_agg(write_id), '[]') FROM unnest((SELECT $3::text[])) write_id
     WHERE (SELECT true FROM applied_writes WHERE user_id = $4 AND key = write_id)) AS applied_write_ids`;

const SAVE_TASK_STATE = `
  WITH writes AS (
    INSERT INTO applied_writes (company_id, user_id, key) SELECT $1, $2, unnest((SELECT $3::text[]))
    ON CONFLICT DO NOTHING
  ), tasks AS (
    UPDATE task_entries SET (done, done_at, done_by, done_by_name, received_at, lat, lng, accuracy, address,
      site_proximity, not_done_reason, after_sign_off, undone_at) = (
      SELECT done, "doneAt", "doneBy", "doneByName", "receivedAt", lat, lng,
        CASE "receivedAt" WHEN received_at THEN task_entries.accuracy ELSE accuracy END, address,
        "siteProximity", "notDoneReason", "afterSignOff", "undoneAt"
      FROM jsonb_to_record($5::jsonb -> (array_position($4, id) - 1)) AS task (
        done boolean, "doneAt" timestamptz, "doneBy" uuid, "doneByName" text, "receivedAt" timestamptz,
        lat float8, lng float8, accuracy float8, address text, "siteProximity" text, "notDoneReason" text,
        "afterSignOff" boolean, "undoneAt" timestamptz
      )
    ) WHERE id = ANY((SELECT $4::uuid[])::uuid[])
  )
  UPDATE jobs SET revision = $7, done_count = $8, last_entry_at = $9 WHERE id = $6`;

/** Resolves to null unless `actor` is assigned to the job. */
export async function lockTaskState(
  transaction: Transaction,
  actor: UserActor,
  jobId: string,
  changes: readonly TaskChange[],
): Promise<TaskState | null> {
  const [[job], [details]] = await Promise.all([
    transaction.queryPrepared<LockedJob>(LOCK_JOB, [jobId]),
    transaction.queryPrepared<TaskDetails & { isAssigned: boolean }>(
      SELECT_TASKS,
      [
        jobId,
        changes.map(change => change.id),
        changes.map(change => change.writeId),
        actor.userId,
      ],
    ),
  ]);
  return job && details?.isAssigned ? { ...job, ...details } : null;
}

export async function saveTaskState(
  transaction: Transaction,
  actor: UserActor,
  job: JobProgress,
  updates: readonly TaskUpdate[],
  writeIds: readonly string[],
): Promise<void> {
  await transaction.queryPrepared(SAVE_TASK_STATE, [
    actor.companyId,
    actor.userId,
    writeIds,
    updates.map(update => update.id),
    JSON.stringify(updates),
    job.id,
    job.revision,
    job.doneCount,
    job.lastEntryAt,
  ]);
}
