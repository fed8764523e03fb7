import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { createTestCompany } from '../support/companyFixture';
import {
  completeJob,
  planJob,
  reportIrregularity,
  startJob,
  tickTask,
} from '../support/jobFixture';
import { readPdf } from '../support/readPdf';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const company = await createTestCompany(server);
const { admin, cleanerA, customerX, customerY } = company;
const proofPath = `/sites/${customerX.site.id}/proof`;
const MARCH = 'from=2026-03-01&to=2026-03-31';

const job = await planJob(company, { date: '2026-03-01' });
await startJob(cleanerA, job, { at: '2026-03-01T17:00:00Z' });
for (const taskIndex of [0, 1, 2]) {
  await tickTask(cleanerA, job, taskIndex);
}
await tickTask(cleanerA, job, 3, { done: false, notDoneReason: 'Room in use' });
await reportIrregularity(cleanerA, job, { description: 'Tap leaks' });
await completeJob(cleanerA, job, {
  at: '2026-03-01T18:30:00Z',
  skipReason: '=nobody on site',
});
const cancelledJob = await planJob(company, { date: '2026-03-15' });
await admin.post(`/jobs/${cancelledJob.id}/cancel`);
await planJob(company, { date: '2026-03-31' });
await planJob(company, { date: '2026-04-01' });
await planJob(company, { date: '2026-03-10', customer: customerY });

async function getPdfText(query: string) {
  const { bytes } = await customerX.user.get(`${proofPath}.pdf?${query}`);
  return (await readPdf(bytes)).text;
}

async function getCsvRows(query: string, delimiter = ',') {
  const { bytes } = await admin.get(`${proofPath}.csv?${query}`);
  return parse(bytes, { bom: true, columns: true, delimiter });
}

test('the PDF totals completed and missed visits, but no cancelled one', async () => {
  expect(await getPdfText(MARCH)).toContain(
    'Visits completed 1 of 2 No report received 1 Tasks done 3 of 8 Total time 1 h 30 min',
  );
});

test('the PDF lists each visit with what was not done and what was reported', async () => {
  expect(await getPdfText(MARCH)).toContain(
    [
      '1 March 2026 Completed 18:00 – 19:30 90 3/4 =nobody on site',
      'Not done · Toilets: Mop floor (Room in use)',
      'Irregularity · Damage (Medium severity, Open): Tap leaks',
      '15 March 2026 Cancelled 0/4',
      '31 March 2026 No report received 0/4',
    ].join(' '),
  );
});

test('the PDF of a period without visits says so', async () => {
  expect(await getPdfText('from=2025-01-01&to=2025-01-31')).toContain(
    'No visits were planned',
  );
});

test("the CSV has one row for each of the site's visits in the period", async () => {
  expect(await getCsvRows(MARCH)).toMatchObject([
    {
      Date: '2026-03-01',
      Status: 'Completed',
      Started: '2026-03-01 18:00',
      Minutes: '90',
      Workers: 'Ana',
      'Tasks done': '3',
    },
    { Date: '2026-03-15', Status: 'Cancelled' },
    { Date: '2026-03-31', Status: 'No report received', Minutes: '' },
  ]);
});

test("a user's text is no formula in the CSV", async () => {
  const [row] = await getCsvRows(MARCH);

  expect(row['Finished without a signature']).toMatch(/^[^=]=nobody on site$/);
});

test('the CSV follows `language` and `separator`', async () => {
  const [row] = await getCsvRows(
    `${MARCH}&language=de&separator=semicolon`,
    ';',
  );

  expect(row).toMatchObject({ Datum: '2026-03-01', Minuten: '90' });
});

test.each([
  ['another customer', 404, customerY.user],
  ['a cleaner', 403, cleanerA],
])('%s gets %i', async (_name, status, user) => {
  expect((await user.get(`${proofPath}.pdf?${MARCH}`)).status).toBe(status);
  expect((await user.get(`${proofPath}.csv?${MARCH}`)).status).toBe(status);
});

test.each([
  ['from=2026-03-02&to=2026-03-01', 'backwards_range'],
  ['from=2024-01-01&to=2026-01-01', 'range_too_long'],
])('%s is refused with %s', async (query, code) => {
  const { body } = await admin.get(`${proofPath}.csv?${query}`);

  expect(body).toMatchObject({ status: 400, errors: [{ field: 'to', code }] });
});
