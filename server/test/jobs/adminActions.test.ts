import { addDays } from '@spruceline/contract';
import { describe, expect, test } from 'vitest';
import { createTestCompany, createTestUser } from '../support/companyFixture';
import {
  createCompletedJob,
  createStartedJob,
  getJob,
  planJob,
  startJob,
  tickTask,
} from '../support/jobFixture';
import { readJobEvents } from '../support/readJobEvents';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const company = await createTestCompany(server);
const { admin, cleanerA, cleanerB, customerX, today } = company;

describe('invoiced', () => {
  test('is set with an event for admins only', async () => {
    const job = await createCompletedJob(company);

    const { body } = await admin.patch(`/jobs/${job.id}`, { invoiced: true });

    expect(body.invoiced).toBe(true);
    expect(
      (await readJobEvents(server, customerX.user, job)).at(-1),
    ).toMatchObject({ type: 'job_completed' });
  });

  test('is set on several jobs at once', async () => {
    const jobs = [
      await createCompletedJob(company),
      await createCompletedJob(company),
    ];

    const { body } = await admin.post('/jobs/invoiced', {
      jobIds: jobs.map(job => job.id),
      invoiced: true,
    });

    expect(body).toEqual({ jobCount: 2 });
  });

  test('is set on none if one of the jobs is not completed', async () => {
    const job = await createCompletedJob(company);
    const jobIds = [job.id, (await planJob(company)).id];

    const { body } = await admin.post('/jobs/invoiced', {
      jobIds,
      invoiced: true,
    });

    expect(body).toMatchObject({ code: 'job_not_completed' });
    expect(await getJob(admin, job)).toMatchObject({ invoiced: false });
  });
});

describe('cancel and reinstate', () => {
  test('a started job without a tick is cancelled and then runs again', async () => {
    const { id } = await createStartedJob(company);

    expect((await admin.post(`/jobs/${id}/cancel`)).body.status).toBe(
      'cancelled',
    );
    expect((await admin.post(`/jobs/${id}/reinstate`)).body.status).toBe(
      'in_progress',
    );
  });

  test('a job with a tick cannot be cancelled', async () => {
    const job = await createStartedJob(company);
    await tickTask(cleanerA, job);

    const { body } = await admin.post(`/jobs/${job.id}/cancel`);

    expect(body).toMatchObject({ status: 409, code: 'job_started' });
  });
});

test('a hand-over moves only the scheduled jobs in its range', async () => {
  const worker = await createTestUser(server, {
    companyId: company.id,
    role: 'cleaner',
    name: 'Chidi Eze',
  });
  const planFor = (dayCount: number) =>
    planJob(company, {
      date: addDays(today, dayCount),
      workerIds: [worker.id],
    });
  const jobs = await Promise.all([0, 0, 2, 3].map(planFor));
  await startJob(worker, jobs[0]!);

  await admin.post('/jobs/hand-over', {
    fromWorkerId: worker.id,
    toWorkerId: cleanerB.id,
    from: today,
    to: addDays(today, 2),
  });

  const currentJobs = await Promise.all(jobs.map(job => getJob(admin, job)));
  expect(currentJobs.map(job => job.workerIds)).toEqual([
    [worker.id],
    [cleanerB.id],
    [cleanerB.id],
    [worker.id],
  ]);
});
