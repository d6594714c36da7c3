import type { Connectivity } from '../../../src/platform/platform';

export const connectivity: Connectivity = {
  subscribe(listener) {
    const subscription = new AbortController();
    const reportStatus = (): void => listener(navigator.onLine);

    window.addEventListener('online', reportStatus, { signal: subscription.signal });
    window.addEventListener('offline', reportStatus, { signal: subscription.signal });
    reportStatus();
    return () => subscription.abort();
  },
};
