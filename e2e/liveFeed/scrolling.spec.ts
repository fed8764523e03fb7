import { range } from 'es-toolkit';
import { createStartedJob } from '../../server/test/support/jobFixture';
import { expect } from '../support/fixtures';
import {
  createTasks,
  getRows,
  readTitles,
  test,
  tickTasks,
} from '../support/liveFeedFixtures';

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
