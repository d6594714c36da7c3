import { formatDateRange, getDateRange, validateDateRange } from './report-periods';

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

it.each([
  ['2027-02-28', '28 Feb 2027'],
  ['2027-02-01', '1 Feb – 28 Feb 2027'],
  ['2026-12-07', '7 Dec 2026 – 28 Feb 2027'],
])('formats %s through 2027-02-28 as %s', (startDate, expectedText) => {
  expect(formatDateRange({ startDate, endDate: '2027-02-28' })).toBe(expectedText);
});
