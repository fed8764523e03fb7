import { expect, type Page } from '@playwright/test';
import { backend } from './backendClient';

export const PASSWORD = 'correct horse battery';

export async function submitPassword(
  page: Page,
  email: string,
  password = PASSWORD,
) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function waitForMailedCode(email: string) {
  const findCode = async () =>
    (await backend.listMail(email))
      .flatMap(mail => mail.subject.match(/^\d{6}/) ?? [])
      .at(-1);
  await expect.poll(findCode).toBeDefined();
  return (await findCode())!;
}

export function expectSignedIn(page: Page, tabName: string) {
  return expect(
    page.getByRole('tab', { name: tabName, exact: true }),
  ).toBeVisible();
}

export function expectSignedOut(page: Page) {
  return expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
}
