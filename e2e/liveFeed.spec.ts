import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { HOUR_MS, MINUTE_MS, type Job } from '@spruceline/contract';
import { chunk, range } from 'es-toolkit';
import type { TestCompany } from '../server/test/support/companyFixture';
import {
  changeTasks,
  createStartedJob,
  createTick,
  planJob,
  requireSuccess,
  startJob,
  tickTask,
} from '../server/test/support/jobFixture';
import { FaultProxy } from '../test/support/FaultProxy';
import { test as baseTest, expect } from './support/fixtures';

const test = baseTest.extend<{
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

function getBadge(page: Page) {
  return page.getByRole('status', { name: 'Connection' });
}

function getRows(page: Page, name?: string | RegExp) {
  return page.getByTestId('feed').getByRole('button', { name });
}

/** The list recycles its elements, so their order in the document is arbitrary. */
function readTitles(page: Page) {
  return getRows(page).evaluateAll((rows: HTMLElement[]) =>
    rows
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map(row => row.innerText.split('\n')[0]),
  );
}

function createTasks(company: TestCompany, taskCount: number) {
  return range(taskCount).map(index => ({
    id: randomUUID(),
    areaId: company.customerX.areas[0].id,
    label: `Desk ${index}`,
  }));
}

async function tickTasks(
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

function setHidden(page: Page, isHidden: boolean) {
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

test('a tick moves the card and the feed while no request gets through', async ({
  company,
  openLive,
  faultProxy,
}) => {
  const job = await createStartedJob(company);
  const page = await openLive();
  faultProxy.injectFault(/./, 'drop_request', Infinity);

  await tickTask(company.cleanerA, job);

  await expect(getRows(page, /Wipe worktops Kitchen · Ana/)).toBeVisible();
  await expect(page.getByText('1 of 4 tasks')).toBeVisible();
});

test('an untick takes its row back', async ({ company, openLive }) => {
  const job = await createStartedJob(company);
  await tickTask(company.cleanerA, job);
  const page = await openLive();
  await expect(getRows(page, 'Wipe worktops')).toBeVisible();

  await tickTask(company.cleanerA, job, 0, { done: false });

  await expect.poll(() => readTitles(page)).toEqual(['Cleaning started']);
  await expect(page.getByText('0 of 4 tasks')).toBeVisible();
});

test('a tab that slept for 40 minutes shows the 6 missed tasks once each, in order', async ({
  company,
  openLive,
  faultProxy,
}) => {
  const job = await createStartedJob(company, {
    tasks: createTasks(company, 10),
  });
  const page = await openLive();
  await setHidden(page, true);
  faultProxy.setDown(true);
  await tickTasks(company, job, range(6));
  await page.clock.setSystemTime(Date.now() + 40 * MINUTE_MS);

  faultProxy.setDown(false);
  await setHidden(page, false);

  await expect
    .poll(() => readTitles(page))
    .toEqual([
      'Desk 5',
      'Desk 4',
      'Desk 3',
      'Desk 2',
      'Desk 1',
      'Desk 0',
      'Cleaning started',
    ]);
  await expect(page.getByText('6 of 10 tasks')).toBeVisible();
});

test('the badge says Reconnecting while the server is away, and Live after', async ({
  company,
  openLive,
  faultProxy,
}) => {
  await createStartedJob(company);
  const page = await openLive();

  faultProxy.setDown(true);
  await expect(getBadge(page)).toContainText('Reconnecting');

  faultProxy.setDown(false);
  await expect(getBadge(page)).toContainText('Live');
});

test('the badge says since when the browser is offline', async ({
  company,
  openLive,
}) => {
  await createStartedJob(company);
  const page = await openLive();

  await page.context().setOffline(true);

  await expect(getBadge(page)).toContainText(/Offline since .*\d\d:\d\d/);
});

test('a token that expired before a reconnect leads to Sign-in', async ({
  backend,
  company,
  openLive,
  faultProxy,
}) => {
  await createStartedJob(company);
  const page = await openLive();
  faultProxy.setDown(true);
  await backend.querySql(
    "UPDATE sessions SET last_used_at = now() - interval '31 days' WHERE user_id = $1",
    [company.customerX.user.id],
  );

  faultProxy.setDown(false);

  await expect(
    page.getByRole('button', { name: 'Sign in', exact: true }),
  ).toBeVisible();
});

test('a contact who is deactivated loses the open page', async ({
  company,
  openLive,
}) => {
  await createStartedJob(company);
  const page = await openLive();

  await requireSuccess(
    company.admin.patch(`/users/${company.customerX.user.id}`, {
      active: false,
    }),
  );

  await expect(
    page.getByRole('button', { name: 'Sign in', exact: true }),
  ).toBeVisible();
  await expect(page.getByText('Harbour House')).toHaveCount(0);
});

test('300 ticks made offline show as one row at their own time, marked as received later', async ({
  company,
  openLive,
}) => {
  const doneAt = new Date(Date.now() - HOUR_MS);
  const job = await planJob(company, { tasks: createTasks(company, 310) });
  await startJob(company.cleanerA, job, {
    at: new Date(Date.now() - 2 * HOUR_MS).toISOString(),
  });
  await tickTask(company.cleanerA, job, 305);
  const page = await openLive();

  await tickTasks(company, job, range(300), doneAt.toISOString());

  await expect
    .poll(() => readTitles(page))
    .toEqual(['Desk 305', 'Kitchen · 300 tasks', 'Cleaning started']);
  const expectedTime = doneAt.toLocaleTimeString('en-GB', {
    timeStyle: 'short',
    timeZone: 'Europe/Berlin',
  });
  await expect(
    getRows(
      page,
      new RegExp(`300 tasks Ana Received later.* ${expectedTime}$`),
    ),
  ).toBeVisible();
});

test('rows that arrive while the reader has scrolled down wait behind "3 new"', async ({
  company,
  openLive,
}) => {
  const job = await createStartedJob(company, {
    tasks: createTasks(company, 50),
  });
  await tickTasks(company, job, range(40));
  const page = await openLive();
  await page.getByTestId('feed').evaluate(list => (list.scrollTop = 1500));
  const row = getRows(page, 'Desk 12 ');
  await expect(row).toBeInViewport();
  const initialBox = await row.boundingBox();

  await tickTasks(company, job, [40, 41, 42]);

  await expect(page).toHaveTitle('(3 new) Live · Spruceline');
  expect(await row.boundingBox()).toEqual(initialBox);

  await page.getByRole('button', { name: '3 new' }).click();
  await expect(getRows(page, 'Desk 42')).toBeInViewport();
  await expect(page).toHaveTitle('Live · Spruceline');
});

test('the feed keeps its place while a report is open', async ({
  company,
  openLive,
}) => {
  const job = await createStartedJob(company, {
    tasks: createTasks(company, 80),
  });
  await tickTasks(company, job, range(70));
  const page = await openLive();
  await page.getByTestId('feed').evaluate(list => (list.scrollTop = 2500));
  const row = getRows(page, 'Desk 26 ');
  await expect(row).toBeInViewport();
  const initialBox = await row.boundingBox();
  await row.click();
  await tickTasks(company, job, [70]);
  await expect(
    page.getByRole('main').getByText('71 of 80 tasks'),
  ).toBeVisible();

  await page.goBack();

  await expect(page.getByRole('button', { name: '1 new' })).toBeVisible();
  await expect.poll(() => row.boundingBox()).toEqual(initialBox);
});

test('rows that arrive while another tab of the app is open are in place on return', async ({
  company,
  openLive,
}) => {
  const job = await createStartedJob(company, {
    tasks: createTasks(company, 300),
  });
  const page = await openLive();
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await page.getByRole('tab', { name: 'Pending' }).click();
  await tickTasks(company, job, range(200));
  await expect(page.getByRole('button', { name: '200 of 300' })).toBeVisible();
  expect(await page.getByTestId('feed').locator('button').count()).toBeLessThan(
    60,
  );

  await page.getByRole('tab', { name: 'Live' }).click();

  await expect
    .poll(async () => (await readTitles(page)).slice(0, 9))
    .toEqual(range(199, 190, -1).map(index => `Desk ${index}`));
  await expect(getRows(page, 'Desk 199')).toBeInViewport();
});

test('a hidden tab counts new rows in its title, and marks where they end', async ({
  company,
  openLive,
}) => {
  const job = await createStartedJob(company);
  const page = await openLive();
  await setHidden(page, true);

  await tickTasks(company, job, [0, 2]);
  await expect(page).toHaveTitle('(2 new) Live · Spruceline');

  await setHidden(page, false);
  await expect(page).toHaveTitle('Live · Spruceline');
  await expect(page.getByText('Seen on your last visit')).toBeVisible();
});

test('a line separates the rows that came since the page was closed', async ({
  company,
  openLive,
}) => {
  const job = await createStartedJob(company);
  const page = await openLive();
  await page.goto('about:blank');
  await tickTask(company.cleanerA, job);

  await page.goto('live');

  await expect(page.getByTestId('feed')).toContainText(
    /Wipe worktops.*Seen on your last visit.*Cleaning started/,
  );
});

test('the feed pages back to its first row, and renders only a window of rows', async ({
  company,
  openLive,
}) => {
  const job = await createStartedJob(company, {
    tasks: createTasks(company, 501),
  });
  await tickTasks(company, job, range(500));
  const page = await openLive();

  await expect(async () => {
    await page
      .getByTestId('feed')
      .evaluate(list => (list.scrollTop = list.scrollHeight));
    await expect(getRows(page, 'Cleaning started')).toBeInViewport({
      timeout: 200,
    });
  }).toPass({ intervals: [50], timeout: 60_000 });

  expect(await getRows(page).count()).toBeLessThan(60);
});
