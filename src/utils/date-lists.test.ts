import { formatDateList } from './date-lists';

it.each([
  [['2027-01-12'], 'Tue 12 Jan'],
  [['2027-01-12', '2027-01-13', '2027-01-14'], '12–14 Jan'],
  [['2027-01-12', '2027-01-14', '2027-01-15'], '12, 14–15 Jan'],
  [['2027-01-29', '2027-02-01'], '29 Jan, 1 Feb'],
  [['2027-03-30', '2027-03-31', '2027-04-01'], '30 Mar–1 Apr'],
])('formats %j as %s', (dates, expectedText) => {
  expect(formatDateList(dates)).toBe(expectedText);
});
