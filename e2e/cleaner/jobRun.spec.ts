import { randomUUID } from 'node:crypto';
import {
  createCompletedJob,
  createStartedJob,
  getJob,
  planJob,
  tickTask,
} from '../../server/test/support/jobFixture';
import { getTask, pressButton, pressStart } from '../support/cleanerActions';
import { expect, test } from '../support/fixtures';

test('Today follows an assignment and a cancellation without a refresh', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.cleanerA);
  await expect(page.getByText('No jobs today')).toBeVisible();
  const jobCard = page.getByRole('button', { name: /^Harbour House/ });

  const job = await planJob(company);
  await expect(jobCard).toContainText('Scheduled');
  await company.admin.post(`/jobs/${job.id}/cancel`);
  await expect(jobCard).toContainText('Cancelled');
});

test("a partner's tick appears with their name", async ({
  company,
  openApp,
}) => {
  const { cleanerA, cleanerB } = company;
  const job = await createStartedJob(company, {
    workerIds: [cleanerA.id, cleanerB.id],
  });
  const page = await openApp(cleanerA, { path: `jobs/${job.id}/run` });
  await expect(getTask(page, 'Wipe worktops')).not.toBeChecked();
  await tickTask(cleanerB, job);

  await expect(getTask(page, 'Wipe worktops')).toBeChecked();
  await expect(getTask(page, 'Wipe worktops')).toContainText(cleanerB.name);
});

test('a tap on a touch screen ticks a task', async ({ company, openApp }) => {
  const job = await createStartedJob(company);
  const page = await openApp(company.cleanerA, {
    path: `jobs/${job.id}/run`,
    hasTouch: true,
  });

  await getTask(page, 'Wipe worktops').tap();

  await expect(getTask(page, 'Wipe worktops')).toBeChecked();
});

test('an open job that is reassigned says so', async ({ company, openApp }) => {
  const job = await planJob(company);
  const page = await openApp(company.cleanerA, { path: `jobs/${job.id}/run` });
  await expect(page.getByText('Alarm code 4711')).toBeVisible();
  await company.admin.patch(`/jobs/${job.id}`, {
    workerIds: [company.cleanerB.id],
  });

  await expect(page.getByText('This job is not on your list')).toBeVisible();
  await expect(page.getByText('Alarm code 4711')).toHaveCount(0);
});

test('the Space key ticks a task', async ({ company, openApp }) => {
  const job = await createStartedJob(company);
  const page = await openApp(company.cleanerA, { path: `jobs/${job.id}/run` });
  await getTask(page, 'Empty bins').press('Space');

  await expect(getTask(page, 'Empty bins')).toBeChecked();
});

test('ticking moves no row', async ({ company, openApp }) => {
  const job = await createStartedJob(company);
  const page = await openApp(company.cleanerA, {
    path: `jobs/${job.id}/run`,
    gps: company.customerX.site,
  });
  await getTask(page, 'Clean basins').click();
  const expected = await getTask(page, 'Mop floor').boundingBox();
  await page.context().setOffline(true);
  await getTask(page, 'Wipe worktops').click();
  await getTask(page, 'Empty bins').click();
  await expect(page.getByRole('button', { name: 'Not synced' })).toBeVisible();

  expect(await getTask(page, 'Mop floor').boundingBox()).toEqual(expected);
});

test('a job of 1,000 tasks renders only the rows near the viewport', async ({
  company,
  openApp,
}) => {
  const areaId = company.customerX.areas[0].id;
  const tasks = Array.from({ length: 1000 }, (_, index) => ({
    id: randomUUID(),
    areaId,
    label: `Desk ${index + 1}.`,
  }));
  const job = await createStartedJob(company, { tasks });
  const page = await openApp(company.cleanerA, { path: `jobs/${job.id}/run` });
  await getTask(page, 'Desk 1.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(getTask(page, 'Desk 1000.')).toBeInViewport({ timeout: 1000 });
  }).toPass();

  expect(await page.getByRole('checkbox').count()).toBeLessThan(60);
});

test('full browser storage shows an error and no tick', async ({
  company,
  openApp,
}) => {
  const job = await createStartedJob(company);
  const page = await openApp(company.cleanerA, { path: `jobs/${job.id}/run` });
  await getTask(page, 'Empty bins').waitFor();
  await page.evaluate(() => {
    for (let size = 2 ** 22, index = 0; size >= 1; index++) {
      try {
        localStorage.setItem(`filler${index}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });
  await getTask(page, 'Empty bins').click();

  await expect(page.getByText('the device is full')).toBeVisible();
  await expect(getTask(page, 'Empty bins')).not.toBeChecked();
});

test("a start 50 minutes after the last fix does not get that fix's address", async ({
  company,
  openApp,
}) => {
  await planJob(company);
  const secondJob = await planJob(company, { customer: company.customerY });
  const page = await openApp(company.cleanerA, { gps: company.customerX.site });
  await page.getByRole('button', { name: /^Harbour House/ }).click();
  await pressStart(page);
  await expect(page.getByText(/^Started .* 12 Quay Street$/)).toBeVisible();
  await pressButton(page, 'Back');

  // The emulated fix keeps its real timestamp while the page's clock advances.
  await page.clock.setSystemTime(Date.now() + 50 * 60_000);
  await page.getByRole('button', { name: 'Practice north' }).click();
  await pressStart(page);

  await expect
    .poll(() => getJob(company.admin, secondJob))
    .toMatchObject({ status: 'in_progress', startLat: null, address: null });
  await expect(
    page.getByText(/^Started .* Address unavailable$/),
  ).toBeVisible();
});

test('History opens the report of a completed job', async ({
  company,
  openApp,
}) => {
  await createCompletedJob(company);
  const page = await openApp(company.cleanerA, { path: 'history' });
  await page.getByRole('button', { name: /^Harbour House/ }).click();

  await expect(
    page.getByRole('button', { name: 'Share as PDF' }),
  ).toBeVisible();
});
