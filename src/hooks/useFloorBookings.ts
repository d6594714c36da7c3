import {
  cancelAsAdmin,
  checkInAsAdmin,
  fetchFloorBookings,
  type FloorBookingQuery,
} from '../services/admin/floor-bookings-api';
import type { Schema } from '../types/api';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { BOOKINGS_KEY, useInvalidateBookings } from './useInvalidateBookings';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useFloorBookings(
  floorId: string,
  query: FloorBookingQuery,
): PagedQuery<Schema<'FloorBookingPage'>> {
  return usePagedQuery([BOOKINGS_KEY, 'floorBookings', floorId, query], cursor =>
    fetchFloorBookings(floorId, { ...query, cursor }),
  );
}

export function useCancelAsAdmin(): ApiMutation<
  Schema<'Booking'>,
  { bookingId: string; reason: string }
> {
  const onSettled = useInvalidateBookings();
  return useApiMutation({
    mutationFn: ({ bookingId, reason }) => cancelAsAdmin(bookingId, { reason }),
    onSettled,
  });
}

export function useCheckInAsAdmin(bookingId: string): ApiMutation<Schema<'Booking'>> {
  const onSettled = useInvalidateBookings();

  return useApiMutation({ mutationFn: () => checkInAsAdmin(bookingId), onSettled });
}
