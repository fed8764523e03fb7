import {
  createStartedJob,
  getJob,
  planJob,
} from '../server/test/support/jobFixture';
import { getTask, pressButton, pressStart } from './support/cleanerActions';
import { expect, test } from './support/fixtures';

test('two tabs show one outbox, and send a tick once', async ({
  company,
  openApp,
}) => {
  const job = await createStartedJob(company);
  const path = `jobs/${job.id}/run`;
  const firstTab = await openApp(company.cleanerA, { path });
  await expect(getTask(firstTab, 'Empty bins')).toBeVisible();
  const context = firstTab.context();
  const secondTab = await context.newPage();
  await secondTab.goto(path);
  await expect(getTask(secondTab, 'Empty bins')).toBeVisible();
  await context.setOffline(true);

  await getTask(firstTab, 'Empty bins').click();
  await expect(getTask(secondTab, 'Empty bins')).toBeChecked();
  await getTask(secondTab, 'Mop floor').click();
  await context.setOffline(false);

  for (const tab of [firstTab, secondTab]) {
    await expect(tab.getByText('Not synced')).toHaveCount(0);
    await expect(tab.getByRole('checkbox', { checked: true })).toHaveCount(2);
  }
  const feed = await company.admin.get('/feed?types=task_done');
  expect(feed.body.items).toHaveLength(2);
});

test('signing out in one tab signs the other out', async ({
  company,
  openApp,
}) => {
  const firstTab = await openApp(company.cleanerA, { path: 'account' });
  await expect(
    firstTab.getByRole('button', { name: 'Sign out', exact: true }),
  ).toBeVisible();
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('today');
  await expect(secondTab.getByRole('heading', { name: 'Today' })).toBeVisible();
  // The server's closing of the socket must not be what ends the session.
  await firstTab.route('**/auth/logout', route => route.abort());

  await pressButton(firstTab, 'Sign out');
  await firstTab
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await expect(
    secondTab.getByRole('button', { name: 'Sign in', exact: true }),
  ).toBeVisible();
});

test('Sync status shows refused work, and empties once the job is reinstated', async ({
  company,
  openApp,
}) => {
  const job = await planJob(company);
  const page = await openApp(company.cleanerA, { path: `jobs/${job.id}/run` });
  await expect(getTask(page, 'Empty bins')).toBeVisible();
  await page.context().setOffline(true);
  await pressStart(page);
  await getTask(page, 'Empty bins').click();
  await page.getByRole('button', { name: /Not synced/ }).click();
  await company.admin.post(`/jobs/${job.id}/cancel`);

  await page.context().setOffline(false);
  await expect(page.getByText('The office has been told')).toBeVisible();
  await company.admin.post(`/jobs/${job.id}/reinstate`);

  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect((await getJob(company.admin, job)).doneCount).toBe(1);
});
