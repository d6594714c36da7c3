import {
  hashKey,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { fetchAvailability, type AvailabilityParameters } from '../services/desks/desks-api';
import { saveForOffline } from '../services/query/offline-cache';
import type { Schema } from '../types/api';
import type { FloorDesk } from '../types/floor-desk';
import { useDebouncedValue } from './useDebouncedValue';
import { BOOKINGS_KEY } from './useInvalidateBookings';

const AVAILABILITY_KEY = [BOOKINGS_KEY, 'availability'];
const MAX_CACHED_SELECTIONS_PER_FLOOR = 8;

type FloorAvailability = Schema<'FloorAvailability'>;

export interface Availability {
  query: UseQueryResult<FloorAvailability>;
  /** `undefined` if the floor has never been loaded, for any selection. */
  desks?: FloorDesk[];
}

export function useAvailability(floorId: string, parameters: AvailabilityParameters): Availability {
  const queryClient = useQueryClient();
  const queryKey = [...AVAILABILITY_KEY, floorId, parameters];
  const query = useQuery({
    queryKey,
    queryFn: () => fetchAvailability(floorId, parameters),
    ...saveForOffline(`availability-${floorId}`),
  });
  useEffect(() => evictOldSelections(queryClient, floorId), [queryClient, floorId, query.data]);

  // The previous states stay for a moment, so that a fast response does not make every pin blink.
  const queryHash = hashKey(queryKey);
  const hasJustChanged = useDebouncedValue(queryHash) !== queryHash;
  const hasStates = query.data !== undefined || (query.isFetching && hasJustChanged);
  const latestDesks = (query.data ?? getLatestAvailability(queryClient, floorId))?.desks;
  const desks = useMemo(
    () => (hasStates ? latestDesks : latestDesks?.map(clearDeskState)),
    [hasStates, latestDesks],
  );

  return { query, desks };
}

function clearDeskState(desk: FloorDesk): FloorDesk {
  return { ...desk, state: 'unknown', bookedRanges: [], bookingId: null, colleagueNames: [] };
}

/** The keys of a floor's cached selections, most recently loaded first. */
function listCachedKeys(queryClient: QueryClient, floorId: string): QueryKey[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [...AVAILABILITY_KEY, floorId] })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map(query => query.queryKey);
}

function getLatestAvailability(
  queryClient: QueryClient,
  floorId: string,
): FloorAvailability | undefined {
  const [latestKey] = listCachedKeys(queryClient, floorId);
  return latestKey && queryClient.getQueryData(latestKey);
}

// Queries that are saved for offline use are never garbage-collected.
function evictOldSelections(queryClient: QueryClient, floorId: string): void {
  listCachedKeys(queryClient, floorId)
    .slice(MAX_CACHED_SELECTIONS_PER_FLOOR)
    .forEach(queryKey => queryClient.removeQueries({ queryKey, exact: true, type: 'inactive' }));
}
