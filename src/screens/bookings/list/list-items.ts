import { t } from '../../../i18n/i18n';
import type { Schema } from '../../../types/api';
import { addDays, getIsoWeekday } from '../../../utils/calendar-dates';
import { formatDate } from '../../../utils/date-formats';

const DAYS_PER_WEEK = 7;

type Booking = Schema<'Booking'>;

export type BookingListItem =
  | { type: 'header'; key: string; title: string }
  | { type: 'todayCard' | 'row'; key: string; booking: Booking };

/** Groups by week. Earlier days, which a list saved for offline use can hold, are left out. */
export function buildUpcomingItems(bookings: Booking[], today: string): BookingListItem[] {
  const items: BookingListItem[] = [];
  let currentTitle: string | undefined;
  for (const booking of bookings.filter(({ date }) => date >= today)) {
    const title = getUpcomingTitle(booking.date, today);
    if (title !== currentTitle) {
      items.push({ type: 'header', key: title, title });
      currentTitle = title;
    }
    items.push({ type: booking.date === today ? 'todayCard' : 'row', key: booking.id, booking });
  }
  return items;
}

/** Groups by month. */
export function buildHistoryItems(bookings: Booking[]): BookingListItem[] {
  return bookings.flatMap((booking, index) => {
    const row: BookingListItem = { type: 'row', key: booking.id, booking };
    const month = booking.date.slice(0, 'YYYY-MM'.length);
    if (bookings[index - 1]?.date.startsWith(month)) {
      return [row];
    }
    return [{ type: 'header', key: month, title: formatDate(booking.date, 'monthYear') }, row];
  });
}

function getUpcomingTitle(date: string, today: string): string {
  const endOfWeek = addDays(today, DAYS_PER_WEEK - getIsoWeekday(today));
  if (date === today) {
    return t('common.today');
  }
  if (date <= endOfWeek) {
    return t('bookings.thisWeek');
  }
  if (date <= addDays(endOfWeek, DAYS_PER_WEEK)) {
    return t('bookings.nextWeek');
  }
  return formatDate(date, 'monthYear');
}
