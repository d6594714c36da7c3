import { useQueryClient } from '@tanstack/react-query';
import { fetchUsers, updateUserAccess, type UserQuery } from '../services/admin/users-api';
import type { Schema } from '../types/api';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useCurrentUser, useSetCurrentUser } from './useCurrentUser';
import { useInvalidateBookings } from './useInvalidateBookings';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

const USERS_KEY = 'users';

export function useUsers(query: UserQuery = {}): PagedQuery<Schema<'UserPage'>> {
  return usePagedQuery([USERS_KEY, query], cursor => fetchUsers({ ...query, cursor }));
}

export function useUpdateUserAccess(
  userId: string,
): ApiMutation<Schema<'UserSummary'>, Schema<'UserAccessUpdate'>> {
  const queryClient = useQueryClient();
  const currentUser = useCurrentUser();
  const setCurrentUser = useSetCurrentUser();
  const invalidateBookings = useInvalidateBookings();

  return useApiMutation({
    mutationFn: update => updateUserAccess(userId, update),
    onSuccess: user => {
      if (user.id === currentUser.id) {
        setCurrentUser({ ...currentUser, ...user });
        return;
      }
      void queryClient.invalidateQueries({ queryKey: [USERS_KEY] });
      invalidateBookings();
    },
  });
}
