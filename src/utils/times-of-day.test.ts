import { convertMinutesToTime, convertTimeToMinutes } from './times-of-day';

it('converts a time to minutes since midnight', () => {
  expect(convertTimeToMinutes('09:15')).toBe(555);
});

it('converts minutes since midnight to a padded time', () => {
  expect(convertMinutesToTime(555)).toBe('09:15');
});
