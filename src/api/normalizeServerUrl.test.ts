import { expect, test } from 'vitest';
import { normalizeServerUrl } from './normalizeServerUrl';

test.each([
  ['clean.example.com', 'https://clean.example.com'],
  [' HTTPS://Clean.Example.com/ ', 'https://clean.example.com'],
  ['http://10.0.2.2:3000', 'http://10.0.2.2:3000'],
  ['https://example.com/Spruceline/', 'https://example.com/Spruceline'],
  ['https://example.com/app/sign-in?email=a', 'https://example.com'],
  ['https://app.example.com/apps', 'https://app.example.com/apps'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeServerUrl(text)).toBe(expected);
});

test.each(['', 'https://', 'ftp://example.com', 'my server', 'a@example.com'])(
  'refuses %j',
  text => {
    expect(normalizeServerUrl(text)).toBeNull();
  },
);
