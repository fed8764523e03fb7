import { randomUUID } from 'node:crypto';
import {
  createCompletedJob,
  createStartedJob,
  requireSuccess,
  tickTask,
} from '../../server/test/support/jobFixture';
import { expect, test } from '../support/fixtures';

test('the filters survive a reload and Back', async ({ company, openApp }) => {
  await company.admin.post('/sites', {
    id: randomUUID(),
    customerId: company.customerX.id,
    name: 'Depot',
  });
  const job = await createStartedJob(company);
  await tickTask(company.cleanerA, job);
  const page = await openApp(company.customerX.user, { viewport: 'desktop' });
  await page.getByRole('button', { name: 'Site: All 2 sites' }).click();
  await page.getByRole('radio', { name: 'Harbour House' }).click();
  await page.getByRole('button', { name: 'Show: Everything' }).click();
  await page.getByRole('radio', { name: 'Tasks' }).click();
  await expect(page).toHaveURL(/kind=tasks/);

  await page.reload();
  await page.getByRole('button', { name: 'Wipe worktops' }).click();
  await expect(page).toHaveURL(`jobs/${job.id}`);
  await page.goBack();

  await expect(
    page.getByRole('button', { name: 'Site: Harbour House' }),
  ).toBeVisible();
  await expect(page.getByTestId('feed').getByRole('button')).toHaveText([
    /Wipe worktops/,
  ]);
});

test('Back steps through the visited tabs', async ({ company, openApp }) => {
  const page = await openApp(company.customerX.user, {
    viewport: 'desktop',
    path: 'jobs?status=pending',
  });
  await page.getByRole('tab', { name: 'Sites' }).click();
  await expect(page).toHaveTitle('Sites · Spruceline');

  await page.goBack();

  await expect(
    page.getByRole('tab', { name: 'Pending', selected: true }),
  ).toBeVisible();
});

test('a link opens its page after signing in', async ({ company, openApp }) => {
  const { user } = company.customerX;
  const password = 'correct horse battery';
  await requireSuccess(user.post('/auth/password', { password }));
  const page = await openApp(null, { path: 'irregularities?status=resolved' });

  await page.getByLabel('E-mail', { exact: true }).fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(
    page.getByRole('tab', { name: 'Resolved', selected: true }),
  ).toBeVisible();
});

test('a filter works by keyboard, and gets the focus back', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.customerX.user, { viewport: 'desktop' });
  await page.getByRole('button', { name: 'Show: Everything' }).press('Enter');
  await expect(page.getByRole('radio', { name: 'Everything' })).toBeFocused();

  await page.keyboard.press('Tab');
  await page.keyboard.press('Space');

  await expect(page.getByRole('button', { name: 'Show: Tasks' })).toBeFocused();
});

test("signing out leaves the last user's page behind", async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.customerX.user, { path: 'account' });

  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await expect(page).toHaveURL(/\/app\/?$/);
});

test('malformed filters in a URL are ignored', async ({ company, openApp }) => {
  await createCompletedJob(company);

  const page = await openApp(company.customerX.user, {
    path: 'jobs?site=x&from=2027-02-30&to=2027-03-01&status=no',
  });

  await expect(
    page.getByRole('button', { name: /^Harbour House/ }),
  ).toBeVisible();
});
