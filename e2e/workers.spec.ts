import { randomUUID } from 'node:crypto';
import { addDays } from '@spruceline/contract';
import {
  createStartedJob,
  getJob,
  planJob,
} from '../server/test/support/jobFixture';
import { expect, expectAccessible, test } from './support/fixtures';
import { expectSignedIn, expectSignedOut } from './support/signIn';

test('an invitation that is entered offline is mailed after reconnecting', async ({
  backend,
  company,
  openApp,
}) => {
  const email = `${randomUUID()}@example.com`;
  const page = await openApp(company.admin, {
    path: 'workers',
    viewport: 'desktop',
  });
  await expect(
    page.getByRole('heading', { name: 'Ana Popescu' }),
  ).toBeVisible();
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Invite a worker' }).click();
  await page.getByLabel('Name').fill('Ioana Radu');
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await expect(page.getByRole('heading', { name: 'Ioana Radu' })).toBeVisible();
  await expect(page.getByText('Not synced').first()).toBeVisible();
  await page.context().setOffline(false);

  await expect.poll(() => backend.listMail(email)).toHaveLength(1);
  await expect(page.getByText('Not synced')).toHaveCount(0);
  await expectAccessible(page);
});

test('the sign-in code comes with the address to enter it at', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.admin, {
    path: `workers/${company.cleanerA.id}`,
  });

  await page.getByRole('button', { name: 'Show a sign-in code' }).click();

  await expect(page.getByRole('dialog')).toContainText(
    new URL(page.url()).origin,
  );
});

test('a cleaner signs in with the code that an admin shows', async ({
  company,
  openApp,
}) => {
  const { id, email } = company.cleanerA;
  const adminPage = await openApp(company.admin, { path: `workers/${id}` });
  await adminPage.getByRole('button', { name: 'Show a sign-in code' }).click();
  const code = await adminPage
    .getByRole('img', { name: /^Code/ })
    .textContent();
  const page = await openApp(null);

  await page.getByRole('button', { name: 'Sign in with a code' }).click();
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'I already have a code' }).click();
  await page.getByLabel('6-digit code').pressSequentially(code!);

  await expectSignedIn(page, 'Today');
});

test('deactivation names the affected jobs, then signs the worker out', async ({
  company,
  openApp,
}) => {
  await createStartedJob(company);
  const futureJob = await planJob(company, {
    customer: company.customerY,
    date: addDays(company.today, 2),
  });
  const cleanerPage = await openApp(company.cleanerA);
  await expectSignedIn(cleanerPage, 'Today');
  const page = await openApp(company.admin, {
    path: `workers/${company.cleanerA.id}`,
  });
  const dialog = page.getByRole('dialog');

  await page.getByRole('button', { name: 'Deactivate' }).click();
  await expect(dialog).toContainText(/1 job is running.*Harbour House/);
  await expect(dialog).toContainText(
    /1 future job loses this worker.*Practice north/,
  );
  await dialog.getByRole('button', { name: 'Deactivate' }).click();

  await expectSignedOut(cleanerPage);
  expect((await getJob(company.admin, futureJob)).workerIds).toEqual([]);
});
