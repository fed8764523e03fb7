import { Injectable } from '@nestjs/common';
import {
  addDays,
  type Attention,
  type AttentionGroup,
  type Dashboard,
  type Irregularity,
  type JobSummary,
} from '@spruceline/contract';
import type { UserActor } from '../../db/Actor';
import { Database } from '../../db/Database';
import type { Transaction } from '../../db/Transaction';
import { requireFound } from '../../http/ProblemError';
import { getCompanyDates } from '../accounts/companyDates';
import {
  createIrregularityQuery,
  loadIrregularities,
} from '../irregularities/irregularityReads';
import {
  createJobQuery,
  findJobPage,
  type JobFilter,
} from '../jobs/jobListQuery';
import { loadJobSummaries } from '../jobs/jobReads';
import { findSyncProblemGroup } from './syncProblemReads';

const GROUP_SIZE = 50;

const SELECT_COUNTS = `
  SELECT
    (SELECT count(*) FROM jobs WHERE company_id = $1 AND status = 'scheduled' AND date BETWEEN $2 AND $3) AS pending_count,
    (SELECT count(*) FROM jobs WHERE company_id = $1 AND status = 'completed' AND date = $3) AS completed_count,
    (SELECT count(*) FROM irregularities WHERE company_id = $1 AND NOT resolved) AS open_irregularity_count,
    json_build_object(
      'hasCustomer', EXISTS (SELECT FROM customers WHERE company_id = $1),
      'hasSite', EXISTS (SELECT FROM sites WHERE company_id = $1),
      'hasWorker', EXISTS (SELECT FROM users WHERE company_id = $1 AND role = 'cleaner'),
      'hasJob', (SELECT max(date) IS NOT NULL FROM jobs WHERE company_id = $1)
    ) AS setup`;

type Counts = Omit<Dashboard, 'date' | 'inProgressCount' | 'runningJobs'>;

async function findJobGroup(
  transaction: Transaction,
  actor: UserActor,
  filter: JobFilter,
): Promise<AttentionGroup<JobSummary>> {
  const { items, nextCursor } = await findJobPage(transaction, actor, {
    details: false,
    ...filter,
    order: 'desc',
    limit: GROUP_SIZE,
  });
  return {
    count:
      nextCursor === null
        ? items.length
        : await createJobQuery(transaction, actor, filter).getCount(),
    items: await loadJobSummaries(transaction, items, actor),
  };
}

async function findOpenIrregularities(
  transaction: Transaction,
  actor: UserActor,
): Promise<AttentionGroup<Irregularity>> {
  const [rows, count] = await createIrregularityQuery(transaction, actor, {
    resolved: false,
  })
    .orderBy(`array_position('{high,medium,low}', irregularity.severity)`)
    .addOrderBy('irregularity.at', 'DESC')
    .limit(GROUP_SIZE)
    .getManyAndCount();
  return { count, items: await loadIrregularities(transaction, rows, actor) };
}

@Injectable()
export class AttentionService {
  constructor(private readonly database: Database) {}

  getDashboard(actor: UserActor): Promise<Dashboard> {
    const { today, earliestOpenDate } = getCompanyDates(actor.timeZone);
    return this.database.readAs(actor, async transaction => {
      const [counts] = await transaction.query<Counts>(SELECT_COUNTS, [
        actor.companyId,
        earliestOpenDate,
        today,
      ]);
      const { count, items } = await findJobGroup(transaction, actor, {
        status: 'in_progress',
      });
      return {
        ...requireFound(counts),
        date: today,
        inProgressCount: count,
        runningJobs: items,
      };
    });
  }

  getAttention(actor: UserActor): Promise<Attention> {
    const { earliestOpenDate } = getCompanyDates(actor.timeZone);
    const lastClosedDate = addDays(earliestOpenDate, -1);
    const problemFilter = {
      companyId: actor.companyId,
      dismissed: false,
      limit: GROUP_SIZE,
    };
    return this.database.readAs(actor, async transaction => ({
      irregularities: await findOpenIrregularities(transaction, actor),
      failedUploads: await findSyncProblemGroup(transaction, {
        ...problemFilter,
        isUpload: true,
      }),
      syncProblems: await findSyncProblemGroup(transaction, {
        ...problemFilter,
        isUpload: false,
      }),
      missingReports: await findJobGroup(transaction, actor, {
        status: 'scheduled',
        to: lastClosedDate,
      }),
      timeChecks: await findJobGroup(transaction, actor, { checkTimes: true }),
    }));
  }
}
