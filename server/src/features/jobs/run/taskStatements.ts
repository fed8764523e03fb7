import type { TaskChange, TaskEntry } from '@spruceline/contract';
import type { UserActor } from '../../../db/Actor';
import type { Transaction } from '../../../db/Transaction';
import { requireFound } from '../../../http/ProblemError';
import type { SitePosition } from '../../addresses/siteLocation';
import type { JobEntity } from '../entities';
import type { AreaProgress } from '../jobEvents';
import { createUnassignedError } from '../jobGuards';

// Ticks are the hot path: one prepared statement reads and one writes. An array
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

/** A job with only the tasks, areas and write ids that a request names. */
export interface TaskState extends JobProgress {
  site: SitePosition;
  tasks: TaskEntry[];
  progressByArea: Record<string, AreaProgress>;
  appliedWriteIds: string[];
}

export interface TaskUpdate extends TaskEntry {
  /** Of a new tick's fix. Omitted where the stored tick stays. */
  accuracy?: number | null;
}

function formatInstant(column: string): string {
  return `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const LOCK_TASK_STATE = `
  WITH job AS (
    SELECT id, company_id, customer_id, site_id, site_name, date, status, revision, task_count, done_count,
      started_at, start_received_at, last_entry_at, finished_at, finished_by, time_flags,
      set_config('actor.job_id', id::text, true)
    FROM jobs WHERE id = $1 FOR NO KEY UPDATE
  ), task AS (
    SELECT id, job_id AS "jobId", area_id AS "areaId", area_name AS "areaName", area_type AS "areaType", label,
      done, ${formatInstant('done_at')} AS "doneAt", done_by AS "doneBy", done_by_name AS "doneByName",
      ${formatInstant('received_at')} AS "receivedAt", lat, lng, address, site_proximity AS "siteProximity",
      not_done_reason AS "notDoneReason", after_sign_off AS "afterSignOff", ${formatInstant('undone_at')} AS "undoneAt"
    FROM task_entries WHERE id = ANY((SELECT $2::uuid[])::uuid[])
  )
  SELECT job.*,
    revision IS DISTINCT FROM (SELECT revision FROM jobs WHERE id = $1) AS is_stale,
    actor_is_assigned(id) AS is_assigned,
    (SELECT json_build_object('lat', lat, 'lng', lng, 'address', address) FROM sites WHERE id = site_id) AS site,
    (SELECT coalesce(json_agg(task), '[]') FROM task WHERE "jobId" = $1) AS tasks,
    (SELECT coalesce(json_object_agg(area_id, area), '{}') FROM (
      SELECT area_id, count(*) AS "areaTaskCount", count(*) FILTER (WHERE done <> after_sign_off) AS "areaDoneCount"
      FROM task_entries WHERE job_id = $1 AND area_id = ANY(ARRAY(SELECT "areaId" FROM task)) GROUP BY area_id
    ) area) AS progress_by_area,
    (SELECT coalesce(json_agg(key), '[]') FROM applied_writes
     WHERE user_id = $4 AND key = ANY((SELECT $3::text[])::text[])) AS applied_write_ids
  FROM job`;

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
      FROM jsonb_to_record($5::jsonb -> id::text) AS task (
        done boolean, "doneAt" timestamptz, "doneBy" uuid, "doneByName" text, "receivedAt" timestamptz,
        lat float8, lng float8, accuracy float8, address text, "siteProximity" text, "notDoneReason" text,
        "afterSignOff" boolean, "undoneAt" timestamptz
      )
    ) WHERE id = ANY((SELECT $4::uuid[])::uuid[])
  )
  UPDATE jobs SET revision = $7, done_count = $8, last_entry_at = $9 WHERE id = $6`;

export async function lockTaskState(
  transaction: Transaction,
  actor: UserActor,
  jobId: string,
  changes: readonly TaskChange[],
): Promise<TaskState> {
  const [row] = await transaction.queryPrepared<
    TaskState & { isStale: boolean; isAssigned: boolean }
  >(LOCK_TASK_STATE, [
    jobId,
    changes.map(change => change.id),
    changes.map(change => change.writeId),
    actor.userId,
  ]);
  const state = requireFound(row);
  if (state.isStale) {
    // The statement waited for the lock, and its snapshot misses the previous
    // holder's changes. The second read holds the lock from the start.
    return lockTaskState(transaction, actor, jobId, changes);
  }
  if (!state.isAssigned) {
    throw createUnassignedError(actor);
  }
  return state;
}

export async function saveTaskState(
  transaction: Transaction,
  actor: UserActor,
  job: JobProgress,
  updatesById: Record<string, TaskUpdate>,
  writeIds: readonly string[],
): Promise<void> {
  await transaction.queryPrepared(SAVE_TASK_STATE, [
    actor.companyId,
    actor.userId,
    writeIds,
    Object.keys(updatesById),
    JSON.stringify(updatesById),
    job.id,
    job.revision,
    job.doneCount,
    job.lastEntryAt,
  ]);
}
