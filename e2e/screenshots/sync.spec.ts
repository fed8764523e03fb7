import type { Page } from '@playwright/test';
import { planJob } from '../../server/test/support/jobFixture';
import {
  fillIrregularity,
  finishAnyway,
  getTask,
  pressButton,
  pressStart,
  signJob,
} from '../support/cleanerActions';
import { captureScreen, expect, test } from '../support/fixtures';

async function runJob(page: Page, siteName: string) {
  await page.getByText(siteName).first().click();
  await pressStart(page);
  for (const label of ['Wipe worktops', 'Empty bins', 'Clean basins']) {
    await getTask(page, label).click();
  }
  await fillIrregularity(page, 'The tap on the left basin is leaking');
  await pressButton(page, 'Send');
  await finishAnyway(page);
  await signJob(page);
}

test('Sync status', async ({ company, openApp }) => {
  const cancelledJob = await planJob(company);
  const otherJob = await planJob(company, { customer: company.customerY });
  const page = await openApp(company.cleanerA);
  await expect(page.getByText(otherJob.siteName)).toBeVisible();
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  await runJob(page, cancelledJob.siteName);
  await runJob(page, otherJob.siteName);
  await page.getByRole('button', { name: /^Sync status/ }).click();
  await expect(page.getByText('Saved on this device')).toBeVisible();
  await expect(page.getByText('Job completed')).toBeHidden();
  await captureScreen(page, 'sync/waiting');

  await company.admin.post(`/jobs/${cancelledJob.id}/cancel`);
  await page.route('**/uploads', route =>
    route.fulfill({
      status: 503,
      contentType: 'application/problem+json',
      json: { status: 503, code: 'unavailable' },
    }),
  );
  await page.context().setOffline(false);
  await expect(page.getByText('The office has been told')).toBeVisible();
  await expect(page.getByText('tries used')).toBeVisible();
  await captureScreen(page, 'sync/failed');

  await page.getByRole('button', { name: /^Discard/ }).click();
  await captureScreen(page, 'sync/discard', { viewports: ['phone'] });

  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'language', { value: 'de-DE' }),
  );
  await page.reload();
  await expect(page.getByText('Das Büro wurde informiert')).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'sync/german', {
    viewports: ['narrow'],
    colorSchemes: ['light'],
    height: 1100,
  });
});

test('Sync status with nothing to send', async ({ company, openApp }) => {
  const page = await openApp(company.cleanerA, { path: 'sync' });
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await captureScreen(page, 'sync/empty');
});
