import moment from 'moment-timezone';

export const SLOT_MINUTES = 15;

export function convertTimeToMinutes(time: string): number {
  return moment.duration(time).asMinutes();
}

export function convertMinutesToTime(minutes: number): string {
  return moment.utc(0).add(minutes, 'minutes').format('HH:mm');
}

export function getLaterTime(first: string, second: string): string {
  return first > second ? first : second;
}

export function getEarlierTime(first: string, second: string): string {
  return first < second ? first : second;
}
