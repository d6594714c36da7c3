import { useMemo } from 'react';
import { useServerClock } from '../../hooks/useServerClock';
import { useSettings } from '../../hooks/useSettings';
import { useClientState } from '../../redux/store';
import type { Schema } from '../../types/api';
import {
  listBookingDays,
  resolveDates,
  restrictLateToday,
  type BookingDay,
} from '../../utils/booking-days';
import type { TimeRange } from '../../utils/time-ranges';
import { fitTimeWindow, getEarliestStartToday, type TimeLimits } from '../../utils/time-windows';

export interface BookingSchedule {
  days: BookingDay[];
  /** Empty only if no day of the horizon can be booked. */
  dates: string[];
  limits: TimeLimits;
  /** The remembered hours, which may begin before the current time. */
  preferredWindow: TimeRange;
  timeWindow: TimeRange;
}

/** Where and when the user is looking for a desk. */
export interface BookingCriteria extends BookingSchedule {
  location: Schema<'Location'>;
  floor: Schema<'Floor'>;
}

/** The user's choice of days and hours, corrected to what the rules and the clock allow now. */
export function useBookingSchedule({ closures }: Schema<'Location'>): BookingSchedule {
  const settings = useSettings();
  const now = useServerClock();
  const selectedDates = useClientState(state => state.bookingDraft.dates);
  const savedWindow = useClientState(state => state.bookingDefaults.timeWindow);

  return useMemo(() => {
    const days = restrictLateToday(listBookingDays(settings, closures, now.date), settings, now);
    const dates = resolveDates(selectedDates, days);
    const earliestStart = dates.includes(now.date)
      ? getEarliestStartToday(settings, now.time)
      : settings.openTime;
    const limits = { ...settings, earliestStart };
    const preferredWindow = savedWindow ?? { start: settings.openTime, end: settings.closeTime };
    return {
      days,
      dates,
      limits,
      preferredWindow,
      timeWindow: fitTimeWindow(preferredWindow, limits),
    };
  }, [settings, closures, now, selectedDates, savedWindow]);
}
