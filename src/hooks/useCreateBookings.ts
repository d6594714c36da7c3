import { createBookingGroup } from '../services/bookings/booking-groups-api';
import type { Schema } from '../types/api';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useInvalidateBookings } from './useInvalidateBookings';

export function useCreateBookings(): ApiMutation<Schema<'BookingGroup'>, Schema<'BookingRequest'>> {
  const invalidateBookings = useInvalidateBookings();

  return useApiMutation({ mutationFn: createBookingGroup, onSuccess: invalidateBookings });
}
