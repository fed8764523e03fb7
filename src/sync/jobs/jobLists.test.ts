import { expect, test } from 'vitest';
import { matchesJobFilter, mergeIntoJobPages } from './jobLists';

const createJob = (day, fields = {}) => ({
  id: `job${day}`,
  date: `2027-01-${day}`,
  revision: 2,
  workerIds: [],
  ...fields,
});
const firstPage = {
  pages: [{ items: [createJob(20), createJob(18)], nextCursor: 'next' }],
};

test('adds a job that sorts among the loaded ones', () => {
  expect(
    mergeIntoJobPages(firstPage, createJob(19), {}).pages[0].items,
  ).toContainEqual(createJob(19));
});

test('leaves a job that sorts after them to the next page', () => {
  expect(mergeIntoJobPages(firstPage, createJob(10), {})).toBe(firstPage);
});

test('a lower revision replaces no higher one', () => {
  expect(mergeIntoJobPages(firstPage, createJob(20, { revision: 1 }), {})).toBe(
    firstPage,
  );
});

test.each([
  [{ invoiced: false }, { invoiced: false }, { invoiced: true }],
  [{ status: 'pending' }, { status: 'in_progress' }, { status: 'cancelled' }],
  [
    { checkTimes: true },
    { timeFlags: ['too_long'] },
    { timeFlags: ['too_long'], timeNote: 'Checked' },
  ],
  [{ workerId: 'ana' }, { workerIds: ['ana'] }, { workerIds: ['bruno'] }],
])('the filter %j tells jobs apart', (filter, matchingFields, otherFields) => {
  expect(matchesJobFilter(createJob(20, matchingFields), filter)).toBe(true);
  expect(matchesJobFilter(createJob(20, otherFields), filter)).toBe(false);
});
