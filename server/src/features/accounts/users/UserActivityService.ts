import { Injectable } from '@nestjs/common';
import type { UserActivity, UserActivityQuery } from '@spruceline/contract';
import { sumBy } from 'es-toolkit';
import type { UserActor } from '../../../db/Actor';
import { Database } from '../../../db/Database';
import { readUser } from './readUser';

// Minutes exist for completed jobs only. Entries count on running jobs too.
const SELECT_DAYS = `
  SELECT w.date, count(jobs.minutes) AS job_count, coalesce(sum(jobs.minutes), 0) AS minutes,
    sum((SELECT count(*)::int FROM task_entries WHERE job_id = w.job_id AND done AND done_by = $1)) AS task_count,
    sum((SELECT count(*)::int FROM irregularities WHERE job_id = w.job_id AND reported_by = $1)) AS irregularity_count
  FROM job_workers w JOIN jobs ON jobs.id = w.job_id
  WHERE w.user_id = $1 AND w.date BETWEEN $2 AND $3
  GROUP BY w.date ORDER BY w.date`;

type DayRow = Omit<UserActivity, 'days'> & { date: string };

@Injectable()
export class UserActivityService {
  constructor(private readonly database: Database) {}

  async getActivity(
    actor: UserActor,
    id: string,
    { from, to }: UserActivityQuery,
  ): Promise<UserActivity> {
    const days = await this.database.readAs(actor, async transaction => {
      const user = await readUser(transaction, id);
      return transaction.query<DayRow>(SELECT_DAYS, [user.id, from, to]);
    });
    return {
      jobCount: sumBy(days, day => day.jobCount),
      minutes: sumBy(days, day => day.minutes),
      taskCount: sumBy(days, day => day.taskCount),
      irregularityCount: sumBy(days, day => day.irregularityCount),
      days: days.map(({ date, minutes }) => ({ date, minutes })),
    };
  }
}
