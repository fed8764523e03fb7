import { addDays, type CreateJob, type Repeat } from '@spruceline/contract';
import { screen } from '@testing-library/react-native';
import {
  ANA,
  BRUNO,
  createPlannedJob,
} from '../../../test/support/adminFixtures';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../test/support/interactions';
import { renderAdminApp } from '../../../test/support/renderAdminApp';

const job = createPlannedJob({ note: '' });

describe('a new job', () => {
  it("has the site's default tasks, less the deselected and plus the added ones", async () => {
    const { server } = await renderAdminApp('jobs/edit');

    await pressControl('checkbox', 'Bruno Kowalski');
    await pressControl('checkbox', 'Empty bins');
    await pressButton('Add a task');
    await fillField('What is to be done?', ' Descale kettle ');
    await pressButton('Save');

    expect(await server.waitForRequestBody('POST /jobs')).toMatchObject({
      siteId: job.siteId,
      date: job.date,
      workerIds: [BRUNO.id],
      tasks: [
        { label: 'Wipe worktops' },
        { label: 'Descale kettle' },
        { label: 'Mop floor' },
      ],
    });
  });

  it('is not saved without a task', async () => {
    const { server } = await renderAdminApp('jobs/edit');

    await pressControl('checkbox', 'Include Kitchen');
    await pressControl('checkbox', 'Include Toilets');
    await pressButton('Save');

    expect(
      await screen.findByText('Select or add at least one task.'),
    ).toBeOnTheScreen();
    expect(server.listWrites()).toEqual([]);
  });

  it('marks a task label that is too long', async () => {
    await renderAdminApp('jobs/edit');

    await pressControl('checkbox', 'Wipe worktops');
    await pressButton('Edit Empty bins');
    await fillField('What is to be done?', 'x'.repeat(201));
    await pressButton('Save');

    expect(
      await screen.findByHintText('Use at most 200 characters.'),
    ).toHaveDisplayValue('x'.repeat(201));
  });

  it('keeps what was typed when the storage is full', async () => {
    const { device } = await renderAdminApp('jobs/edit');
    await fillField('Note for the cleaner', 'Side door');
    device.isStorageFull = true;

    await pressButton('Save');

    expect(await screen.findByText(/device is full/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Side door')).toBeOnTheScreen();
  });
});

it('an edit sends only the changed field and the removed task', async () => {
  const { server } = await renderAdminApp(`jobs/edit?jobId=${job.id}`, {
    jobs: [job],
  });

  await fillField('Note for the cleaner', 'Side door');
  await pressControl('checkbox', 'Empty bins');
  await pressButton('Save');

  expect(await server.waitForRequestBody(`PATCH /jobs/${job.id}`)).toEqual({
    note: 'Side door',
    removedTaskIds: [job.tasks[1]!.id],
  });
});

it('the tasks of a running job cannot be deselected', async () => {
  const runningJob = createPlannedJob({ status: 'in_progress' });
  await renderAdminApp(`jobs/edit?jobId=${runningJob.id}`, {
    jobs: [runningJob],
  });

  expect(
    await screen.findByRole('checkbox', { name: 'Empty bins' }),
  ).toBeDisabled();
});

it('a duplicate has the same plan on the next day, under new ids', async () => {
  const source = createPlannedJob({ tasks: [{ label: 'Clean windows' }] });
  const { server } = await renderAdminApp(
    `jobs/edit?sourceJobId=${source.id}`,
    {
      jobs: [source],
    },
  );

  await pressButton('Save');

  const request = (await server.waitForRequestBody('POST /jobs')) as CreateJob;
  expect(request).toMatchObject({
    date: addDays(source.date, 1),
    workerIds: [ANA.id],
    tasks: [{ label: 'Clean windows' }],
  });
  expect(request.tasks[0]!.id).not.toBe(source.tasks[0]!.id);
});

it('an edit of a repeat sends the changed weekdays and the date from which they apply', async () => {
  const repeat: Repeat = {
    ...job,
    note: '',
    weekdays: [1, 5],
    intervalWeeks: 1,
    startDate: job.date,
    anchorDate: job.date,
    endDate: null,
    pausedBy: null,
  };
  const from = addDays(job.date, 7);
  const { server } = await renderAdminApp(
    `repeats/edit?repeatId=${repeat.id}&from=${from}`,
    { repeats: [repeat] },
  );

  await pressControl('checkbox', 'Wednesday');
  await pressButton('Save');

  expect(
    await server.waitForRequestBody(`PATCH /repeats/${repeat.id}`),
  ).toEqual({
    from,
    weekdays: [1, 3, 5],
  });
});
