import { Injectable } from '@nestjs/common';
import {
  ADDRESS_RADIUS_METRES,
  type CompanyActivity,
  type CustomerActivity,
  type CustomerSummary,
  type SiteActivity,
} from '@spruceline/contract';
import type { UserActor } from '../../../db/Actor';
import { Database } from '../../../db/Database';
import { requireFound } from '../../../http/ProblemError';
import { getCompanyDates } from '../../accounts/companyDates';
import { IrregularityEntity, JobEntity } from '../../jobs/entities';
import { CustomerEntity } from '../entities';

const SELECT_COMPANY_ACTIVITY = `
  SELECT customer_id,
    bool_or(status = 'in_progress') AS has_running_job,
    min(date) FILTER (WHERE status = 'scheduled') AS next_job_date,
    count(*) FILTER (WHERE status = 'completed') AS uninvoiced_job_count
  FROM jobs
  WHERE company_id = $1 AND (
    status = 'in_progress' OR (status = 'scheduled' AND date >= $2) OR (status = 'completed' AND NOT invoiced)
  )
  GROUP BY customer_id`;

const SELECT_MONTH_TOTALS = `
  SELECT coalesce(sum(minutes), 0) AS minutes,
    coalesce(sum(task_count), 0) AS task_count,
    coalesce(sum(done_count), 0) AS done_count
  FROM jobs
  WHERE customer_id = $1 AND status = 'completed'
    AND date >= $2::date AND date < ($2::date + interval '1 month')::date`;

const SELECT_SITE_ACTIVITY = `
  SELECT sites.id AS site_id, schedule.*,
    EXISTS (SELECT FROM jobs WHERE site_id = sites.id) AS has_jobs,
    sites.id IN (SELECT site_id FROM jobs WHERE company_id = $1 AND status = 'in_progress') AS has_running_job,
    (SELECT json_build_object('lat', start_lat, 'lng', start_lng, 'date', date) FROM jobs
     WHERE sites.lat IS NULL AND site_id = sites.id AND start_lat IS NOT NULL AND start_accuracy < $4
     ORDER BY date DESC, started_at DESC LIMIT 1) AS last_start
  FROM sites, LATERAL (
    SELECT min(date) AS next_job_date, count(*) AS future_job_count FROM jobs
    WHERE site_id = sites.id AND status = 'scheduled' AND date >= $3
  ) schedule
  WHERE company_id = $1 AND customer_id = $2`;

/** Figures that derive from jobs, and so change without a customer's revision. */
@Injectable()
export class ActivityService {
  constructor(private readonly database: Database) {}

  getCompanyActivity(actor: UserActor): Promise<CompanyActivity> {
    return this.database.readAs(actor, async transaction => ({
      customers: await transaction.query<CustomerActivity>(
        SELECT_COMPANY_ACTIVITY,
        [actor.companyId, getCompanyDates(actor.timeZone).earliestOpenDate],
      ),
    }));
  }

  getCustomerSummary(
    actor: UserActor,
    customerId: string,
  ): Promise<CustomerSummary> {
    const { today } = getCompanyDates(actor.timeZone);
    const firstOfMonth = `${today.slice(0, 7)}-01`;
    return this.database.readAs(actor, async transaction => {
      const { manager } = transaction;
      requireFound(await manager.findOneBy(CustomerEntity, { id: customerId }));
      const [month] = await transaction.query<CustomerSummary['month']>(
        SELECT_MONTH_TOTALS,
        [customerId, firstOfMonth],
      );
      return {
        month: requireFound(month),
        openIrregularityCount: await manager.countBy(IrregularityEntity, {
          customerId,
          resolved: false,
        }),
        uninvoicedJobCount: await manager.countBy(JobEntity, {
          customerId,
          status: 'completed',
          invoiced: false,
        }),
        sites: await transaction.query<SiteActivity>(SELECT_SITE_ACTIVITY, [
          actor.companyId,
          customerId,
          getCompanyDates(actor.timeZone).earliestOpenDate,
          ADDRESS_RADIUS_METRES,
        ]),
      };
    });
  }
}
