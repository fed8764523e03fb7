import { addDays } from '@spruceline/contract';
import {
  createCompletedJob,
  createStartedJob,
  planJob,
  reportIrregularity,
  requireSuccess,
  tickTask,
  uploadImage,
} from '../../server/test/support/jobFixture';
import { VIEWPORTS } from '../support/appPage';
import { expect, expectAccessible, test } from '../support/fixtures';
import { getHeadline } from '../support/liveFeedFixtures';

test("a customer downloads no other language and no other role's strings", async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.customerX.user);
  await expect(getHeadline(page)).toHaveText('No visits are planned yet');

  const code = await page.evaluate(async () => {
    const scripts = performance
      .getEntriesByType('resource')
      .filter(({ name }) => name.endsWith('.js'));
    return (
      await Promise.all(
        scripts.map(async ({ name }) => (await fetch(name)).text()),
      )
    ).join();
  });

  const phrases = [
    'No visits are planned yet',
    'Noch keine Termine geplant',
    'Start job',
    'Add your first customer',
  ];
  expect(phrases.filter(phrase => code.includes(phrase))).toEqual([
    'No visits are planned yet',
  ]);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing on the customer's pages in the ${colorScheme} theme`, async ({
    company,
    openApp,
  }) => {
    test.slow();
    const completedJob = await createCompletedJob(company);
    const job = await createStartedJob(company);
    await tickTask(company.cleanerA, job);
    const { id } = await requireSuccess(
      reportIrregularity(company.cleanerA, job, { hasPhoto: true }),
    );
    await uploadImage(company.cleanerA, 'photo', id);
    await planJob(company, { date: addDays(company.today, 1) });
    const page = await openApp(company.customerX.user, { colorScheme });
    await expect(getHeadline(page)).toBeVisible();

    for (const viewport of [VIEWPORTS.phone, VIEWPORTS.desktop]) {
      await page.setViewportSize(viewport);
      for (const path of [
        'live',
        'feed',
        'jobs',
        'irregularities',
        'sites',
        `jobs/${completedJob.id}`,
        'account',
      ]) {
        await page.goto(path);
        await expect(getHeadline(page)).toBeVisible();
        await expect(
          page.getByRole('progressbar', { name: 'Loading' }),
        ).toHaveCount(0);
        await expectAccessible(page);
      }
    }
  });
}
