import { getDateRange, validateDateRange } from './report-periods';

it.each([
  ['today', '2027-03-01', '2027-03-01'],
  ['week', '2027-02-22', '2027-02-28'],
  ['fourWeeks', '2027-02-01', '2027-02-28'],
  ['twelveWeeks', '2026-12-07', '2027-02-28'],
  ['year', '2026-03-01', '2027-02-28'],
] as const)('resolves the preset %s to %s through %s', (preset, startDate, endDate) => {
  expect(getDateRange(preset, '2027-03-01')).toEqual({ startDate, endDate });
});

it.each([
  ['2027-02-28', undefined],
  ['2026-02-28', undefined],
  ['2026-02-27', 'dateRangeTooLong'],
  ['2027-03-01', 'dateRangeReversed'],
])('validates %s through 2027-02-28 as %s', (startDate, expectedCode) => {
  expect(validateDateRange({ startDate, endDate: '2027-02-28' })).toBe(expectedCode);
});
