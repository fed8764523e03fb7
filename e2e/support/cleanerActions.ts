import { expect, type Page } from '@playwright/test';

const POINT_COUNT = 48;

export function getTask(page: Page, label: string) {
  return page.getByRole('checkbox', { name: label });
}

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function pressStart(page: Page) {
  await pressButton(page, 'Start job');
  await expect(
    page.getByRole('button', { name: 'Finish', exact: true }),
  ).toBeVisible();
}

export async function choosePhoto(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose photo');
  await (
    await fileChooser
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Opens the form from Job run and fills it in, without sending it. */
export async function fillIrregularity(
  page: Page,
  description: string,
  severity = 'High',
) {
  await pressButton(page, 'Report irregularity');
  await page.getByRole('radio', { name: 'Damage' }).click();
  await page.getByLabel('Description').fill(description);
  await page.getByRole('radio', { name: severity }).click();
}

/** Opens Signature from a Job run that has undone tasks. */
export async function finishAnyway(page: Page) {
  await pressButton(page, 'Finish');
  await pressButton(page, 'Finish anyway');
}

/** Returns the viewport coordinates of a looped line across the pad. */
export async function getSignaturePoints(page: Page) {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.scrollIntoViewIfNeeded();
  const box = (await pad.boundingBox())!;
  return Array.from({ length: POINT_COUNT }, (_, index) => {
    const progress = index / POINT_COUNT;
    const angle = progress * 8 * Math.PI;
    const radius = 1 - progress * 0.8;
    return {
      x:
        box.x +
        box.width * (0.15 + 0.7 * progress + 0.07 * radius * Math.sin(angle)),
      y: box.y + box.height * (0.7 - 0.25 * radius * (1 - Math.cos(angle))),
    };
  });
}

export async function drawWithMouse(page: Page) {
  const [start, ...points] = await getSignaturePoints(page);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  for (const { x, y } of points) {
    await page.mouse.move(x, y);
  }
  await page.mouse.up();
}

/** Signs on the open Signature screen, and waits for Today. */
export async function signJob(page: Page, signerName = 'Maya Okafor') {
  await page.getByLabel('Signer’s name').fill(signerName);
  await drawWithMouse(page);
  await pressButton(page, 'Confirm');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
}
