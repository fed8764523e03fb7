import { randomUUID } from 'node:crypto';
import type { Repeat } from '@spruceline/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { createTestCompany, type TestCompany } from '../support/companyFixture';
import { requireSuccess, startJob } from '../support/jobFixture';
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
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany(server);
  setToday(FRIDAY);
});

function updateRepeat(repeat: Repeat, edit: object) {
  return requireSuccess(company.admin.patch(`/repeats/${repeat.id}`, edit));
}

describe('changing this and all later jobs', () => {
  test('leaves earlier and started jobs', async () => {
    const repeat = await createRepeat(company);
    await startJob(company.cleanerA, (await listJobs(company, repeat))[2]!);

    await updateRepeat(repeat, { from: MONDAYS[1], startTime: '06:00' });

    expect((await listJobs(company, repeat)).map(job => job.startTime)).toEqual(
      [null, '06:00', null, '06:00'],
    );
  });

  test("keeps a job's own change to another field", async () => {
    const repeat = await createRepeat(company);
    const [job] = await listJobs(company, repeat);
    await company.admin.patch(`/jobs/${job!.id}`, { note: 'Windows too' });
    const workerIds = [company.cleanerB.id];

    await updateRepeat(repeat, { from: FRIDAY, workerIds });

    expect((await listJobs(company, repeat))[0]).toMatchObject({
      note: 'Windows too',
      workerIds,
    });
  });

  test('keeps the ids of the tasks that stay', async () => {
    const repeat = await createRepeat(company);
    const { id, areaId, label } = (await listJobs(company, repeat))[0]!
      .tasks[1]!;

    await updateRepeat(repeat, {
      from: FRIDAY,
      tasks: [
        { areaId, label },
        { areaId, label: 'Descale kettle' },
      ],
    });

    expect((await listJobs(company, repeat))[0]!.tasks).toMatchObject([
      { id },
      { label: 'Descale kettle' },
    ]);
  });

  test('moves to another weekday', async () => {
    const repeat = await createRepeat(company);

    await updateRepeat(repeat, { from: MONDAYS[2], weekdays: [3] });

    expect(await listScheduledDates(company, repeat)).toEqual([
      '2026-03-16',
      '2026-03-23',
      '2026-04-01',
      '2026-04-08',
    ]);
  });

  test('a weekday that returns gets its jobs back, except one that the admin cancelled', async () => {
    const repeat = await createRepeat(company);
    await company.admin.post(
      `/jobs/${(await listJobs(company, repeat))[0]!.id}/cancel`,
    );
    await updateRepeat(repeat, { from: FRIDAY, weekdays: [3] });

    await updateRepeat(repeat, { from: FRIDAY, weekdays: [1] });

    expect(await listScheduledDates(company, repeat)).toEqual(MONDAYS.slice(1));
  });

  test('a moved job is not generated again for its first date', async () => {
    const repeat = await createRepeat(company, { endDate: MONDAYS[0] });
    await company.admin.patch(
      `/jobs/${(await listJobs(company, repeat))[0]!.id}`,
      {
        date: '2026-03-17',
      },
    );

    await updateRepeat(repeat, { from: FRIDAY, weekdays: [1, 7] });

    expect(await listScheduledDates(company, repeat)).toEqual([
      '2026-03-15',
      '2026-03-17',
    ]);
  });

  test('a job that was moved to another site keeps its tasks', async () => {
    const { admin, customerX } = company;
    const repeat = await createRepeat(company);
    const movedJob = (await listJobs(company, repeat))[0]!;
    const site = await requireSuccess(
      admin.post('/sites', { customerId: customerX.id, name: 'Annex' }),
    );
    const area = await requireSuccess(
      admin.post('/areas', { siteId: site.id, name: 'Hall', type: 'corridor' }),
    );
    await admin.patch(`/jobs/${movedJob.id}`, {
      siteId: site.id,
      tasks: [{ id: randomUUID(), areaId: area.id, label: 'Sweep' }],
      removedTaskIds: movedJob.tasks.map(task => task.id),
    });

    await updateRepeat(repeat, {
      from: FRIDAY,
      tasks: [{ ...repeat.tasks[0], label: 'Descale kettle' }],
    });

    expect((await listJobs(company, repeat)).slice(0, 2)).toMatchObject([
      { tasks: [{ label: 'Sweep' }] },
      { tasks: [{ label: 'Descale kettle' }] },
    ]);
  });

  test('an end date before the start date is refused', async () => {
    const { id } = await createRepeat(company);

    const { body } = await company.admin.patch(`/repeats/${id}`, {
      from: FRIDAY,
      endDate: '2025-03-31',
    });

    expect(body.errors).toMatchObject([
      { field: 'endDate', code: 'backwards_range' },
    ]);
  });

  test('removing the end date generates the remaining jobs', async () => {
    const repeat = await createRepeat(company, { endDate: MONDAYS[1] });

    await updateRepeat(repeat, { from: FRIDAY, endDate: null });

    expect(await listScheduledDates(company, repeat)).toEqual(MONDAYS);
  });

  test('a date beyond the generated jobs is refused', async () => {
    const { id } = await createRepeat(company);

    const { body } = await company.admin.patch(`/repeats/${id}`, {
      from: '2026-06-01',
      note: 'Summer',
    });

    expect(body.errors).toMatchObject([{ field: 'from' }]);
  });
});
