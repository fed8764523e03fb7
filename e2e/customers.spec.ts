import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Page } from '@playwright/test';
import type { Area } from '@spruceline/contract';
import { getJob, planJob } from '../server/test/support/jobFixture';
import {
  addSite,
  chooseImportFile,
  clickButton,
  clickDialogButton,
  fillFields,
} from './support/customerActions';
import { expect, test } from './support/fixtures';

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

async function editCustomer(page: Page, valuesByLabel: Record<string, string>) {
  await clickButton(page, 'Edit customer');
  await fillFields(page, valuesByLabel);
  await clickButton(page, 'Save');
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

test('a new contact is invited by mail', async ({
  company: { admin, customerX },
  backend,
  openApp,
}) => {
  const email = `tom-${customerX.id}@example.com`;
  const page = await openApp(admin, { path: `customers/${customerX.id}` });
  await clickButton(page, 'Add contact');
  await fillFields(page, { Name: 'Tom Reed', 'E-mail': email });
  await clickButton(page, 'Save');
  await clickButton(page, 'Invite Tom Reed');
  await clickDialogButton(page, 'Invite');
  await expect.poll(() => backend.listMail(email)).toHaveLength(1);

  await page
    .getByRole('button', { name: 'Tom Reed Invited · no visit yet' })
    .click();
  await clickButton(page, 'Resend invitation');
  await expect.poll(() => backend.listMail(email)).toHaveLength(2);
});

test("revoking ends a contact's access and keeps the contact", async ({
  company: { admin, customerX },
  openApp,
}) => {
  const page = await openApp(admin, { path: `customers/${customerX.id}` });
  const contactRow = page.getByRole('button', {
    name: 'Maya Okafor · main contact',
  });
  await contactRow.click();
  await clickButton(page, 'Revoke access');
  await clickDialogButton(page, 'Revoke access');
  await expect(contactRow).toContainText('No web view access');
  await expect
    .poll(async () => (await customerX.user.get('/sites')).status)
    .toBe(401);
});

test('a site takes its position and address from GPS', async ({
  company: { admin, customerX },
  openApp,
}) => {
  const page = await openApp(admin, {
    path: `customers/${customerX.id}/sites/edit`,
    gps: { lat: 48.1372, lng: 11.5756 },
  });
  await clickButton(page, 'Use current position');
  await expect(page.getByRole('textbox', { name: 'Position' })).toHaveValue(
    '48.137200, 11.575600',
  );
  await expect(page.getByRole('textbox', { name: 'Address' })).toHaveValue(
    /\d/,
  );
});

test('areas are duplicated and reordered', async ({
  company: { admin, customerX },
  openApp,
}) => {
  const page = await openApp(admin, {
    path: `customers/${customerX.id}/sites/${customerX.site.id}`,
  });
  await page.getByRole('button', { name: 'Kitchen' }).click();
  await page.getByRole('textbox', { name: 'Add a task' }).focus();
  await page.keyboard.type('Descale\nMop');
  await clickButton(page, 'Duplicate');
  await clickButton(page, 'Move Kitchen down');
  await clickButton(page, 'Save');
  await expect
    .poll(async () =>
      (await admin.get(`/sites/${customerX.site.id}`)).body.areas.map(
        (area: Area) => [area.name, ...area.defaultTasks.slice(2)],
      ),
    )
    .toEqual([
      ['Kitchen 2', 'Descale', 'Mop'],
      ['Kitchen', 'Descale', 'Mop'],
      ['Toilets'],
    ]);
});

test('a task template is created and deleted', async ({
  company: { admin },
  openApp,
}) => {
  const listTemplates = async () =>
    (await admin.get('/task-templates')).body.items;
  const page = await openApp(admin, { path: 'task-templates' });
  await clickButton(page, 'Add template');
  await fillFields(page, {
    'Template name': 'Deep clean',
    'Add a task': 'Shampoo carpets',
  });
  await clickButton(page, 'Save');
  await expect
    .poll(listTemplates)
    .toMatchObject([{ name: 'Deep clean', tasks: ['Shampoo carpets'] }]);

  await page.getByRole('button', { name: 'Deep clean' }).click();
  await clickButton(page, 'Delete template');
  await clickDialogButton(page, 'Delete');
  await expect(page.getByText('No templates yet')).toBeVisible();
  await expect.poll(listTemplates).toEqual([]);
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

test('a file is previewed by row and cause, then imported', async ({
  emptyCompany,
  openApp,
}) => {
  const page = await openApp(emptyCompany.admin, {
    path: 'customers',
    viewport: 'desktop',
  });
  await clickButton(page, 'Import a spreadsheet');
  await chooseImportFile(
    page,
    readFileSync(
      resolve(__dirname, '../server/test/customers/files/accounting.csv'),
    ),
  );
  await clickButton(page, 'Continue');
  await expect(page.getByText('Row 5 · Hill Books')).toBeVisible();
  await expect(
    page.getByText('“not-an-address” is not an e-mail address'),
  ).toBeVisible();
  await clickButton(page, 'Import 2 customers');
  await clickButton(page, 'Go to customers');
  await expect(page.getByRole('button', { name: 'River Studio' })).toHaveCount(
    2,
  );
});

test('an unknown column is mapped by hand', async ({
  emptyCompany,
  openApp,
}) => {
  const page = await openApp(emptyCompany.admin, { path: 'customers/import' });
  await chooseImportFile(page, 'Nazwa;Saldo\nŁódź Biuro;12');
  await expect(page.getByText('No column names the customer.')).toBeVisible();
  await page.getByRole('button', { name: 'Nazwa' }).click();
  await page.getByRole('radio', { name: 'Customer name' }).click();
  await clickButton(page, 'Continue');
  await expect(
    page.getByRole('button', { name: 'Import 1 customer' }),
  ).toBeEnabled();
});

test('a file that is no table is refused with the cause', async ({
  emptyCompany,
  openApp,
}) => {
  const page = await openApp(emptyCompany.admin, { path: 'customers/import' });
  await chooseImportFile(page, '%PDF-1.7');
  await expect(page.getByText('This file is not a table.')).toBeVisible();
});

test('the export is downloaded with the chosen separator', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.admin, {
    path: 'customers',
    viewport: 'desktop',
  });
  await clickButton(page, 'Export');
  await page.getByRole('radio', { name: 'Semicolon' }).click();
  const download = page.waitForEvent('download');
  await clickDialogButton(page, 'Export');
  expect(readFileSync(await (await download).path(), 'utf8')).toContain(
    '\r\nAlder & Finch;;yes;',
  );
});
