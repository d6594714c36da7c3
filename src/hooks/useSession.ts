import { useMutation } from '@tanstack/react-query';
import { createSession, deleteSession } from '../services/auth/session-api';
import type { SessionManager } from '../services/auth/session-manager';
import type { Schema } from '../types/api';
import { createRequiredContext } from '../utils/required-context';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useSetCurrentUser } from './useCurrentUser';
import { useIsOnline } from './useIsOnline';

export const [SessionManagerContext, useSessionManager] =
  createRequiredContext<SessionManager>('SessionManagerContext');

export function useStartSession(): (session: Schema<'SessionResponse'>) => Promise<void> {
  const { startSession } = useSessionManager();
  const setCurrentUser = useSetCurrentUser();

  return ({ token, user }) => {
    setCurrentUser(user);
    return startSession(token);
  };
}

export function useSignIn(): ApiMutation<Schema<'SessionResponse'>, Schema<'SignInRequest'>> {
  const startSession = useStartSession();

  return useApiMutation({ mutationFn: createSession, onSuccess: startSession });
}

/** Signs out on this phone even when the server cannot be told. */
export function useSignOut(): { signOut(): void; isPending: boolean } {
  const { endSession } = useSessionManager();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useMutation({ mutationFn: deleteSession, onSettled: endSession });

  return { signOut: () => (isOnline ? mutate() : endSession()), isPending };
}
