import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Connectivity, Unsubscribe } from '../../platform/platform';
import type { Schema } from '../../types/api';
import { httpClient } from '../http/http-client';
import { TransportError } from '../http/http-errors';

const PROBE_TIMEOUT_MS = 4_000;
const PROBE_INTERVAL_MS = 5_000;

/** Probes the server and records the result as the app's online state. */
export async function checkReachability(): Promise<void> {
  // A stalled job makes /health answer with an error status while requests still work.
  const isReachable = await httpClient
    .get<Schema<'Health'>>('/health', { timeout: PROBE_TIMEOUT_MS, validateStatus: null })
    .then(response => response.data.database === 'ok')
    .catch(() => false);
  onlineManager.setOnline(isReachable);
}

/** Probes when the outcome of a request contradicts the online state. */
export function checkReachabilityAfterRequest(error: Error | null): void {
  const hasResponse = !(error instanceof TransportError);
  if (hasResponse !== onlineManager.isOnline()) {
    void checkReachability();
  }
}

/** Follows the phone's network, and probes while offline so that the app recovers by itself. */
export function monitorReachability(connectivity: Connectivity): Unsubscribe {
  let hasNetwork = true;
  const unsubscribe = connectivity.subscribe(isConnected => {
    hasNetwork = isConnected;
    onlineManager.setOnline(isConnected);
  });
  const timer = setInterval(() => {
    if (hasNetwork && focusManager.isFocused() && !onlineManager.isOnline()) {
      void checkReachability();
    }
  }, PROBE_INTERVAL_MS);

  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}
