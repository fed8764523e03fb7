import { addDays, type CreateJob, type Repeat } from '@spruceline/contract';
import { screen } from '@testing-library/react-native';
import {
  enterText,
  pressControl,
} from '../../../test/support/renderCleanerApp';
import {
  ANA,
  BRUNO,
  createPlannedJob,
  renderPlanningApp,
} from '../../../test/support/renderPlanningApp';

const job = createPlannedJob({ note: '' });

describe('a new job', () => {
  it("has the site's default tasks, less the deselected and plus the added ones", async () => {
    const app = await renderPlanningApp('jobs/edit');

    await pressControl('checkbox', 'Bruno Kowalski');
    await pressControl('checkbox', 'Empty bins');
    await pressControl('button', 'Add a task');
    await enterText('What is to be done?', ' Descale kettle ');
    await pressControl('button', 'Save');

    expect(await app.waitForRequestBody('POST /jobs')).toMatchObject({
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
    const app = await renderPlanningApp('jobs/edit');

    await pressControl('checkbox', 'Include Kitchen');
    await pressControl('checkbox', 'Include Toilets');
    await pressControl('button', 'Save');

    expect(
      await screen.findByText('Select or add at least one task.'),
    ).toBeOnTheScreen();
    expect(app.findRequest('POST /jobs')).toBeUndefined();
  });

  it('marks a task label that is too long', async () => {
    await renderPlanningApp('jobs/edit');

    await pressControl('checkbox', 'Wipe worktops');
    await pressControl('button', 'Edit Empty bins');
    await enterText('What is to be done?', 'x'.repeat(201));
    await pressControl('button', 'Save');

    expect(
      await screen.findByHintText('Use at most 200 characters.'),
    ).toHaveDisplayValue('x'.repeat(201));
  });

  it('keeps what was typed when the storage is full', async () => {
    const { device } = await renderPlanningApp('jobs/edit');
    await enterText('Note for the cleaner', 'Side door');
    device.isStorageFull = true;

    await pressControl('button', 'Save');

    expect(await screen.findByText(/device is full/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Side door')).toBeOnTheScreen();
  });
});

it('an edit sends only the changed field and the removed task', async () => {
  const app = await renderPlanningApp(`jobs/edit?jobId=${job.id}`, {
    jobs: [job],
  });

  await enterText('Note for the cleaner', 'Side door');
  await pressControl('checkbox', 'Empty bins');
  await pressControl('button', 'Save');

  expect(await app.waitForRequestBody(`PATCH /jobs/${job.id}`)).toEqual({
    note: 'Side door',
    removedTaskIds: [job.tasks[1]!.id],
  });
});

it('the tasks of a running job cannot be deselected', async () => {
  const runningJob = createPlannedJob({ status: 'in_progress' });
  await renderPlanningApp(`jobs/edit?jobId=${runningJob.id}`, {
    jobs: [runningJob],
  });

  expect(
    await screen.findByRole('checkbox', { name: 'Empty bins' }),
  ).toBeDisabled();
});

it('a duplicate has the same plan on the next day, under new ids', async () => {
  const source = createPlannedJob({ tasks: [{ label: 'Clean windows' }] });
  const app = await renderPlanningApp(`jobs/edit?sourceJobId=${source.id}`, {
    jobs: [source],
  });

  await pressControl('button', 'Save');

  const request = (await app.waitForRequestBody('POST /jobs')) as CreateJob;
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
  const app = await renderPlanningApp(
    `repeats/edit?repeatId=${repeat.id}&from=${from}`,
    { repeats: [repeat] },
  );

  await pressControl('checkbox', 'Wednesday');
  await pressControl('button', 'Save');

  expect(await app.waitForRequestBody(`PATCH /repeats/${repeat.id}`)).toEqual({
    from,
    weekdays: [1, 3, 5],
  });
});
