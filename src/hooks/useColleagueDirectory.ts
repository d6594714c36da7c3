import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { fetchColleaguePage } from '../services/colleagues/directory-api';
import type { Schema } from '../types/api';

/** The colleagues who have opted in and whose name matches `search`. */
export function useColleagueDirectory(
  search: string,
): UseInfiniteQueryResult<Schema<'Colleague'>[]> {
  return useInfiniteQuery({
    queryKey: ['colleagueDirectory', search],
    queryFn: ({ pageParam }) => fetchColleaguePage(search, pageParam),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
    placeholderData: keepPreviousData,
  });
}
