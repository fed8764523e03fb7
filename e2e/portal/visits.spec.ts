import { addDays } from '@spruceline/contract';
import {
  completeJob,
  createStartedJob,
  planJob,
  reportIrregularity,
  requireSuccess,
  startJob,
  tickTask,
} from '../../server/test/support/jobFixture';
import { expect, test } from '../support/fixtures';
import { getHeadline } from '../support/liveFeedFixtures';

test('the headline follows a visit from its planning to its result', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.customerX.user);
  await expect(getHeadline(page)).toHaveText('No visits are planned yet');

  const job = await planJob(company);
  await expect(getHeadline(page)).toHaveText('Your next visit is today');

  await startJob(company.cleanerA, job);
  await expect(getHeadline(page)).toHaveText(
    'Harbour House is being cleaned now',
  );

  await tickTask(company.cleanerA, job);
  await completeJob(company.cleanerA, job);
  await expect(getHeadline(page)).toHaveText(
    /Harbour House was cleaned (today|last night)/,
  );
});

test('a visit that nobody worked shows as "No report received"', async ({
  company,
  openApp,
}) => {
  await planJob(company, { date: addDays(company.today, -3) });

  const page = await openApp(company.customerX.user, {
    path: 'jobs?status=pending',
  });

  await expect(
    page.getByRole('button', { name: 'No report received' }),
  ).toBeVisible();
});

test('an irregularity moves to Resolved, with what was done', async ({
  company,
  openApp,
}) => {
  const job = await createStartedJob(company);
  const { id } = await requireSuccess(
    reportIrregularity(company.cleanerA, job),
  );
  const page = await openApp(company.customerX.user, {
    path: 'irregularities',
  });
  await expect(
    page.getByText('The tap on the left basin is leaking'),
  ).toBeVisible();

  await company.admin.patch(`/irregularities/${id}`, {
    resolved: true,
    resolutionNote: 'Washer <b>replaced</b>',
  });

  await expect(page.getByText('Nothing is open')).toBeVisible();
  await page.getByRole('tab', { name: 'Resolved' }).click();
  await expect(page.getByText('Washer <b>replaced</b>')).toBeVisible();
});

test("a tick updates its area's last cleaning", async ({
  company,
  openApp,
}) => {
  const job = await createStartedJob(company);
  const page = await openApp(company.customerX.user, { path: 'sites' });
  await expect(page.getByText('Not cleaned yet')).toHaveCount(2);

  await tickTask(company.cleanerA, job);

  await expect(
    page.getByRole('button', { name: /Kitchen .*\d\d:\d\d/ }),
  ).toBeVisible();
});
