import { sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createTestCompany } from '../support/companyFixture';
import { readPdf } from '../support/readPdf';
import { startTestServer } from '../support/testServer';
import { parseCsv, workJob } from './reportFixture';

const JANUARY = 'from=2026-01-01&to=2026-01-31';

// Every expected time below is the company's, in Europe/Berlin.
process.env.TZ = 'Pacific/Auckland';

const server = await startTestServer();

async function getRows({ admin }, name: string, query = JANUARY) {
  return parseCsv((await admin.get(`/reports/${name}.csv?${query}`)).bytes);
}

test('a row of the totals has the name, then the minutes', async () => {
  const company = await createTestCompany(server);
  await workJob(company, 90);
  await workJob(company, 90);

  const { bytes } = await company.admin.get(`/reports/minutes.csv?${JANUARY}`);

  expect(bytes.toString().split('\r\n')).toEqual([
    '\uFEFFName,Minutes,Hours,Type,Jobs,Worker minutes,Customer number',
    'Ana Popescu,180,3,Worker,2,,',
    'Alder & Finch,180,3,Customer,2,180,',
    '',
  ]);
});

test('a job line holds what an invoice needs', async () => {
  const company = await createTestCompany(server);
  const { admin, cleanerA, cleanerB, customerX } = company;
  await admin.patch(`/customers/${customerX.id}`, {
    number: 'K-1042',
    orderReference: 'PO 7',
  });
  const job = await workJob(company, 150, {
    date: '2026-01-31',
    startedAt: '2026-01-31T21:30:00Z',
    workerIds: [cleanerB.id, cleanerA.id],
  });

  expect(await getRows(company, 'jobs')).toEqual([
    {
      Customer: 'Alder & Finch',
      'Customer number': 'K-1042',
      'Order reference': 'PO 7',
      Site: 'Harbour House',
      Address: '12 Quay Street',
      Date: '2026-01-31',
      Start: '2026-01-31 22:30',
      End: '2026-02-01 01:00',
      Minutes: '150',
      Hours: '2.5',
      Workers: 'Ana Popescu, Bruno Kowalski',
      'Tasks done': '1',
      'Tasks planned': '4',
      Signed: 'Yes',
      Invoiced: 'No',
      'Check times': '',
      'Note on times': '',
      'Job ID': job.id,
    },
  ]);
});

test('the timesheet has a line for each worker and job, by worker and date', async () => {
  const company = await createTestCompany(server);
  await workJob(company, 40, {
    date: '2026-01-20',
    workerIds: [company.cleanerA.id, company.cleanerB.id],
  });
  await workJob(company, 25, { date: '2026-01-05' });

  expect(await getRows(company, 'timesheet')).toMatchObject([
    { Worker: 'Ana Popescu', Date: '2026-01-05', Minutes: '25' },
    { Worker: 'Ana Popescu', Date: '2026-01-20', Minutes: '40' },
    { Worker: 'Bruno Kowalski', Date: '2026-01-20', Minutes: '40' },
  ]);
});

test('totals, lines and the PDF add the same rounded minutes', async () => {
  const company = await createTestCompany(server);
  const [job] = await Promise.all(
    [20.5, 20.5, 20.5].map(minutes => workJob(company, minutes)),
  );
  const listMinutes = async (name: string) =>
    (await getRows(company, name)).map(row => row.Minutes);

  expect(await listMinutes('jobs')).toEqual(['21', '21', '21']);
  expect(await listMinutes('timesheet')).toEqual(['21', '21', '21']);
  expect(await listMinutes('minutes')).toEqual(['63', '63']);
  const pdf = await readPdf(
    (await company.admin.get(`/jobs/${job.id}/report.pdf`)).bytes,
  );
  expect(pdf.text).toContain('21 min');
});

test('a job across a clock change keeps its true duration', async () => {
  const company = await createTestCompany(server);
  await workJob(company, 60, {
    date: '2026-03-29',
    startedAt: '2026-03-29T00:30:00Z',
  });

  expect(
    await getRows(company, 'jobs', 'from=2026-03-29&to=2026-03-29'),
  ).toMatchObject([
    { Start: '2026-03-29 01:30', End: '2026-03-29 03:30', Minutes: '60' },
  ]);
});

test.each(['jobs', 'timesheet'])(
  '%s.csv shows a dismissed mark with its note',
  async name => {
    const company = await createTestCompany(server);
    const job = await workJob(company, 17 * 60);
    await company.admin.patch(`/jobs/${job.id}`, {
      timeNote: 'Forgot to finish',
    });

    expect(await getRows(company, name)).toMatchObject([
      {
        'Check times': 'Longer than 16 hours',
        'Note on times': 'Forgot to finish',
      },
    ]);
  },
);

test.each([
  ['minutes', 'Name'],
  ['jobs', 'Customer'],
  ['timesheet', 'Customer'],
])('a name stays one text cell in %s.csv', async (name, column) => {
  const company = await createTestCompany(server);
  await company.admin.patch(`/customers/${company.customerX.id}`, {
    name: '=Meier, Schulz; "Nörd"',
  });
  await workJob(company, 30);

  expect((await getRows(company, name)).at(-1)![column]).toBe(
    `'=Meier, Schulz; "Nörd"`,
  );
});

test('a German export with semicolons has German headings and a decimal comma', async () => {
  const company = await createTestCompany(server);
  await workJob(company, 90, { skipReason: 'Nobody on site' });

  const { bytes } = await company.admin.get(
    `/reports/jobs.csv?${JANUARY}&separator=semicolon&language=de`,
  );

  expect(parseCsv(bytes, ';')).toMatchObject([
    { Minuten: '90', Stunden: '1,5', Unterschrieben: 'Nein' },
  ]);
});

test.each(['jobs', 'timesheet'])(
  '%s.csv lists each job once across batches with equal start times',
  async name => {
    const company = await createTestCompany(server);
    const job = await workJob(company, 10);
    await server.queryAsSystem(
      `WITH copies AS (
       INSERT INTO jobs SELECT copy.* FROM jobs, generate_series(1, 799) copy_index,
         json_populate_record(jobs, json_build_object('id', gen_random_uuid(), 'date', date + copy_index % 2)) copy
       WHERE jobs.id = $1 RETURNING id, date
     )
     INSERT INTO job_workers SELECT copy.* FROM job_workers, copies,
       json_populate_record(job_workers, json_build_object('job_id', copies.id, 'date', copies.date)) copy
     WHERE job_workers.job_id = $1`,
      [job.id],
    );

    const rows = await getRows(company, name);

    expect(new Set(rows.map(row => row['Job ID'])).size).toBe(800);
    expect(sumBy(rows, row => Number(row.Minutes))).toBe(8000);
  },
);
