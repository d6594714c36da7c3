import { fetchColleaguePage } from '../services/colleagues/directory-api';
import type { Schema } from '../types/api';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

/** The colleagues who have opted in and whose name matches `search`, favourites first. */
export function useColleagueDirectory(search: string): PagedQuery<Schema<'ColleaguePage'>> {
  return usePagedQuery(['colleagueDirectory', search], cursor =>
    fetchColleaguePage(search, cursor),
  );
}
