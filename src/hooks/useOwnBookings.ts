import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  fetchBooking,
  fetchBookingPage,
  fetchUpcomingBookings,
} from '../services/bookings/own-bookings-api';
import { saveForOffline } from '../services/query/offline-cache';
import type { Schema } from '../types/api';
import { BOOKINGS_KEY } from './useInvalidateBookings';

type Booking = Schema<'Booking'>;
type BookingPage = Schema<'BookingPage'>;
type BookingSegment = Schema<'BookingSegment'>;

const DETAIL_KEY = [BOOKINGS_KEY, 'detail'];
const FIRST_PAGE_KEY = [BOOKINGS_KEY, 'firstPage'];
const OLDER_PAGES_KEY = ['olderBookingPages'];

export function useFirstBookingPage(segment: BookingSegment): UseQueryResult<BookingPage> {
  return useQuery({
    queryKey: [...FIRST_PAGE_KEY, segment],
    queryFn: () => (segment === 'upcoming' ? fetchUpcomingBookings() : fetchBookingPage(segment)),
    ...saveForOffline(`ownBookings:${segment}`),
  });
}

export function useUpcomingBookings(): Booking[] | undefined {
  return useFirstBookingPage('upcoming').data?.items;
}

/**
 * The history after the first page, loaded only by `fetchNextPage`. As a query of its own, it is
 * neither refetched nor saved with the first page, and it restarts when `firstCursor` changes.
 */
export function useOlderBookingPages(
  segment: BookingSegment,
  firstCursor: string | null,
): UseInfiniteQueryResult<InfiniteData<BookingPage>> {
  return useInfiniteQuery({
    queryKey: [...OLDER_PAGES_KEY, segment, firstCursor],
    queryFn: ({ pageParam }) => fetchBookingPage(segment, pageParam),
    initialPageParam: firstCursor,
    getNextPageParam: page => page.nextCursor,
    enabled: false,
    gcTime: 0,
  });
}

/** Starts from the booking's copy in a cached list, so that it opens at once and offline. */
export function useBooking(bookingId: string): UseQueryResult<Booking> {
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: [...DETAIL_KEY, bookingId],
    queryFn: () => fetchBooking(bookingId),
    initialData: () => listCachedBookings(queryClient).find(({ id }) => id === bookingId),
    gcTime: 0,
  });
}

export function useSetBooking(): (booking: Booking) => void {
  const queryClient = useQueryClient();

  return booking => queryClient.setQueryData([...DETAIL_KEY, booking.id], booking);
}

function listCachedBookings(queryClient: QueryClient): Booking[] {
  const firstPages = queryClient
    .getQueriesData<BookingPage>({ queryKey: FIRST_PAGE_KEY })
    .flatMap(([, page]) => page ?? []);
  const olderPages = queryClient
    .getQueriesData<InfiniteData<BookingPage>>({ queryKey: OLDER_PAGES_KEY })
    .flatMap(([, data]) => data?.pages ?? []);
  return [...firstPages, ...olderPages].flatMap(page => page.items);
}
