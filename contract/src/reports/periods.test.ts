import { expect, test } from 'vitest';
import { isWithinReportRange } from './periods';

test.each([
  ['2025-01-01', '2026-12-31', true],
  ['2025-01-01', '2027-01-01', false],
  ['2024-02-29', '2026-02-28', true],
  ['2024-02-29', '2026-03-01', false],
])('%s to %s is within two years: %s', (from, to, expected) => {
  expect(isWithinReportRange({ from, to })).toBe(expected);
});
