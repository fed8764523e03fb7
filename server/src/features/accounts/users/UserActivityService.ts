import { Injectable } from '@nestjs/common';
import type { UserActivity, UserActivityQuery } from '@spruceline/contract';
import { sumBy } from 'es-toolkit';
import type { UserActor } from '../../../db/Actor';
import { Database } from '../../../db/Database';
import { requireFound } from '../../../http/ProblemError';
import { readUser } from './readUser';

const SELECT_DAYS = `
  SELECT jobs.date, count(*) AS job_count, sum(jobs.minutes) AS minutes
  FROM jobs JOIN job_workers ON job_id = jobs.id AND user_id = $2
  WHERE jobs.company_id = $1 AND jobs.status = 'completed' AND jobs.date BETWEEN $3 AND $4
  GROUP BY jobs.date ORDER BY jobs.date`;

// Entries count for their author, also on a job from which the author was removed.
const SELECT_ENTRY_COUNTS = `
  WITH dated_jobs AS (SELECT id AS job_id FROM jobs WHERE company_id = $1 AND date BETWEEN $3 AND $4)
  SELECT
    (SELECT count(*) FROM task_entries JOIN dated_jobs USING (job_id) WHERE done AND done_by = $2) AS task_count,
    (SELECT count(*) FROM irregularities JOIN dated_jobs USING (job_id) WHERE reported_by = $2) AS irregularity_count`;

interface DayRow {
  date: string;
  jobCount: number;
  minutes: number;
}

type EntryCounts = Pick<UserActivity, 'taskCount' | 'irregularityCount'>;

@Injectable()
export class UserActivityService {
  constructor(private readonly database: Database) {}

  getActivity(
    actor: UserActor,
    id: string,
    { from, to }: UserActivityQuery,
  ): Promise<UserActivity> {
    return this.database.readAs(actor, async transaction => {
      const user = await readUser(transaction, id);
      const values = [user.companyId, user.id, from, to];
      const days = await transaction.query<DayRow>(SELECT_DAYS, values);
      const [entryCounts] = await transaction.query<EntryCounts>(
        SELECT_ENTRY_COUNTS,
        values,
      );
      return {
        ...requireFound(entryCounts),
        jobCount: sumBy(days, day => day.jobCount),
        minutes: sumBy(days, day => day.minutes),
        days: days.map(({ date, minutes }) => ({ date, minutes })),
      };
    });
  }
}
