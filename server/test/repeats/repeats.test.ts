import { randomUUID } from 'node:crypto';
import { type Job, type Repeat, repeatSchema } from '@spruceline/contract';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { RepeatGenerator } from '../../src/features/repeats/RepeatGenerator';
import { createTestCompany, type TestCompany } from '../support/companyFixture';
import {
  createJobRequest,
  requireSuccess,
  startJob,
} from '../support/jobFixture';
import { startTestServer } from '../support/testServer';

// The clocks in Berlin change on 29 March 2026.
const FRIDAY = '2026-03-13';
const MONDAYS = ['2026-03-16', '2026-03-23', '2026-03-30', '2026-04-06'];

const server = await startTestServer();
const generator: RepeatGenerator = server.app.get(RepeatGenerator);
let company: TestCompany;

function setToday(date: string) {
  vi.useFakeTimers({
    toFake: ['Date'],
    now: new Date(`${date}T11:00:00Z`),
    shouldAdvanceTime: true,
  });
}

beforeEach(async () => {
  company = await createTestCompany(server);
  setToday(FRIDAY);
});
afterEach(() => void vi.useRealTimers());

function createRepeat(fields: object = {}): Promise<Repeat> {
  const { date, ...plan } = createJobRequest(company);
  return requireSuccess(
    company.admin.post('/repeats', {
      ...plan,
      startDate: FRIDAY,
      weekdays: [1],
      intervalWeeks: 1,
      ...fields,
    }),
  );
}

function updateRepeat(repeat: Repeat, edit: object) {
  return requireSuccess(company.admin.patch(`/repeats/${repeat.id}`, edit));
}

async function listJobs(repeat: Repeat): Promise<Job[]> {
  return (
    await company.admin.get(
      `/jobs?repeatId=${repeat.id}&order=asc&details=true`,
    )
  ).body.items;
}

async function listScheduledDates(repeat: Repeat) {
  return (await listJobs(repeat))
    .filter(job => job.status === 'scheduled')
    .map(job => job.date);
}

describe('generation', () => {
  test('a repeat has exactly the fields of the contract', async () => {
    const repeat = await createRepeat();

    expect(repeatSchema.parse(repeat)).toEqual(repeat);
  });

  test('every Monday, saved on a Friday, gives four Mondays across a clock change', async () => {
    const repeat = await createRepeat({ startTime: '18:00' });

    expect(await listJobs(repeat)).toMatchObject(
      MONDAYS.map(date => ({
        date,
        startTime: '18:00',
        taskCount: 4,
        workerIds: [company.cleanerA.id],
      })),
    );
  });

  test('concurrent creates with one id give one set of jobs', async () => {
    const id = randomUUID();

    const [repeat] = await Promise.all([
      createRepeat({ id }),
      createRepeat({ id }),
    ]);

    expect(await listScheduledDates(repeat)).toEqual(MONDAYS);
  });

  test('concurrent runs a week later add one job', async () => {
    const repeat = await createRepeat();
    setToday('2026-03-20');

    await Promise.all([1, 2, 3].map(() => generator.generateDueJobs()));

    expect(await listScheduledDates(repeat)).toEqual([
      ...MONDAYS,
      '2026-04-13',
    ]);
  });

  test('a start date in the past creates no past job', async () => {
    expect(
      await listScheduledDates(await createRepeat({ startDate: '2026-01-01' })),
    ).toEqual(MONDAYS);
  });

  test.each([
    [
      'subscription_inactive',
      `UPDATE companies SET subscription_until = now() + CASE WHEN $2 THEN interval '1 day' ELSE '-1 day' END WHERE id = $1`,
    ],
    [
      'customer_inactive',
      'UPDATE customers SET active = $2 WHERE company_id = $1',
    ],
  ])(
    '%s pauses a repeat, which resumes without the missed dates',
    async (pausedBy, setActiveSql) => {
      const repeat = await createRepeat({ intervalWeeks: 4 });
      await server.queryAsSystem(setActiveSql, [company.id, false]);
      setToday('2026-04-20');

      await generator.generateDueJobs();
      expect((await company.admin.get('/repeats')).body.items).toMatchObject([
        { pausedBy },
      ]);
      expect(await listScheduledDates(repeat)).toEqual(['2026-03-16']);

      await server.queryAsSystem(setActiveSql, [company.id, true]);
      await generator.generateDueJobs();
      expect(await listScheduledDates(repeat)).toEqual([
        '2026-03-16',
        '2026-05-11',
      ]);
    },
  );

  test('an archived area is left out of later jobs', async () => {
    const repeat = await createRepeat();
    await company.admin.patch(`/areas/${company.customerX.areas[0]!.id}`, {
      archived: true,
    });
    setToday('2026-03-20');

    await generator.generateDueJobs();

    expect((await listJobs(repeat)).map(job => job.taskCount)).toEqual([
      4, 4, 4, 4, 2,
    ]);
  });

  test('a repeat whose areas are all archived says that it is paused', async () => {
    const { id } = await createRepeat();

    for (const area of company.customerX.areas) {
      await company.admin.patch(`/areas/${area.id}`, { archived: true });
    }

    expect((await company.admin.get(`/repeats/${id}`)).body.pausedBy).toBe(
      'areas_archived',
    );
  });

  test('a hand-over also covers jobs that are generated later', async () => {
    const { admin, cleanerA, cleanerB } = company;
    const repeat = await createRepeat();
    await admin.post('/jobs/hand-over', {
      fromWorkerId: cleanerA.id,
      toWorkerId: cleanerB.id,
      from: '2026-04-06',
      to: '2026-04-17',
    });
    setToday('2026-03-27');

    await generator.generateDueJobs();

    expect(
      (await listJobs(repeat)).slice(2).flatMap(job => job.workerIds),
    ).toEqual([cleanerA.id, cleanerB.id, cleanerB.id, cleanerA.id]);
  });
});

