import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { bookScannedDesk, fetchScanOffer, submitCheckIn } from '../services/bookings/scan-api';
import type { Schema } from '../types/api';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useInvalidateBookings } from './useInvalidateBookings';

export function useSubmitCheckIn(bookingId?: string): ApiMutation<Schema<'CheckInResult'>, string> {
  const invalidateBookings = useInvalidateBookings();

  return useApiMutation({
    mutationFn: (qrToken: string) => submitCheckIn(qrToken, bookingId),
    onSuccess({ refusal }) {
      if (refusal === null) {
        invalidateBookings();
      }
    },
  });
}

export function useScanOffer(qrToken: string | null): UseQueryResult<Schema<'ScanOffer'>> {
  return useQuery({
    queryKey: ['scanOffer', qrToken],
    queryFn: qrToken === null ? skipToken : () => fetchScanOffer(qrToken),
    gcTime: 0,
  });
}

export function useBookScannedDesk(): ApiMutation<Schema<'Booking'>, Schema<'ScanBookingRequest'>> {
  return useApiMutation({ mutationFn: bookScannedDesk, onSuccess: useInvalidateBookings() });
}
