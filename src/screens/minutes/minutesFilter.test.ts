import { expect, test } from 'vitest';
import { getPresetRanges, parseMinutesFilter } from './minutesFilter';

test('the presets cross a year boundary', () => {
  expect(getPresetRanges('2027-01-03')).toEqual({
    thisMonth: { from: '2027-01-01', to: '2027-01-31' },
    lastMonth: { from: '2026-12-01', to: '2026-12-31' },
    thisWeek: { from: '2026-12-28', to: '2027-01-03' },
    lastWeek: { from: '2026-12-21', to: '2026-12-27' },
    thisYear: { from: '2027-01-01', to: '2027-12-31' },
  });
});

test('malformed URL parameters give the current month', () => {
  const params = {
    from: '2027-02-30',
    to: 'x',
    customerId: '1',
    invoiced: 'maybe',
  };

  expect(parseMinutesFilter(params, '2028-02-10')).toEqual({
    from: '2028-02-01',
    to: '2028-02-29',
  });
});
