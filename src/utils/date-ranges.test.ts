import { formatDateRange } from './date-ranges';

it.each([
  ['2027-03-05', '2027-03-05', 'Fri 5 Mar 2027'],
  ['2027-03-26', '2027-03-29', '26 Mar – 29 Mar 2027'],
  ['2027-12-24', '2028-01-02', '24 Dec 2027 – 2 Jan 2028'],
])('formats %s to %s as %s', (startDate, endDate, expectedText) => {
  expect(formatDateRange({ startDate, endDate })).toBe(expectedText);
});
