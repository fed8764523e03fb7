import { randomUUID } from 'node:crypto';
import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import {
  addDays,
  listOccurrences,
  REPEAT_HORIZON_DAYS,
} from '@spruceline/contract';
import { type Actor, SYSTEM_ACTOR } from '../../db/Actor';
import { Database } from '../../db/Database';
import type { Transaction } from '../../db/Transaction';
import { WorkQueue } from '../../db/WorkQueue';
import { getCompanyDates } from '../accounts/companyDates';
import { RepeatEntity } from '../jobs/entities';
import { JobPlanner } from '../jobs/planning/JobPlanner';
import { listPlannableTasks, lockSite } from '../jobs/planning/planValidation';
import { listActiveRepeats, lockRepeat } from './repeatReads';
import { createWorkerResolver } from './repeatWorkers';

const QUEUE_NAME = 'generate-repeat-jobs';
const EVERY_FIVE_MINUTES = '*/5 * * * *';

const logger = new Logger('RepeatGenerator');

/** Creates the jobs of repeats. A unique key on repeat and date rules out duplicates. */
@Injectable()
export class RepeatGenerator implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobPlanner: JobPlanner,
    private readonly workQueue: WorkQueue,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.workQueue.registerSchedule(QUEUE_NAME, EVERY_FIVE_MINUTES, () =>
      this.generateDueJobs(),
    );
    await this.database.runAs(SYSTEM_ACTOR, transaction =>
      this.requestGeneration(transaction),
    );
  }

  /** Runs the generation after the commit instead of at its next scheduled time. */
  requestGeneration(transaction: Transaction): Promise<void> {
    return this.workQueue.enqueue(transaction, QUEUE_NAME, {});
  }

  async generateDueJobs(): Promise<void> {
    const repeats = await this.database.readAs(SYSTEM_ACTOR, listActiveRepeats);
    for (const { id, generatedUntil, timeZone } of repeats) {
      const { today } = getCompanyDates(timeZone);
      if (generatedUntil < addDays(today, REPEAT_HORIZON_DAYS)) {
        // One repeat must not block the others; the next run retries it.
        await this.extendRepeat(id, today).catch((error: unknown) =>
          logger.warn(`Generation for repeat ${id} failed: ${String(error)}`),
        );
      }
    }
  }

  /** Creates the missing jobs of the locked `repeat` from `from` to the horizon, none in the past. */
  async generateJobs(
    transaction: Transaction,
    actor: Actor,
    repeat: RepeatEntity,
    { from, today }: { from: string; today: string },
  ): Promise<void> {
    const site = await lockSite(transaction, repeat.siteId);
    const tasks = listPlannableTasks(site, repeat.tasks);
    if (!site.customerActive || site.archived || tasks.length === 0) {
      return;
    }
    const getWorkerIds = await createWorkerResolver(transaction, repeat);
    const generatedUntil = addDays(today, REPEAT_HORIZON_DAYS);
    const dates = listOccurrences(
      repeat,
      from > today ? from : today,
      generatedUntil,
    );
    const plans = dates.map(date => ({
      id: randomUUID(),
      repeatId: repeat.id,
      occurrenceDate: date,
      date,
      startTime: repeat.startTime,
      note: repeat.note,
      workerIds: getWorkerIds(date),
      tasks: tasks.map(task => ({ ...task, id: randomUUID() })),
    }));
    await this.jobPlanner.insertJobs(transaction, actor, site, plans);
    await transaction.manager.update(
      RepeatEntity,
      { id: repeat.id },
      { generatedUntil },
    );
  }

  private extendRepeat(id: string, today: string): Promise<void> {
    return this.database.runAs(SYSTEM_ACTOR, async transaction => {
      const repeat = await lockRepeat(transaction, id);
      const from = addDays(repeat.generatedUntil, 1);
      await this.generateJobs(transaction, SYSTEM_ACTOR, repeat, {
        from,
        today,
      });
    });
  }
}
