import { Injectable } from '@nestjs/common';
import type {
  CustomerTotal,
  JobSummary,
  MinutesQuery,
  MinutesReport,
  MinutesTotal,
  TimeFlag,
} from '@spruceline/contract';
import { partition } from 'es-toolkit';
import type { UserActor } from '../../db/Actor';
import { Database } from '../../db/Database';
import { getSelectionValues, JOB_SELECTION } from './jobSelection';

const LINES_PER_QUERY = 100;

const SELECT_CUSTOMER_TOTALS = `
  SELECT id, name, number, order_reference, minutes, job_count, not_invoiced_count, check_times_count
  FROM (
    SELECT customer_id AS id, sum(minutes) AS minutes, count(*) AS job_count,
           count(*) FILTER (WHERE NOT invoiced) AS not_invoiced_count,
           count(*) FILTER (WHERE time_flags <> '{}' AND time_note IS NULL) AS check_times_count
    FROM jobs WHERE ${JOB_SELECTION} GROUP BY customer_id
  ) totals JOIN customers USING (id)`;

// One row for each worker, and one with a null name for each customer.
const SELECT_WORKER_MINUTES = `
  SELECT coalesce(user_id, jobs.customer_id) AS id, (SELECT name FROM users WHERE id = user_id),
         sum(minutes) AS minutes, count(*) AS job_count
  FROM jobs JOIN job_workers ON job_id = jobs.id
  WHERE ${JOB_SELECTION} AND ($5 IS NULL OR user_id = $5)
    AND job_workers.company_id = $1 AND job_workers.date BETWEEN $2 AND $3
  GROUP BY GROUPING SETS (user_id, jobs.customer_id)`;

const SELECT_JOB_LINES = `
  SELECT id, customer_id, customer_name, site_name, site_address, date, started_at, finished_at, minutes,
         done_count, task_count, signature_id, invoiced, time_flags, time_note,
         to_json(ARRAY(
           SELECT users.name FROM job_workers JOIN users ON users.id = user_id WHERE job_id = jobs.id ORDER BY 1
         )) AS worker_names
  FROM jobs
  WHERE ${JOB_SELECTION} AND ($8::uuid IS NULL OR (date, started_at, id) > ($2, $7, $8))
  ORDER BY date, started_at, id LIMIT ${LINES_PER_QUERY}`;

export interface JobLine extends Pick<
  JobSummary,
  | 'id'
  | 'customerId'
  | 'customerName'
  | 'siteName'
  | 'siteAddress'
  | 'date'
  | 'doneCount'
  | 'taskCount'
  | 'signatureId'
> {
  startedAt: string;
  finishedAt: string;
  minutes: number;
  invoiced: boolean;
  timeFlags: TimeFlag[];
  timeNote: string | null;
  workerNames: string[];
}

@Injectable()
export class MinutesService {
  constructor(private readonly database: Database) {}

  getReport(actor: UserActor, query: MinutesQuery): Promise<MinutesReport> {
    const values = getSelectionValues(actor, query);
    const compareNames = (left: MinutesTotal, right: MinutesTotal): number =>
      left.name.localeCompare(right.name, actor.language);
    return this.database.readAs(actor, async transaction => {
      const customers = await transaction.query<
        Omit<CustomerTotal, 'workerMinutes'>
      >(SELECT_CUSTOMER_TOTALS, values);
      const credits = await transaction.query<MinutesTotal>(
        SELECT_WORKER_MINUTES,
        values,
      );
      const [workers, customerCredits] = partition(
        credits,
        row => row.name !== null,
      );
      const minutesById = new Map(
        customerCredits.map(row => [row.id, row.minutes]),
      );
      return {
        workers: workers.sort(compareNames),
        customers: customers.sort(compareNames).map(customer => ({
          ...customer,
          workerMinutes: minutesById.get(customer.id) ?? 0,
        })),
      };
    });
  }

  /** Oldest first. Each batch has a transaction of its own, so a slow reader holds no connection. */
  async *streamJobLines(
    actor: UserActor,
    query: MinutesQuery,
  ): AsyncGenerator<JobLine> {
    let lines: JobLine[] = [];
    do {
      const lastLine = lines.at(-1);
      lines = await this.database.readAs(actor, transaction =>
        transaction.query<JobLine>(SELECT_JOB_LINES, [
          ...getSelectionValues(actor, {
            ...query,
            from: lastLine?.date ?? query.from,
          }),
          lastLine?.startedAt,
          lastLine?.id,
        ]),
      );
      yield* lines;
    } while (lines.length === LINES_PER_QUERY);
  }
}
