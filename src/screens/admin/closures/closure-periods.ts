import type { ClosurePeriod } from '../../../services/admin/closures-api';
import type { Schema } from '../../../types/api';
import { addDays, parseDate } from '../../../utils/calendar-dates';
import { formatDate } from '../../../utils/date-formats';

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
export function movePeriodStart(period: ClosurePeriod, startDate: string): ClosurePeriod {
  const keepsEnd = period.startDate !== period.endDate && startDate <= period.endDate;
  return { startDate, endDate: keepsEnd ? period.endDate : startDate };
}

export function formatPeriod({ startDate, endDate }: ClosurePeriod): string {
  const lastDay = formatDate(endDate, 'dayMonthYear');
  if (startDate === endDate) {
    return `${formatDate(endDate, 'weekday')} ${lastDay}`;
  }
  const isWithinOneYear = parseDate(startDate).isSame(parseDate(endDate), 'year');
  return `${formatDate(startDate, isWithinOneYear ? 'dayShortMonth' : 'dayMonthYear')} – ${lastDay}`;
}
