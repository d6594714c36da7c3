import { formatUtcOffset, searchTimezones } from './timezones';

it.each([
  [' New York ', 'America/New_York'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['europe/berlin', 'Europe/Berlin'],
  ['Amsterdam', 'Europe/Amsterdam'],
  ['utc', 'UTC'],
])('finds "%s"', (search, expectedTimezone) => {
  expect(searchTimezones(search, 'Europe/London')).toEqual([expectedTimezone]);
});

it('lists the selected timezone first', () => {
  expect(searchTimezones('', 'Europe/London').at(0)).toBe('Europe/London');
});

it('includes summer time in the offset', () => {
  expect(formatUtcOffset('Europe/London', Date.parse('2027-07-01T12:00:00Z'))).toBe('UTC+01:00');
});
