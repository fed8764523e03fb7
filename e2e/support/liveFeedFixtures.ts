import type { Page } from '@playwright/test';
import { type Job } from '@spruceline/contract';
import { chunk, range } from 'es-toolkit';
import type { TestCompany } from '../../server/test/support/companyFixture';
import {
  changeTasks,
  createTaskRequest,
  createTick,
  requireSuccess,
} from '../../server/test/support/jobFixture';
import { FaultProxy } from '../../test/support/FaultProxy';
import { test as baseTest, expect } from './fixtures';

export const test = baseTest.extend<{
  faultProxy: FaultProxy;
  openLive: () => Promise<Page>;
}>({
  // Playwright requires the first parameter to be a destructuring pattern.
  // eslint-disable-next-line no-empty-pattern
  async faultProxy({}, use) {
    const faultProxy = new FaultProxy(process.env.E2E_SERVER_URL!);
    await faultProxy.start();
    await use(faultProxy);
    faultProxy.close();
  },
  openLive: ({ faultProxy, company, openApp }, use) =>
    use(async () => {
      const page = await openApp(company.customerX.user, {
        viewport: 'desktop',
        serverUrl: faultProxy.url,
      });
      await expect(getBadge(page)).toContainText('Live');
      await expect(
        page.getByRole('heading', { name: 'Pending' }),
      ).toBeVisible();
      await expect(getRows(page).first()).toBeVisible();
      return page;
    }),
});

export function getHeadline(page: Page) {
  return page.getByRole('heading', { level: 1 });
}

export function getBadge(page: Page) {
  return page.getByRole('status', { name: 'Connection' });
}

export function getRows(page: Page, name?: string | RegExp) {
  return page.getByTestId('feed').getByRole('button', { name });
}

/** The list recycles its elements, so their order in the document is arbitrary. */
export function readTitles(page: Page) {
  return getRows(page).evaluateAll((rows: HTMLElement[]) =>
    rows
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map(row => row.innerText.split('\n')[0]),
  );
}

export function createTasks(company: TestCompany, taskCount: number) {
  return range(taskCount).map(index =>
    createTaskRequest(company, `Desk ${index}`),
  );
}

export async function tickTasks(
  company: TestCompany,
  job: Job,
  taskIndexes: number[],
  at?: string,
) {
  for (const indexes of chunk(taskIndexes, 200)) {
    await requireSuccess(
      changeTasks(
        company.cleanerA,
        job,
        indexes.map(index => createTick(job.tasks[index], at ? { at } : {})),
      ),
    );
  }
}

export function setHidden(page: Page, isHidden: boolean) {
  return page.evaluate(hidden => {
    Object.defineProperties(document, {
      hidden: { configurable: true, value: hidden },
      visibilityState: {
        configurable: true,
        value: hidden ? 'hidden' : 'visible',
      },
    });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, isHidden);
}
