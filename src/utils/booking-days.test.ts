import { isTooLateToBook, listBookingDays, resolveDates } from './booking-days';

const RULES = { bookableWeekdays: [1, 2, 3, 4, 5], horizonDays: 14 };
const DAYS = listBookingDays(RULES, [], '2027-03-01');

it('ends the horizon on today plus horizonDays', () => {
  expect(DAYS.at(-1)?.date).toBe('2027-03-15');
});

it('restricts weekdays that are not bookable', () => {
  expect(DAYS[5]).toMatchObject({ date: '2027-03-06', restriction: 'weekday' });
});

it('sorts the selected dates and drops those that cannot be booked', () => {
  const selectedDates = ['2027-03-04', '2027-02-28', '2027-03-06', '2027-03-02'];

  expect(resolveDates(selectedDates, DAYS)).toEqual(['2027-03-02', '2027-03-04']);
});

it('defaults to the first day that is neither closed nor a weekend', () => {
  const closures = [{ id: 'closure-1', date: '2027-03-05', reason: 'Holiday' }];

  expect(resolveDates([], listBookingDays(RULES, closures, '2027-03-05'))).toEqual(['2027-03-08']);
});

it('is too late at 23:55 for an office that closes at 23:45', () => {
  expect(
    isTooLateToBook({ openTime: '00:00', closeTime: '23:45', minBookingMinutes: 15 }, '23:55'),
  ).toBe(true);
});
