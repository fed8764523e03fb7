import { randomUUID } from 'node:crypto';
import { repeatSchema } from '@spruceline/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { RepeatGenerator } from '../../src/features/repeats/RepeatGenerator';
import { createTestCompany, type TestCompany } from '../support/companyFixture';
import { startTestServer } from '../support/testServer';
import {
  createRepeat,
  FRIDAY,
  listJobs,
  listScheduledDates,
  MONDAYS,
  setToday,
} from './repeatFixture';

const server = await startTestServer();
const generator: RepeatGenerator = server.app.get(RepeatGenerator);
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany(server);
  setToday(FRIDAY);
});

describe('generation', () => {
  test('a repeat has exactly the fields of the contract', async () => {
    const repeat = await createRepeat(company);

    expect(repeatSchema.parse(repeat)).toEqual(repeat);
  });

  test('every Monday, saved on a Friday, gives four Mondays across a clock change', async () => {
    const repeat = await createRepeat(company, { startTime: '18:00' });

    expect(await listJobs(company, repeat)).toMatchObject(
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
      createRepeat(company, { id }),
      createRepeat(company, { id }),
    ]);

    expect(await listScheduledDates(company, repeat)).toEqual(MONDAYS);
  });

  test('concurrent runs a week later add one job', async () => {
    const repeat = await createRepeat(company);
    setToday('2026-03-20');

    await Promise.all([1, 2, 3].map(() => generator.generateDueJobs()));

    expect(await listScheduledDates(company, repeat)).toEqual([
      ...MONDAYS,
      '2026-04-13',
    ]);
  });

  test('a start date in the past creates no past job', async () => {
    expect(
      await listScheduledDates(
        company,
        await createRepeat(company, { startDate: '2026-01-01' }),
      ),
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
      const repeat = await createRepeat(company, { intervalWeeks: 4 });
      await server.queryAsSystem(setActiveSql, [company.id, false]);
      setToday('2026-04-20');

      await generator.generateDueJobs();
      expect((await company.admin.get('/repeats')).body.items).toMatchObject([
        { pausedBy },
      ]);
      expect(await listScheduledDates(company, repeat)).toEqual(['2026-03-16']);

      await server.queryAsSystem(setActiveSql, [company.id, true]);
      await generator.generateDueJobs();
      expect(await listScheduledDates(company, repeat)).toEqual([
        '2026-03-16',
        '2026-05-11',
      ]);
    },
  );

  test('an archived area is left out of later jobs', async () => {
    const repeat = await createRepeat(company);
    await company.admin.patch(`/areas/${company.customerX.areas[0]!.id}`, {
      archived: true,
    });
    setToday('2026-03-20');

    await generator.generateDueJobs();

    expect((await listJobs(company, repeat)).map(job => job.taskCount)).toEqual(
      [4, 4, 4, 4, 2],
    );
  });

  test('a repeat whose areas are all archived says that it is paused', async () => {
    const { id } = await createRepeat(company);

    for (const area of company.customerX.areas) {
      await company.admin.patch(`/areas/${area.id}`, { archived: true });
    }

    expect((await company.admin.get(`/repeats/${id}`)).body.pausedBy).toBe(
      'areas_archived',
    );
  });

  test('a hand-over also covers jobs that are generated later', async () => {
    const { admin, cleanerA, cleanerB } = company;
    const repeat = await createRepeat(company);
    await admin.post('/jobs/hand-over', {
      fromWorkerId: cleanerA.id,
      toWorkerId: cleanerB.id,
      from: '2026-04-06',
      to: '2026-04-17',
    });
    setToday('2026-03-27');

    await generator.generateDueJobs();

    expect(
      (await listJobs(company, repeat)).slice(2).flatMap(job => job.workerIds),
    ).toEqual([cleanerA.id, cleanerB.id, cleanerB.id, cleanerA.id]);
  });
});

test('cancelling this and all later jobs ends the repeat', async () => {
  const repeat = await createRepeat(company);

  await company.admin.post(`/repeats/${repeat.id}/cancel`, {
    from: MONDAYS[1],
  });
  setToday('2026-03-27');
  await generator.generateDueJobs();

  expect(await listScheduledDates(company, repeat)).toEqual([MONDAYS[0]]);
  expect((await company.admin.get('/repeats?ended=false')).body.items).toEqual(
    [],
  );
});
