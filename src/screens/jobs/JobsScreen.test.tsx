import { addDays } from '@spruceline/contract';
import { screen } from '@testing-library/react-native';
import { createPlannedJob } from '../../../test/support/adminFixtures';
import { createTestSession } from '../../../test/support/createTestSession';
import { pressControl } from '../../../test/support/interactions';
import { renderAdminApp } from '../../../test/support/renderAdminApp';
import { renderApp } from '../../../test/support/renderApp';

const jobs = [
  createPlannedJob({ date: '2030-06-03', siteName: 'Monday site' }),
  createPlannedJob({
    date: '2030-06-03',
    siteName: 'Unassigned site',
    workerIds: [],
    workers: [],
  }),
  createPlannedJob({ date: '2030-06-04', siteName: 'Tuesday site' }),
];

it('shows the jobs of the day that is pressed', async () => {
  await renderAdminApp('jobs?date=2030-06-03', { jobs });

  await pressControl('tab', /^Tuesday.*, 1 job$/);

  expect(await screen.findByText('Tuesday site')).toBeOnTheScreen();
  expect(screen.queryByText('Monday site')).toBeNull();
});

it('applies the worker filter of its URL', async () => {
  await renderAdminApp('jobs?date=2030-06-03&workerId=none', { jobs });

  expect(await screen.findByText('Unassigned site')).toBeOnTheScreen();
  expect(screen.queryByText('Monday site')).toBeNull();
});

it('ignores malformed values in its URL', async () => {
  await renderAdminApp('jobs?date=tomorrow&status=done&customerId=7', {
    jobs: [createPlannedJob()],
  });

  expect(await screen.findByText('Harbour House')).toBeOnTheScreen();
});

it("lists a job that has been running since last week among today's", async () => {
  const date = addDays(createPlannedJob().date, -8);
  await renderAdminApp('jobs', {
    jobs: [createPlannedJob({ date, status: 'in_progress' })],
  });

  expect(await screen.findByText('In progress · 0/3')).toBeOnTheScreen();
});

it('does not claim an empty day while offline', async () => {
  await renderApp({ session: createTestSession('admin'), path: 'jobs' });

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  expect(screen.queryByText('No jobs on this day')).toBeNull();
});
