import {
  correctEnd,
  fitTimeWindow,
  getEarliestEnd,
  getEarliestStartToday,
  getPreferredWindow,
  listSlots,
  listTimePresets,
  addSlots,
} from './time-windows';

const HOURS = { openTime: '08:00', closeTime: '18:00', minBookingMinutes: 30 };
const AFTERNOON_LIMITS = { ...HOURS, earliestStart: '14:30' };

it.each([
  ['06:10', '08:00'],
  ['09:00', '09:15'],
  ['17:20', '17:30'],
])('at %s the earliest start is %s', (currentTime, expectedStart) => {
  expect(getEarliestStartToday(HOURS, currentTime)).toBe(expectedStart);
});

it('does not move a time past midnight', () => {
  expect(addSlots('23:30', 4)).toBe('23:45');
});

it('lists no slots for a range that ends before it starts', () => {
  expect(listSlots({ start: '18:00', end: '17:30' })).toEqual([]);
});

it('rounds the shortest booking up to whole slots', () => {
  expect(getEarliestEnd('09:00', { ...HOURS, minBookingMinutes: 40 })).toBe('09:45');
});

it('leaves a valid end alone', () => {
  expect(correctEnd({ start: '11:30', end: '12:00' }, HOURS).end).toBe('12:00');
});

it('moves an end that is too early to closing time', () => {
  expect(correctEnd({ start: '11:45', end: '12:00' }, HOURS).end).toBe('18:00');
});

it('fits remembered hours into shorter booking hours', () => {
  const limits = { ...HOURS, earliestStart: '08:00' };

  expect(fitTimeWindow({ start: '07:00', end: '20:00' }, limits)).toEqual({
    start: '08:00',
    end: '18:00',
  });
});

it('does not remember a start that the clock forced', () => {
  const preferred = getPreferredWindow(
    { start: '14:30', end: '16:00' },
    { start: '09:00', end: '17:00' },
    AFTERNOON_LIMITS,
  );

  expect(preferred).toEqual({ start: '09:00', end: '16:00' });
});

it('remembers a later start that the user chose', () => {
  const preferred = getPreferredWindow(
    { start: '15:00', end: '16:00' },
    { start: '09:00', end: '17:00' },
    AFTERNOON_LIMITS,
  );

  expect(preferred.start).toBe('15:00');
});

it('offers only the rest of the day in the afternoon', () => {
  expect(listTimePresets(AFTERNOON_LIMITS)).toEqual([
    { name: 'allDay', start: '14:30', end: '18:00' },
  ]);
});
