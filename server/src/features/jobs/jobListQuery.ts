import {
  dateSchema,
  idSchema,
  type JobQuery,
  LIMITS,
  type Page,
} from '@spruceline/contract';
import type { SelectQueryBuilder } from 'typeorm';
import * as z from 'zod';
import type { UserActor } from '../../db/Actor';
import type { Transaction } from '../../db/Transaction';
import { decodeCursor, toPage } from '../../http/pagination';
import { ProblemError } from '../../http/ProblemError';
import { JobEntity, JobWorkerEntity } from './entities';

export type JobFilter = Omit<
  JobQuery,
  'limit' | 'cursor' | 'order' | 'details'
>;

/** Sorts a job without a start time after the day's other jobs. */
const END_OF_DAY = '24:00';
const START_TIME = `coalesce(job.start_time, '${END_OF_DAY}')`;
const NEEDS_TIME_CHECK = `(job.time_flags <> '{}' AND job.time_note IS NULL)`;

const sortKeySchema = z.object({
  date: dateSchema,
  time: z.string().regex(/^\d\d:\d\d$/),
  id: idSchema,
});

function getWorkerId(actor: UserActor, filter: JobFilter): string | undefined {
  return (
    filter.workerId ?? (actor.role === 'cleaner' ? actor.userId : undefined)
  );
}

/** A worker's jobs are read in the order of the index on job_workers. */
function getDateColumn(actor: UserActor, filter: JobFilter): string {
  return getWorkerId(actor, filter) === undefined ? 'job.date' : 'worker.date';
}

export function createJobQuery(
  transaction: Transaction,
  actor: UserActor,
  filter: JobFilter,
): SelectQueryBuilder<JobEntity> {
  const { status, invoiced, checkTimes, repeatId } = filter;
  const hasAdminFilter = (invoiced ?? checkTimes ?? repeatId) !== undefined;
  if (hasAdminFilter && actor.role !== 'admin') {
    throw new ProblemError('forbidden');
  }
  const query = transaction.manager.createQueryBuilder(JobEntity, 'job');
  const workerId = getWorkerId(actor, filter);
  if (workerId !== undefined) {
    query.innerJoin(JobWorkerEntity, 'worker', 'worker.jobId = job.id');
  }
  const dateColumn = getDateColumn(actor, filter);
  const conditions: [string, unknown][] = [
    ['job.companyId = :value', actor.companyId],
    ['job.customerId = :value', actor.customerId ?? undefined],
    ['job.customerId = :value', filter.customerId],
    ['job.siteId = :value', filter.siteId],
    ['job.repeatId = :value', repeatId],
    ['job.invoiced = :value', invoiced],
    [`${NEEDS_TIME_CHECK} = :value`, checkTimes],
    ['worker.userId = :value', workerId],
    [`${dateColumn} >= :value`, filter.from],
    [`${dateColumn} <= :value`, filter.to],
    status === 'pending'
      ? ['job.status = ANY(:value)', ['scheduled', 'in_progress']]
      : ['job.status = :value', status],
  ];
  conditions.forEach(([condition, value], index) => {
    if (value !== undefined) {
      const name = `value${index}`;
      query.andWhere(condition.replace('value', name), { [name]: value });
    }
  });
  return query;
}

/** A page with details ends with the job that brings it to `LIMITS.tasksPerPage`. */
function getDetailedPageSize(jobs: JobEntity[], limit: number): number {
  let taskCount = 0;
  for (const [index, job] of jobs.slice(0, limit).entries()) {
    taskCount += job.taskCount;
    if (taskCount >= LIMITS.tasksPerPage) {
      return index + 1;
    }
  }
  return limit;
}

export async function findJobPage(
  transaction: Transaction,
  actor: UserActor,
  { limit, cursor, order, details, ...filter }: JobQuery,
): Promise<Page<JobEntity>> {
  const query = createJobQuery(transaction, actor, filter);
  const dateColumn = getDateColumn(actor, filter);
  const sortKey = decodeCursor(cursor, sortKeySchema);
  if (sortKey !== undefined) {
    const operator = order === 'asc' ? '>' : '<';
    query.andWhere(
      `(${dateColumn}, ${START_TIME}, job.id) ${operator} (:date, :time, :id) AND ${dateColumn} ${operator}= :date`,
      sortKey,
    );
  }
  const direction = order === 'asc' ? 'ASC' : 'DESC';
  const [sql, values] = query
    .select('job.*')
    .orderBy(dateColumn, direction)
    .addOrderBy(START_TIME, direction)
    .addOrderBy('job.id', direction)
    .limit(limit + 1)
    .getQueryAndParameters();
  // TypeORM takes longer to build the entities of a full page than the query takes.
  const jobs = await transaction.query<JobEntity>(sql, values);
  const pageSize = details ? getDetailedPageSize(jobs, limit) : limit;
  return toPage(jobs, pageSize, ({ date, startTime, id }) => ({
    date,
    time: startTime ?? END_OF_DAY,
    id,
  }));
}
