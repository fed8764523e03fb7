import { randomUUID } from 'node:crypto';
import { addDays } from '@spruceline/contract';
import { describe, expect, test } from 'vitest';
import { createTestCompany } from '../support/companyFixture';
import {
  createCompletedJob,
  createJobRequest,
  createStartedJob,
  getJob,
  planJob,
  tickTask,
} from '../support/jobFixture';
import { readJobEvents } from '../support/readJobEvents';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const company = await createTestCompany(server);
const otherCompany = await createTestCompany(server);
const { admin, cleanerA, cleanerB, customerX, customerY, today } = company;

function createTask(area = customerX.areas[0]!, label = 'Descale kettle') {
  return { id: randomUUID(), areaId: area.id, label };
}

function editJob(job: { id: string }, edit: object) {
  return admin.patch(`/jobs/${job.id}`, edit);
}

describe('POST /jobs', () => {
  test('creates a scheduled job with copies of the names', async () => {
    const { status, body } = await admin.post(
      '/jobs',
      createJobRequest(company, { startTime: '18:00' }),
    );

    expect(status).toBe(201);
    expect(body).toMatchObject({
      status: 'scheduled',
      startTime: '18:00',
      customerName: 'Alder & Finch',
      siteName: 'Harbour House',
      workers: [{ name: 'Ana Popescu' }],
      taskCount: 4,
    });
  });

  test("sorts the tasks into the site's walking order", async () => {
    const [kitchen, toilets] = customerX.areas;
    const tasks = [
      createTask(toilets, 'T1'),
      createTask(kitchen, 'K1'),
      createTask(toilets, 'T2'),
    ];

    const job = await planJob(company, { tasks });

    expect(job.tasks.map(task => task.label)).toEqual(['K1', 'T1', 'T2']);
  });

  test('creates one job from three concurrent requests', async () => {
    const request = createJobRequest(company);

    const responses = await Promise.all(
      [1, 2, 3].map(() => admin.post('/jobs', request)),
    );

    expect(responses.map(({ status }) => status)).toEqual([201, 201, 201]);
    expect(await readJobEvents(server, admin, request)).toHaveLength(1);
  });

  test.each([
    ["another company's site", { siteId: otherCompany.customerX.site.id }, 404],
    [
      "another company's worker",
      { workerIds: [otherCompany.cleanerA.id] },
      400,
    ],
    ['a customer as worker', { workerIds: [customerX.user.id] }, 400],
    [
      "another company's area",
      { tasks: [createTask(otherCompany.customerX.areas[0])] },
      400,
    ],
    ["another site's area", { tasks: [createTask(customerY.areas[0])] }, 400],
    ['no task', { tasks: [] }, 400],
    [
      '1,001 tasks',
      { tasks: Array.from({ length: 1001 }, () => createTask()) },
      400,
    ],
  ])('refuses %s', async (_name, fields, expectedStatus) => {
    const request = createJobRequest(company, fields);

    expect((await admin.post('/jobs', request)).status).toBe(expectedStatus);
    expect((await admin.get(`/jobs/${request.id}`)).status).toBe(404);
  });

  test("refuses the id of another company's job", async () => {
    const { id } = await planJob(otherCompany);

    const { body } = await admin.post(
      '/jobs',
      createJobRequest(company, { id }),
    );

    expect(body).toMatchObject({ code: 'id_conflict' });
  });

  test("refuses the id of another job's task", async () => {
    const tasks = [createTask()];
    await planJob(company, { tasks });

    const { body } = await admin.post(
      '/jobs',
      createJobRequest(company, { tasks }),
    );

    expect(body).toMatchObject({ code: 'id_conflict' });
  });
});

describe('PATCH /jobs/:id', () => {
  test("moves the job in its worker's list", async () => {
    const job = await planJob(company);
    const date = addDays(today, 200);

    await editJob(job, { date });

    const { body } = await cleanerA.get(`/jobs?from=${date}&to=${date}`);
    expect(body.items).toMatchObject([{ id: job.id }]);
  });

  test('adds, renames and removes tasks', async () => {
    const job = await planJob(company);

    const { body } = await editJob(job, {
      tasks: [createTask(), { ...job.tasks[2], label: 'Polish basins' }],
      removedTaskIds: [job.tasks[0]!.id, job.tasks[3]!.id],
    });

    expect(body).toMatchObject({
      taskCount: 3,
      tasks: [
        { label: 'Empty bins' },
        { label: 'Descale kettle' },
        { label: 'Polish basins' },
      ],
    });
  });

  test('keeps the tasks that two admins add at the same time', async () => {
    const job = await planJob(company);

    await Promise.all(
      [1, 2].map(() => editJob(job, { tasks: [createTask()] })),
    );

    expect((await getJob(admin, job)).tasks).toHaveLength(6);
  });

  test('records no event when nothing changes', async () => {
    const job = await planJob(company);

    const { body } = await editJob(job, {
      date: today,
      workerIds: job.workerIds,
      tasks: job.tasks,
    });

    expect(body.revision).toBe(job.revision);
  });

  test("refuses another customer's site", async () => {
    const { body } = await editJob(await planJob(company), {
      siteId: customerY.site.id,
    });

    expect(body.errors).toMatchObject([{ field: 'siteId' }]);
  });

  test('sends a removed worker only job_removed', async () => {
    const job = await createStartedJob(company);

    await editJob(job, { workerIds: [cleanerB.id] });

    expect(await readJobEvents(server, cleanerA, job)).toEqual([
      {
        type: 'job_removed',
        jobId: job.id,
        seq: expect.any(Number),
        at: expect.any(String),
        receivedAt: expect.any(String),
      },
    ]);
  });

  test('adds a task to a running job and keeps its ticks', async () => {
    const job = await createStartedJob(company);
    await tickTask(cleanerA, job);

    const { body } = await editJob(job, { tasks: [createTask()] });

    expect(body).toMatchObject({ taskCount: 5, doneCount: 1 });
    expect(body.tasks[0].done).toBe(true);
  });

  test('refuses to remove a task from a running job', async () => {
    const job = await createStartedJob(company);

    const { body } = await editJob(job, { removedTaskIds: [job.tasks[0]!.id] });

    expect(body).toMatchObject({ status: 409, code: 'job_started' });
  });

  test('is a conflict that changes nothing once the job is completed', async () => {
    const job = await getJob(admin, await createCompletedJob(company));

    const { body } = await editJob(job, {
      note: 'Late',
      removedTaskIds: [job.tasks[0]!.id],
    });

    expect(body).toMatchObject({ status: 409, code: 'job_completed' });
    expect(await getJob(admin, job)).toEqual(job);
  });
});
