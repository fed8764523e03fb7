import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import {
  chooseImportFile,
  clickButton,
  clickDialogButton,
} from '../support/customerActions';
import { expect, test } from '../support/fixtures';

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
      resolve(__dirname, '../../server/test/customers/files/accounting.csv'),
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