describe('changing this and all later jobs', () => {
  test('leaves earlier and started jobs', async () => {
    const repeat = await createRepeat();
    await startJob(company.cleanerA, (await listJobs(repeat))[2]!);

    await updateRepeat(repeat, { from: MONDAYS[1], startTime: '06:00' });

    expect((await listJobs(repeat)).map(job => job.startTime)).toEqual([
      null,
      '06:00',
      null,
      '06:00',
    ]);
  });

  test("keeps a job's own change to another field", async () => {
    const repeat = await createRepeat();
    const [job] = await listJobs(repeat);
    await company.admin.patch(`/jobs/${job!.id}`, { note: 'Windows too' });
    const workerIds = [company.cleanerB.id];

    await updateRepeat(repeat, { from: FRIDAY, workerIds });

    expect((await listJobs(repeat))[0]).toMatchObject({
      note: 'Windows too',
      workerIds,
    });
  });

  test('keeps the ids of the tasks that stay', async () => {
    const repeat = await createRepeat();
    const { id, areaId, label } = (await listJobs(repeat))[0]!.tasks[1]!;

    await updateRepeat(repeat, {
      from: FRIDAY,
      tasks: [
        { areaId, label },
        { areaId, label: 'Descale kettle' },
      ],
    });

    expect((await listJobs(repeat))[0]!.tasks).toMatchObject([
      { id },
      { label: 'Descale kettle' },
    ]);
  });

  test('moves to another weekday', async () => {
    const repeat = await createRepeat();

    await updateRepeat(repeat, { from: MONDAYS[2], weekdays: [3] });

    expect(await listScheduledDates(repeat)).toEqual([
      '2026-03-16',
      '2026-03-23',
      '2026-04-01',
      '2026-04-08',
    ]);
  });

  test('a weekday that returns gets its jobs back, except one that the admin cancelled', async () => {
    const repeat = await createRepeat();
    await company.admin.post(`/jobs/${(await listJobs(repeat))[0]!.id}/cancel`);
    await updateRepeat(repeat, { from: FRIDAY, weekdays: [3] });

    await updateRepeat(repeat, { from: FRIDAY, weekdays: [1] });

    expect(await listScheduledDates(repeat)).toEqual(MONDAYS.slice(1));
  });

  test('a moved job is not generated again for its first date', async () => {
    const repeat = await createRepeat({ endDate: MONDAYS[0] });
    await company.admin.patch(`/jobs/${(await listJobs(repeat))[0]!.id}`, {
      date: '2026-03-17',
    });

    await updateRepeat(repeat, { from: FRIDAY, weekdays: [1, 7] });

    expect(await listScheduledDates(repeat)).toEqual([
      '2026-03-15',
      '2026-03-17',
    ]);
  });

  test('removing the end date generates the remaining jobs', async () => {
    const repeat = await createRepeat({ endDate: MONDAYS[1] });

    await updateRepeat(repeat, { from: FRIDAY, endDate: null });

    expect(await listScheduledDates(repeat)).toEqual(MONDAYS);
  });

  test('a date beyond the generated jobs is refused', async () => {
    const { id } = await createRepeat();

    const { body } = await company.admin.patch(`/repeats/${id}`, {
      from: '2026-06-01',
      note: 'Summer',
    });

    expect(body.errors).toMatchObject([{ field: 'from' }]);
  });
});

test('cancelling this and all later jobs ends the repeat', async () => {
  const repeat = await createRepeat();

  await company.admin.post(`/repeats/${repeat.id}/cancel`, {
    from: MONDAYS[1],
  });
  setToday('2026-03-27');
  await generator.generateDueJobs();

  expect(await listScheduledDates(repeat)).toEqual([MONDAYS[0]]);
  expect((await company.admin.get('/repeats?ended=false')).body.items).toEqual(
    [],
  );
});
