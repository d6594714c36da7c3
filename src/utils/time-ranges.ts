import { getEarlierTime, getLaterTime } from './time-windows';
import { convertTimeToMinutes, type TimeRange } from './times-of-day';

export function getDurationMinutes({ start, end }: TimeRange): number {
  return convertTimeToMinutes(end) - convertTimeToMinutes(start);
}

/** The parts of `range` that none of `removedRanges` covers, in order. */
export function subtractRanges(range: TimeRange, removedRanges: TimeRange[]): TimeRange[] {
  return removedRanges.reduce(
    (remainingRanges, removed) =>
      remainingRanges
        .flatMap(({ start, end }) => [
          { start, end: getEarlierTime(end, removed.start) },
          { start: getLaterTime(start, removed.end), end },
        ])
        .filter(({ start, end }) => start < end),
    [range],
  );
}

/** Joins ranges that overlap or touch, and sorts the result. */
export function mergeRanges(ranges: TimeRange[]): TimeRange[] {
  const wholeDay = { start: '00:00', end: '24:00' };
  return subtractRanges(wholeDay, subtractRanges(wholeDay, ranges));
}
