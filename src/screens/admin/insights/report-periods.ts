import { addDays } from '../../../utils/calendar-dates';
import type { DateRange } from '../../../utils/date-ranges';

const MAX_RANGE_DAYS = 366;

export const PRESETS = ['today', 'week', 'fourWeeks', 'twelveWeeks', 'year'] as const;

export type Preset = (typeof PRESETS)[number];

export type ReportPeriod = Preset | DateRange;

const PRESET_DAY_COUNTS = { week: 7, fourWeeks: 28, twelveWeeks: 84, year: 365 };

export function isPreset(period: ReportPeriod): period is Preset {
  return typeof period === 'string';
}

export function getDateRange(period: ReportPeriod, today: string): DateRange {
  if (!isPreset(period)) {
    return period;
  }
  if (period === 'today') {
    return { startDate: today, endDate: today };
  }
  // Today's check-ins are incomplete, and would lower the rates of a longer range.
  return { startDate: addDays(today, -PRESET_DAY_COUNTS[period]), endDate: addDays(today, -1) };
}

export function validateDateRange({
  startDate,
  endDate,
}: DateRange): 'dateRangeReversed' | 'dateRangeTooLong' | undefined {
  if (endDate < startDate) {
    return 'dateRangeReversed';
  }
  return endDate >= addDays(startDate, MAX_RANGE_DAYS) ? 'dateRangeTooLong' : undefined;
}
