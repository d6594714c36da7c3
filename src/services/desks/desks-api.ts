import type { Schema } from '../../types/api';
import type { TimeRange } from '../../utils/time-ranges';
import { sendRequest } from '../http/send-request';

export interface AvailabilityParameters extends TimeRange {
  dates: string[];
}

export function fetchAvailability(
  floorId: string,
  query: AvailabilityParameters,
): Promise<Schema<'FloorAvailability'>> {
  return sendRequest('get', '/floors/{floor_id}/desks', { path: { floor_id: floorId }, query });
}

export function fetchDeskPreferences(): Promise<Schema<'DeskPreferences'>> {
  return sendRequest('get', '/me/desk-preferences');
}

export function setFavoriteDesk(deskId: string, isFavorite: boolean): Promise<void> {
  return sendRequest(isFavorite ? 'put' : 'delete', '/me/favorite-desks/{desk_id}', {
    path: { desk_id: deskId },
  });
}
