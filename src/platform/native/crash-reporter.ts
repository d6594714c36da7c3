import { init } from '@sentry/react-native';
import type { Connectivity } from '../platform';
import { scrubBreadcrumb, scrubEvent } from './crash-scrubbing';

export function startCrashReporter(dsn: string | undefined, connectivity: Connectivity): void {
  if (!dsn) {
    return;
  }

  let isOnline = true;
  connectivity.subscribe(isConnected => {
    isOnline = isConnected;
  });

  init({
    dsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    // The native SDK records these itself, so they would bypass `beforeBreadcrumb`.
    enableNetworkBreadcrumbs: false,
    enableUserInteractionBreadcrumbs: false,
    // The native transport would keep an offline event on disk and send it later.
    beforeSend: event => (isOnline ? scrubEvent(event) : null),
    // Breadcrumbs are copied into native crash reports, which skip `beforeSend`.
    beforeBreadcrumb: scrubBreadcrumb,
  });
}
