import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { addDays } from '@spruceline/contract';
import {
  completeJob,
  createCompletedJob,
  createStartedJob,
  planJob,
  tickTask,
} from '../../server/test/support/jobFixture';
import { expect, test } from '../support/fixtures';

async function downloadFile(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await download).path(), 'utf8');
}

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
