import { focusManager } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { convertToWallClock, type WallClock } from '../utils/calendar-dates';
import { useSettings } from './useSettings';

const MINUTE_MS = 60_000;
// A window that closes on the minute includes that instant, so the tick comes just after it.
const TICK_DELAY_MS = 50;

/** The server's time, with the date and time of day in the organisation's timezone. */
export interface ServerClock extends WallClock {
  timestampMs: number;
}

/** Updates at the start of each minute, and when the app returns to the foreground. */
export function useServerClock(): ServerClock {
  const { clockOffsetMs, syncedAtMs, timezone } = useSettings();
  const [lastTickMs, setLastTickMs] = useState(Date.now);
  const timestampMs = Math.max(lastTickMs, syncedAtMs) + clockOffsetMs;

  useEffect(() => {
    const recordTick = (): void => setLastTickMs(Date.now());
    const elapsedInMinuteMs = (Date.now() + clockOffsetMs) % MINUTE_MS;
    const timer = setTimeout(recordTick, MINUTE_MS - elapsedInMinuteMs + TICK_DELAY_MS);
    const unsubscribe = focusManager.subscribe(recordTick);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [lastTickMs, clockOffsetMs]);

  return useMemo(
    () => ({ timestampMs, ...convertToWallClock(timestampMs, timezone) }),
    [timestampMs, timezone],
  );
}
