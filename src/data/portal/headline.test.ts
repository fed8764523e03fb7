import { expect, test } from 'vitest';
import { createTestOverview } from '../../../test/support/createTestEvents';
import { selectHeadline } from './headline';

const NOW = Date.parse('2027-01-08T09:00:00+01:00');
const ZONE_OFFSETS = [{ from: '2000-01-01T00:00:00.000Z', offsetMinutes: 60 }];

function getHeadline(fields) {
  return selectHeadline(createTestOverview(fields), NOW, ZONE_OFFSETS);
}

function createCompletedJob(localTime) {
  return { date: localTime.slice(0, 10), finishedAt: `${localTime}:00+01:00` };
}

test.each([
  ['2027-01-08T07:40', 'today'],
  ['2027-01-08T00:30', 'lastNight'],
  ['2027-01-07T19:15', 'lastNight'],
  ['2027-01-07T07:40', 'yesterday'],
  ['2027-01-04T19:15', 'earlier'],
])('a visit that ended at %s reads as %s', (localTime, expectedKind) => {
  expect(getHeadline({ completed: [createCompletedJob(localTime)] }).kind).toBe(
    expectedKind,
  );
});

test('counts sites, not jobs, that are being cleaned', () => {
  const running = ['a', 'a', 'b'].map(siteId => ({
    siteId,
    lastEntryAt: '2027-01-08T07:55:00Z',
  }));

  expect(getHeadline({ running })).toMatchObject({
    kind: 'running',
    siteCount: 2,
  });
});

test('a job that has been silent since last night is not "being cleaned now"', () => {
  expect(
    getHeadline({
      running: [{ date: '2027-01-07', lastEntryAt: '2027-01-07T18:00:00Z' }],
    }).kind,
  ).toBe('quiet');
});

test("a missed visit outranks the same day's result", () => {
  expect(
    getHeadline({
      completed: [createCompletedJob('2027-01-07T19:15')],
      lastMissed: { date: '2027-01-07' },
    }).kind,
  ).toBe('missed');
});

test('the next visit outranks a result that is days old', () => {
  expect(
    getHeadline({
      completed: [createCompletedJob('2027-01-04T19:15')],
      pending: [{ date: '2027-01-09' }],
    }).kind,
  ).toBe('nextTomorrow');
});
