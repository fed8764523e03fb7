import type { Page } from '@playwright/test';

export function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function clickDialogButton(page: Page, name: string) {
  return page
    .getByRole('dialog')
    .getByRole('button', { name, exact: true })
    .click();
}

export async function fillFields(
  page: Page,
  valuesByLabel: Record<string, string>,
) {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
}

export async function editCustomer(
  page: Page,
  valuesByLabel: Record<string, string>,
) {
  await clickButton(page, 'Edit customer');
  await fillFields(page, valuesByLabel);
  await clickButton(page, 'Save');
}

/** Starts on a customer's record and ends on the new site's screen. */
export async function addSite(page: Page, name: string, areaTypes: string[]) {
  await page.getByRole('button', { name: 'Add site' }).click();
  await fillFields(page, { 'Site name': name });
  for (const areaType of areaTypes) {
    await page
      .getByRole('group', { name: 'Add an area' })
      .getByRole('button', { name: areaType })
      .click();
  }
  await clickButton(page, 'Save');
}

export async function chooseImportFile(
  page: Page,
  content: string | Buffer,
  name = 'customers.csv',
) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose a file');
  await (
    await fileChooser
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
