import type { Role } from '@spruceline/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import {
  createTestJob,
  type TestJobFields,
} from '../../../test/support/createTestJob';
import { createTestSession } from '../../../test/support/createTestSession';
import { pressButton } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';
import { createProblemResponse } from '../../../test/support/StubServer';

const DATE = '2026-03-02';
const DONE_AT = `${DATE}T17:31:00.000Z`;
const TICK = {
  label: 'Empty bins',
  done: true,
  doneAt: DONE_AT,
  receivedAt: DONE_AT,
  doneByName: 'Ana',
  address: '12 Quay Street',
};

async function renderReport(role: Role, fields: TestJobFields = {}) {
  const session = createTestSession(role);
  const job = createTestJob(session, {
    status: 'completed',
    date: DATE,
    tasks: [TICK],
    ...fields,
  });
  const app = await renderApp({
    session,
    path: `jobs/${job.id}`,
    routes: { [`GET /jobs/${job.id}`]: job },
  });
  await screen.findByText('Kitchen');
  return { ...app, job };
}

test('a done task shows its time in company time', async () => {
  await renderReport('customer');

  expect(screen.getByText('18:31')).toBeOnTheScreen();
});

test.each([
  ['Ana · 12 Quay Street', {}],
  ['Ana · Address unavailable', { address: null }],
  ['Ana · Away from the site', { address: null, siteProximity: 'away' }],
  [
    'Ana · 12 Quay Street · received 19:10',
    { receivedAt: `${DATE}T18:10:00.000Z` },
  ],
  ['Not done · Room in use', { done: false, notDoneReason: 'Room in use' }],
])('a task has the caption "%s"', async (caption, fields) => {
  await renderReport('customer', { tasks: [{ ...TICK, ...fields }] });

  expect(screen.getByText(caption)).toBeOnTheScreen();
});

test("a cleaner is not told that a partner's withheld address is unavailable", async () => {
  await renderReport('cleaner', {
    tasks: [{ ...TICK, doneBy: randomUUID(), address: null }],
  });

  expect(screen.getByText('Ana')).toBeOnTheScreen();
});

test('a tick received after sign-off leaves the signed row not done', async () => {
  await renderReport('customer', { tasks: [{ ...TICK, afterSignOff: true }] });

  expect(screen.getByLabelText('Kitchen')).toHaveTextContent(
    /Empty binsNot done/,
  );
  expect(screen.getByText('Received after sign-off')).toBeOnTheScreen();
  expect(screen.getByText('Empty bins · done')).toBeOnTheScreen();
});

test('a signature whose image has not arrived says so', async () => {
  const id = randomUUID();
  const signature = {
    id,
    jobId: id,
    signerName: 'Maya Okafor',
    imageUrl: null,
    signedAt: DONE_AT,
    receivedAt: DONE_AT,
    afterSignOff: false,
  };

  await renderReport('customer', { id, signature, signatureId: id });

  expect(screen.getByText('Image on its way')).toBeOnTheScreen();
});

test('Share as PDF passes the downloaded file to the device', async () => {
  const { server, device, job } = await renderReport('cleaner');
  server.routes[`GET /jobs/${job.id}/report.pdf`] = new Response('%PDF-1.3', {
    headers: { 'content-type': 'application/pdf' },
  });

  await pressButton('Share as PDF');

  await waitFor(() =>
    expect(device.sharedFiles).toMatchObject([
      { fileName: `${DATE} Harbour House.pdf` },
    ]),
  );
});

test('Share as PDF says that it needs a connection', async () => {
  await renderReport('cleaner');

  await pressButton('Share as PDF');

  expect(
    await screen.findByText(/The PDF needs a connection/),
  ).toBeOnTheScreen();
});

test('Mark invoiced shows at once without a connection', async () => {
  await renderReport('admin', { invoiced: false });

  await pressButton('Mark invoiced');

  expect(await screen.findByText('Invoiced')).toBeOnTheScreen();
  expect(screen.getByText('Not synced')).toBeOnTheScreen();
});

test.each(['customer', 'cleaner'] as const)(
  'a %s cannot mark the job invoiced',
  async role => {
    await renderReport(role);

    expect(screen.queryByText(/invoiced/i)).toBeNull();
  },
);

test('a job that the user may not read is reported as not available', async () => {
  const id = randomUUID();

  await renderApp({
    session: createTestSession('customer'),
    path: `jobs/${id}`,
    routes: { [`GET /jobs/${id}`]: createProblemResponse('not_found') },
  });

  expect(
    await screen.findByText('This report is not available'),
  ).toBeOnTheScreen();
});
