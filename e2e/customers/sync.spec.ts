import type { Page } from '@playwright/test';
import {
  addSite,
  clickButton,
  editCustomer,
  fillFields,
} from '../support/customerActions';
import { expect, test } from '../support/fixtures';

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

test('a customer, site and areas that are created offline all arrive', async ({
  company: { admin },
  openApp,
}) => {
  await admin.post('/task-templates', {
    name: 'Toilet',
    areaType: 'toilet',
    tasks: ['Refill soap'],
  });
  const page = await openApp(admin, { path: 'customers' });
  await page.waitForLoadState('networkidle');
  await clickButton(page, 'Add customer');
  await page.context().setOffline(true);
  await fillFields(page, { 'Customer name': 'Corn Exchange' });
  await clickButton(page, 'Save');
  await addSite(page, 'Market Place', ['Toilet', 'Conference room']);
  await expect(getVisibleText(page, 'Not synced')).toBeVisible();

  await page.context().setOffline(false);
  await expect(getVisibleText(page, 'Not synced')).toBeHidden();
  expect((await admin.get('/customers?q=corn')).body.items).toMatchObject([
    {
      sites: [
        {
          name: 'Market Place',
          areas: [
            { type: 'toilet', defaultTasks: ['Refill soap'] },
            { type: 'conference_room' },
          ],
        },
      ],
    },
  ]);
});

test('tapping Save three times creates one site', async ({
  company: { admin, customerX },
  openApp,
}) => {
  const page = await openApp(admin, {
    path: `customers/${customerX.id}/sites/edit`,
  });
  await fillFields(page, { 'Site name': 'Depot' });
  await page.getByRole('button', { name: 'Save' }).click({ clickCount: 3 });
  await expect(page.getByRole('heading', { name: 'Depot' })).toBeVisible();
  await expect(getVisibleText(page, 'Not synced')).toBeHidden();
  expect(
    (await admin.get(`/sites?customerId=${customerX.id}`)).body.items,
  ).toHaveLength(2);
});

test('search ignores case, accents and phone punctuation while offline', async ({
  company: { admin },
  openApp,
}) => {
  await admin.post('/customers', {
    name: 'Café Müller',
    phone: '030 555-0100',
  });
  await admin.post('/customers', { name: 'Łódź Büro' });
  const page = await openApp(admin, { path: 'customers' });
  await expect(page.getByRole('tab', { name: 'Active · 4' })).toBeVisible();
  await page.context().setOffline(true);
  for (const [query, name] of Object.entries({
    'cafe muller': 'Café Müller',
    lodz: 'Łódź Büro',
    '0305550100': 'Café Müller',
  })) {
    await page.getByRole('searchbox').fill(query);
    await expect(page.getByRole('button', { name: 'Not invoiced' })).toHaveText(
      [new RegExp(name)],
    );
  }
});

test('offline edits of different fields by two admins both hold', async ({
  company,
  backend,
  openApp,
}) => {
  const { admin, cleanerB: secondAdmin, customerX } = company;
  await backend.querySql(`UPDATE users SET role = 'admin' WHERE id = $1`, [
    secondAdmin.id,
  ]);
  const path = `customers/${customerX.id}`;
  const pages = [
    await openApp(admin, { path }),
    await openApp(secondAdmin, { path }),
  ] as const;
  for (const page of pages) {
    await expect(page.getByText('Pays late')).toBeVisible();
    await page.context().setOffline(true);
  }
  await editCustomer(pages[0], {
    Phone: '030 555-0142',
    'Order reference': 'PO 88',
  });
  await editCustomer(pages[1], {
    'Contact name': 'Maya Reed',
    'Internal notes': 'Pays on time',
  });
  for (const page of pages) {
    await page.context().setOffline(false);
  }
  await expect
    .poll(async () => (await admin.get(`/${path}`)).body)
    .toMatchObject({
      phone: '030 555-0142',
      orderReference: 'PO 88',
      contactName: 'Maya Reed',
      notes: 'Pays on time',
    });
});
