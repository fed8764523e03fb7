import type { Page } from '@playwright/test';
import { captureScreen, expect, test } from '../support/fixtures';
import { setSubscriptionDays } from '../support/setSubscriptionDays';
import { submitPassword, waitForMailedCode } from '../support/signIn';

const NARROW = {
  viewports: ['narrow' as const],
  colorSchemes: ['light' as const],
  height: 1000,
};

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

test('sign-in', async ({ company, openApp }) => {
  const page = await openApp(null);
  await page.getByLabel('E-mail').waitFor();
  await captureScreen(page, 'accounts/sign-in');
  await submitPassword(page, company.cleanerA.email.slice(24));
  await page.getByRole('alert').filter({ hasText: 'wrong' }).waitFor();
  await captureScreen(page, 'accounts/sign-in-error', { viewports: ['phone'] });
  await clickButton(page, 'Forgot password?');
  await captureScreen(page, 'accounts/request-code', { viewports: ['phone'] });
  await clickButton(page, 'Send code');
  await page.getByLabel('6-digit code').fill('4821');
  await captureScreen(page, 'accounts/enter-code');
});

test('subscription', async ({ demo, openApp }) => {
  const paywallPage = await openApp(demo.lapsedAdmin);
  await paywallPage.getByRole('radiogroup').waitFor();
  await captureScreen(paywallPage, 'accounts/paywall');
  const operatorPage = await openApp(demo.lapsedAdmin, { billing: 'none' });
  await operatorPage.getByText('How to subscribe').waitFor();
  await captureScreen(operatorPage, 'accounts/paywall-without-billing', {
    viewports: ['phone'],
  });
  const lapsedPage = await openApp(demo.lapsedCleaner);
  await lapsedPage.getByRole('heading').waitFor();
  await captureScreen(lapsedPage, 'accounts/lapsed');
});

test('worker', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, { path: 'workers' });
  await page.getByText('Ana Popescu').waitFor();
  await captureScreen(page, 'accounts/workers');
  await clickButton(page, 'Ana Popescu');
  await captureScreen(page, 'accounts/worker', {
    viewports: ['phone'],
    height: 1300,
  });
  await clickButton(page, /^Deactivate$/);
  await captureScreen(page, 'accounts/deactivate');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Show a sign-in code');
  await captureScreen(page, 'accounts/sign-in-code', { viewports: ['phone'] });
});

for (const [name, role, path] of [
  ['invite', 'admin', 'workers/edit'],

  ['company', 'admin', 'company'],
  ['renewal', 'admin', 'subscription'],
  ['password', 'admin', 'account/password'],
  ['account-admin', 'admin', 'account'],
  ['account-cleaner', 'cleaner', 'me'],
  ['account-customer', 'customer', 'account'],
] as const) {
  test(name, async ({ demo, openApp }) => {
    const page = await openApp(demo[role], { path });
    await page.getByRole('heading', { level: 1 }).waitFor();
    await captureScreen(page, `accounts/${name}`);
  });
}

test('login-log', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, { path: 'login-log' });
  await page.getByTestId('login-event').first().waitFor();
  // The placeholder of the next page stays below the fold.
  await captureScreen(page, 'accounts/login-log', {
    viewports: ['narrow', 'phone', 'desktop'],
    isLoading: true,
  });
});

test('new company', async ({ emptyCompany, openApp }) => {
  const { admin } = emptyCompany;
  await admin.patch('/auth/me', {
    name: 'Maximiliane Wolfeschlegelsteinhausenberg'.repeat(3),
  });
  await setSubscriptionDays(emptyCompany, 3);
  for (const [name, path] of [
    ['warning', 'home'],
    ['renewal-due', 'subscription'],
    ['workers-empty', 'workers'],
    ['worker-long-name', `workers/${admin.id}`],
  ]) {
    const page = await openApp(admin, { path });
    await page.getByRole('heading', { level: 1 }).waitFor();
    await captureScreen(page, `accounts/${name}`, NARROW);
  }
});

test('company choice', async ({ company, emptyCompany, openApp }) => {
  const { name, email } = company.cleanerA;
  await emptyCompany.admin.post('/users', { name, email, role: 'cleaner' });
  const page = await openApp(null);
  await clickButton(page, 'Sign in with a code');
  await page.getByLabel('E-mail').fill(email);
  await clickButton(page, 'Send code');
  await page.getByLabel('6-digit code').fill(await waitForMailedCode(email));
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'accounts/company-choice', NARROW);
});

test('German at 320 px', async ({ demo, openApp }) => {
  for (const [name, user, path] of [
    ['sign-in', null, './'],
    ['paywall', demo.lapsedAdmin, './'],
    ['lapsed', demo.lapsedCleaner, './'],
    ['account', demo.cleaner, 'me'],
    ['workers', demo.admin, 'workers'],
    ['worker', demo.admin, `workers/${demo.cleaner.id}`],
  ] as const) {
    const page = await openApp(user, { path, locale: 'de-DE' });
    await page.getByRole('heading', { level: 1 }).waitFor();
    await captureScreen(page, `accounts/${name}-de`, NARROW);
  }
});

test('mails', async ({ backend, company, openApp }) => {
  const { id, email } = company.customerX.user;
  await company.admin.post(`/users/${id}/invitation`);
  await expect.poll(() => backend.listMail(email)).toHaveLength(1);
  await company.admin.post('/auth/code', { email });
  await waitForMailedCode(email);
  const page = await openApp(null, { path: 'about:blank' });
  for (const [index, { html }] of (await backend.listMail(email)).entries()) {
    await page.setContent(html);
    await page.screenshot({ path: `screenshots/accounts/mail-${index}.png` });
  }
});
