import moment from 'moment-timezone';
import { parseDate } from './calendar-dates';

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
