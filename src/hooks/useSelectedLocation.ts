import { useClientState } from '../redux/store';
import type { Schema } from '../types/api';
import { useLocations } from './useLocations';

/** The remembered location if it still exists, or else the first that has a floor. */
export function useSelectedLocation(): Schema<'Location'> | undefined {
  const { data: locations = [] } = useLocations();
  const locationId = useClientState(state => state.bookingDefaults.locationId);

  return (
    locations.find(location => location.id === locationId) ??
    locations.find(location => location.floors.length > 0) ??
    locations[0]
  );
}
