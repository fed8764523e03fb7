import { createImage, planJob } from '../server/test/support/jobFixture';
import {
  choosePhoto,
  fillIrregularity,
  getTask,
  pressButton,
  pressStart,
  signJob,
} from './support/cleanerActions';
import { expect, test } from './support/fixtures';

const PASSWORD = 'correct horse battery';

test('a cleaner runs a job while its customer watches, and another customer receives nothing', async ({
  company,
  backend,
  openApp,
}) => {
  const { cleanerA, customerX, customerY } = company;
  const job = await planJob(company);
  await cleanerA.post('/auth/password', { password: PASSWORD });

  const watcher = await openApp(customerX.user, { viewport: 'desktop' });
  const outsider = await openApp(customerY.user, { viewport: 'desktop' });
  const getConnection = page =>
    page.getByRole('status', { name: 'Connection' });
  await expect(getConnection(outsider)).toContainText('Live');
  const outsiderFrames: string[] = [];
  outsider.on('websocket', socket =>
    socket.on('framereceived', frame =>
      outsiderFrames.push(String(frame.payload)),
    ),
  );
  await outsider.reload();
  await expect(getConnection(outsider)).toContainText('Live');
  await expect(getConnection(watcher)).toContainText('Live');
  const getFeedRow = (name: RegExp) =>
    watcher.getByTestId('feed').getByRole('button', { name });
  const phone = await openApp(null, { gps: customerX.site });

  await test.step('sign in and start', async () => {
    await phone.getByLabel('E-mail').fill(cleanerA.email);
    await phone.getByLabel('Password', { exact: true }).fill(PASSWORD);
    await pressButton(phone, 'Sign in');
    await phone.getByText('Harbour House').click();
    await pressStart(phone);

    await expect(
      phone.getByText(/Started \d\d:\d\d · 12 Quay Street/),
    ).toBeVisible();
    await expect(getFeedRow(/Cleaning started.*12 Quay Street/)).toBeVisible();
  });

  await test.step('tick the tasks', async () => {
    for (const [index, { label }] of job.tasks.entries()) {
      await getTask(phone, label).click();
      await expect(
        watcher.getByText(`${index + 1} of 4 tasks`).first(),
      ).toBeVisible();
    }

    await expect(getFeedRow(/Toilets finished/)).toBeVisible();
  });

  await test.step('report an irregularity with a photo', async () => {
    await fillIrregularity(phone, 'The tap is leaking');
    await choosePhoto(phone, await createImage().jpeg().toBuffer());
    await expect(phone.getByRole('button', { name: /^Enlarge/ })).toBeVisible();
    await pressButton(phone, 'Send');

    await expect(getFeedRow(/Damage.*The tap is leaking/)).toBeVisible();
  });

  await test.step('sign, and open the signed report', async () => {
    await pressButton(phone, 'Finish');
    await signJob(phone, 'Priya Raman');
    await getFeedRow(/Harbour House completed/).click();

    await expect(watcher.getByText('Priya Raman').first()).toBeVisible();
    await expect(
      watcher.getByRole('button', { name: /^Enlarge: Signature/ }),
    ).toBeVisible();
    await expect(
      watcher.getByRole('button', { name: /^Enlarge: Photo/ }),
    ).toBeVisible();
  });

  await test.step('the other customer is denied on the socket, over REST and in SQL', async () => {
    // Events arrive in order, so this one proves that none is still on its way.
    const ownJob = await planJob(company, { customer: customerY });
    await expect.poll(() => outsiderFrames.join()).toContain(ownJob.id);
    const selectJob = ({ actor }) =>
      backend.querySql('SELECT id FROM jobs WHERE id = $1', [job.id], actor);

    expect(outsiderFrames.join()).not.toContain(job.id);
    expect((await customerY.user.get(`/jobs/${job.id}`)).status).toBe(404);
    expect(await selectJob(customerY.user)).toEqual([]);
    expect(await selectJob(customerX.user)).toEqual([{ id: job.id }]);
  });
});
