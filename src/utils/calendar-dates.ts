import moment from 'moment-timezone';

const ISO_DATE_FORMAT = 'YYYY-MM-DD';

/** Parses YYYY-MM-DD in UTC, so that the phone's timezone cannot shift the day. */
export function parseDate(date: string): moment.Moment {
  return moment.utc(date, ISO_DATE_FORMAT);
}

export function addDays(date: string, dayCount: number): string {
  return parseDate(date).add(dayCount, 'days').format(ISO_DATE_FORMAT);
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date: string): number {
  return parseDate(date).isoWeekday();
}

export interface WallClock {
  /** YYYY-MM-DD */
  date: string;
  /** HH:mm */
  time: string;
}

export function convertToWallClock(instant: number | string, timezone: string): WallClock {
  const localTime = moment.tz(instant, timezone);
  return { date: localTime.format(ISO_DATE_FORMAT), time: localTime.format('HH:mm') };
}
