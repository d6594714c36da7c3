import {
  cancelBooking,
  releaseBooking,
  rescheduleBooking,
  transferBooking,
} from '../services/bookings/own-bookings-api';
import { ApiError } from '../services/http/http-errors';
import type { Schema } from '../types/api';
import type { TimeRange } from '../utils/time-ranges';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useInvalidateBookings } from './useInvalidateBookings';
import { useSetBooking } from './useOwnBookings';

type Booking = Schema<'Booking'>;

export type EndAction = 'cancel' | 'release';

export function useEndBooking(bookingId: string): ApiMutation<Booking, EndAction> {
  return useBookingUpdate(action =>
    action === 'cancel' ? cancelBooking(bookingId) : releaseBooking(bookingId),
  );
}

export function useRescheduleBooking(bookingId: string): ApiMutation<Booking, TimeRange> {
  return useBookingUpdate(timeRange => rescheduleBooking(bookingId, timeRange));
}

export function useTransferBooking(bookingId: string): ApiMutation<void, string> {
  return useApiMutation({
    mutationFn: colleagueId => transferBooking(bookingId, colleagueId),
    onSuccess: useInvalidateBookings(),
    onError: useInvalidateOnRefusal(),
  });
}

function useBookingUpdate<Variables>(
  mutationFn: (variables: Variables) => Promise<Booking>,
): ApiMutation<Booking, Variables> {
  const invalidateBookings = useInvalidateBookings();
  const setBooking = useSetBooking();

  return useApiMutation({
    mutationFn,
    onSuccess(booking) {
      setBooking(booking);
      invalidateBookings();
    },
    onError: useInvalidateOnRefusal(),
  });
}

// A refusal usually means that the cached booking is out of date.
function useInvalidateOnRefusal(): (error: Error) => void {
  const invalidateBookings = useInvalidateBookings();

  return error => {
    if (error instanceof ApiError) {
      invalidateBookings();
    }
  };
}
