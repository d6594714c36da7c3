import { queryOptions, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import {
  createFloor,
  createLocation,
  deleteFloor,
  deleteLocation,
  fetchAdminLocations,
  updateFloor,
  updateLocation,
} from '../services/locations/admin-locations-api';
import { saveForOffline } from '../services/query/offline-cache';
import type { Schema } from '../types/api';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useInvalidateBookings } from './useInvalidateBookings';
import { locationsQuery } from './useLocations';

type AdminLocation = Schema<'AdminLocation'>;
type Floor = Schema<'Floor'>;

const adminLocationsQuery = queryOptions({
  // The shared prefix makes an invalidation of the locations include this list.
  queryKey: [...locationsQuery.queryKey, 'admin'],
  queryFn: fetchAdminLocations,
  ...saveForOffline('adminLocations'),
});

/** All locations, inactive ones included, with the desk counts of their floors. */
export function useAdminLocations(): UseQueryResult<AdminLocation[]> {
  return useQuery(adminLocationsQuery);
}

/** A change to a location or floor. On success it stays pending until the lists show the change. */
export function useLocationMutation<Data, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Data>,
): ApiMutation<Data, Variables> {
  const queryClient = useQueryClient();
  const invalidateBookings = useInvalidateBookings();
  const invalidateLocations = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: locationsQuery.queryKey });

  return useApiMutation({
    mutationFn,
    onSuccess: () => {
      // A booking carries the names of its floor and location.
      invalidateBookings();
      return invalidateLocations();
    },
    // A request whose response was lost may still have taken effect.
    onError: () => void invalidateLocations(),
  });
}

export function useCreateLocation(): ApiMutation<AdminLocation, Schema<'LocationCreate'>> {
  return useLocationMutation(createLocation);
}

export function useUpdateLocation(
  locationId: string,
): ApiMutation<AdminLocation, Schema<'LocationUpdate'>> {
  return useLocationMutation(changes => updateLocation(locationId, changes));
}

export function useDeleteLocation(): ApiMutation<void, string> {
  return useLocationMutation(deleteLocation);
}

export function useCreateFloor(locationId: string): ApiMutation<Floor, Schema<'FloorCreate'>> {
  return useLocationMutation(floor => createFloor(locationId, floor));
}

export function useUpdateFloor(floorId: string): ApiMutation<Floor, Schema<'FloorUpdate'>> {
  return useLocationMutation(changes => updateFloor(floorId, changes));
}

export function useDeleteFloor(): ApiMutation<void, string> {
  return useLocationMutation(deleteFloor);
}
