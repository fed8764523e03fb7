import { addDays } from '@spruceline/contract';
import { describe, expect, test } from 'vitest';
import { createTestCompany, type TestUser } from '../support/companyFixture';
import {
  createCompletedJob,
  getJob,
  planJob,
  reportIrregularity,
  startJob,
  tickTask,
  uploadImage,
} from '../support/jobFixture';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const company = await createTestCompany(server);
const otherCompany = await createTestCompany(server);
const { admin, cleanerA, cleanerB, customerX, customerY } = company;

const job = await createCompletedJob(company, { note: 'Use the side door' });
const { body: irregularity } = await reportIrregularity(cleanerA, job);
const { body: image } = await uploadImage(
  cleanerA,
  'signature',
  job.signatureId!,
);

const outsiders: [string, TestUser][] = [
  ['an unassigned cleaner', cleanerB],
  ['another customer', customerY.user],
  ["another company's admin", otherCompany.admin],
];

async function readStatuses(user: TestUser) {
  const paths = [
    `/jobs/${job.id}`,
    `/task-entries?jobId=${job.id}`,
    `/task-entries/${job.tasks[0]!.id}`,
    `/signatures?jobId=${job.id}`,
    `/signatures/${job.signatureId}`,
    `/irregularities/${irregularity.id}`,
    image.url,
  ];
  const responses = await Promise.all(paths.map(path => user.get(path)));
  return new Set(responses.map(({ status }) => status));
}

describe('rows', () => {
  test.each([admin, cleanerA, customerX.user])(
    'the $role reads every part of the job',
    async user => {
      expect(await readStatuses(user)).toEqual(new Set([200]));
    },
  );

  test.each(outsiders)(
    '%s gets 404 for every part of the job',
    async (_name, user) => {
      expect(await readStatuses(user)).toEqual(new Set([404]));
    },
  );

  test.each(outsiders)(
    '%s finds nothing through a filter',
    async (_name, user) => {
      for (const path of [
        `/jobs?customerId=${customerX.id}`,
        `/jobs?workerId=${cleanerA.id}`,
        `/irregularities?jobId=${job.id}`,
      ]) {
        expect((await user.get(path)).body.items).toEqual([]);
      }
    },
  );

  test('the assigned cleaner lists the irregularity', async () => {
    expect((await cleanerA.get('/irregularities')).body.items).toEqual([
      irregularity,
    ]);
  });

  test('an unassigned cleaner gets 404 for each write', async () => {
    const responses = await Promise.all([
      startJob(cleanerB, job),
      tickTask(cleanerB, job),
      reportIrregularity(cleanerB, job),
      uploadImage(cleanerB, 'photo', irregularity.id),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  });
});

describe('fields', () => {
  test('a customer gets first names and addresses, but no coordinates', async () => {
    const { workers, startLat, tasks, irregularities } = await getJob(
      customerX.user,
      job,
    );

    expect({ workers, startLat, task: tasks[0], irregularities }).toMatchObject(
      {
        workers: [{ name: 'Ana' }],
        startLat: null,
        task: { doneByName: 'Ana', lat: null, address: '12 Quay Street' },
        irregularities: [{ reportedByName: 'Ana', lat: null }],
      },
    );
  });

  test.each(['note', 'invoiced', 'timeFlags', 'accessNotes', 'contact'])(
    'a customer does not get %s',
    async field => {
      expect(await getJob(admin, job)).toHaveProperty(field);
      expect(await getJob(customerX.user, job)).not.toHaveProperty(field);
    },
  );

  test('a customer cannot filter by invoiced', async () => {
    expect((await customerX.user.get('/jobs?invoiced=false')).status).toBe(403);
  });

  test("a cleaner does not get a partner's position", async () => {
    const ownCompany = await createTestCompany(server);
    const sharedJob = await createCompletedJob(ownCompany, {
      workerIds: [ownCompany.cleanerA.id, ownCompany.cleanerB.id],
    });

    expect(
      (await getJob(ownCompany.cleanerB, sharedJob)).tasks[0],
    ).toMatchObject({
      done: true,
      lat: null,
      address: null,
    });
  });

  test('a cleaner gets access notes only while they have a current job at the site', async () => {
    const ownCompany = await createTestCompany(server);
    const pastJob = await createCompletedJob(ownCompany, {
      date: addDays(ownCompany.today, -3),
    });
    await planJob(ownCompany, { workerIds: [ownCompany.cleanerB.id] });
    expect(await getJob(ownCompany.cleanerA, pastJob)).not.toHaveProperty(
      'accessNotes',
    );

    await planJob(ownCompany, { date: addDays(ownCompany.today, 5) });

    expect((await getJob(ownCompany.cleanerA, pastJob)).accessNotes).toBe(
      'Alarm code 4711',
    );
  });
});
