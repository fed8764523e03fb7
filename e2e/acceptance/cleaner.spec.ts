import {
  createStartedJob,
  getJob,
  planJob,
  tickTask,
} from '../../server/test/support/jobFixture';
import {
  fillIrregularity,
  finishAnyway,
  getTask,
  pressButton,
  pressStart,
  signJob,
} from '../support/cleanerActions';
import { expect, test } from '../support/fixtures';

test('4. Starting a job with GPS on', async ({ company, openApp }) => {
  const job = await planJob(company);
  const page = await openApp(company.cleanerA, { gps: company.customerX.site });
  await page.getByRole('button', { name: /^Harbour House/ }).click();
  await pressStart(page);

  await expect(page.getByRole('main').getByText('In progress')).toBeVisible();
  await expect(
    page.getByText(/^Started .*\d\d:\d\d · 12 Quay Street$/),
  ).toBeVisible();
  expect(await getJob(company.admin, job)).toMatchObject({
    status: 'in_progress',
    address: '12 Quay Street',
  });
});

test('5. GPS permission denied', async ({ company, openApp }) => {
  const job = await planJob(company);
  const page = await openApp(company.cleanerA, {
    path: `jobs/${job.id}/run`,
    gps: 'denied',
  });
  await expect(page.getByText('Location is off')).toBeVisible();
  await pressStart(page);
  await getTask(page, 'Wipe worktops').click();

  await expect(getTask(page, 'Wipe worktops')).toContainText(
    /\d\d:\d\d · Address unavailable/,
  );
  await expect
    .poll(async () => (await getJob(company.admin, job)).tasks[0])
    .toMatchObject({
      done: true,
      doneAt: expect.any(String),
      lat: null,
      address: null,
    });
});

test('6. Airplane mode', async ({ company, openApp }) => {
  const job = await planJob(company);
  const page = await openApp(company.cleanerA, { gps: company.customerX.site });
  const jobCard = page.getByRole('button', { name: /^Harbour House/ });
  await jobCard.waitFor();

  await page.context().setOffline(true);
  await jobCard.click();
  await pressStart(page);
  for (const { label } of job.tasks) {
    await getTask(page, label).click();
  }
  await pressButton(page, 'Finish');
  await signJob(page);
  await expect(jobCard).toContainText('Not synced');
  expect((await getJob(company.admin, job)).status).toBe('scheduled');

  await page.context().setOffline(false);
  await expect(jobCard).not.toContainText('Not synced');
  const adminPage = await openApp(company.admin, { path: `jobs/${job.id}` });
  const report = adminPage.getByRole('main');
  await expect(report.getByText('Completed', { exact: true })).toBeVisible();
  await expect(
    report
      .getByRole('button', { name: 'Signature of Maya Okafor' })
      .locator('img'),
  ).not.toHaveJSProperty('naturalWidth', 0);
});

test('7. Empty signature pad', async ({ company, openApp }) => {
  const job = await createStartedJob(company);
  await tickTask(company.cleanerA, job);
  const page = await openApp(company.cleanerA, { path: `jobs/${job.id}/run` });
  await finishAnyway(page);
  await page.getByLabel('Signer’s name').fill('Maya Okafor');
  await pressButton(page, 'Confirm');

  await expect(page.getByRole('alert')).toHaveText(
    'Sign in the white box first.',
  );
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await expect(page.getByRole('main').getByText('In progress')).toBeVisible();
  expect((await getJob(company.admin, job)).status).toBe('in_progress');
});

test('9. Irregularity reporting', async ({ company, openApp }) => {
  const job = await createStartedJob(company);
  const adminPage = await openApp(company.admin, { viewport: 'desktop' });
  const openCount = adminPage.getByRole('button', {
    name: /^Open irregularities: /,
  });
  await expect(openCount).toHaveAccessibleName('Open irregularities: 0');

  const page = await openApp(company.cleanerA, { path: `jobs/${job.id}/run` });
  await fillIrregularity(page, 'Water is running from the ceiling', 'High');
  await pressButton(page, 'Send');

  await expect(openCount).toHaveAccessibleName('Open irregularities: 1');
});
