import { expect, test } from 'vitest';
import { isDayChangeNear } from './dayChange';

test.each([
  ['23:58', true],
  ['00:00', false],
  ['05:58', true],
  ['06:00', false],
])('isDayChangeNear at %s in Berlin is %s', (time, expected) => {
  expect(isDayChangeNear(Date.parse(`2026-03-13T${time}+01:00`))).toBe(
    expected,
  );
});
