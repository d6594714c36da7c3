import { useQueryClient } from '@tanstack/react-query';

/** The first key element of every query whose data changes when a booking does. */
export const BOOKINGS_KEY = 'bookings';

export function useInvalidateBookings(): () => void {
  const queryClient = useQueryClient();

  return () => void queryClient.invalidateQueries({ queryKey: [BOOKINGS_KEY] });
}
