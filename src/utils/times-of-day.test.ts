import { convertMinutesToTime, convertTimeToMinutes, hasOverlap } from './times-of-day';

it('converts a time to minutes since midnight', () => {
  expect(convertTimeToMinutes('09:15')).toBe(555);
});

it('converts minutes since midnight to a padded time', () => {
  expect(convertMinutesToTime(555)).toBe('09:15');
});

it('finds no overlap between adjacent ranges', () => {
  expect(hasOverlap({ start: '09:00', end: '13:00' }, { start: '13:00', end: '18:00' })).toBe(
    false,
  );
});

it('finds an overlap of one slot', () => {
  expect(hasOverlap({ start: '09:00', end: '13:00' }, { start: '12:45', end: '18:00' })).toBe(true);
});
