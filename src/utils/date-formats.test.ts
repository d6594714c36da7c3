import { formatDate, formatTimeOfDay } from './date-formats';

it('formats a date with its weekday and month', () => {
  expect(formatDate('2027-01-12', 'medium')).toBe('Tue 12 January');
});

it.each([
  ['00:15', '12:15 AM'],
  ['12:00', '12:00 PM'],
  ['13:00', '1:00 PM'],
])('formats %s as %s on a 12-hour clock', (time, expected) => {
  expect(formatTimeOfDay(time, false)).toBe(expected);
});
