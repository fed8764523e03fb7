import { addDays } from '@spruceline/contract';
import {
  createStartedJob,
  reportIrregularity,
} from '../../server/test/support/jobFixture';
import { captureScreen, expect, test } from '../support/fixtures';

const LONG_NAME =
  'Regional Headquarters of the Amalgamated Shipping, Forwarding and Warehousing Company, East Wing, Floors Three to Eleven';

function listScreens({ today, signedJob }) {
  const range = `from=${addDays(today, -30)}&to=${today}`;
  return [
    { name: 'home', path: 'home', text: 'Northgate Labs' },
    { name: 'attention', path: 'attention', text: 'Orchard clinic' },
    { name: 'irregularities', path: 'irregularities', text: 'left basin' },
    {
      name: 'irregularities-resolved',
      path: 'irregularities?status=resolved',
      text: 'coffee stain',
    },
    {
      name: 'irregularity',
      path: `irregularities/${signedJob.irregularities[0].id}`,
      text: 'Maya Okafor',
    },
    { name: 'reports', path: `reports?${range}`, text: 'Corn Exchange' },
    {
      name: 'report-jobs',
      path: `reports/jobs?${range}&customerId=${signedJob.customerId}`,
      text: 'Depot office',
    },
    { name: 'more', path: 'more', text: 'Olivia Brightwell' },
  ];
}

async function captureScreens(page, demo, suffix = '', options = {}) {
  await expect(
    page.getByRole('heading', { name: 'Brightwell Cleaning' }),
  ).toBeVisible();
  for (const { name, path, text } of listScreens(demo)) {
    await page.goto(path);
    await expect(
      page.getByText(text).filter({ visible: true }).first(),
    ).toBeVisible();
    await captureScreen(page, `office/${name}${suffix}`, options);
  }
}

test('office screens', async ({ demo, openApp }) => {
  await captureScreens(await openApp(demo.admin), demo);
});

test('office screens in German at 320 px', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, { locale: 'de-DE' });
  await captureScreens(page, demo, '-de', {
    viewports: ['narrow'],
    colorSchemes: ['light'],
    height: 1500,
  });
});

test('export dialog', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, {
    path: `reports?from=${addDays(demo.today, -30)}&to=${demo.today}`,
  });
  await page.getByRole('button', { name: 'Export' }).click();
  await captureScreen(page, 'office/export');
});

test('a new company', async ({ emptyCompany, openApp }) => {
  const page = await openApp(emptyCompany.admin);
  await expect(page.getByText('Add your first customer')).toBeVisible();
  await captureScreen(page, 'office/home-empty');
  for (const [path, text] of [
    ['attention', 'Nothing needs your attention'],
    ['irregularities', 'No open irregularities'],
    ['reports', 'No jobs to show'],
  ]) {
    await page.goto(path);
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, `office/${path}-empty`, {
      colorSchemes: ['light'],
    });
  }
});

test('a new irregularity at a site with a long name', async ({
  company,
  openApp,
}) => {
  await company.admin.patch(`/sites/${company.customerX.site.id}`, {
    name: LONG_NAME,
  });
  const job = await createStartedJob(company);
  const page = await openApp(company.admin);
  await expect(page.getByRole('status', { name: 'Connection' })).toContainText(
    'Live',
  );
  await reportIrregularity(company.cleanerA, job, { severity: 'high' });
  const alertRow = page
    .getByRole('alert')
    .getByRole('button', { name: /Damage/ });
  await expect(alertRow).toBeVisible();
  await captureScreen(page, 'office/alert');
  await alertRow.click();
  await page.getByRole('button', { name: 'Resolve' }).click();
  await captureScreen(page, 'office/resolve');
});
