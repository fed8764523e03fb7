import {
  chooseImportFile,
  clickButton,
  clickDialogButton,
  fillFields,
} from '../support/customerActions';
import { captureScreen, expect, test } from '../support/fixtures';

const IMPORT_FILE = `Client export
Customer no.,Company,Contact,Email,Phone,Fax,Street,City,Balance
1042,Alder & Finch,Maya Okafor,maya@alderfinch.example,0117 496 0101,0117 496 0102,,,0.00
1043,Corn Exchange,Piet de Wit,piet@corn.example,01632 960202,,1 Market Place,Bath,120.00
1044,Hill Books,Noor Haddad,noor at hillbooks,,,8 Steep Hill,Lincoln,0.00
1045,,,,020 7946 0303,,,,0.00`;

test('list and record', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, { path: 'customers' });
  await expect(page.getByText('Now').first()).toBeVisible();
  await captureScreen(page, 'customers/list');
  await page.getByRole('button', { name: 'Alder & Finch' }).click();
  await expect(page.getByText(/Web view ·/)).toBeVisible();
  await captureScreen(page, 'customers/record', { height: 1250 });
  await page.getByRole('button', { name: 'main contact' }).click();
  await captureScreen(page, 'customers/contact-menu');
  await page.keyboard.press('Escape');
  await clickButton(page, 'Delete customer');
  await captureScreen(page, 'customers/delete-refused');
  await clickDialogButton(page, 'Cancel');
  for (const name of ['Sites', 'Jobs', 'History']) {
    await page
      .getByRole('tablist', { name: 'Alder & Finch' })
      .getByRole('tab', { name })
      .click();
    await captureScreen(page, `customers/record-${name.toLowerCase()}`);
  }
});

test('site and its form', async ({ demo, openApp }) => {
  const { customerId, siteId } = demo.runningJob;
  const page = await openApp(demo.admin, {
    path: `customers/${customerId}/sites/${siteId}`,
  });
  await expect(page.getByText('Open in maps')).toBeVisible();
  await captureScreen(page, 'customers/site');
  await clickButton(page, 'Edit site');
  await captureScreen(page, 'customers/site-edit', { height: 1500 });
  await page.getByRole('button', { name: /^Kitchen/, expanded: false }).click();
  await page
    .getByRole('button', { name: 'Duplicate' })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'customers/area-edit');
});

test('customer and contact forms', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, { path: 'customers/edit' });
  await fillFields(page, {
    'Customer name': 'alder finch',
    'Contact e-mail': 'maya@',
  });
  await clickButton(page, 'Save');
  await captureScreen(page, 'customers/edit');
  await fillFields(page, { 'Contact e-mail': '' });
  await clickButton(page, 'Save');
  await captureScreen(page, 'customers/duplicate');
  const contactPage = await openApp(demo.admin, {
    path: `customers/${demo.runningJob.customerId}/contacts/edit`,
  });
  await fillFields(contactPage, { Name: 'Tom Reed' });
  await captureScreen(contactPage, 'customers/contact-edit');
});

test('task templates', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, { path: 'task-templates' });
  const template = page.getByRole('button', { name: /^Kitchen/ });
  await expect(template).toBeVisible();
  await captureScreen(page, 'customers/templates');
  await template.click();
  await captureScreen(page, 'customers/template-edit');
});

test('empty list and export', async ({ emptyCompany, openApp }) => {
  const page = await openApp(emptyCompany.admin, { path: 'customers' });
  await expect(page.getByText('No customers yet')).toBeVisible();
  await captureScreen(page, 'customers/empty');
  await clickButton(page, 'More actions');
  await clickButton(page, 'Export');
  await captureScreen(page, 'customers/export');
});

test('import', async ({ company, openApp }) => {
  const page = await openApp(company.admin, { path: 'customers/import' });
  await expect(page.getByText('Choose a file')).toBeVisible();
  await captureScreen(page, 'customers/import-file');
  await chooseImportFile(page, IMPORT_FILE);
  await expect(page.getByText('Check the columns')).toBeVisible();
  await captureScreen(page, 'customers/import-columns');
  await clickButton(page, 'Continue');
  await page.getByRole('tab', { name: 'Updated' }).click();
  await captureScreen(page, 'customers/import-preview');
  await clickButton(page, 'Import 2 customers');
  await expect(page.getByText('Import complete')).toBeVisible();
  await captureScreen(page, 'customers/import-result');
});

test('German at 320 px with a long name', async ({ company, openApp }) => {
  const { admin, customerX } = company;
  const name =
    'Arbeitsgemeinschaft für Grundstücksverwaltung und Gebäudebewirtschaftung Müller-Lüdenscheidt & Söhne Berlin GmbH & Co. KG';
  await admin.patch(`/customers/${customerX.id}`, { name, number: '1042' });
  const page = await openApp(admin, {
    path: 'customers',
    locale: 'de-DE',
    viewport: 'narrow',
  });
  const capture = (screenName: string, height?: number) =>
    captureScreen(page, `customers/german-${screenName}`, {
      viewports: ['narrow'],
      colorSchemes: ['light'],
      height,
    });
  await expect(page.getByText(name)).toBeVisible();
  await capture('list');
  await page.getByText(name).click();
  await capture('record', 1100);
  await page.getByRole('button', { name: 'Harbour House' }).click();
  await page.getByRole('button', { name: /^Kitchen/ }).click();
  await capture('site-edit', 1100);
});
