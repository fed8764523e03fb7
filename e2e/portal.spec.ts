import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { addDays } from '@spruceline/contract';
import {
  completeJob,
  createCompletedJob,
  createStartedJob,
  planJob,
  reportIrregularity,
  requireSuccess,
  startJob,
  tickTask,
  uploadImage,
} from '../server/test/support/jobFixture';
import { VIEWPORTS } from './support/appPage';
import { expect, expectAccessible, test } from './support/fixtures';

async function downloadFile(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await download).path(), 'utf8');
}

function getHeadline(page: Page) {
  return page.getByRole('heading', { level: 1 });
}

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

test('the filters survive a reload and Back', async ({ company, openApp }) => {
  await company.admin.post('/sites', {
    id: randomUUID(),
    customerId: company.customerX.id,
    name: 'Depot',
  });
  const job = await createStartedJob(company);
  await tickTask(company.cleanerA, job);
  const page = await openApp(company.customerX.user, { viewport: 'desktop' });
  await page.getByRole('button', { name: 'Site: All 2 sites' }).click();
  await page.getByRole('radio', { name: 'Harbour House' }).click();
  await page.getByRole('button', { name: 'Show: Everything' }).click();
  await page.getByRole('radio', { name: 'Tasks' }).click();
  await expect(page).toHaveURL(/kind=tasks/);

  await page.reload();
  await page.getByRole('button', { name: 'Wipe worktops' }).click();
  await expect(page).toHaveURL(`jobs/${job.id}`);
  await page.goBack();

  await expect(
    page.getByRole('button', { name: 'Site: Harbour House' }),
  ).toBeVisible();
  await expect(page.getByTestId('feed').getByRole('button')).toHaveText([
    /Wipe worktops/,
  ]);
});

test('Back steps through the visited tabs', async ({ company, openApp }) => {
  const page = await openApp(company.customerX.user, {
    viewport: 'desktop',
    path: 'jobs?status=pending',
  });
  await page.getByRole('tab', { name: 'Sites' }).click();
  await expect(page).toHaveTitle('Sites · Spruceline');

  await page.goBack();

  await expect(
    page.getByRole('tab', { name: 'Pending', selected: true }),
  ).toBeVisible();
});

test('a link opens its page after signing in', async ({ company, openApp }) => {
  const { user } = company.customerX;
  const password = 'correct horse battery';
  await requireSuccess(user.post('/auth/password', { password }));
  const page = await openApp(null, { path: 'irregularities?status=resolved' });

  await page.getByLabel('E-mail', { exact: true }).fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(
    page.getByRole('tab', { name: 'Resolved', selected: true }),
  ).toBeVisible();
});

test('a filter works by keyboard, and gets the focus back', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.customerX.user, { viewport: 'desktop' });
  await page.getByRole('button', { name: 'Show: Everything' }).press('Enter');
  await expect(page.getByRole('radio', { name: 'Everything' })).toBeFocused();

  await page.keyboard.press('Tab');
  await page.keyboard.press('Space');

  await expect(page.getByRole('button', { name: 'Show: Tasks' })).toBeFocused();
});

test("signing out leaves the last user's page behind", async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.customerX.user, { path: 'account' });

  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await expect(page).toHaveURL(/\/app\/?$/);
});

test('malformed filters in a URL are ignored', async ({ company, openApp }) => {
  await createCompletedJob(company);

  const page = await openApp(company.customerX.user, {
    path: 'jobs?site=x&from=2027-02-30&to=2027-03-01&status=no',
  });

  await expect(
    page.getByRole('button', { name: /^Harbour House/ }),
  ).toBeVisible();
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

test('the proof of the filtered period downloads as PDF and CSV', async ({
  company,
  openApp,
}) => {
  const missedDate = addDays(company.today, -3);
  await planJob(company, { date: missedDate });
  await createCompletedJob(company);
  const page = await openApp(company.customerX.user, {
    path: `jobs?from=${missedDate}&to=${company.today}`,
  });

  await page.getByRole('button', { name: 'Download proof' }).click();

  expect(await downloadFile(page, 'Download CSV')).toContain(
    'No report received',
  );
  expect(await downloadFile(page, 'Download PDF')).toMatch(/^%PDF/);
});

test("a completed job's PDF downloads from Live", async ({
  company,
  openApp,
}) => {
  await createCompletedJob(company);
  const page = await openApp(company.customerX.user);

  expect(await downloadFile(page, 'Download the PDF')).toMatch(/^%PDF/);
});

test('a contact who turns on report mail is sent the next report', async ({
  backend,
  company,
  openApp,
}) => {
  const { user } = company.customerX;
  const job = await createStartedJob(company);
  await tickTask(company.cleanerA, job);
  const page = await openApp(user, { path: 'jobs' });
  const response = page.waitForResponse('**/auth/me');

  await page.getByRole('switch', { name: 'E-mail me each report' }).click();
  await response;
  await completeJob(company.cleanerA, job, { skipReason: 'Nobody on site' });

  await expect
    .poll(() => backend.listMail(user.email), { timeout: 90_000 })
    .toHaveLength(1);
});

test("a customer downloads no other language and no other role's strings", async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.customerX.user);
  await expect(getHeadline(page)).toHaveText('No visits are planned yet');

  const code = await page.evaluate(async () => {
    const scripts = performance
      .getEntriesByType('resource')
      .filter(({ name }) => name.endsWith('.js'));
    return (
      await Promise.all(
        scripts.map(async ({ name }) => (await fetch(name)).text()),
      )
    ).join();
  });

  const phrases = [
    'No visits are planned yet',
    'Noch keine Termine geplant',
    'Start job',
    'Add your first customer',
  ];
  expect(phrases.filter(phrase => code.includes(phrase))).toEqual([
    'No visits are planned yet',
  ]);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing on the customer's pages in the ${colorScheme} theme`, async ({
    company,
    openApp,
  }) => {
    test.slow();
    const completedJob = await createCompletedJob(company);
    const job = await createStartedJob(company);
    await tickTask(company.cleanerA, job);
    const { id } = await requireSuccess(
      reportIrregularity(company.cleanerA, job, { hasPhoto: true }),
    );
    await uploadImage(company.cleanerA, 'photo', id);
    await planJob(company, { date: addDays(company.today, 1) });
    const page = await openApp(company.customerX.user, { colorScheme });
    await expect(getHeadline(page)).toBeVisible();

    for (const viewport of [VIEWPORTS.phone, VIEWPORTS.desktop]) {
      await page.setViewportSize(viewport);
      for (const path of [
        'live',
        'feed',
        'jobs',
        'irregularities',
        'sites',
        `jobs/${completedJob.id}`,
        'account',
      ]) {
        await page.goto(path);
        await expect(getHeadline(page)).toBeVisible();
        await expect(
          page.getByRole('progressbar', { name: 'Loading' }),
        ).toHaveCount(0);
        await expectAccessible(page);
      }
    }
  });
}
