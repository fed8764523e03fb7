import { addDays, HOUR_MS } from '@spruceline/contract';
import {
  completeJob,
  planJob,
  startJob,
  tickTask,
} from '../../server/test/support/jobFixture';
import { captureScreen, expect, test } from '../support/fixtures';

const LIGHT = { colorSchemes: ['light' as const] };

test('Jobs', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, { path: 'jobs' });
  await expect(page.getByText(demo.runningJob.siteName).first()).toBeVisible();
  await captureScreen(page, 'planning/jobs');

  await page.goto(
    `jobs?view=day&status=in_progress&jobId=${demo.runningJob.id}`,
  );
  await expect(page.getByText(demo.runningJob.siteName).first()).toBeVisible();
  await captureScreen(page, 'planning/jobs-filtered', LIGHT);
});

test('Jobs of a new company', async ({ emptyCompany, openApp }) => {
  const page = await openApp(emptyCompany.admin, { path: 'jobs' });
  await expect(page.getByText('No jobs on this day')).toBeVisible();
  await captureScreen(page, 'planning/jobs-empty', LIGHT);
});

test('Job edit', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, {
    path: `jobs/edit?sourceJobId=${demo.runningJob.id}`,
  });
  await expect(page.getByRole('switch', { name: 'Repeat' })).toBeVisible();
  await captureScreen(page, 'planning/job-edit', { height: 1100 });

  await page.getByRole('switch', { name: 'Repeat' }).click();
  await captureScreen(page, 'planning/job-edit-repeat', LIGHT);

  await page.goto(`jobs/edit?jobId=${demo.runningJob.id}`);
  await page.getByRole('button', { name: 'Add a task' }).click();
  await captureScreen(page, 'planning/job-edit-running', LIGHT);
});

test('Repeats', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, { path: 'repeats' });
  await expect(page.getByText('Next job').first()).toBeVisible();
  await captureScreen(page, 'planning/repeats');
});

test('Hand-over', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, {
    path: `jobs/hand-over?workerId=${demo.cleaner.id}`,
  });
  await expect(page.getByText('Jobs that move')).toBeVisible();
  await captureScreen(page, 'planning/hand-over');
});

test('the scope of a cancellation', async ({ demo, openApp }) => {
  const { body } = await demo.admin.get(
    `/jobs?status=scheduled&from=${addDays(demo.today, 14)}`,
  );
  const page = await openApp(demo.admin, { path: `jobs/${body.items[0].id}` });
  await page.getByRole('button', { name: 'Cancel job' }).click();
  await captureScreen(page, 'planning/job-cancel', LIGHT);
});

test('Check times', async ({ company, openApp }) => {
  const job = await planJob(company);
  await startJob(company.cleanerA, job);
  await tickTask(company.cleanerA, job);
  await completeJob(company.cleanerA, job, {
    at: new Date(Date.now() - HOUR_MS).toISOString(),
    skipReason: 'Nobody on site',
  });
  const page = await openApp(company.admin, { path: `jobs/${job.id}` });
  await expect(page.getByText('Check times')).toBeVisible();
  await captureScreen(page, 'planning/job-check-times');
});

for (const path of ['jobs', 'jobs/edit', 'repeats']) {
  test(`${path} in German at 320 px`, async ({ demo, openApp }) => {
    const page = await openApp(demo.admin, {
      path: `${path}?siteId=${demo.runningJob.siteId}`,
      locale: 'de-DE',
    });
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await captureScreen(page, `planning/${path.replace('/', '-')}-german`, {
      ...LIGHT,
      viewports: ['narrow'],
      height: 1100,
    });
  });
}
