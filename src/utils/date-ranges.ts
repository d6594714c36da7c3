import { parseDate } from './calendar-dates';
import { formatDate } from './date-formats';

/** Both dates are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function formatDateRange({ startDate, endDate }: DateRange): string {
  const end = formatDate(endDate, 'dayMonthYear');
  if (startDate === endDate) {
    return `${formatDate(endDate, 'weekday')} ${end}`;
  }
  const isSameYear = parseDate(startDate).isSame(parseDate(endDate), 'year');
  return `${formatDate(startDate, isSameYear ? 'dayShortMonth' : 'dayMonthYear')} – ${end}`;
}
