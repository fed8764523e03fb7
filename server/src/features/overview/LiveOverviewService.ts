import { Injectable } from '@nestjs/common';
import {
  addDays,
  type DayTotals,
  type LiveOverview,
} from '@spruceline/contract';
import { partition } from 'es-toolkit';
import type { UserActor } from '../../db/Actor';
import { Database } from '../../db/Database';
import { requireFound } from '../../http/ProblemError';
import { getCompanyDates } from '../accounts/companyDates';
import type { JobEntity } from '../jobs/entities';
import { loadJobReports, loadJobSummaries } from '../jobs/jobReads';

const CHART_DAY_COUNT = 28;
const LISTED_JOB_COUNT = 5;
const MISSED_VISIT_DAY_COUNT = 2;

// $1 is the customer's id and $2 an optional site id in each statement.
const IS_IN_SCOPE = 'customer_id = $1 AND ($2::uuid IS NULL OR site_id = $2)';

const SELECT_CUSTOMER = `
  SELECT name AS customer_name,
    coalesce((SELECT seq FROM feed_events WHERE customer_id = $1 ORDER BY seq DESC LIMIT 1), 0) AS seq,
    (SELECT count(*) FROM irregularities WHERE ${IS_IN_SCOPE} AND resolved = false) AS open_irregularity_count,
    (SELECT coalesce(json_agg(json_build_object('id', id, 'name', name) ORDER BY lower(name), id), '[]')
     FROM sites WHERE company_id = customers.company_id AND customer_id = $1
       AND (NOT archived OR (SELECT true FROM jobs WHERE site_id = sites.id LIMIT 1))) AS sites
  FROM customers WHERE id = $1`;

const SELECT_JOBS = `
  (SELECT * FROM jobs WHERE ${IS_IN_SCOPE} AND company_id = $3 AND status = 'in_progress' ORDER BY started_at DESC, id)
  UNION ALL
  (SELECT * FROM jobs WHERE ${IS_IN_SCOPE} AND status = 'completed'
   ORDER BY date DESC, finished_at DESC LIMIT ${LISTED_JOB_COUNT})
  UNION ALL
  (SELECT * FROM jobs WHERE ${IS_IN_SCOPE} AND status = 'scheduled' AND date >= $4
   ORDER BY date, start_time, id LIMIT ${LISTED_JOB_COUNT})
  UNION ALL
  (SELECT * FROM jobs WHERE ${IS_IN_SCOPE} AND status = 'scheduled' AND date < $4 AND date >= $5
   ORDER BY date DESC, start_time DESC LIMIT 1)`;

const SELECT_DAYS = `
  SELECT date,
    count(*) FILTER (WHERE status = 'completed') AS job_count,
    count(*) FILTER (WHERE status = 'scheduled') AS missed_count,
    coalesce(sum(task_count), 0) AS task_count,
    coalesce(sum(done_count), 0) AS done_count
  FROM (SELECT $3::date + generate_series(0, $4::date - $3::date) AS date) days
  LEFT JOIN (
    SELECT * FROM jobs WHERE ${IS_IN_SCOPE} AND date BETWEEN $3 AND $4
      AND (status = 'completed' OR (status = 'scheduled' AND date < $5))
  ) jobs USING (date)
  GROUP BY date ORDER BY date`;

type CustomerRow = Pick<
  LiveOverview,
  'customerName' | 'seq' | 'openIrregularityCount' | 'sites'
>;

@Injectable()
export class LiveOverviewService {
  constructor(private readonly database: Database) {}

  getOverview(actor: UserActor, siteId?: string): Promise<LiveOverview> {
    const { today, earliestOpenDate } = getCompanyDates(actor.timeZone);
    const scope = [actor.customerId, siteId];

    return this.database.readAs(actor, async transaction => {
      const [customer] = await transaction.query<CustomerRow>(
        SELECT_CUSTOMER,
        scope,
      );
      const days = await transaction.query<DayTotals>(SELECT_DAYS, [
        ...scope,
        addDays(today, 1 - CHART_DAY_COUNT),
        today,
        earliestOpenDate,
      ]);
      const jobRows = await transaction.query<JobEntity>(SELECT_JOBS, [
        ...scope,
        actor.companyId,
        earliestOpenDate,
        addDays(today, -MISSED_VISIT_DAY_COUNT),
      ]);
      const [runningRows, otherRows] = partition(
        jobRows,
        job => job.status === 'in_progress',
      );
      const summaries = await loadJobSummaries(transaction, otherRows, actor);
      const [completed, scheduled] = partition(
        summaries,
        job => job.status === 'completed',
      );
      const [pending, missed] = partition(
        scheduled,
        job => job.date >= earliestOpenDate,
      );
      return {
        ...requireFound(customer),
        running: await loadJobReports(transaction, runningRows, actor),
        pending,
        completed,
        lastMissed: missed[0] ?? null,
        days,
      };
    });
  }
}
