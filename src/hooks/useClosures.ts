import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createClosure, deleteClosure, fetchClosureImpact } from '../services/admin/closures-api';
import type { Schema } from '../types/api';
import type { DateRange } from '../utils/date-ranges';
import { useLocationMutation } from './useAdminLocations';
import type { ApiMutation } from './useApiMutation';
import { BOOKINGS_KEY } from './useInvalidateBookings';

type ClosureImpact = Schema<'ClosureImpact'>;

export function useClosureImpact(
  locationId: string,
  period: DateRange,
): UseQueryResult<ClosureImpact> {
  return useQuery({
    queryKey: [BOOKINGS_KEY, 'closureImpact', locationId, period],
    queryFn: () => fetchClosureImpact(locationId, period),
    gcTime: 0,
  });
}

export function useCreateClosure(
  locationId: string,
): ApiMutation<ClosureImpact, Schema<'ClosureRequest'>> {
  return useLocationMutation(closure => createClosure(locationId, closure));
}

export function useDeleteClosure(locationId: string): ApiMutation<void, DateRange> {
  return useLocationMutation(period => deleteClosure(locationId, period));
}
