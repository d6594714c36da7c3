import type { Schema } from '../types/api';
import type { WallClock } from './calendar-dates';

/** `inactive` is a booking that has ended or is no longer `booked` or `checkedIn`. */
export type CheckInPhase = 'notYetOpen' | 'open' | 'missed' | 'checkedIn' | 'inactive';

/** Judges by the clock, so that a saved booking stays correct while the phone is offline. */
export function getCheckInPhase(
  booking: Schema<'Booking'>,
  now: WallClock & { timestampMs: number },
): CheckInPhase {
  const hasEnded = `${booking.date} ${booking.end}` <= `${now.date} ${now.time}`;
  if (booking.status === 'checkedIn' && !hasEnded) {
    return 'checkedIn';
  }
  if (booking.status !== 'booked' || hasEnded) {
    return 'inactive';
  }
  if (now.timestampMs < Date.parse(booking.checkInOpensAt)) {
    return 'notYetOpen';
  }
  return now.timestampMs <= Date.parse(booking.checkInClosesAt) ? 'open' : 'missed';
}
