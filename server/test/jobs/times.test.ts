import { HOUR_MS } from '@spruceline/contract';
import { expect, test } from 'vitest';
import { createTestCompany } from '../support/companyFixture';
import {
  completeJob,
  createStartedJob,
  getJob,
  planJob,
  reportIrregularity,
  startJob,
  tickTask,
} from '../support/jobFixture';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const company = await createTestCompany(server);
const { admin, cleanerA, cleanerB, today } = company;

async function runJob(date: string, startedAt: string, finishedAt: string) {
  const job = await planJob(company, {
    date,
    workerIds: [cleanerA.id, cleanerB.id],
  });
  await startJob(cleanerA, job, { at: startedAt });
  await tickTask(cleanerA, job, 0, { at: startedAt });
  await completeJob(cleanerB, job, { at: finishedAt });
  return getJob(admin, job);
}

async function listJobIds(query: string) {
  const { body } = await admin.get(`/jobs?${query}`);
  return body.items.map((job: { id: string }) => job.id);
}

test('a clock in the year 2000 is stored with the receive time and marked', async () => {
  const requestedAt = Date.now();

  const job = await runJob(
    today,
    '2000-01-01T10:00:00Z',
    '2000-01-01T11:00:00Z',
  );

  expect(job).toMatchObject({
    date: today,
    startedAt: '2000-01-01T10:00:00.000Z',
    minutes: 60,
    timeFlags: ['far_from_date'],
  });
  expect(Date.parse(job.startReceivedAt!)).toBeGreaterThanOrEqual(requestedAt);
});

test('a finish on a clock that is an hour slow counts 0 minutes and is marked', async () => {
  const job = await runJob(
    '2026-03-02',
    '2026-03-02T18:00:00+01:00',
    '2026-03-02T17:40:00+01:00',
  );

  expect(job).toMatchObject({
    status: 'completed',
    minutes: 0,
    timeFlags: ['negative_duration'],
  });
});

test('a job that runs past midnight on 31 January counts in January', async () => {
  const job = await runJob(
    '2026-01-31',
    '2026-01-31T22:30:00+01:00',
    '2026-02-01T01:00:00+01:00',
  );

  expect(job).toMatchObject({ minutes: 150, timeFlags: [] });
  expect(await listJobIds('from=2026-01-01&to=2026-01-31')).toEqual([job.id]);
  expect(await listJobIds('from=2026-02-01&to=2026-02-28')).toEqual([]);
});

test('20 minutes and 30 seconds are stored as 21 minutes', async () => {
  const job = await runJob(
    '2026-04-01',
    '2026-04-01T18:00:00Z',
    '2026-04-01T18:20:30Z',
  );

  expect(job.minutes).toBe(21);
});

test('a tick from a fast clock marks the job', async () => {
  const job = await createStartedJob(company);

  const { body } = await tickTask(cleanerA, job, 0, {
    at: new Date(Date.now() + HOUR_MS).toISOString(),
  });

  expect(await getJob(admin, job)).toMatchObject({
    timeFlags: ['clock_ahead'],
    revision: body.revision,
  });
});

test('an irregularity from a fast clock marks the job', async () => {
  const job = await createStartedJob(company);

  await reportIrregularity(cleanerA, job, {
    at: new Date(Date.now() + HOUR_MS).toISOString(),
  });

  expect((await getJob(admin, job)).timeFlags).toEqual(['clock_ahead']);
});

test('a note dismisses the mark and keeps the flags', async () => {
  const job = await runJob(
    '2026-05-04',
    '2026-05-04T04:00:00Z',
    '2026-05-04T21:00:00Z',
  );
  expect(await listJobIds('checkTimes=true')).toContain(job.id);

  const { body } = await admin.patch(`/jobs/${job.id}`, {
    timeNote: 'Deep clean',
  });

  expect(body).toMatchObject({
    timeFlags: ['too_long'],
    timeNote: 'Deep clean',
  });
  expect(await listJobIds('checkTimes=true')).not.toContain(job.id);
});
