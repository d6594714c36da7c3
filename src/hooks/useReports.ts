import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePlatform } from '../platform/platform-context';
import {
  downloadBookingsCsv,
  fetchOccupancyReport,
  type ReportQuery,
} from '../services/reports/reports-api';
import type { Schema } from '../types/api';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { BOOKINGS_KEY } from './useInvalidateBookings';

export function useOccupancyReport(query: ReportQuery): UseQueryResult<Schema<'OccupancyReport'>> {
  return useQuery({
    queryKey: [BOOKINGS_KEY, 'occupancyReport', query],
    queryFn: () => fetchOccupancyReport(query),
  });
}

/** Downloads the bookings as CSV and opens the share sheet. */
export function useExportBookings(): ApiMutation<void, ReportQuery> {
  const platform = usePlatform();
  return useApiMutation({
    mutationFn: async query => platform.shareFile(await downloadBookingsCsv(query)),
  });
}
