import { HOUR_MS } from '@spruceline/contract';
import { drawPhoto } from '../../dev/demo/images/drawPhoto';
import { planJob } from '../../server/test/support/jobFixture';
import {
  choosePhoto,
  drawWithMouse,
  fillIrregularity,
  pressButton,
} from '../support/cleanerActions';
import { captureScreen, test } from '../support/fixtures';
import { createCleanerScenario, recordWork } from './cleanerScenario';

test('cleaner: a job from Today to the signature', async ({
  company,
  backend,
  openApp,
}) => {
  await createCleanerScenario(company, backend);
  const page = await openApp(company.cleanerA, {
    path: 'history',
    gps: company.customerX.site,
  });
  await page.getByText('Time worked').waitFor();
  await captureScreen(page, 'cleaner/history');

  await page.getByRole('tab', { name: 'Today' }).click();
  await captureScreen(page, 'cleaner/today');

  await pressButton(page, 'Continue: Harbour House');
  await page.context().setOffline(true);
  await pressButton(page, 'Give a reason: Vacuum carpet');
  await captureScreen(page, 'cleaner/reason', { viewports: ['phone'] });
  await pressButton(page, 'Room in use');
  await captureScreen(page, 'cleaner/job-run');

  await fillIrregularity(page, 'The tap on the left basin is leaking.');
  await choosePhoto(page, await drawPhoto('leakingTap'));
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  await captureScreen(page, 'cleaner/irregularity');
  await pressButton(page, 'Send');

  await page.getByRole('button', { name: 'Tick all: Open office' }).hover();
  await captureScreen(page, 'cleaner/job-run-end', { viewports: ['phone'] });
  await pressButton(page, 'Tick all: Open office');
  await pressButton(page, 'Finish');
  await captureScreen(page, 'cleaner/finish', { viewports: ['phone'] });
  await pressButton(page, 'Finish anyway');
  await captureScreen(page, 'cleaner/signature-empty', {
    viewports: ['phone'],
  });
  await pressButton(page, 'Maya Okafor');
  await drawWithMouse(page);
  await captureScreen(page, 'cleaner/signature');
  await page.getByRole('button', { name: 'Skip' }).click();
  await captureScreen(page, 'cleaner/skip', { viewports: ['phone'] });
});

test('cleaner: empty day and late finish', async ({ company, openApp }) => {
  const page = await openApp(company.cleanerA);
  await page.getByText('No jobs today').waitFor();
  await captureScreen(page, 'cleaner/today-empty');

  const job = await planJob(company);
  await recordWork(company.cleanerA, job, Date.now() - 3 * HOUR_MS, 3);
  await page.goto(`jobs/${job.id}/signature`);
  await page.getByText('When did the work end?').waitFor();
  await captureScreen(page, 'cleaner/finish-time', { viewports: ['phone'] });
});

test('cleaner: German at 320 px with a long name and no location', async ({
  company,
  backend,
  openApp,
}) => {
  await backend.querySql('UPDATE sites SET name = $1 WHERE id = $2', [
    'Verwaltungsgebäude der Norddeutschen Binnenschifffahrtsgesellschaft, Hinterhaus, drittes Obergeschoss und Konferenzetage',
    company.customerX.site.id,
  ]);
  const { runningJob, scheduledJob } = await createCleanerScenario(
    company,
    backend,
  );
  const page = await openApp(company.cleanerA, {
    locale: 'de-DE',
    viewport: 'narrow',
  });
  const heading = page.getByRole('heading', { level: 1 });
  await heading.waitFor();

  for (const [name, path] of Object.entries({
    today: 'today',
    history: 'history',
    'job-scheduled': `jobs/${scheduledJob.id}/run`,
    'job-run': `jobs/${runningJob.id}/run`,
    irregularity: `jobs/${runningJob.id}/irregularity`,
    signature: `jobs/${runningJob.id}/signature`,
  })) {
    await page.goto(path);
    await heading.waitFor();
    await captureScreen(page, `cleaner/de-${name}`, {
      viewports: ['narrow'],
      colorSchemes: ['light'],
    });
  }
});
