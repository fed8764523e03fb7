import { expect, expectAccessible, test } from './support/fixtures';
import {
  expectSignedIn,
  expectSignedOut,
  PASSWORD,
  submitPassword,
  waitForMailedCode,
} from './support/signIn';

test('a cleaner signs in with the keyboard alone', async ({
  company,
  openApp,
}) => {
  await company.cleanerA.post('/auth/password', { password: PASSWORD });
  const page = await openApp(null);

  await page.getByLabel('E-mail').fill(company.cleanerA.email);
  await expectAccessible(page);
  await page.getByLabel('E-mail').press('Enter');
  await page.keyboard.type(`${PASSWORD}\n`);

  await expectSignedIn(page, 'Today');
});

test('a pasted code signs a customer in and opens the requested page', async ({
  company,
  openApp,
}) => {
  const { email } = company.customerX.user;
  const page = await openApp(null, { path: 'sites' });
  await page.getByRole('button', { name: 'Sign in with a code' }).click();
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const code = await waitForMailedCode(email);

  await page
    .getByLabel('6-digit code')
    .fill(` ${code.slice(0, 3)} ${code.slice(3)} `);

  await expect(page.getByText('Harbour House').first()).toBeVisible();
  await expect(page).toHaveURL(/\/app\/sites$/);
});

test('a forgotten password is replaced with a mailed code', async ({
  company,
  openApp,
}) => {
  const { email } = company.cleanerA;
  await company.cleanerA.post('/auth/password', {
    password: 'forgotten password',
  });
  const page = await openApp(null);
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();

  await page.getByLabel('6-digit code').fill(await waitForMailedCode(email));
  await page.getByLabel('New password').fill(PASSWORD);
  await page.getByRole('button', { name: 'Save and sign in' }).click();
  await expectSignedIn(page, 'Today');

  const secondPage = await openApp(null);
  await submitPassword(secondPage, email);
  await expectSignedIn(secondPage, 'Today');
});

test('the language chosen before signing in is the language of the mail', async ({
  backend,
  company,
  openApp,
}) => {
  const { email } = company.cleanerA;
  const page = await openApp(null);
  await page.getByLabel('E-mail').fill(email);

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await page.getByRole('button', { name: 'Mit Code anmelden' }).click();
  await page.getByRole('button', { name: 'Code senden' }).click();

  await expect
    .poll(() => backend.listMail(email))
    .toMatchObject([{ subject: expect.stringContaining('Anmeldecode') }]);
});

test('a password that is set in Account signs in after signing out', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.cleanerA, { path: 'account' });
  await page.getByRole('button', { name: 'Set a password' }).click();
  await page.getByLabel('New password').fill(PASSWORD);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(
    page.getByRole('button', { name: 'Change password' }),
  ).toBeVisible();

  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await submitPassword(page, company.cleanerA.email);

  await expectSignedIn(page, 'Today');
});

test('signing out everywhere signs an open browser out', async ({
  company,
  openApp,
}) => {
  const { user } = company.customerX;
  await user.post('/auth/password', { password: PASSWORD });
  const otherPage = await openApp(null);
  await submitPassword(otherPage, user.email);
  await expectSignedIn(otherPage, 'Sites');
  const page = await openApp(user, { path: 'account' });

  await page.getByRole('button', { name: 'Sign out everywhere' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await expectSignedOut(page);
  await expect(otherPage.getByText('Your session has ended')).toBeVisible();
});
