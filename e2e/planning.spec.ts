import type { Page } from '@playwright/test';
import { addDays, getWeekday, type Job } from '@spruceline/contract';
import type { TestCompany } from '../server/test/support/companyFixture';
import {
  completeJob,
  createJobRequest,
  createStartedJob,
  getJob,
  planJob,
  startJob,
  tickTask,
} from '../server/test/support/jobFixture';
import {
  clickButton,
  clickDialogButton,
  fillFields,
} from './support/customerActions';
import { expect, test } from './support/fixtures';

async function selectOption(page: Page, fieldLabel: string, name: string) {
  await page.getByRole('button', { name: `${fieldLabel}:` }).click();
  await page.getByRole('radio', { name }).click();
}

async function listJobs({ admin }: TestCompany): Promise<Job[]> {
  return (await admin.get('/jobs?order=asc')).body.items;
}

/** Resolves to the four jobs of a weekly repeat that begins tomorrow. */
async function createRepeatJobs(company: TestCompany) {
  const startDate = addDays(company.today, 1);
  await company.admin.post('/repeats', {
    ...createJobRequest(company),
    startDate,
    endDate: addDays(startDate, 21),
    weekdays: [getWeekday(startDate)],
    intervalWeeks: 1,
  });
  return listJobs(company);
}

test('the week and a filter survive a reload', async ({ company, openApp }) => {
  const date = addDays(company.today, 7);
  await planJob(company, { date });
  await planJob(company, { date, customer: company.customerY });
  const page = await openApp(company.admin, {
    path: 'jobs',
    viewport: 'desktop',
  });

  await clickButton(page, 'Next week');
  await selectOption(page, 'Customer', 'Linden Dental');
  await expect(page).toHaveURL(/customerId=/);
  await page.reload();

  await expect(page.getByText('Practice north')).toBeVisible();
  await expect(page.getByText('Harbour House')).toBeHidden();
});

test("the week follows a cleaner's ticks", async ({ company, openApp }) => {
  const job = await createStartedJob(company);
  const page = await openApp(company.admin, {
    path: 'jobs',
    viewport: 'desktop',
  });
  await expect(page.getByText('In progress · 0/4')).toBeVisible();

  await tickTask(company.cleanerA, job);

  await expect(page.getByText('In progress · 1/4')).toBeVisible();
});

test('a job planned offline shows at once and arrives later', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.admin, { path: 'jobs' });
  await page.getByRole('button', { name: 'Plan a job' }).first().click();
  await selectOption(page, 'Site', 'Harbour House');
  await page.getByRole('checkbox', { name: 'Ana Popescu' }).click();
  await page.context().setOffline(true);

  await clickButton(page, 'Save');
  const row = page.getByRole('button', { name: /^Harbour House/ });
  await expect(row).toContainText('Not synced');
  await page.context().setOffline(false);

  await expect(row).not.toContainText('Not synced');
  expect(await listJobs(company)).toMatchObject([
    { taskCount: 4, workerIds: [company.cleanerA.id] },
  ]);
});

test('a job that is completed during its edit shows a conflict', async ({
  company,
  openApp,
}) => {
  const job = await planJob(company);
  const page = await openApp(company.admin, {
    path: `jobs/edit?jobId=${job.id}`,
  });
  await fillFields(page, { 'Note for the cleaner': 'Side door' });

  await startJob(company.cleanerA, job);
  await tickTask(company.cleanerA, job);
  await completeJob(company.cleanerA, job);

  await expect(page.getByRole('alert')).toContainText('completed');
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a job is cancelled and reinstated', async ({ company, openApp }) => {
  const job = await planJob(company);
  const page = await openApp(company.admin, { path: `jobs/${job.id}` });
  const getStatus = async () => (await getJob(company.admin, job)).status;

  await clickButton(page, 'Cancel job');
  await clickDialogButton(page, 'Cancel job');
  await expect.poll(getStatus).toBe('cancelled');
  await clickButton(page, 'Reinstate');

  await expect.poll(getStatus).toBe('scheduled');
});

test('a job that nobody finished is closed with a reason', async ({
  company,
  openApp,
}) => {
  const job = await createStartedJob(company);
  await tickTask(company.cleanerA, job);
  const page = await openApp(company.admin, { path: `jobs/${job.id}` });

  await clickButton(page, 'Close job');
  await page.getByRole('dialog').getByRole('textbox').fill('Fire alarm');
  await clickDialogButton(page, 'Close job');

  await expect
    .poll(() => getJob(company.admin, job))
    .toMatchObject({ status: 'completed', signatureSkipReason: 'Fire alarm' });
});

test('a repeat of every 2 weeks plans its jobs', async ({
  company,
  openApp,
}) => {
  const date = addDays(company.today, 2);
  const page = await openApp(company.admin, {
    path: `jobs/edit?date=${date}&customerId=${company.customerX.id}`,
  });

  await page.getByRole('switch', { name: 'Repeat' }).click();
  await selectOption(page, 'How often', 'Every 2 weeks');
  await clickButton(page, 'Save');

  await expect
    .poll(() => listJobs(company))
    .toMatchObject([{ date }, { date: addDays(date, 14) }]);
});

test('this and all later jobs get a note', async ({ company, openApp }) => {
  const jobs = await createRepeatJobs(company);
  const page = await openApp(company.admin, { path: `jobs/${jobs[2]!.id}` });

  await clickButton(page, 'Edit');
  await page.getByRole('button', { name: 'This and all later jobs' }).click();
  await fillFields(page, { 'Note for the cleaner': 'Side door' });
  await clickButton(page, 'Save');

  await expect
    .poll(async () => (await listJobs(company)).map(job => job.note))
    .toEqual(['', '', 'Side door', 'Side door']);
  await expect(page.getByText('Side door')).toBeVisible();
});

test('this and all later jobs are cancelled', async ({ company, openApp }) => {
  const jobs = await createRepeatJobs(company);
  const page = await openApp(company.admin, { path: `jobs/${jobs[1]!.id}` });

  await clickButton(page, 'Cancel job');
  await page.getByRole('button', { name: 'This and all later jobs' }).click();

  await expect
    .poll(async () => (await listJobs(company)).map(job => job.status))
    .toEqual(['scheduled', 'cancelled', 'cancelled', 'cancelled']);
});

test('ending a repeat closes its form, even with unsaved changes', async ({
  company,
  openApp,
}) => {
  await createRepeatJobs(company);
  const page = await openApp(company.admin, { path: 'repeats' });
  await page.getByRole('button', { name: 'Harbour House' }).click();
  await fillFields(page, { 'Note for the cleaner': 'Side door' });

  await clickButton(page, 'End repeat');
  await clickDialogButton(page, 'End repeat');

  await expect(page.getByRole('tab', { name: 'Ended · 1' })).toBeVisible();
});

test("a hand-over moves a job from one cleaner's Today to another's", async ({
  company,
  openApp,
}) => {
  await planJob(company);
  const pageA = await openApp(company.cleanerA);
  const pageB = await openApp(company.cleanerB);
  await expect(pageA.getByText('Harbour House')).toBeVisible();
  const page = await openApp(company.admin, { path: 'jobs' });

  await clickButton(page, 'Hand over');
  await selectOption(page, 'From', 'Ana Popescu');
  await selectOption(page, 'To', 'Bruno Kowalski');
  await clickButton(page, 'Hand over jobs');

  await expect(pageA.getByText('No jobs today')).toBeVisible();
  await expect(pageB.getByText('Harbour House')).toBeVisible();
});
