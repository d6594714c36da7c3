import type { Schema } from '../../types/api';
import { sendRequest } from '../http/send-request';

export interface ColleagueBookingFilter {
  locationId: string;
  date: string;
  search: string;
}

export function fetchColleagues(search: string, cursor?: string): Promise<Schema<'ColleaguePage'>> {
  return sendRequest('get', '/colleagues', { query: { search, cursor } });
}

export function fetchColleagueBookings(
  filter: ColleagueBookingFilter,
  cursor?: string,
): Promise<Schema<'ColleagueBookingPage'>> {
  return sendRequest('get', '/colleagues/bookings', { query: { ...filter, cursor } });
}

export function setFavoriteColleague(colleagueId: string, isFavorite: boolean): Promise<void> {
  return sendRequest(isFavorite ? 'put' : 'delete', '/me/favorite-colleagues/{colleague_id}', {
    path: { colleague_id: colleagueId },
  });
}

export function updateVisibility(visibleToColleagues: boolean): Promise<Schema<'User'>> {
  return sendRequest('put', '/me/visibility', { body: { visibleToColleagues } });
}
