import type { PlannedTask } from '@spruceline/contract';
import { groupBy, sortBy } from 'es-toolkit';
import type { Transaction } from '../../../db/Transaction';
import type { PlanningSite } from './planValidation';

interface TaskRow extends PlannedTask {
  jobId: string;
  sortOrder: number;
}

const TASK_ROWS = `json_to_recordset($1) AS task (id uuid, "jobId" uuid, "areaId" uuid, label text, "sortOrder" integer)`;

/** Numbers `tasks` in the site's walking order, keeping an area's tasks adjacent. */
export function toTaskRows(
  site: PlanningSite,
  jobId: string,
  tasks: readonly PlannedTask[],
): TaskRow[] {
  const tasksByArea = Object.entries(groupBy(tasks, task => task.areaId));
  return sortBy(tasksByArea, [([id]) => site.areasById.get(id)?.sortOrder])
    .flatMap(([, areaTasks]) => areaTasks)
    .map((task, sortOrder) => ({ ...task, jobId, sortOrder }));
}

export function readPlannedTasks(
  transaction: Transaction,
  jobId: string,
): Promise<PlannedTask[]> {
  return transaction.query(
    'SELECT id, area_id, label FROM task_entries WHERE job_id = $1 ORDER BY sort_order',
    [jobId],
  );
}

export async function insertTasks(
  transaction: Transaction,
  rows: readonly TaskRow[],
): Promise<void> {
  await transaction.query(
    `INSERT INTO task_entries (id, company_id, customer_id, job_id, area_id, area_name, area_type, label, sort_order)
     SELECT task.id, company_id, customer_id, "jobId", areas.id, name, type, label, "sortOrder"
     FROM ${TASK_ROWS} JOIN areas ON areas.id = "areaId"`,
    [JSON.stringify(rows)],
  );
}

/** A task keeps its copy of the area's name unless it moves to another area. */
export async function updateTasks(
  transaction: Transaction,
  rows: readonly TaskRow[],
): Promise<void> {
  await transaction.query(
    `UPDATE task_entries SET label = task.label, sort_order = "sortOrder", area_id = areas.id,
       area_name = CASE area_id WHEN areas.id THEN area_name ELSE areas.name END,
       area_type = CASE area_id WHEN areas.id THEN area_type ELSE areas.type END
     FROM ${TASK_ROWS} JOIN areas ON areas.id = "areaId" WHERE task_entries.id = task.id`,
    [JSON.stringify(rows)],
  );
}

export async function insertWorkers(
  transaction: Transaction,
  rows: readonly { jobId: string; userId: string }[],
): Promise<void> {
  await transaction.query(
    `INSERT INTO job_workers (company_id, customer_id, job_id, site_id, date, user_id, name)
     SELECT jobs.company_id, jobs.customer_id, jobs.id, site_id, date, users.id, users.name
     FROM unnest($1::uuid[], $2::uuid[]) AS worker (job_id, user_id)
     JOIN jobs ON jobs.id = job_id JOIN users ON users.id = user_id
     ON CONFLICT DO NOTHING`,
    [rows.map(row => row.jobId), rows.map(row => row.userId)],
  );
}

export async function deleteWorkers(
  transaction: Transaction,
  jobIds: readonly string[],
  userIds: readonly string[],
): Promise<void> {
  await transaction.query(
    `WITH removed AS (DELETE FROM job_workers WHERE job_id = ANY($1) AND user_id = ANY($2) RETURNING *)
     INSERT INTO former_job_workers (company_id, customer_id, job_id, user_id)
     SELECT company_id, customer_id, job_id, user_id FROM removed ON CONFLICT DO NOTHING`,
    [jobIds, userIds],
  );
}
