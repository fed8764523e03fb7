import { expect, it } from 'vitest';
import { containsLine, toSvgPath } from './strokes';

const toStroke = (...points) => points.map(([x, y]) => ({ x, y }));

it('curves through midpoints and ends at the last point', () => {
  expect(toSvgPath(toStroke([0, 0], [10, 20], [30, 20]))).toBe(
    'M0.0 0.0h0.1Q10.0 20.0 20.0 20.0Q30.0 20.0 30.0 20.0',
  );
});

it.each([
  ['an empty pad', [], false],
  ['two taps', [toStroke([5, 5]), toStroke([90, 5], [91, 6])], false],
  ['a closed loop', [toStroke([5, 5], [40, 40], [5, 5])], true],
])('checks %s for a line', (_name, strokes, expected) => {
  expect(containsLine(strokes)).toBe(expected);
});
