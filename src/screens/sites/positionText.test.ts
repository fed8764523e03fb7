import { expect, test } from 'vitest';
import { parsePosition } from './positionText';

test.each([
  '53.75, -1.5',
  '53.75,-1.5',
  ' 53.75 −1.5 ',
  '(53.75, -1.5)',
  '53,75; -1,5',
  '53,75, -1,5',
  '53.75° N, 1.5° W',
  `53°45'00.0"N 1°30'00.0"W`,
  'https://maps.example/maps/@53.75,-1.5,17z',
  'https://maps.example/place/Depot/@53.7,-1.4,17z/data=!3d53.75!4d-1.5',
  'https://maps.example/?q=53.75%2C-1.5',
  'https://maps.example/#map=17/53.75/-1.5',
  'geo:53.75,-1.5',
])('reads %s', text => {
  expect(parsePosition(text)).toEqual({ lat: 53.75, lng: -1.5 });
});

test.each([
  '',
  '53.75',
  '53,75',
  '95.1, 13.4',
  '12 Quay Street',
  '53.75 N 1.5 O',
])('rejects "%s"', text => {
  expect(parsePosition(text)).toBeNull();
});
