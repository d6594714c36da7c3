import { addDays, convertToWallClock, getIsoWeekday } from './calendar-dates';

it('adds days across a daylight saving change', () => {
  expect(addDays('2027-03-26', 3)).toBe('2027-03-29');
});

it('numbers Sunday as weekday 7', () => {
  expect(getIsoWeekday('2027-03-07')).toBe(7);
});

it('converts an instant to the date and time in the given timezone', () => {
  expect(convertToWallClock('2027-03-02T01:00:00Z', 'America/Los_Angeles')).toEqual({
    date: '2027-03-01',
    time: '17:00',
  });
});
