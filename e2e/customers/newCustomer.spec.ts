import type { Page } from '@playwright/test';
import {
  addSite,
  clickButton,
  editCustomer,
  fillFields,
} from '../support/customerActions';
import { expect, test } from '../support/fixtures';

/** Starts on the list and ends, still offline, on the new customer's record. */
async function createCustomerOffline(page: Page) {
  await page.waitForLoadState('networkidle');
  await clickButton(page, 'Add customer');
  await page.context().setOffline(true);
  await fillFields(page, {
    'Customer name': 'Corn Exchange',
    'Customer number': '77',
    'Internal notes': 'Key at reception',
  });
  await clickButton(page, 'Save');
}

async function correctNumber(page: Page, editLabel: string) {
  await clickButton(page, editLabel);
  await fillFields(page, { 'Customer number': '78' });
  await clickButton(page, 'Save');
}

test('a refused customer is corrected in Sync status, and arrives with its site', async ({
  company: { admin },
  openApp,
}) => {
  const listSyncProblems = async () =>
    (await admin.get('/sync-problems')).body.items;
  const page = await openApp(admin, { path: 'customers' });
  await createCustomerOffline(page);
  await addSite(page, 'Market Place', ['Toilet']);
  await admin.post('/customers', { name: 'Hill Books', number: '77' });
  await page.context().setOffline(false);
  await expect
    .poll(listSyncProblems)
    .toMatchObject([{ code: 'customer_number_taken' }]);

  await page.goto('sync');
  await correctNumber(page, 'Edit: Corn Exchange');

  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect((await admin.get('/customers?q=corn')).body.items).toMatchObject([
    {
      number: '78',
      notes: 'Key at reception',
      sites: [{ name: 'Market Place', areas: [{ type: 'toilet' }] }],
    },
  ]);
  await expect.poll(listSyncProblems).toEqual([]);
});

test('an edit that waited behind a refused customer is kept, and does not undo the correction', async ({
  company: { admin },
  openApp,
}) => {
  const page = await openApp(admin, { path: 'customers', viewport: 'desktop' });
  await createCustomerOffline(page);
  await editCustomer(page, {
    'Customer number': '76',
    'Order reference': 'PO 88',
  });
  await admin.post('/customers', { name: 'Hill Books', number: '77' });
  await page.context().setOffline(false);

  await correctNumber(page, 'Edit');

  await expect(page.getByText('PO 88')).toBeVisible();
  await expect(page.getByText('Not synced')).toHaveCount(0);
  expect((await admin.get('/customers?q=corn')).body.items).toMatchObject([
    { number: '78', orderReference: 'PO 88' },
  ]);
});

test("a new customer's summary is requested only after the server has the customer", async ({
  company: { admin },
  openApp,
}) => {
  const page = await openApp(admin, { path: 'customers/edit' });
  await page.route('**/customers', async route => {
    await page.getByRole('button', { name: 'Edit customer' }).hover();
    await route.continue();
  });
  const summaryResponse = page.waitForResponse(/\/summary$/);

  await fillFields(page, { 'Customer name': 'Corn Exchange' });
  await clickButton(page, 'Save');

  expect((await summaryResponse).status()).toBe(200);
});
