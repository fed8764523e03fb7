import { expect, test } from 'vitest';
import { toSafeFileName } from './fileName';

test.each([
  ['Bäckerei Müller', 'Bäckerei Müller.csv'],
  ['../A/B: "Nord"\r\n', 'A B Nord.csv'],
  ['???', 'Spruceline.csv'],
  ['😀'.repeat(100), `${'😀'.repeat(60)}.csv`],
])('%j becomes a safe file name', (baseName, expectedName) => {
  expect(toSafeFileName(baseName, 'csv')).toBe(expectedName);
});
