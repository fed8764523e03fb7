import { addDays, DAY_MS, MINUTE_MS } from '@spruceline/contract';
import { randomUUID } from 'node:crypto';
import {
  changeTasks,
  completeJob,
  createTick,
  planJob,
  startJob,
} from '../../server/test/support/jobFixture';

const EXTRA_AREAS = [
  {
    name: 'Conference room',
    type: 'conference_room',
    defaultTasks: [
      'Clear cups',
      'Clean whiteboard',
      'Wipe table and chairs',
      'Vacuum carpet',
    ],
  },
  {
    name: 'Open office',
    type: 'office',
    defaultTasks: ['Dust desks', 'Water plants', 'Empty paper bins'],
  },
];

async function addAreas(company, backend) {
  const { id: customerId, site, areas } = company.customerX;
  const extraAreas = EXTRA_AREAS.map(area => ({ id: randomUUID(), ...area }));
  for (const [index, { id, name, type }] of extraAreas.entries()) {
    await backend.querySql(
      `INSERT INTO areas (id, company_id, customer_id, site_id, name, type, sort_order)
       VALUES ($1, $2, $3, $4, $5, $6, $7)`,
      [id, company.id, customerId, site.id, name, type, areas.length + index],
    );
  }
  return { ...company.customerX, areas: [...areas, ...extraAreas] };
}

/** Ticks `tickCount` tasks, 6 minutes apart, and completes the job if none is left. */
export async function recordWork(
  cleaner,
  job,
  startTime,
  tickCount = job.tasks.length,
) {
  const getStamp = index => ({
    at: new Date(startTime + index * 6 * MINUTE_MS).toISOString(),
  });
  await startJob(cleaner, job, getStamp(0));
  await changeTasks(
    cleaner,
    job,
    job.tasks
      .slice(0, tickCount)
      .map((task, index) => createTick(task, getStamp(index + 1))),
  );
  if (tickCount === job.tasks.length) {
    await completeJob(cleaner, job, getStamp(tickCount + 1));
  }
}

/** Gives cleaner A past, current and upcoming jobs. */
export async function createCleanerScenario(company, backend) {
  const { cleanerA, cleanerB, customerY, today } = company;
  const customer = await addAreas(company, backend);
  for (const dayOffset of [-2, -1, 1, 2]) {
    const date = addDays(today, dayOffset);
    const jobs = [
      await planJob(company, { date, customer, startTime: '18:00' }),
      await planJob(company, { date, customer: customerY, startTime: '20:00' }),
    ];
    for (const job of dayOffset < 0 ? jobs : []) {
      await recordWork(
        cleanerA,
        job,
        Date.parse(`${date}T${job.startTime}+01:00`),
      );
    }
  }
  const completedJob = await planJob(company, { customer: customerY });
  await recordWork(cleanerA, completedJob, Date.now() - DAY_MS / 8);
  const runningJob = await planJob(company, { customer });
  await recordWork(cleanerA, runningJob, Date.now() - 45 * MINUTE_MS, 7);
  const scheduledJob = await planJob(company, {
    customer: customerY,
    startTime: '20:30',
    note: 'The waiting room was painted today. Leave the windows ajar.',
    workerIds: [cleanerA.id, cleanerB.id],
  });
  return { runningJob, scheduledJob };
}
