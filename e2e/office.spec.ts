import { workJob } from '../server/test/reports/reportFixture';
import {
  completeJob,
  createStartedJob,
  getJob,
  planJob,
  reportIrregularity,
  requireSuccess,
  startJob,
  tickTask,
} from '../server/test/support/jobFixture';
import { getTask, pressButton, pressStart } from './support/cleanerActions';
import { fillFields } from './support/customerActions';
import { expect, test } from './support/fixtures';

async function openLive(openApp, user, options = {}) {
  const page = await openApp(user, { viewport: 'desktop', ...options });
  await expect(page.getByRole('status', { name: 'Connection' })).toContainText(
    'Live',
  );
  return page;
}

function getButton(page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

test('the counts on Home follow a job from start to finish', async ({
  company,
  openApp,
}) => {
  const job = await planJob(company);
  const page = await openLive(openApp, company.admin);
  await expect(getButton(page, 'Pending: 1')).toBeVisible();

  await startJob(company.cleanerA, job);
  await expect(getButton(page, 'In progress: 1')).toBeVisible();
  await tickTask(company.cleanerA, job);
  await expect(
    page.getByRole('group', { name: 'Being cleaned now' }),
  ).toContainText('1 of 4');
  await completeJob(company.cleanerA, job);
  await expect(getButton(page, 'Completed: 1')).toBeVisible();
});

test('a count opens its list', async ({ company, openApp }) => {
  await createStartedJob(company);
  await planJob(company, { customer: company.customerY });
  const page = await openApp(company.admin);

  await pressButton(page, 'Pending: 1');

  await expect(page).toHaveURL(/jobs\?.*status=scheduled/);
  await expect(getButton(page, /Practice north/)).toBeVisible();
  await expect(getButton(page, /Harbour House/)).toHaveCount(0);
});

test('the guided start moves on once a customer is saved', async ({
  emptyCompany,
  openApp,
}) => {
  const page = await openLive(openApp, emptyCompany.admin);

  await pressButton(page, 'Add your first customer');
  await fillFields(page, { 'Customer name': 'Corn Exchange' });
  await pressButton(page, 'Save');
  await expect(
    page.getByRole('heading', { name: 'Corn Exchange' }),
  ).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await pressButton(page, 'Add a site');

  await expect(page.getByRole('textbox', { name: 'Site name' })).toBeVisible();
});

test('a new irregularity shows on another screen, and its resolution reaches the customer', async ({
  company,
  openApp,
}) => {
  const job = await createStartedJob(company);
  const page = await openLive(openApp, company.admin, { path: 'reports' });

  await reportIrregularity(company.cleanerA, job, { severity: 'high' });
  await page
    .getByRole('alert')
    .getByRole('button', { name: /Damage · high/ })
    .click();
  await pressButton(page, 'Resolve');
  await page.getByLabel('What was done?').fill('Plumber booked');
  await pressButton(page, 'Mark resolved');

  await expect(getButton(page, 'Needs attention: 0')).toBeVisible();
  await expect
    .poll(() => getJob(company.customerX.user, job))
    .toMatchObject({
      irregularities: [{ resolved: true, resolutionNote: 'Plumber booked' }],
    });
});

test('an irregularity is opened and resolved offline', async ({
  company,
  openApp,
}) => {
  const job = await createStartedJob(company);
  await reportIrregularity(company.cleanerA, job);
  const page = await openLive(openApp, company.admin);
  await expect(getButton(page, 'Needs attention: 1')).toBeVisible();
  await page.context().setOffline(true);

  await getButton(page, /Damage · medium/).click();
  await pressButton(page, 'Resolve');
  await pressButton(page, 'Mark resolved');
  await expect(getButton(page, 'Needs attention: 0')).toBeVisible();
  await page.context().setOffline(false);

  await expect
    .poll(() => getJob(company.admin, job))
    .toMatchObject({ irregularities: [{ resolved: true }] });
});

for (const { cause, remedy } of [
  {
    cause: ({ admin }, job) => admin.post(`/jobs/${job.id}/cancel`),
    remedy: 'Reinstate job',
  },
  {
    cause: ({ admin, cleanerB }, job) =>
      admin.patch(`/jobs/${job.id}`, { workerIds: [cleanerB.id] }),
    remedy: 'Assign again',
  },
]) {
  test(`refused offline work arrives after "${remedy}"`, async ({
    company,
    openApp,
  }) => {
    const job = await planJob(company);
    const phone = await openApp(company.cleanerA, {
      path: `jobs/${job.id}/run`,
      gps: company.customerX.site,
    });
    await expect(getButton(phone, 'Start job')).toBeVisible();
    await phone.context().setOffline(true);
    await pressStart(phone);
    await getTask(phone, 'Wipe worktops').click();
    await requireSuccess(cause(company, job));
    const page = await openLive(openApp, company.admin, { path: 'attention' });
    await phone.context().setOffline(false);

    await expect(
      page.getByRole('group', { name: 'Sync problems' }),
    ).toContainText('Wipe worktops');
    await pressButton(page, remedy);

    await expect(page.getByText('Nothing needs your attention')).toBeVisible();
    await expect
      .poll(() => getJob(company.admin, job))
      .toMatchObject({ status: 'in_progress', doneCount: 1 });
  });
}

test('Undo restores only the jobs that were just marked invoiced', async ({
  company,
  openApp,
}) => {
  const jobs = [
    await workJob(company, 30),
    await workJob(company, 40),
    await workJob(company, 50),
  ];
  await company.admin.patch(`/jobs/${jobs[0].id}`, { invoiced: true });
  const listInvoiced = () =>
    Promise.all(
      jobs.map(async job => (await getJob(company.admin, job)).invoiced),
    );
  const page = await openLive(openApp, company.admin, {
    path: 'reports?from=2026-01-01&to=2026-01-31',
  });

  await getButton(page, /^Alder & Finch/).click();
  await pressButton(page, 'Mark 2 jobs invoiced');
  await expect.poll(listInvoiced).toEqual([true, true, true]);
  await pressButton(page, 'Undo');

  await expect.poll(listInvoiced).toEqual([true, false, false]);
});

test('the filters of Reports survive a reload', async ({
  company,
  openApp,
}) => {
  await workJob(company, 30);
  await workJob(company, 45, { customer: company.customerY });
  const page = await openLive(openApp, company.admin, {
    path: 'reports?from=2026-01-01&to=2026-01-31',
  });

  await pressButton(page, 'Customer: All customers');
  await page.getByRole('radio', { name: 'Linden Dental' }).click();
  await expect(page).toHaveURL(/customerId=/);
  await page.reload();

  await expect(getButton(page, /^Ana Popescu · 45 min/)).toBeVisible();
});
