import { addDays, parseDate } from './calendar-dates';
import { formatDate } from './date-formats';

/** Formats sorted dates compactly, such as "Tue 12 Jan", "12–14, 18 Jan" or "29 Jan, 1 Feb". */
export function formatDateList(dates: string[]): string {
  const hasNeighbor = (date: string, offset: number): boolean =>
    dates.includes(addDays(date, offset));
  const rangeBounds = dates.filter(date => !hasNeighbor(date, -1) || !hasNeighbor(date, 1));

  return rangeBounds
    .map((date, index) => {
      const nextDate = rangeBounds[index + 1];
      if (nextDate === undefined) {
        return formatDate(date, index === 0 ? 'short' : 'dayShortMonth');
      }
      const isSameMonth = parseDate(date).isSame(parseDate(nextDate), 'month');
      const separator = hasNeighbor(date, 1) ? '–' : ', ';
      return formatDate(date, isSameMonth ? 'day' : 'dayShortMonth') + separator;
    })
    .join('');
}
