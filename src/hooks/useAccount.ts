import { deleteAccount, requestPasswordReset, updatePassword } from '../services/auth/account-api';
import type { Schema } from '../types/api';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useSessionManager } from './useSession';

export function useRequestPasswordReset(): ApiMutation<void, Schema<'EmailRequest'>> {
  return useApiMutation({ mutationFn: requestPasswordReset });
}

export function useUpdatePassword(): ApiMutation<void, Schema<'PasswordUpdateRequest'>> {
  return useApiMutation({ mutationFn: updatePassword });
}

export function useDeleteAccount(): ApiMutation<void, Schema<'AccountDeletionRequest'>> {
  const { endSession } = useSessionManager();

  return useApiMutation({ mutationFn: deleteAccount, onSuccess: endSession });
}
