import moment from 'moment-timezone';

export const SLOT_MINUTES = 15;

/** A half-open range of HH:mm times, which compare correctly as strings. */
export interface TimeRange {
  start: string;
  end: string;
}

export function convertTimeToMinutes(time: string): number {
  return moment.duration(time).asMinutes();
}

export function convertMinutesToTime(minutes: number): string {
  return moment.utc(0).add(minutes, 'minutes').format('HH:mm');
}

export function hasOverlap(first: TimeRange, second: TimeRange): boolean {
  return first.start < second.end && second.start < first.end;
}
