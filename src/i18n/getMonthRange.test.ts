import { expect, it } from 'vitest';
import { getMonthRange } from './getMonthRange';

it.each([
  ['2027-01-08', 0, '2027-01-01', '2027-01-31'],
  ['2027-01-08', -1, '2026-12-01', '2026-12-31'],
  ['2028-03-31', -1, '2028-02-01', '2028-02-29'],
])('maps %s with offset %i to %s through %s', (date, offset, from, to) => {
  expect(getMonthRange(date, offset)).toEqual({ from, to });
});
