import { getJob, planJob } from '../../server/test/support/jobFixture';
import {
  clickButton,
  clickDialogButton,
  editCustomer,
} from '../support/customerActions';
import { expect, test } from '../support/fixtures';

test('the history beside the list shows an edit', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.admin, {
    path: 'customers',
    viewport: 'desktop',
  });
  await page.getByRole('button', { name: 'Linden Dental' }).click();
  await editCustomer(page, { 'Internal notes': '<b>A&B</b>' });
  await page
    .getByRole('tablist', { name: 'Linden Dental' })
    .getByRole('tab', { name: 'History' })
    .click();
  await expect(
    page.getByText('Internal notes: Pays late → <b>A&B</b>'),
  ).toBeVisible();
});

test('deactivating is undone', async ({ company, openApp }) => {
  const job = await planJob(company);
  const getStatus = async () => (await getJob(company.admin, job)).status;
  const page = await openApp(company.admin, {
    path: `customers/${company.customerX.id}`,
  });
  await clickButton(page, 'Deactivate');
  await expect(page.getByText('1 future job is cancelled')).toBeVisible();
  await clickDialogButton(page, 'Deactivate');
  await expect.poll(getStatus).toBe('cancelled');
  await clickButton(page, 'Reactivate');
  await expect.poll(getStatus).toBe('scheduled');
});

test('a customer with no jobs is deleted', async ({
  company: { admin, customerX },
  openApp,
}) => {
  const page = await openApp(admin, { path: `customers/${customerX.id}` });
  await clickButton(page, 'Delete customer');
  await clickDialogButton(page, 'Delete');
  await expect
    .poll(async () => (await admin.get(`/customers/${customerX.id}`)).status)
    .toBe(404);
  await expect(page.getByRole('tab', { name: 'Active · 1' })).toBeVisible();
});
