import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import {
  fetchVerificationStatus,
  registerUser,
  replacePendingEmail,
  replacePendingMobile,
  resendSmsCode,
  resendVerificationEmail,
  verifyEmail,
  verifySmsCode,
  type VerificationStatus,
} from '../services/auth/registration-api';
import { TransportError } from '../services/http/http-errors';
import type { Schema } from '../types/api';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { currentUserQuery, useSetCurrentUser } from './useCurrentUser';
import { useStartSession } from './useSession';

const VERIFICATION_STATUS_KEY = ['verificationStatus'];
const USER_POLL_INTERVAL_MS = 3_000;

type UserMutation<Variables> = ApiMutation<Schema<'User'>, Variables>;

export function useRegisterUser(): ApiMutation<
  Schema<'SessionResponse'>,
  Schema<'RegistrationRequest'>
> {
  const startSession = useStartSession();

  return useApiMutation({ mutationFn: registerUser, onSuccess: startSession });
}

export function useVerificationStatus(): UseQueryResult<VerificationStatus> {
  return useQuery({ queryKey: VERIFICATION_STATUS_KEY, queryFn: fetchVerificationStatus });
}

/** Notices a verification that happens on another device. */
export function useCurrentUserPolling(): void {
  useQuery({ ...currentUserQuery, refetchInterval: USER_POLL_INTERVAL_MS });
}

function useVerificationMutation<Data, Variables>(
  mutationFn: (variables: Variables) => Promise<Data>,
  onSuccess?: (data: Data) => Promise<void>,
): ApiMutation<Data, Variables> {
  const queryClient = useQueryClient();

  return useApiMutation({
    mutationFn,
    onSuccess,
    async onSettled(_data, error) {
      // A refusal can change the status too. After a transport error, a refetch only delays Retry.
      if (!(error instanceof TransportError)) {
        await queryClient.invalidateQueries({ queryKey: VERIFICATION_STATUS_KEY });
      }
    },
  });
}

function useUserMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<Schema<'User'>>,
): UserMutation<Variables> {
  const queryClient = useQueryClient();
  const setCurrentUser = useSetCurrentUser();

  return useVerificationMutation(mutationFn, async user => {
    // A fetch that is in flight would restore the unverified user.
    await queryClient.cancelQueries({ queryKey: currentUserQuery.queryKey });
    setCurrentUser(user);
  });
}

export function useVerifySmsCode(): UserMutation<string> {
  return useUserMutation(verifySmsCode);
}

export function useVerifyEmail(): UserMutation<string> {
  return useUserMutation(verifyEmail);
}

export function useReplacePendingMobile(): UserMutation<Schema<'MobileRequest'>> {
  return useUserMutation(replacePendingMobile);
}

export function useReplacePendingEmail(): UserMutation<Schema<'EmailRequest'>> {
  return useUserMutation(replacePendingEmail);
}

export function useResendSmsCode(): ApiMutation<void> {
  return useVerificationMutation(resendSmsCode);
}

export function useResendVerificationEmail(): ApiMutation<void> {
  return useVerificationMutation(resendVerificationEmail);
}
