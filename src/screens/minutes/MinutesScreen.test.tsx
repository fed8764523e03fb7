import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createPlannedJob } from '../../../test/support/adminFixtures';
import { pressButton, pressControl } from '../../../test/support/interactions';
import { renderAdminApp } from '../../../test/support/renderAdminApp';

const JANUARY = 'from=2026-01-01&to=2026-01-31';

const customerId = randomUUID();
const report = {
  workers: [
    { id: randomUUID(), name: 'Ana Popescu', minutes: 185, jobCount: 2 },
  ],
  customers: [
    {
      id: customerId,
      name: 'Alder & Finch',
      minutes: 185,
      workerMinutes: 185,
      jobCount: 2,
      notInvoicedCount: 2,
      checkTimesCount: 1,
    },
  ],
};

function renderReport(path: string, routes = {}) {
  return renderAdminApp(path, {
    routes: { 'GET /reports/minutes': report, ...routes },
  });
}

function createJanuaryJob() {
  return createPlannedJob({
    customerId,
    date: '2026-01-15',
    status: 'completed',
    invoiced: false,
  });
}

test('shows a total in hours and in minutes', async () => {
  await renderReport('reports');

  expect(
    await screen.findByRole('button', {
      name: 'Ana Popescu · 3 h 5 min · 2 jobs · 185 min',
    }),
  ).toBeOnTheScreen();
});

test('warns when the totals include a marked job', async () => {
  await renderReport('reports');

  expect(await screen.findByText(/include 1 job marked/)).toBeOnTheScreen();
});

test('explains a range that is too long', async () => {
  await renderReport('reports?from=2020-01-01&to=2026-01-31');

  expect(
    await screen.findByText('Choose a period of at most 2 years.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
});

test('shares an export with the chosen separator', async () => {
  const { device, server } = await renderReport(`reports?${JANUARY}`, {
    'GET /reports/timesheet.csv': () =>
      new Response('Worker', { headers: { 'content-type': 'text/csv' } }),
  });
  await screen.findByText('Ana Popescu');

  await pressButton('Export');
  await pressControl('radio', 'Semicolon');
  await pressButton(/Timesheet/);

  await waitFor(() =>
    expect(device.sharedFiles).toMatchObject([
      { fileName: 'Timesheet 2026-01-01 2026-01-31.csv' },
    ]),
  );
  expect(
    server.requests.find(({ route }) => route.endsWith('.csv'))!.params,
  ).toEqual({
    from: '2026-01-01',
    to: '2026-01-31',
    separator: 'semicolon',
    language: 'en',
  });
});

test('an export says that it needs a connection', async () => {
  await renderReport('reports');
  await screen.findByText('Ana Popescu');

  await pressButton('Export');
  await pressButton(/Totals/);

  expect(await screen.findByRole('alert')).toHaveTextContent(/connection/i);
});

test('marks the jobs of every page invoiced', async () => {
  const jobs = [createJanuaryJob(), createJanuaryJob()];
  const { server } = await renderReport(
    `reports/jobs?${JANUARY}&customerId=${customerId}`,
    {
      'GET /jobs': ({ params }) =>
        params.cursor
          ? { items: [jobs[1]], nextCursor: null }
          : { items: [jobs[0]], nextCursor: 'next' },
    },
  );

  await pressButton('Mark 2 jobs invoiced');

  await waitFor(() =>
    expect(
      server.requests.find(({ route }) => route === 'POST /jobs/invoiced')
        ?.body,
    ).toEqual({
      invoiced: true,
      jobIds: expect.arrayContaining(jobs.map(job => job.id)),
    }),
  );
});

test('marks nothing while a page is missing', async () => {
  await renderReport(`reports/jobs?${JANUARY}&customerId=${customerId}`, {
    'GET /jobs': ({ params }) =>
      params.cursor
        ? Promise.reject(new TypeError('Offline'))
        : { items: [createJanuaryJob()], nextCursor: 'next' },
  });

  expect(
    await screen.findByRole('button', { name: 'Mark 1 job invoiced' }),
  ).toBeDisabled();
});
