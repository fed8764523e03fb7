import { expect, test } from 'vitest';
import { toMailUrl, toPhoneUrl } from './contactUrls';

test.each([
  ['(030) 555-0100', 'tel:0305550100'],
  ['+49 (0)30 5550100', 'tel:+49305550100'],
  ['0117 496 0101 x204', 'tel:01174960101,204'],
  ['0117 496 0101 ext. 204', 'tel:01174960101,204'],
  ['Desk 030 5550100, fax 5550101', 'tel:0305550100'],
])('dials %s as %s', (phone, expectedUrl) => {
  expect(toPhoneUrl(phone)).toBe(expectedUrl);
});

test('encodes reserved characters of an e-mail address', () => {
  expect(toMailUrl('r&d@example.com')).toBe('mailto:r%26d@example.com');
});
