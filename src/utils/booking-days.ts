import type { Schema } from '../types/api';
import { addDays, getIsoWeekday, type WallClock } from './calendar-dates';
import { getEarliestStartToday, getLatestStart, type BookingHours } from './time-windows';

type CalendarRules = Pick<Schema<'Settings'>, 'bookableWeekdays' | 'horizonDays'>;

export interface BookingDay {
  date: string;
  isToday: boolean;
  /** Why the day cannot be selected. */
  restriction?: 'weekday' | 'closure' | 'tooLate';
  closureReason?: string;
}

/** Lists today and each day of the horizon. */
export function listBookingDays(
  rules: CalendarRules,
  closures: Schema<'LocationClosure'>[],
  today: string,
): BookingDay[] {
  return Array.from({ length: rules.horizonDays + 1 }, (_, index) => {
    const day = { date: addDays(today, index), isToday: index === 0 };
    const closure = closures.find(({ date }) => date === day.date);
    if (closure) {
      return { ...day, restriction: 'closure', closureReason: closure.reason };
    }
    const isBookableWeekday = rules.bookableWeekdays.includes(getIsoWeekday(day.date));
    return isBookableWeekday ? day : { ...day, restriction: 'weekday' };
  });
}

/** Whether the shortest booking no longer fits between `currentTime` and closing time. */
export function isTooLateToBook(hours: BookingHours, currentTime: string): boolean {
  return getEarliestStartToday(hours, currentTime) > getLatestStart(hours);
}

export function restrictLateToday(
  days: BookingDay[],
  hours: BookingHours,
  now: WallClock,
): BookingDay[] {
  const isTooLate = isTooLateToBook(hours, now.time);
  return days.map(day => (day.isToday && isTooLate ? { restriction: 'tooLate', ...day } : day));
}

/** The selected dates that can still be selected, in order, or else the first such date. */
export function resolveDates(selectedDates: string[], days: BookingDay[]): string[] {
  const openDates = days.filter(day => !day.restriction).map(day => day.date);
  const validDates = openDates.filter(date => selectedDates.includes(date));
  return validDates.length > 0 ? validDates : openDates.slice(0, 1);
}
