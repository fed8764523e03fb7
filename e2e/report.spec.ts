import { readFile } from 'node:fs/promises';
import { createTaskPlan } from '../server/test/feed/largeJob';
import {
  completeJob,
  createCompletedJob,
  createStartedJob,
  getJob,
  reportIrregularity,
  requireSuccess,
  tickTask,
  uploadImage,
} from '../server/test/support/jobFixture';
import { readPdf } from '../server/test/support/readPdf';
import { expect, expectAccessible, test } from './support/fixtures';

test('an open report follows the job until its signature image arrives', async ({
  company,
  openApp,
}) => {
  const { cleanerA, customerX } = company;
  const job = await createStartedJob(company);
  const page = await openApp(customerX.user, {
    path: `jobs/${job.id}`,
    viewport: 'desktop',
  });
  await expect(
    page.getByRole('heading', { name: '0 of 4 tasks' }),
  ).toBeVisible();

  await tickTask(cleanerA, job);
  await expect(page.getByRole('group', { name: 'Kitchen' })).toContainText(
    'Ana · 12 Quay Street',
  );

  const { signatureId } = await requireSuccess(completeJob(cleanerA, job));
  await expect(page.getByRole('group', { name: 'Signature' })).toContainText(
    'Image on its way',
  );

  await uploadImage(cleanerA, 'signature', signatureId);
  await expect(
    page.getByRole('button', { name: 'Enlarge: Signature of Maya Okafor' }),
  ).toBeVisible();
  await expectAccessible(page);
});

test('a photo enlarges, and Escape closes it', async ({ company, openApp }) => {
  const job = await createStartedJob(company);
  const { id } = await requireSuccess(
    reportIrregularity(company.cleanerA, job, { hasPhoto: true }),
  );
  await uploadImage(company.cleanerA, 'photo', id);
  const page = await openApp(company.customerX.user, {
    path: `jobs/${job.id}`,
  });
  const viewer = page.getByRole('dialog', { name: 'Photo: Damage' });

  await page.getByRole('button', { name: 'Enlarge: Photo: Damage' }).click();
  await expect(viewer).toBeVisible();

  await page.keyboard.press('Escape');
  await expect(viewer).toBeHidden();
});

test('Share as PDF downloads the report in the language on screen', async ({
  company,
  openApp,
}) => {
  const job = await createCompletedJob(company);
  const page = await openApp(company.customerX.user, {
    path: `jobs/${job.id}`,
    locale: 'de-DE',
  });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Als PDF teilen' }).click(),
  ]);

  const { text } = await readPdf(await readFile(await download.path()));
  expect(text).toMatch(/Reinigungsbericht .* Harbour House/);
});

test('an admin marks a job invoiced, and undoes it', async ({
  company,
  openApp,
}) => {
  const job = await createCompletedJob(company);
  const page = await openApp(company.admin, { path: `jobs/${job.id}` });
  const readInvoiced = async () => (await getJob(company.admin, job)).invoiced;

  await page.getByRole('button', { name: 'Mark invoiced' }).click();
  await expect.poll(readInvoiced).toBe(true);

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect.poll(readInvoiced).toBe(false);
});

test('a printed report has every task', async ({ company, openApp }) => {
  const job = await createCompletedJob(company, {
    tasks: createTaskPlan(company, 40),
  });
  const page = await openApp(company.customerX.user, {
    path: `jobs/${job.id}`,
    viewport: 'desktop',
  });
  await expect(
    page.getByRole('heading', { name: '1 of 40 tasks' }),
  ).toBeVisible();

  const { text } = await readPdf(await page.pdf());

  expect(text.match(/Wipe desk/g)).toHaveLength(40);
});
