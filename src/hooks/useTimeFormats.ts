import { usePlatform } from '../platform/platform-context';
import { convertToWallClock } from '../utils/calendar-dates';
import { formatHours, formatTimeOfDay } from '../utils/date-formats';
import type { TimeRange } from '../utils/time-ranges';
import { useSettings } from './useSettings';

export interface TimeFormats {
  formatTime(time: string): string;
  formatTimeRange(range: TimeRange): string;
  /** Formats the time of day of an ISO instant, in the organisation's timezone. */
  formatInstant(instant: string): string;
}

/** Formatters that follow the phone's 12- or 24-hour setting. */
export function useTimeFormats(): TimeFormats {
  const { timezone } = useSettings();
  const uses24HourClock = usePlatform().uses24HourClock();
  const formatTime = (time: string): string => formatTimeOfDay(time, uses24HourClock);

  return {
    formatTime,
    formatTimeRange: range => formatHours(range, uses24HourClock),
    formatInstant: instant => formatTime(convertToWallClock(instant, timezone).time),
  };
}
