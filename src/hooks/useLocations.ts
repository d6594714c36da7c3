import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchLocations } from '../services/locations/locations-api';
import { saveForOffline } from '../services/query/offline-cache';
import type { Schema } from '../types/api';

export const locationsQuery = queryOptions({
  queryKey: ['locations'],
  queryFn: fetchLocations,
  ...saveForOffline('locations'),
});

export function useLocations(): UseQueryResult<Schema<'Location'>[]> {
  return useQuery(locationsQuery);
}
