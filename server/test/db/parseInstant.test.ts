import { expect, test } from 'vitest';
import { parseInstant } from '../../src/db/parseInstant';

test.each([
  ['2027-01-08 17:22:32+00', '2027-01-08T17:22:32.000Z'],
  ['2027-01-08 17:22:32.5+00', '2027-01-08T17:22:32.500Z'],
  ['2027-01-08 17:22:32.012+00', '2027-01-08T17:22:32.012Z'],
  ['2027-01-08 17:22:32.012345+00', '2027-01-08T17:22:32.012Z'],
  ['2027-01-08 00:22:32+05:30', '2027-01-07T18:52:32.000Z'],
])('the timestamptz %s is %s', (text, expected) => {
  expect(parseInstant(text)).toBe(expected);
});
