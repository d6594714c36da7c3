import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { fetchAdminSettings, updateSettings } from '../services/admin/admin-settings-api';
import type { Schema } from '../types/api';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useInvalidateBookings } from './useInvalidateBookings';
import { settingsQuery } from './useSettings';

type AdminSettings = Schema<'AdminSettings'>;

/** Not cached, so that the form never starts from values that someone has since changed. */
export function useAdminSettings(): UseQueryResult<AdminSettings> {
  return useQuery({ queryKey: ['adminSettings'], queryFn: fetchAdminSettings, gcTime: 0 });
}

export function useUpdateSettings(): ApiMutation<AdminSettings, Schema<'SettingsUpdate'>> {
  const queryClient = useQueryClient();
  const invalidateBookings = useInvalidateBookings();

  return useApiMutation({
    mutationFn: updateSettings,
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: settingsQuery.queryKey });
      // A booking carries its check-in window.
      invalidateBookings();
    },
  });
}
