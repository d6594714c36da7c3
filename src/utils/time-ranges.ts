import { convertTimeToMinutes, getEarlierTime, getLaterTime } from './times-of-day';

/** A half-open range of HH:mm times, which compare correctly as strings. */
export interface TimeRange {
  start: string;
  end: string;
}

export function hasOverlap(first: TimeRange, second: TimeRange): boolean {
  return first.start < second.end && second.start < first.end;
}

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
