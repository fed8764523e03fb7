import { addDays } from '@spruceline/contract';
import { screen } from '@testing-library/react-native';
import { createTestSession } from '../../../test/support/createTestSession';
import { pressButton } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';
import {
  createCleanerJob,
  renderCleanerApp,
} from '../../../test/support/renderCleanerApp';

it('opens a running job with Continue', async () => {
  await renderCleanerApp('today', [
    createCleanerJob({ status: 'in_progress' }),
  ]);
  await pressButton('Continue: Harbour House');

  expect(await screen.findByText('0 of 3 tasks')).toBeOnTheScreen();
});

it('lists the days ahead on a day without jobs', async () => {
  const date = addDays(createCleanerJob().date, 3);
  await renderCleanerApp('today', [
    createCleanerJob({ date, siteName: 'Depot office' }),
  ]);

  expect(await screen.findByText('No jobs today')).toBeOnTheScreen();
  expect(screen.getByText('Depot office')).toBeOnTheScreen();
});

it('does not claim an empty day before the jobs were ever loaded', async () => {
  await renderApp({ session: createTestSession('cleaner') });

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  expect(screen.queryByText('No jobs today')).toBeNull();
});
