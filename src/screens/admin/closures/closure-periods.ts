import type { Schema } from '../../../types/api';
import { addDays } from '../../../utils/calendar-dates';
import type { DateRange } from '../../../utils/date-ranges';

export type Closure = Schema<'ClosureRequest'>;

/** Merges consecutive dates that share a reason. `closedDates` must be in date order. */
export function groupClosedDates(closedDates: Schema<'LocationClosure'>[]): Closure[] {
  const closures: Closure[] = [];
  for (const { date, reason } of closedDates) {
    const previous = closures.at(-1);
    if (previous?.reason === reason && addDays(previous.endDate, 1) === date) {
      previous.endDate = date;
    } else {
      closures.push({ startDate: date, endDate: date, reason });
    }
  }
  return closures;
}

/** A single day stays a single day, and a longer period keeps its end while that is valid. */
export function movePeriodStart(period: DateRange, startDate: string): DateRange {
  const keepsEnd = period.startDate !== period.endDate && startDate <= period.endDate;
  return { startDate, endDate: keepsEnd ? period.endDate : startDate };
}
