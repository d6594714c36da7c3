import { hasOverlap, mergeRanges, subtractRanges } from './time-ranges';

const BOOKED_RANGES = [
  { start: '15:00', end: '19:00' },
  { start: '09:00', end: '12:00' },
  { start: '11:00', end: '13:00' },
];

it('leaves the hours between the removed ranges', () => {
  expect(subtractRanges({ start: '08:00', end: '18:00' }, BOOKED_RANGES)).toEqual([
    { start: '08:00', end: '09:00' },
    { start: '13:00', end: '15:00' },
  ]);
});

it('joins overlapping ranges', () => {
  expect(mergeRanges(BOOKED_RANGES)).toEqual([
    { start: '09:00', end: '13:00' },
    { start: '15:00', end: '19:00' },
  ]);
});

it('finds no overlap between adjacent ranges', () => {
  expect(hasOverlap({ start: '09:00', end: '13:00' }, { start: '13:00', end: '18:00' })).toBe(
    false,
  );
});

it('finds an overlap of one slot', () => {
  expect(hasOverlap({ start: '09:00', end: '13:00' }, { start: '12:45', end: '18:00' })).toBe(true);
});
