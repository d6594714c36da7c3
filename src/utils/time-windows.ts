import type { Schema } from '../types/api';
import type { TimeRange } from './time-ranges';
import {
  convertMinutesToTime,
  convertTimeToMinutes,
  getEarlierTime,
  getLaterTime,
  SLOT_MINUTES,
} from './times-of-day';

const LAST_SLOT_MINUTES = 24 * 60 - SLOT_MINUTES;
const MIDDAY = '13:00';

export type BookingHours = Pick<Schema<'Settings'>, 'openTime' | 'closeTime' | 'minBookingMinutes'>;

export interface TimeLimits extends BookingHours {
  /** `openTime`, or the next slot when the selection includes today. */
  earliestStart: string;
}

export interface TimePreset extends TimeRange {
  name: 'allDay' | 'morning' | 'afternoon';
}

/** Moves `time` by whole slots, stopping at the first and last slot of the day. */
export function addSlots(time: string, slotCount: number): string {
  const slotIndex = Math.floor(convertTimeToMinutes(time) / SLOT_MINUTES) + slotCount;
  return convertMinutesToTime(Math.min(Math.max(slotIndex * SLOT_MINUTES, 0), LAST_SLOT_MINUTES));
}

/** Lists the slots from `start` to `end`, both included. */
export function listSlots({ start, end }: TimeRange): string[] {
  const length = (convertTimeToMinutes(end) - convertTimeToMinutes(start)) / SLOT_MINUTES + 1;
  return Array.from({ length }, (_, index) => addSlots(start, index));
}

export function getEarliestStartToday(hours: BookingHours, currentTime: string): string {
  return getLaterTime(hours.openTime, addSlots(currentTime, 1));
}

export function getLatestStart(hours: BookingHours): string {
  return addSlots(hours.closeTime, -Math.ceil(hours.minBookingMinutes / SLOT_MINUTES));
}

export function getEarliestEnd(start: string, hours: BookingHours): string {
  return addSlots(start, Math.ceil(hours.minBookingMinutes / SLOT_MINUTES));
}

/** Keeps the end if it is valid for the start, and otherwise ends at closing time. */
export function correctEnd({ start, end }: TimeRange, hours: BookingHours): TimeRange {
  const isValidEnd = end >= getEarliestEnd(start, hours) && end <= hours.closeTime;
  return { start, end: isValidEnd ? end : hours.closeTime };
}

export function fitTimeWindow({ start, end }: TimeRange, limits: TimeLimits): TimeRange {
  const validStart = getEarlierTime(
    getLaterTime(start, limits.earliestStart),
    getLatestStart(limits),
  );
  return correctEnd({ start: validStart, end }, limits);
}

/** The hours to remember. A start that is late only because of the clock is not one of them. */
export function getPreferredWindow(
  chosen: TimeRange,
  previous: TimeRange,
  limits: TimeLimits,
): TimeRange {
  const isEarliestStart = chosen.start === limits.earliestStart;
  return isEarliestStart
    ? { ...chosen, start: getEarlierTime(previous.start, chosen.start) }
    : chosen;
}

/** Lists the presets that still fit, each once. */
export function listTimePresets(limits: TimeLimits): TimePreset[] {
  const { earliestStart, closeTime } = limits;
  const halfDays: TimePreset[] = [
    { name: 'morning', start: earliestStart, end: MIDDAY },
    { name: 'afternoon', start: MIDDAY, end: closeTime },
  ];
  const spansMidday = earliestStart < MIDDAY && MIDDAY < closeTime;
  const presets: TimePreset[] = [
    { name: 'allDay', start: earliestStart, end: closeTime },
    ...(spansMidday ? halfDays : []),
  ];
  return presets.filter(({ start, end }) => end >= getEarliestEnd(start, limits));
}
