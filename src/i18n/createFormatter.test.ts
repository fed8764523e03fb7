import { expect, test } from 'vitest';
import { createFormatter } from './createFormatter';
import { createI18n } from './createI18n';
import { selectLanguage, selectLocale } from './languages';

const BERLIN_OFFSETS = [
  { from: '2026-03-29T01:00:00.000Z', offsetMinutes: 120 },
  { from: '2026-10-25T01:00:00.000Z', offsetMinutes: 60 },
];

async function loadFormatter(deviceLocale, languageChoice = 'system') {
  const language = selectLanguage(languageChoice, deviceLocale);
  const t = await createI18n(language).changeLanguage(language);
  return createFormatter(
    t,
    selectLocale(language, deviceLocale),
    BERLIN_OFFSETS,
    '2027-01-08',
  );
}

const format = await loadFormatter('en-GB');

test('shows times in company time on both sides of a clock change', () => {
  expect(
    ['2026-10-24T16:00:00Z', '2026-10-25T16:00:00Z'].map(format.formatTime),
  ).toEqual(['18:00', '17:00']);
});

test("names the company's day, not the UTC day", () => {
  expect(format.formatDateTime('2027-01-07T23:30:00Z')).toBe('Today 00:30');
});

test('adds the year to a day of another year', () => {
  expect(format.formatDay('2026-12-14')).toBe('14 Dec 2026');
});

test('adds the date to a time of another day', () => {
  expect(format.formatTimeOn('2027-01-05T17:00:00Z', '2027-01-08')).toBe(
    '5 Jan 18:00',
  );
});

test("keeps the device's regional clock", async () => {
  expect((await loadFormatter('en-US')).formatClockTime('18:05')).toMatch(
    /^6:05\sPM$/,
  );
});

test('names months in the chosen language, not in that of the device', async () => {
  expect(
    (await loadFormatter('en-US', 'de')).formatDate('2027-03-01', 'month'),
  ).toBe('März 2027');
});

test('falls back to English on a device in another language', async () => {
  expect((await loadFormatter('pl-PL')).formatDay('2027-01-09')).toBe(
    'Tomorrow',
  );
});

test.each([
  [0, '0 min'],
  [60, '1 h'],
  [92, '1 h 32 min'],
])('writes %i minutes as %s', (minutes, expectedText) => {
  expect(format.formatDuration(minutes)).toBe(expectedText);
});

test('never rounds incomplete work up to 100%', () => {
  expect(format.formatPercent(999 / 1000)).toBe('99%');
});

test('joins names with commas and a conjunction', () => {
  expect(format.formatNames(['Ana', 'Ioana', 'Tomasz'])).toBe(
    'Ana, Ioana and Tomasz',
  );
});

test("leaves markup and placeholders in users' text alone", () => {
  expect(format.formatNames(['<b>A&B</b>', '$t(time.today) {{first}}'])).toBe(
    '<b>A&B</b> and $t(time.today) {{first}}',
  );
});
