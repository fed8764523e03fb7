import { screen } from '@testing-library/react-native';
import { createTestJob } from '../../../test/support/createTestJob';
import { createTestSession } from '../../../test/support/createTestSession';
import { pressButton } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';
import {
  createCleanerJob,
  renderCleanerApp,
} from '../../../test/support/renderCleanerApp';
import { getMonthRange } from '../../i18n/getMonthRange';

it('totals the minutes of every page of the month', async () => {
  const session = createTestSession('cleaner');
  const createPage = (date, minutes, nextCursor) => ({
    items: [createTestJob(session, { status: 'completed', date, minutes })],
    nextCursor,
  });
  await renderApp({
    session,
    path: 'history',
    routes: {
      'GET /jobs': ({ params }) => {
        if (params.status !== 'completed') {
          return { items: [], nextCursor: null };
        }
        return params.cursor
          ? createPage(params.from, 45, null)
          : createPage(params.to, 90, 'next');
      },
    },
  });

  expect(await screen.findByText('2 h 15 min')).toBeOnTheScreen();
});

it('shows the previous month on request', async () => {
  const date = getMonthRange(createCleanerJob().date, -1).to;
  await renderCleanerApp('history', [
    createCleanerJob({ status: 'completed', date }),
  ]);
  await screen.findByText('No completed jobs in this month');
  await pressButton('Previous month');

  expect(await screen.findByText('Harbour House')).toBeOnTheScreen();
});
