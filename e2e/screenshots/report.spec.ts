import { randomUUID } from 'node:crypto';
import { addDays } from '@spruceline/contract';
import {
  completeJob,
  createStartedJob,
  planJob,
  reportIrregularity,
  tickTask,
} from '../../server/test/support/jobFixture';
import { captureScreen, expect, test } from '../support/fixtures';

test('signed', async ({ demo, openApp }) => {
  const page = await openApp(demo.customer, {
    path: `jobs/${demo.signedJob.id}`,
  });
  await expect(
    page.getByRole('button', { name: /Enlarge: Signature/ }),
  ).toBeVisible();
  await captureScreen(page, 'report/signed');
  await captureScreen(page, 'report/signed-whole', {
    viewports: ['phone'],
    colorSchemes: ['dark'],
    height: 3400,
  });
});

test('running', async ({ demo, openApp }) => {
  const page = await openApp(demo.customer, {
    path: `jobs/${demo.runningJob.id}`,
  });
  await expect(page.getByRole('group', { name: 'Summary' })).toBeVisible();
  await captureScreen(page, 'report/running', {
    viewports: ['phone', 'tablet', 'desktop'],
  });
});

test('as an admin', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, { path: `jobs/${demo.signedJob.id}` });
  await expect(
    page.getByRole('button', { name: /Enlarge: Signature/ }),
  ).toBeVisible();
  await captureScreen(page, 'report/admin');
});

test('with entries after sign-off, in German', async ({ company, openApp }) => {
  const { cleanerA, cleanerB } = company;
  const job = await createStartedJob(company, {
    workerIds: [cleanerA.id, cleanerB.id],
  });
  await tickTask(cleanerA, job);
  await completeJob(cleanerA, job, { skipReason: 'Niemand vor Ort' });
  await tickTask(cleanerB, job, 3, { at: job.startedAt! });
  await reportIrregularity(cleanerB, job, { hasPhoto: true });
  const page = await openApp(company.admin, {
    path: `jobs/${job.id}`,
    locale: 'de-DE',
  });
  await expect(page.getByText('Nach dem Abschluss empfangen')).toBeVisible();
  await captureScreen(page, 'report/late-de', {
    viewports: ['narrow'],
    colorSchemes: ['light'],
    height: 1900,
  });
});

test('with no report received', async ({ company, openApp }) => {
  const job = await planJob(company, {
    date: addDays(company.today, -3),
    startTime: '18:00',
  });
  const page = await openApp(company.customerX.user, {
    path: `jobs/${job.id}`,
  });
  await expect(page.getByRole('group', { name: 'Summary' })).toBeVisible();
  await captureScreen(page, 'report/missing');
});

test('not available', async ({ company, openApp }) => {
  const page = await openApp(company.customerX.user, {
    path: `jobs/${randomUUID()}`,
  });
  await expect(page.getByText('This report is not available')).toBeVisible();
  await captureScreen(page, 'report/not-found', { viewports: ['phone'] });
});
