import { expect, expectAccessible, test } from './support/fixtures';

test('over plain HTTP on another host, the page asks for HTTPS', async ({
  page,
}) => {
  const origin = 'http://spruceline.test';
  await page.route(`${origin}/**`, async route => {
    const url = route
      .request()
      .url()
      .replace(origin, process.env.E2E_SERVER_URL!);
    await route.fulfill({ response: await route.fetch({ url }) });
  });

  await page.goto(`${origin}/app/`);

  await expect(page.getByText('This address is not secure')).toBeVisible();
  await expectAccessible(page);
});

test('with site data blocked, the page says how to allow it', async ({
  page,
}) => {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('Access is denied.', 'SecurityError');
      },
    }),
  );

  await page.goto(`${process.env.E2E_SERVER_URL}/app/`);

  await expect(page.getByText('This browser blocks site data')).toBeVisible();
});
