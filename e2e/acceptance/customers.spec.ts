import { planJob } from '../../server/test/support/jobFixture';
import { clickButton, clickDialogButton } from '../support/customerActions';
import { expect, test } from '../support/fixtures';

test('1. Fresh account with no data', async ({
  emptyCompany: { admin },
  openApp,
}) => {
  const password = 'correct horse battery';
  await admin.post('/auth/password', { password });
  const page = await openApp(null);
  await page.getByLabel('E-mail', { exact: true }).fill(admin.email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await clickButton(page, 'Sign in');

  for (const label of ['Pending', 'In progress', 'Completed']) {
    await expect(
      page.getByRole('button', { name: `${label}: 0` }),
    ).toBeVisible();
  }
  await clickButton(page, 'Add your first customer');
  await expect(
    page.getByRole('heading', { name: 'New customer' }),
  ).toBeVisible();
});

test('12. Deleting a customer with jobs', async ({ company, openApp }) => {
  const { admin, customerX } = company;
  await planJob(company);
  const page = await openApp(admin, { path: 'customers' });
  await page.getByRole('button', { name: customerX.name }).click();

  await clickButton(page, 'Delete customer');
  await expect(page.getByRole('dialog')).toContainText(
    'Alder & Finch cannot be deleted',
  );
  await clickDialogButton(page, 'Deactivate');

  await expect
    .poll(
      async () => (await admin.get(`/customers/${customerX.id}`)).body.active,
    )
    .toBe(false);
});
