import { addDays } from '@spruceline/contract';
import type { Page } from '@playwright/test';
import type {
  TestCompany,
  TestUser,
} from '../../server/test/support/companyFixture';
import {
  createStartedJob,
  planJob,
  reportIrregularity,
  requireSuccess,
  tickTask,
  uploadImage,
} from '../../server/test/support/jobFixture';
import { captureScreen, expect, test } from '../support/fixtures';
import {
  createPortalScenario,
  type ScenarioUser,
} from '../support/portalScenario';

const PAGES = ['live', 'feed', 'jobs', 'irregularities', 'sites'];

function toScenarioUser(user: TestUser): ScenarioUser {
  return {
    id: user.id,
    get: path => requireSuccess(user.get(path)),
    post: (path, body) => requireSuccess(user.post(path, body)),
    patch: (path, body) => requireSuccess(user.patch(path, body)),
  };
}

function createHistory({ admin, cleanerA, cleanerB, customerX }: TestCompany) {
  return createPortalScenario(
    toScenarioUser(admin),
    [toScenarioUser(cleanerA), toScenarioUser(cleanerB)],
    customerX.id,
  );
}

async function createEvening(company: TestCompany) {
  const { admin, cleanerB } = company;
  const scenario = await createHistory(company);
  const job = await scenario.planJob(scenario.mainSite);
  await scenario.workOnJob(job, 12, Date.now() - 60_000, 4000);
  const supplies = await requireSuccess(
    reportIrregularity(cleanerB, job, {
      category: 'missing_supplies',
      severity: 'low',
      description: 'No hand towels left in the store room',
    }),
  );
  await admin.patch(`/irregularities/${supplies.id}`, {
    resolved: true,
    resolutionNote: 'Hand towels restocked',
  });
  const damage = await requireSuccess(
    reportIrregularity(cleanerB, job, { severity: 'high', hasPhoto: true }),
  );
  await uploadImage(cleanerB, 'photo', damage.id);
  await reportIrregularity(cleanerB, job, {
    category: 'access_denied',
    description: 'The server room is locked',
  });
  await tickTask(cleanerB, job, 12);
  await tickTask(cleanerB, job, 13);
}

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

test('the pages during a visit', async ({ company, openApp }) => {
  await createEvening(company);
  await capturePages(await openApp(company.customerX.user), '', {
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
  await createHistory(company);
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

test('Live between visits, after a missed one', async ({
  company,
  openApp,
}) => {
  await createHistory(company);
  await planJob(company, { date: addDays(company.today, -2) });
  const page = await openApp(company.customerX.user);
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
