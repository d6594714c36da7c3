import moment from 'moment-timezone';
import { parseDate } from './calendar-dates';
import type { TimeRange } from './time-ranges';

const DATE_FORMATS = {
  weekday: 'ddd',
  day: 'D',
  dayShortMonth: 'D MMM',
  dayMonth: 'D MMMM',
  dayMonthYear: 'D MMM YYYY',
  monthYear: 'MMMM YYYY',
  short: 'ddd D MMM',
  medium: 'ddd D MMMM',
  long: 'dddd D MMMM',
};

export function formatDate(date: string, format: keyof typeof DATE_FORMATS): string {
  return parseDate(date).format(DATE_FORMATS[format]);
}

export function formatTimeOfDay(time: string, uses24HourClock: boolean): string {
  return uses24HourClock ? time : moment.utc(time, 'HH:mm').format('h:mm A');
}

/** Whole hours lose their minutes on a 12-hour clock, where a range is otherwise too wide. */
export function formatHours({ start, end }: TimeRange, uses24HourClock: boolean): string {
  return [start, end]
    .map(time => formatTimeOfDay(time, uses24HourClock).replace(':00 ', ' '))
    .join('–');
}
