import type { Locator } from '@playwright/test';
import {
  createCompletedJob,
  createStartedJob,
  reportIrregularity,
} from '../server/test/support/jobFixture';
import { SIZE } from '../src/theme/metrics';
import { expect, test } from './support/fixtures';

/** The narrowest window of each form of the wide header. */
const HEADER_WIDTHS = [900, 1000, 1200];

async function getMinWidth(locator: Locator) {
  await expect(locator.first()).toBeVisible();
  return locator.evaluateAll(elements =>
    Math.min(...elements.map(element => element.getBoundingClientRect().width)),
  );
}

for (const role of ['admin', 'customer'] as const) {
  for (const locale of ['de-DE', 'es-ES']) {
    test(`the header shows every tab of the ${role} in ${locale}`, async ({
      demo,
      openApp,
    }) => {
      const page = await openApp(demo[role], { locale, viewport: 'wide' });
      const header = page.getByRole('banner');
      await expect(
        header.getByText(/^(Live|En directo)$/).last(),
      ).toBeVisible();

      for (const width of HEADER_WIDTHS) {
        await page.setViewportSize({ width, height: 700 });
        await expect(header.getByText('Spruceline')).toBeVisible({
          visible: width > 900,
        });
        await expect(header.getByText(/Brightwell/)).toBeVisible({
          visible: width > 1000,
        });
        await expect(header.getByRole('tab').last()).toBeInViewport({
          ratio: 0.98,
        });
      }
    });
  }
}

test('the header marks the tab that a linked page belongs to', async ({
  demo,
  openApp,
}) => {
  const page = await openApp(demo.admin, { path: 'repeats', viewport: 'wide' });

  await expect(
    page.getByRole('banner').getByRole('tab', { selected: true }),
  ).toHaveAccessibleName('Jobs');
});

test('Reports leaves room for names at 900 px', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, {
    path: `reports?from=${demo.signedJob.date}&to=${demo.today}`,
    locale: 'de-DE',
    viewport: 'wide',
  });

  expect(
    await getMinWidth(page.getByText(/^(Ana Popescu|Alder & Finch)$/)),
  ).toBeGreaterThan(120);
});

for (const locale of ['de-DE', 'es-ES']) {
  test(`a week tile shows its whole status at 900 px in ${locale}`, async ({
    company,
    openApp,
  }) => {
    await createCompletedJob(company);
    const page = await openApp(company.admin, {
      path: 'jobs',
      viewport: 'wide',
      locale,
    });

    const layout = await page
      .getByText(/^(Abgeschlossen|Completado)$/)
      .evaluate(element => {
        const range = document.createRange();
        range.selectNodeContents(element);
        return {
          lineCount: range.getClientRects().length,
          overflowWidth: element.scrollWidth - element.clientWidth,
        };
      });

    expect(layout).toEqual({ lineCount: 1, overflowWidth: 0 });
  });
}

test('each day is a full touch target at 320 px', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, { path: 'jobs', viewport: 'narrow' });
  const getDayWidth = (role: 'tab' | 'checkbox' | 'button') =>
    getMinWidth(page.getByRole(role, { name: /^Monday/ }));
  expect(await getDayWidth('tab')).toBeGreaterThanOrEqual(SIZE.touch);

  await page.goto('repeats/edit');
  expect(await getDayWidth('checkbox')).toBeGreaterThanOrEqual(SIZE.touch);

  await page.getByRole('button', { name: /^Starts on/ }).click();
  expect(await getDayWidth('button')).toBeGreaterThanOrEqual(SIZE.touch);
});

test('a screen whose code is still loading shows a spinner', async ({
  demo,
  openApp,
}) => {
  const page = await openApp(demo.customer);
  await page.route(/ReportScreen.*\.js$/, () => {});
  await expect(page.getByRole('tab', { name: 'Live' })).toBeVisible();

  await page.goto(`jobs/${demo.signedJob.id}`, { waitUntil: 'commit' });

  await expect(
    page.getByRole('progressbar', { name: /Loading/ }),
  ).toBeVisible();
});

test('Retry opens a screen whose code could not be loaded', async ({
  demo,
  openApp,
}) => {
  const chunkUrl = /ReportScreen.*\.js$/;
  const page = await openApp(demo.customer);
  await expect(page.getByRole('tab', { name: 'Live' })).toBeVisible();
  await page.route(chunkUrl, route => route.abort());
  await page.goto(`jobs/${demo.signedJob.id}`);
  await expect(page.getByRole('alert')).toContainText(
    'This could not be loaded',
  );
  await page.unroute(chunkUrl);

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(
    page.getByRole('heading', { name: demo.signedJob.siteName }),
  ).toBeVisible();
});

test('the alert of a new irregularity leaves the actions of a page free', async ({
  company,
  openApp,
}) => {
  const job = await createStartedJob(company);
  const page = await openApp(company.admin, { path: 'jobs', viewport: 'wide' });
  await expect(page.getByRole('status', { name: 'Connection' })).toContainText(
    'Live',
  );
  await reportIrregularity(company.cleanerA, job, { severity: 'high' });
  await expect(page.getByRole('alert')).toContainText('New irregularity');

  await page.getByRole('button', { name: 'Plan a job' }).click();

  await expect(page.getByRole('heading', { name: 'Plan a job' })).toBeVisible();
});

test('the alert of a new irregularity leaves the title row of a phone free', async ({
  company,
  openApp,
}) => {
  const job = await createStartedJob(company);
  const page = await openApp(company.admin);
  await expect(page.getByRole('status', { name: 'Connection' })).toContainText(
    'Live',
  );
  await page.getByRole('tab', { name: 'Customers' }).click();
  await reportIrregularity(company.cleanerA, job, { severity: 'high' });

  const alertBox = (await page.getByRole('alert').boundingBox())!;
  const titleBox = (await page
    .getByRole('heading', { name: 'Customers' })
    .boundingBox())!;

  expect(alertBox.y).toBeGreaterThan(titleBox.y + titleBox.height);
});
