import {
  createStartedJob,
  tickTask,
} from '../../server/test/support/jobFixture';
import { expect } from '../support/fixtures';
import { setHidden, test, tickTasks } from '../support/liveFeedFixtures';

test('a hidden tab counts new rows in its title, and marks where they end', async ({
  company,
  openLive,
}) => {
  const job = await createStartedJob(company);
  const page = await openLive();
  await setHidden(page, true);

  await tickTasks(company, job, [0, 2]);
  await expect(page).toHaveTitle('(2 new) Live · Spruceline');

  await setHidden(page, false);
  await expect(page).toHaveTitle('Live · Spruceline');
  await expect(page.getByText('Seen on your last visit')).toBeVisible();
});

test('a line separates the rows that came since the page was closed', async ({
  company,
  openLive,
}) => {
  const job = await createStartedJob(company);
  const page = await openLive();
  await page.goto('about:blank');
  await tickTask(company.cleanerA, job);

  await page.goto('live');

  await expect(page.getByTestId('feed')).toContainText(
    /Wipe worktops.*Seen on your last visit.*Cleaning started/,
  );
});
