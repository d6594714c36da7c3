import { createFakeApi } from '../../dev/fake-api/fake-api';
import { addBooking } from '../../test/builders';
import { convertToWallClock } from './calendar-dates';
import { getCheckInPhase } from './check-in-phase';

it.each([
  ['booked', '08:44:59', 'notYetOpen'],
  ['booked', '08:45:00', 'open'],
  ['booked', '09:30:00', 'open'],
  ['booked', '09:30:01', 'missed'],
  ['checkedIn', '16:59:59', 'checkedIn'],
  ['checkedIn', '17:00:00', 'inactive'],
  ['cancelled', '09:00:00', 'inactive'],
] as const)('judges a %s booking for 09:00–17:00 at %s as %s', (status, time, expected) => {
  const booking = addBooking(createFakeApi(), { status });
  const timestampMs = Date.parse(`2027-03-01T${time}Z`);
  const now = { timestampMs, ...convertToWallClock(timestampMs, 'Europe/London') };

  expect(getCheckInPhase(booking, now)).toBe(expected);
});
