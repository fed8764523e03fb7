import { range } from 'es-toolkit';
import { expect, test } from '../support/fixtures';
import { setSubscriptionDays } from '../support/setSubscriptionDays';
import { expectSignedIn, PASSWORD, submitPassword } from '../support/signIn';

test('2. Lapsed subscription', async ({ company, openApp }) => {
  await company.admin.post('/auth/password', { password: PASSWORD });
  await setSubscriptionDays(company, -1);
  const page = await openApp(null);

  await submitPassword(page, company.admin.email);
  await expect(page.getByText('has no active subscription')).toBeVisible();
  await page.getByRole('button', { name: 'Subscribe' }).click();

  await expectSignedIn(page, 'Home');
  await expect(page.getByRole('heading', { name: company.name })).toBeVisible();
  expect((await company.cleanerA.get('/jobs')).status).toBe(200);
});

test('11. Login log', async ({ company, openApp }) => {
  await company.cleanerA.post('/auth/password', { password: PASSWORD });
  for (let signInCount = 0; signInCount < 3; signInCount++) {
    const cleanerPage = await openApp(null);
    await submitPassword(cleanerPage, company.cleanerA.email);
    await expectSignedIn(cleanerPage, 'Today');
  }
  const { items: events } = (await company.admin.get('/login-events')).body;
  const { format } = new Intl.DateTimeFormat('en-GB', {
    timeStyle: 'short',
    timeZone: company.timeZone,
  });

  const page = await openApp(company.admin, { path: 'login-log' });

  await expect(page.getByTestId('login-event')).toHaveText(
    range(3).map(
      index => new RegExp(`Ana Popescu.*${format(new Date(events[index].at))}`),
    ),
  );
});
