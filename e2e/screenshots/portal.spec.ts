import type { Page } from '@playwright/test';
import { addDays } from '@spruceline/contract';
import {
  createCompletedJob,
  createStartedJob,
  planJob,
  reportIrregularity,
  tickTask,
} from '../../server/test/support/jobFixture';
import { captureScreen, expect, test } from '../support/fixtures';

const PAGES = ['live', 'feed', 'jobs', 'irregularities', 'sites'];

async function capturePages(
  page: Page,
  state: string,
  options?: Parameters<typeof captureScreen>[2],
) {
  for (const path of PAGES) {
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await page.goto(path);
    await expect(
      page.getByRole('status').filter({ hasText: 'Live' }),
    ).toBeVisible();
    await captureScreen(page, `portal/${path}${state}`, options);
  }
}

test('the pages during a visit', async ({ demo, openApp }) => {
  await capturePages(await openApp(demo.customer), '', {
    viewports: ['phone', 'tablet', 'desktop'],
  });
});

test('the pages before the first visit', async ({ company, openApp }) => {
  await capturePages(await openApp(company.customerX.user), '-empty', {
    viewports: ['phone', 'tablet', 'desktop'],
  });
});

test('the pages in German with a long site name', async ({
  company,
  openApp,
}) => {
  const name =
    'Verwaltungsgebäude der Hanseatischen Rückversicherungsgesellschaft, Nordflügel, drittes und viertes Obergeschoss links';
  await company.admin.patch(`/sites/${company.customerX.site.id}`, { name });
  await company.admin.post('/sites', {
    customerId: company.customerX.id,
    name: 'Lager',
  });
  await planJob(company, { date: addDays(company.today, -2) });
  await createCompletedJob(company);
  const job = await createStartedJob(company);
  await tickTask(company.cleanerA, job);
  await reportIrregularity(company.cleanerA, job, {
    category: 'extra_dirt',
    hasPhoto: true,
  });
  await capturePages(
    await openApp(company.customerX.user, { locale: 'de-DE' }),
    '-german',
    {
      viewports: ['narrow', 'desktop'],
      colorSchemes: ['light'],
    },
  );
});

test('Live between visits', async ({ demo, openApp }) => {
  const page = await openApp(demo.customer, {
    path: `live?site=${demo.scheduledJob.siteId}`,
  });
  await expect(page.getByText('Time on site')).toBeVisible();
  await captureScreen(page, 'portal/live-idle', { viewports: ['desktop'] });
  await captureScreen(page, 'portal/live-idle', {
    viewports: ['phone'],
    height: 1800,
  });
});

test('the proof dialog and its calendar', async ({ company, openApp }) => {
  const page = await openApp(company.customerX.user, { path: 'sites' });
  await page.getByRole('button', { name: 'Download proof' }).click();
  await captureScreen(page, 'portal/proof');
  await page.getByRole('button', { name: 'Period' }).click();
  await captureScreen(page, 'portal/calendar');
});
