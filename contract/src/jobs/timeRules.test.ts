import { expect, test } from 'vitest';
import { isOnToday, isReportMissing } from './schedule';
import {
  createContext,
  createJob,
  createRunningJob,
  toInstant,
} from './testRecords';
import {
  addTimeFlags,
  getDurationFlags,
  getJobMinutes,
  getStampFlags,
} from './timeRules';

const { zoneOffsets } = createContext('ana');

test.each([
  ['2027-01-07T18:20:29.999Z', 20],
  ['2027-01-07T18:20:30.000Z', 21],
  ['2027-01-07T17:40:00.000Z', 0],
])('a job from 18:00 to %s has %i minutes', (finishedAt, expected) => {
  expect(getJobMinutes(toInstant('18:00'), finishedAt)).toBe(expected);
});

test.each([
  ['2027-01-07T18:05:00.000Z', []],
  ['2027-01-07T18:05:00.001Z', ['clock_ahead']],
  ['2026-12-30T23:00:00.000Z', []],
  ['2026-12-30T22:59:00.000Z', ['far_from_date']],
])('a stamp %s received at 18:00 has the flags %j', (at, expected) => {
  expect(
    getStampFlags(
      { at, receivedAt: toInstant('18:00') },
      '2027-01-07',
      zoneOffsets,
    ),
  ).toEqual(expected);
});

test.each([
  ['18:00', []],
  ['18:01', ['too_long']],
  ['01:59', ['negative_duration']],
])('a job from 02:00 to %s has the flags %j', (time, expected) => {
  expect(getDurationFlags(toInstant('02:00'), toInstant(time))).toEqual(
    expected,
  );
});

test('a new flag revokes a dismissal', () => {
  expect(
    addTimeFlags({ timeFlags: ['too_long'], timeNote: 'Checked' }, [
      'clock_ahead',
    ]),
  ).toEqual({ timeFlags: ['too_long', 'clock_ahead'], timeNote: null });
});

test('a known flag keeps a dismissal', () => {
  expect(
    addTimeFlags({ timeFlags: ['too_long'], timeNote: 'Checked' }, [
      'too_long',
    ]),
  ).toEqual({});
});

test.each([
  ['2027-01-06T23:59:00+01:00', false, false],
  ['2027-01-08T05:59:00+01:00', true, false],
  ['2027-01-08T06:00:00+01:00', false, true],
])(
  'at %s an unstarted job of 7 January is on Today: %s, missing: %s',
  (now, onToday, missing) => {
    expect(isOnToday(createJob(), Date.parse(now), zoneOffsets)).toBe(onToday);
    expect(isReportMissing(createJob(), Date.parse(now), zoneOffsets)).toBe(
      missing,
    );
  },
);

test('a running job stays on Today after its date', () => {
  expect(
    isOnToday(createRunningJob(), Date.parse('2027-01-10'), zoneOffsets),
  ).toBe(true);
});
