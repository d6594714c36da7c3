import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { AccessibilityInfo, AppState } from 'react-native';
import { persistStore, type Persistor } from 'redux-persist';
import { t } from '../../i18n/i18n';
import type { Platform, Unsubscribe } from '../../platform/platform';
import { createClientStore, type ClientStore } from '../../redux/store';
import { createSessionManager, type SessionManager } from '../auth/session-manager';
import { monitorReachability } from '../connectivity/reachability';
import { configureHttpClient } from '../http/http-client';
import { createOfflineCacheOptions, type OfflineCacheOptions } from '../query/offline-cache';
import { createQueryClient } from '../query/query-client';
import { showToast } from '../toast/toast';

/** The objects that live as long as the app does. */
interface Runtime {
  store: ClientStore;
  persistor: Persistor;
  queryClient: QueryClient;
  offlineCacheOptions: OfflineCacheOptions;
  sessionManager: SessionManager;
}

export function createRuntime(platform: Platform): Runtime {
  const store = createClientStore(platform.keyValueStore);
  const queryClient = createQueryClient();
  const offlineCacheOptions = createOfflineCacheOptions(platform);
  const sessionManager = createSessionManager({
    platform,
    store,
    queryClient,
    offlineCacheOptions,
  });

  configureHttpClient(platform, () => {
    void sessionManager.endSession();
    showToast('info', t('errors.unauthenticated'));
  });

  return {
    store,
    persistor: persistStore(store),
    queryClient,
    offlineCacheOptions,
    sessionManager,
  };
}

/** Each mounted screen has its own offline banner, so the banner cannot make the announcement. */
function announceOfflineState(isOnline: boolean): void {
  if (!isOnline) {
    AccessibilityInfo.announceForAccessibility(t('common.offlineBanner'));
  }
}

/** Tells React Query when the app is in the foreground and when it is online. */
export function monitorDeviceState(platform: Platform): Unsubscribe {
  const stopReachabilityMonitor = monitorReachability(platform.connectivity);
  const stopOfflineAnnouncements = onlineManager.subscribe(announceOfflineState);
  const subscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );

  return () => {
    stopReachabilityMonitor();
    stopOfflineAnnouncements();
    subscription.remove();
  };
}
