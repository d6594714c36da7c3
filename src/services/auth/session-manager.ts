import type { QueryClient } from '@tanstack/react-query';
import type { Platform } from '../../platform/platform';
import { sessionEnded, sessionStarted } from '../../redux/session-slice';
import type { ClientStore } from '../../redux/store';
import { setSessionToken } from '../http/http-client';
import type { OfflineCacheOptions } from '../query/offline-cache';

export interface SessionManager {
  restoreSession(): Promise<void>;
  startSession(token: string): Promise<void>;
  /** Removes the token and all of the user's data from the phone. */
  endSession(): Promise<void>;
}

interface SessionDependencies {
  platform: Platform;
  store: ClientStore;
  queryClient: QueryClient;
  offlineCacheOptions: OfflineCacheOptions;
}

export function createSessionManager({
  platform,
  store,
  queryClient,
  offlineCacheOptions,
}: SessionDependencies): SessionManager {
  function activateToken(token: string): void {
    setSessionToken(token);
    store.dispatch(sessionStarted());
  }

  async function restoreSession(): Promise<void> {
    // Android can invalidate the Keystore key, after which the token is unreadable.
    const token = await platform.tokenStore.readToken().catch(platform.reportError);
    if (token) {
      activateToken(token);
    } else {
      await endSession();
    }
  }

  async function startSession(token: string): Promise<void> {
    await platform.tokenStore.writeToken(token);
    activateToken(token);
  }

  async function endSession(): Promise<void> {
    setSessionToken(null);
    store.dispatch(sessionEnded());
    queryClient.clear();
    await Promise.all([
      platform.tokenStore.deleteToken(),
      offlineCacheOptions.persister.removeClient(),
      platform.clearImageCache(),
      platform.notifications.replaceScheduled([]),
    ]);
  }

  return { restoreSession, startSession, endSession };
}
