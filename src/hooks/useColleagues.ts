import {
  useInfiniteQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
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

const COLLEAGUES_KEY = [BOOKINGS_KEY, 'colleagues'];

export interface ColleagueAttendance {
  colleagues: Schema<'ColleagueWithBookings'>[];
  totalCount: number;
}

/** Everyone who has opted in, favourites first. */
export function useColleagues(search: string): UseInfiniteQueryResult<Schema<'Colleague'>[]> {
  return useInfiniteQuery({
    queryKey: [...COLLEAGUES_KEY, 'directory', search],
    queryFn: ({ pageParam }) => fetchColleagues(search, pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.items),
  });
}

export function useColleagueBookings(
  filter: ColleagueBookingFilter,
): UseInfiniteQueryResult<ColleagueAttendance> {
  return useInfiniteQuery({
    queryKey: [...COLLEAGUES_KEY, 'attendance', filter],
    queryFn: ({ pageParam }) => fetchColleagueBookings(filter, pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => ({
      colleagues: pages.flatMap(page => page.items),
      totalCount: pages[0]?.totalCount ?? 0,
    }),
  });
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
