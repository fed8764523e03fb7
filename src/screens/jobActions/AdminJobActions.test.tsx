import { screen } from '@testing-library/react-native';
import { createPlannedJob } from '../../../test/support/adminFixtures';
import type { TestJobFields } from '../../../test/support/createTestJob';
import { pressButton } from '../../../test/support/interactions';
import { renderAdminApp } from '../../../test/support/renderAdminApp';

const ACTIONS = ['Edit', 'Cancel job', 'Close job', 'Reinstate'];
const WORKED: TestJobFields = {
  status: 'in_progress',
  tasks: [{ label: 'Empty bins', done: true }],
};

async function renderReport(fields: TestJobFields) {
  const job = createPlannedJob(fields);
  const app = await renderAdminApp(`jobs/${job.id}`, { jobs: [job] });
  await screen.findByRole('button', { name: 'Duplicate' });
  return { ...app, job };
}

it.each<[string, TestJobFields, string[]]>([
  ['scheduled', {}, ['Edit', 'Cancel job']],
  ['started without a tick', { status: 'in_progress' }, ['Edit', 'Cancel job']],
  ['worked', WORKED, ['Edit', 'Close job']],
  ['cancelled', { status: 'cancelled' }, ['Reinstate']],
  ['completed', { ...WORKED, status: 'completed' }, []],
])(
  'offers the actions for a job that is %s',
  async (_name, fields, expected) => {
    await renderReport(fields);

    expect(
      ACTIONS.filter(name => screen.queryByRole('button', { name })),
    ).toEqual(expected);
  },
);

it('shows a closed job as completed before the server answers', async () => {
  await renderReport(WORKED);

  await pressButton('Close job');
  await pressButton(/Phone lost/);

  expect(await screen.findByText('Completed')).toBeOnTheScreen();
  expect(screen.getByText('Not synced')).toBeOnTheScreen();
});

it('dismisses Check times with a note', async () => {
  const { job, server } = await renderReport({
    ...WORKED,
    timeFlags: ['clock_ahead'],
  });

  await pressButton('Dismiss with a note');
  await pressButton(/clock was wrong/);

  expect(await server.waitForRequestBody(`PATCH /jobs/${job.id}`)).toEqual({
    timeNote: 'The phone’s clock was wrong',
  });
  expect(screen.getByText('Times checked')).toBeOnTheScreen();
});
