import sharp from 'sharp';
import {
  createStartedJob,
  getJob,
  tickTask,
} from '../../server/test/support/jobFixture';
import {
  drawWithMouse,
  getSignaturePoints,
  pressButton,
  signJob,
} from '../support/cleanerActions';
import { expect, test } from '../support/fixtures';

async function openSignature(company, openApp, options = {}) {
  const job = await createStartedJob(company);
  await tickTask(company.cleanerA, job);
  const page = await openApp(company.cleanerA, {
    path: `jobs/${job.id}/signature`,
    ...options,
  });
  const pad = page.getByRole('img', { name: 'Signature pad' });
  return {
    page,
    pad,
    ink: pad.locator('path').first(),
    readJob: () => getJob(company.admin, job),
  };
}

test('a signature drawn in dark mode is dark ink on opaque white', async ({
  company,
  openApp,
}) => {
  const { page, readJob } = await openSignature(company, openApp, {
    colorScheme: 'dark',
  });
  await signJob(page);
  await expect
    .poll(readJob)
    .toMatchObject({ signature: { imageUrl: expect.any(String) } });
  const { bytes } = await company.admin.get(
    (await readJob()).signature.imageUrl,
  );
  const { isOpaque, channels } = await sharp(bytes).stats();

  expect(isOpaque).toBe(true);
  expect(channels[0].min).toBeLessThan(30);
  expect(channels[0].mean).toBeGreaterThan(230);
});

test('a finger draws without scrolling the page', async ({
  company,
  openApp,
}) => {
  const { page, pad, ink } = await openSignature(company, openApp, {
    viewport: 'narrow',
  });
  await page.setViewportSize({ width: 320, height: 480 });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setTouchEmulationEnabled', { enabled: true });
  const points = await getSignaturePoints(page);
  const padBox = await pad.boundingBox();

  for (const [index, point] of points.entries()) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [point],
    });
  }
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });

  await expect
    .poll(async () => (await ink.boundingBox())?.width)
    .toBeGreaterThan(padBox.width / 2);
  expect(await pad.boundingBox()).toEqual(padBox);
});

test('a signature stays inside the pad when the window narrows', async ({
  company,
  openApp,
}) => {
  const { page, pad, ink } = await openSignature(company, openApp, {
    viewport: 'tablet',
  });
  await drawWithMouse(page);
  await page.setViewportSize({ width: 320, height: 640 });

  await expect(async () => {
    const [inkBox, padBox] = [await ink.boundingBox(), await pad.boundingBox()];
    expect(padBox.width).toBeLessThan(320);
    expect(inkBox.x + inkBox.width).toBeLessThan(padBox.x + padBox.width + 5);
  }).toPass({ timeout: 20_000 });
});

test('a typed skip reason survives a tap outside its dialog', async ({
  company,
  openApp,
}) => {
  const { page } = await openSignature(company, openApp);
  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByLabel('Or write a reason').fill('Reception closed early');
  await page.mouse.click(5, 5);

  await expect(page.getByLabel('Or write a reason')).toHaveValue(
    'Reception closed early',
  );
});

test('Skip completes the job with the tapped reason', async ({
  company,
  openApp,
}) => {
  const { page, readJob } = await openSignature(company, openApp);
  await page.getByRole('button', { name: 'Skip' }).click();
  await pressButton(page, 'Nobody on site');

  await expect.poll(readJob).toMatchObject({
    status: 'completed',
    signatureSkipReason: 'Nobody on site',
  });
});

test('a job that is reassigned during signing keeps the work as a sync problem', async ({
  company,
  openApp,
}) => {
  const { page, pad, readJob } = await openSignature(company, openApp);
  await pad.waitFor();
  const { id } = await readJob();
  await company.admin.patch(`/jobs/${id}`, {
    workerIds: [company.cleanerB.id],
  });
  await signJob(page);

  await expect
    .poll(
      async () =>
        (await company.admin.get(`/sync-problems?jobId=${id}`)).body.items,
    )
    .toHaveLength(1);
});
