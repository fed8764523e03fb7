import { randomUUID } from 'node:crypto';
import {
  addDays,
  type CreateJob,
  type Customer,
  listOccurrences,
  REPEAT_HORIZON_DAYS,
} from '@spruceline/contract';
import { In, LessThan } from 'typeorm';
import { UserEntity } from '../../../server/src/features/accounts/entities';
import { EventRecorder } from '../../../server/src/features/feed/EventRecorder';
import {
  JobEntity,
  RepeatEntity,
} from '../../../server/src/features/jobs/entities';
import { JobWriter } from '../../../server/src/features/jobs/JobWriter';
import { JobPlanner } from '../../../server/src/features/jobs/planning/JobPlanner';
import {
  lockSite,
  type PlanningSite,
} from '../../../server/src/features/jobs/planning/planValidation';
import { findDemoSite } from '../content/sites';
import { FORMER_WORKER, WORKERS } from '../content/workers';
import { HISTORY_DAYS, type SeedContext } from './SeedContext';

/** A "planned" event would carry the present time, yet precede weeks of history. */
class DiscardingRecorder extends EventRecorder {
  override recordEvent(): void {}
}

const jobPlanner = new JobPlanner(new JobWriter(new DiscardingRecorder()));

async function findUserIds(
  { transaction, companyId }: SeedContext,
  emails: string[],
): Promise<string[]> {
  const users = await transaction.manager.findBy(UserEntity, {
    companyId,
    email: In(emails),
  });
  return users.map(user => user.id);
}

export async function seedRepeats(
  context: SeedContext,
  customers: Customer[],
): Promise<void> {
  const { transaction, companyId, today } = context;
  const startDate = addDays(today, -HISTORY_DAYS);
  for (const site of customers.flatMap(customer => customer.sites)) {
    const schedule = findDemoSite(site.name);
    if (schedule?.weekdays.length) {
      await transaction.manager.insert(RepeatEntity, {
        id: randomUUID(),
        companyId,
        customerId: site.customerId,
        siteId: site.id,
        weekdays: schedule.weekdays,
        intervalWeeks: 1,
        startDate,
        anchorDate: startDate,
        startTime: schedule.startTime,
        workerIds: await findUserIds(
          context,
          schedule.workers.map(key => WORKERS[key].email),
        ),
        tasks: site.areas.flatMap(area =>
          area.defaultTasks.map(label => ({ areaId: area.id, label })),
        ),
        generatedUntil: addDays(today, REPEAT_HORIZON_DAYS),
      });
    }
  }
}

function createPlan(
  { siteId, startTime, workerIds, tasks }: RepeatEntity,
  date: string,
): CreateJob & { id: string } {
  return {
    id: randomUUID(),
    siteId,
    date,
    startTime,
    workerIds,
    tasks: tasks.map(task => ({ ...task, id: randomUUID() })),
  };
}

async function needsExtraJobToday(
  { transaction, today }: SeedContext,
  { siteId, siteName }: PlanningSite,
): Promise<boolean> {
  const site = findDemoSite(siteName);
  if (site?.doneCountToday === undefined) {
    return false;
  }
  // The test cleaner gets another job of their own after finishing one.
  const isTestCleanersAlone = site.workers.every(key => key === 'ana');
  return !(await transaction.manager.existsBy(JobEntity, {
    siteId,
    date: today,
    ...(isTestCleanersAlone && { status: In(['scheduled', 'in_progress']) }),
  }));
}

/** Adds what the server does not generate: past occurrences, and today's guaranteed jobs. */
export async function planJobs(context: SeedContext): Promise<void> {
  const { transaction, admin, companyId, today } = context;
  const latestPastJob = await transaction.manager.findOne(JobEntity, {
    where: { companyId, date: LessThan(today) },
    order: { date: 'DESC' },
  });
  const historyStart = addDays(today, -HISTORY_DAYS);
  const from =
    latestPastJob && latestPastJob.date >= historyStart
      ? addDays(latestPastJob.date, 1)
      : historyStart;
  const formerWorkerIds = await findUserIds(context, [FORMER_WORKER.email]);

  for (const repeat of await transaction.manager.findBy(RepeatEntity, {
    companyId,
  })) {
    const site = await lockSite(transaction, repeat.siteId);
    if (!site.customerActive || site.archived || !findDemoSite(site.siteName)) {
      continue;
    }
    const leavingDate = addDays(
      repeat.startDate,
      HISTORY_DAYS - FORMER_WORKER.daysSinceLeaving,
    );
    const occurrences = listOccurrences(
      repeat,
      from,
      repeat.generatedUntil,
    ).map(date => ({
      ...createPlan(repeat, date),
      repeatId: repeat.id,
      occurrenceDate: date,
      ...(site.siteName === FORMER_WORKER.siteName &&
        date < leavingDate && { workerIds: formerWorkerIds }),
    }));
    await jobPlanner.insertJobs(transaction, admin, site, occurrences);
    if (await needsExtraJobToday(context, site)) {
      await jobPlanner.insertJobs(transaction, admin, site, [
        createPlan(repeat, today),
      ]);
    }
  }
}
