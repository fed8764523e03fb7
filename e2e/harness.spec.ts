import { expect, test } from '@playwright/test';
import { createAppContext } from './support/appPage';

test('an uncaught error in a page is collected as a fault', async ({
  browser,
}) => {
  const faults = [];
  const context = await createAppContext(browser, faults, {});
  const page = await context.newPage();

  await page.evaluate(() => reportError(new Error('Deliberate')));

  await expect
    .poll(() => faults)
    .toEqual([expect.stringContaining('Deliberate')]);
  await context.close();
});

test('a request to another host is collected as a fault', async ({
  browser,
}) => {
  const faults = [];
  const context = await createAppContext(browser, faults, {});
  const page = await context.newPage();
  const otherUrl = `${process.env.E2E_PROCEDURES_URL}/`;

  await page.goto(otherUrl);

  expect(faults).toContain(`Request to another host: ${otherUrl}`);
  await context.close();
});
