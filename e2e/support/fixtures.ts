import { test as baseTest, expect, type Page } from '@playwright/test';
import { waitForDayChange } from '../../server/test/support/dayChange';
import { addLaunchOptions, type AppOptions, createAppContext } from './appPage';
import { type Backend, backend } from './backendClient';

interface Fixtures {
  dayChangeGuard: null;
  backend: Backend;
  /** A new company with an admin, two cleaners and two customers. */
  company: Awaited<ReturnType<Backend['createCompany']>>;
  emptyCompany: Awaited<ReturnType<Backend['createEmptyCompany']>>;
  /** The demo data. All tests share it, so none may change it. */
  demo: Awaited<ReturnType<Backend['getDemo']>>;
  /** Opens the app in a browser context of its own, signed in as `user`. */
  openApp: (
    user: { accessToken: string } | null,
    options?: AppOptions,
  ) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  // With a timeout of its own, the wait does not count toward the test's.
  dayChangeGuard: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
    async ({}, use) => {
      await waitForDayChange();
      await use(null);
    },
    { auto: true, timeout: 0 },
  ],
  backend,
  company: async ({ backend }, use) => use(await backend.createCompany()),
  emptyCompany: async ({ backend }, use) =>
    use(await backend.createEmptyCompany()),
  demo: async ({ backend }, use) => use(await backend.getDemo()),
  async openApp({ browser }, use) {
    const faults: string[] = [];
    await use(async (user, { path = './', billing, ...options } = {}) => {
      const context = await createAppContext(browser, faults, options);
      const page = await context.newPage();
      await page.goto(
        addLaunchOptions(path, { accessToken: user?.accessToken, billing }),
      );
      return page;
    });
    await Promise.all(browser.contexts().map(context => context.close()));
    expect(faults, 'Faults in the browser').toEqual([]);
  },
});

export { expect };
export { expectAccessible } from './expectAccessible';
export { captureScreen } from './captureScreen';
