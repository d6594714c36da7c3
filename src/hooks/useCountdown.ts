import { useSyncExternalStore } from 'react';
import { SECOND_MS } from '../utils/countdowns';

// Shorter than a second, so that timer drift skips no value.
const TICK_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The whole seconds left until `deadlineMs`. It stays correct after time in the background. */
export function useCountdown(deadlineMs: number): number {
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.max(0, Math.ceil((deadlineMs - Date.now()) / SECOND_MS)),
  );
}
