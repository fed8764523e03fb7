import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../common/companyTime';
import {
  applyHandOvers,
  createRepeatPatch,
  findFirstWeekday,
  findNextOccurrence,
  findRecurrenceChangeDate,
  listOccurrences,
} from './repeatRules';

const FRIDAY = '2027-01-08';

function createRecurrence(
  startDate: string,
  weekdays: number[],
  intervalWeeks = 1,
  endDate: string | null = null,
) {
  const anchorDate = findFirstWeekday(startDate, weekdays);
  return { startDate, weekdays, intervalWeeks, endDate, anchorDate };
}

test.each([
  [1, ['2027-01-11', '2027-01-18', '2027-01-25', '2027-02-01']],
  [2, ['2027-01-11', '2027-01-25']],
  [3, ['2027-01-11', '2027-02-01']],
])(
  'Monday every %i weeks, saved on a Friday, begins the next Monday',
  (intervalWeeks, expected) => {
    expect(
      listOccurrences(
        createRecurrence(FRIDAY, [1], intervalWeeks),
        FRIDAY,
        '2027-02-05',
      ),
    ).toEqual(expected);
  },
);

test('a weekly repeat keeps its weekdays across a clock change', () => {
  expect(
    listOccurrences(
      createRecurrence(FRIDAY, [1, 7]),
      '2027-03-22',
      '2027-04-04',
    ),
  ).toEqual(['2027-03-22', '2027-03-28', '2027-03-29', '2027-04-04']);
});

test('the end date is the last possible occurrence', () => {
  const recurrence = createRecurrence(FRIDAY, [5], 1, '2027-01-15');

  expect(findNextOccurrence(recurrence, '2027-01-09')).toBe('2027-01-15');
  expect(findNextOccurrence(recurrence, '2027-01-16')).toBeNull();
});

test('any window of one interval holds each weekday once', () => {
  const weekdayList = fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 });

  fc.assert(
    fc.property(
      weekdayList,
      fc.integer({ min: 1, max: 4 }),
      fc.nat(800),
      fc.nat(800),
      (weekdays, intervalWeeks, startOffset, windowOffset) => {
        const recurrence = createRecurrence(
          addDays(FRIDAY, startOffset),
          weekdays,
          intervalWeeks,
        );
        const from = addDays(recurrence.startDate, windowOffset);

        expect(
          listOccurrences(
            recurrence,
            from,
            addDays(from, intervalWeeks * 7 - 1),
          ),
        ).toHaveLength(weekdays.length);
      },
    ),
    { seed: 5 },
  );
});

test('a new interval counts from the first job on or after the edit', () => {
  const recurrence = createRecurrence(FRIDAY, [1]);
  const patch = createRepeatPatch(recurrence, {
    from: '2027-01-16',
    intervalWeeks: 2,
  });

  expect(
    listOccurrences({ ...recurrence, ...patch }, '2027-01-16', '2027-02-07'),
  ).toEqual(['2027-01-18', '2027-02-01']);
});

test.each([
  [{ note: 'Side door' }, null],
  [{ weekdays: [2] }, '2027-01-18'],
  [{ endDate: '2027-01-12' }, '2027-01-13'],
  [{ endDate: null }, '2027-02-01'],
  [{ endDate: '2027-01-01' }, FRIDAY],
])('the edit %j changes the recurrence from %s', (edit, expected) => {
  const recurrence = createRecurrence(FRIDAY, [1], 1, '2027-01-31');

  expect(
    findRecurrenceChangeDate(
      recurrence,
      { from: '2027-01-18', ...edit },
      FRIDAY,
    ),
  ).toBe(expected);
});

test('hand-overs apply in order and never list a worker twice', () => {
  const range = { from: FRIDAY, to: FRIDAY };

  expect(
    applyHandOvers(['ana', 'chidi'], FRIDAY, [
      { ...range, fromWorkerId: 'ana', toWorkerId: 'bruno' },
      { ...range, fromWorkerId: 'bruno', toWorkerId: 'chidi' },
    ]),
  ).toEqual(['chidi']);
});
