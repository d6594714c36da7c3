import { queryOptions, useQueryClient } from '@tanstack/react-query';
import { fetchCurrentUser } from '../services/auth/session-api';
import { saveForOffline } from '../services/query/offline-cache';
import type { Schema } from '../types/api';
import { createRequiredContext } from '../utils/required-context';

export const currentUserQuery = queryOptions({
  queryKey: ['currentUser'],
  queryFn: fetchCurrentUser,
  ...saveForOffline('currentUser'),
});

/** The navigator loads the user before it shows any screen of a session. */
export const [CurrentUserContext, useCurrentUser] =
  createRequiredContext<Schema<'User'>>('CurrentUserContext');

export function useSetCurrentUser(): (user: Schema<'User'>) => void {
  const queryClient = useQueryClient();

  return user => queryClient.setQueryData(currentUserQuery.queryKey, user);
}

export function useIsAdmin(): boolean {
  return useCurrentUser().role === 'admin';
}
