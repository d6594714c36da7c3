import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

const FIRST_PAGE_CURSOR = '';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQuery<PageBody> = UseInfiniteQueryResult<InfiniteData<PageBody>>;

/** Queries a route that answers `{items, nextCursor}`. */
export function usePagedQuery<PageBody extends Page<unknown>>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<PageBody>,
): PagedQuery<PageBody> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: FIRST_PAGE_CURSOR,
    getNextPageParam: page => page.nextCursor,
  });
}
