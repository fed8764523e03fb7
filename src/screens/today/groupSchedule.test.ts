import { expect, it } from 'vitest';
import { groupSchedule } from './groupSchedule';

const ZONE_OFFSETS = [{ from: '2000-01-01T00:00:00.000Z', offsetMinutes: 60 }];

function createJob(date, status, finishedAt = null) {
  return { date, status, finishedAt };
}

function groupOnFebruaryFirst(jobs, time) {
  return groupSchedule(
    jobs,
    Date.parse(`2027-02-01T${time}+01:00`),
    ZONE_OFFSETS,
  );
}

it.each([
  ['scheduled', null, '05:59', true],
  ['scheduled', null, '06:00', false],
  ['in_progress', null, '14:00', true],
  ['completed', '2027-02-01T01:00+01:00', '01:01', true],
  ['completed', '2027-02-01T01:00+01:00', '06:00', false],
  ['completed', '2027-01-31T20:00+01:00', '01:01', false],
])(
  "yesterday's %s job with finish %s is on Today at %s: %s",
  (status, finishedAt, time, expected) => {
    const job = createJob('2027-01-31', status, finishedAt);

    expect(groupOnFebruaryFirst([job], time)).toEqual({
      todayJobs: expected ? [job] : [],
      upcomingDays: [],
    });
  },
);

it('lists running jobs first and cancelled jobs last', () => {
  const jobs = ['cancelled', 'completed', 'scheduled', 'in_progress'].map(
    status => createJob('2027-02-01', status),
  );

  expect(groupOnFebruaryFirst(jobs, '12:00').todayJobs).toEqual(
    [...jobs].reverse(),
  );
});

it('groups later jobs by date', () => {
  const jobs = ['2027-02-02', '2027-02-02', '2027-02-05'].map(date =>
    createJob(date, 'scheduled'),
  );

  expect(groupOnFebruaryFirst(jobs, '12:00').upcomingDays).toEqual([
    ['2027-02-02', jobs.slice(0, 2)],
    ['2027-02-05', jobs.slice(2)],
  ]);
});
