import { useQueryClient } from '@tanstack/react-query';
import {
  fetchColleagueBookings,
  fetchColleagues,
  setFavoriteColleague,
  updateVisibility,
  type ColleagueBookingFilter,
} from '../services/colleagues/colleagues-api';
import type { Schema } from '../types/api';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useSetCurrentUser } from './useCurrentUser';
import { BOOKINGS_KEY } from './useInvalidateBookings';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

const COLLEAGUES_KEY = [BOOKINGS_KEY, 'colleagues'];

/** The colleagues who have opted in and whose name matches `search`, favourites first. */
export function useColleagues(search: string): PagedQuery<Schema<'ColleaguePage'>> {
  return usePagedQuery([...COLLEAGUES_KEY, search], cursor => fetchColleagues(search, cursor));
}

export function useColleagueBookings(
  filter: ColleagueBookingFilter,
): PagedQuery<Schema<'ColleagueBookingPage'>> {
  return usePagedQuery([...COLLEAGUES_KEY, filter], cursor =>
    fetchColleagueBookings(filter, cursor),
  );
}

export function useToggleFavoriteColleague(): ApiMutation<void, Schema<'Colleague'>> {
  const queryClient = useQueryClient();

  return useApiMutation({
    mutationFn: ({ id, isFavorite }) => setFavoriteColleague(id, !isFavorite),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: COLLEAGUES_KEY }),
  });
}

export function useUpdateVisibility(): ApiMutation<Schema<'User'>, boolean> {
  const setCurrentUser = useSetCurrentUser();

  return useApiMutation({ mutationFn: updateVisibility, onSuccess: setCurrentUser });
}
