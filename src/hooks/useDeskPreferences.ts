import { queryOptions, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { fetchDeskPreferences, setFavoriteDesk } from '../services/desks/desks-api';
import { saveForOffline } from '../services/query/offline-cache';
import type { Schema } from '../types/api';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { BOOKINGS_KEY } from './useInvalidateBookings';

const STALE_TIME_MS = 60_000;

const deskPreferencesQuery = queryOptions({
  queryKey: [BOOKINGS_KEY, 'deskPreferences'],
  queryFn: fetchDeskPreferences,
  // Every row of the desk list reads this query.
  staleTime: STALE_TIME_MS,
  ...saveForOffline('deskPreferences'),
});

export function useDeskPreferences(): UseQueryResult<Schema<'DeskPreferences'>> {
  return useQuery(deskPreferencesQuery);
}

export function useSetFavoriteDesk(): ApiMutation<void, { deskId: string; isFavorite: boolean }> {
  const queryClient = useQueryClient();

  return useApiMutation({
    mutationFn: ({ deskId, isFavorite }) => setFavoriteDesk(deskId, isFavorite),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: deskPreferencesQuery.queryKey }),
  });
}
