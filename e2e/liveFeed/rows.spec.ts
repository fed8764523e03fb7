import { HOUR_MS } from '@spruceline/contract';
import { range } from 'es-toolkit';
import {
  createStartedJob,
  planJob,
  startJob,
  tickTask,
} from '../../server/test/support/jobFixture';
import { expect } from '../support/fixtures';
import {
  createTasks,
  getRows,
  readTitles,
  test,
  tickTasks,
} from '../support/liveFeedFixtures';

test('a tick moves the card and the feed while no request gets through', async ({
  company,
  openLive,
  faultProxy,
}) => {
  const job = await createStartedJob(company);
  const page = await openLive();
  faultProxy.injectFault(/./, 'drop_request', Infinity);

  await tickTask(company.cleanerA, job);

  await expect(getRows(page, /Wipe worktops Kitchen · Ana/)).toBeVisible();
  await expect(page.getByText('1 of 4 tasks')).toBeVisible();
});

test('an untick takes its row back', async ({ company, openLive }) => {
  const job = await createStartedJob(company);
  await tickTask(company.cleanerA, job);
  const page = await openLive();
  await expect(getRows(page, 'Wipe worktops')).toBeVisible();

  await tickTask(company.cleanerA, job, 0, { done: false });

  await expect.poll(() => readTitles(page)).toEqual(['Cleaning started']);
  await expect(page.getByText('0 of 4 tasks')).toBeVisible();
});

test('300 ticks made offline show as one row at their own time, marked as received later', async ({
  company,
  openLive,
}) => {
  const doneAt = new Date(Date.now() - HOUR_MS);
  const job = await planJob(company, { tasks: createTasks(company, 310) });
  await startJob(company.cleanerA, job, {
    at: new Date(Date.now() - 2 * HOUR_MS).toISOString(),
  });
  await tickTask(company.cleanerA, job, 305);
  const page = await openLive();

  await tickTasks(company, job, range(300), doneAt.toISOString());

  await expect
    .poll(() => readTitles(page))
    .toEqual(['Desk 305', 'Kitchen · 300 tasks', 'Cleaning started']);
  const expectedTime = doneAt.toLocaleTimeString('en-GB', {
    timeStyle: 'short',
    timeZone: 'Europe/Berlin',
  });
  await expect(
    getRows(
      page,
      new RegExp(`300 tasks Ana Received later.* ${expectedTime}$`),
    ),
  ).toBeVisible();
});
