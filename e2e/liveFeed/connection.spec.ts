import { MINUTE_MS } from '@spruceline/contract';
import { range } from 'es-toolkit';
import {
  createStartedJob,
  requireSuccess,
} from '../../server/test/support/jobFixture';
import { expect } from '../support/fixtures';
import {
  createTasks,
  getBadge,
  readTitles,
  setHidden,
  test,
  tickTasks,
} from '../support/liveFeedFixtures';

test('a tab that slept for 40 minutes shows the 6 missed tasks once each, in order', async ({
  company,
  openLive,
  faultProxy,
}) => {
  const job = await createStartedJob(company, {
    tasks: createTasks(company, 10),
  });
  const page = await openLive();
  await setHidden(page, true);
  faultProxy.setDown(true);
  await tickTasks(company, job, range(6));
  await page.clock.setSystemTime(Date.now() + 40 * MINUTE_MS);

  faultProxy.setDown(false);
  await setHidden(page, false);

  await expect
    .poll(() => readTitles(page))
    .toEqual([
      'Desk 5',
      'Desk 4',
      'Desk 3',
      'Desk 2',
      'Desk 1',
      'Desk 0',
      'Cleaning started',
    ]);
  await expect(page.getByText('6 of 10 tasks')).toBeVisible();
});

test('the badge says Reconnecting while the server is away, and Live after', async ({
  company,
  openLive,
  faultProxy,
}) => {
  await createStartedJob(company);
  const page = await openLive();

  faultProxy.setDown(true);
  await expect(getBadge(page)).toContainText('Reconnecting');

  faultProxy.setDown(false);
  await expect(getBadge(page)).toContainText('Live');
});

test('the badge says since when the browser is offline', async ({
  company,
  openLive,
}) => {
  await createStartedJob(company);
  const page = await openLive();

  await page.context().setOffline(true);

  await expect(getBadge(page)).toContainText(/Offline since .*\d\d:\d\d/);
});

test('a token that expired before a reconnect leads to Sign-in', async ({
  backend,
  company,
  openLive,
  faultProxy,
}) => {
  await createStartedJob(company);
  const page = await openLive();
  faultProxy.setDown(true);
  await backend.querySql(
    "UPDATE sessions SET last_used_at = now() - interval '31 days' WHERE user_id = $1",
    [company.customerX.user.id],
  );

  faultProxy.setDown(false);

  await expect(
    page.getByRole('button', { name: 'Sign in', exact: true }),
  ).toBeVisible();
});

test('a contact who is deactivated loses the open page', async ({
  company,
  openLive,
}) => {
  await createStartedJob(company);
  const page = await openLive();

  await requireSuccess(
    company.admin.patch(`/users/${company.customerX.user.id}`, {
      active: false,
    }),
  );

  await expect(
    page.getByRole('button', { name: 'Sign in', exact: true }),
  ).toBeVisible();
  await expect(page.getByText('Harbour House')).toHaveCount(0);
});
