import type { Schema } from '../types/api';
import { formatDate } from '../utils/date-formats';
import { useTimeFormats } from './useTimeFormats';

type BookingTextValues = Record<
  'label' | 'floor' | 'date' | 'end' | 'opening' | 'deadline',
  string
>;

/** Returns a function that formats the values which texts about a booking interpolate. */
export function useBookingTextValues(): (booking: Schema<'Booking'>) => BookingTextValues {
  const { formatInstant, formatTime } = useTimeFormats();

  return booking => ({
    label: booking.deskLabel,
    floor: booking.floorName,
    date: formatDate(booking.date, 'medium'),
    end: formatTime(booking.end),
    opening: formatInstant(booking.checkInOpensAt),
    deadline: formatInstant(booking.checkInClosesAt),
  });
}
