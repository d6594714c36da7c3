import { formatDate, formatHours, formatTimeOfDay } from './date-formats';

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

it.each([
  [true, '08:45–18:00'],
  [false, '8:45 AM–6 PM'],
])('formats hours with uses24HourClock=%s as %s', (uses24HourClock, expected) => {
  expect(formatHours({ start: '08:45', end: '18:00' }, uses24HourClock)).toBe(expected);
});
