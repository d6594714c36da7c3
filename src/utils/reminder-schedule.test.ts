import { createFakeApi } from '../../dev/fake-api/fake-api';
import { addBooking } from '../../test/builders';
import type { Schema } from '../types/api';
import { addDays, convertToWallClock } from './calendar-dates';
import { buildReminderSchedule } from './reminder-schedule';

function buildSchedule(
  bookings: Partial<Schema<'Booking'>>[],
  { time = '07:00', clockOffsetMs = 0 } = {},
) {
  const api = createFakeApi();
  return buildReminderSchedule(
    bookings.map(fields => addBooking(api, fields)),
    {
      nowMs: Date.parse(`2027-03-01T${time}:00Z`),
      clockOffsetMs,
      formatInstant: instant => convertToWallClock(instant, 'UTC').time,
    },
  );
}

function listTriggerTimes(reminders: ReturnType<typeof buildSchedule>) {
  return reminders.map(({ triggerDate }) => convertToWallClock(triggerDate.getTime(), 'UTC').time);
}

it('reminds when check-in opens and ten minutes before it closes', () => {
  expect(listTriggerTimes(buildSchedule([{ start: '09:00' }]))).toEqual(['08:45', '09:20']);
});

it('omits a reminder whose time has passed', () => {
  const reminders = buildSchedule([{ start: '09:00' }], { time: '08:50' });

  expect(listTriggerTimes(reminders)).toEqual(['09:20']);
});

it('triggers earlier on a phone whose clock is five minutes slow', () => {
  const reminders = buildSchedule([{ start: '09:00' }], { clockOffsetMs: 300_000 });

  expect(listTriggerTimes(reminders)).toEqual(['08:40', '09:15']);
});

it('reminds once for a window of ten minutes', () => {
  const reminders = buildSchedule([{ start: '09:00', checkInClosesAt: '2027-03-01T08:55:00Z' }]);

  expect(listTriggerTimes(reminders)).toEqual(['08:45']);
});

it('shares reminders between desks that start together', () => {
  const reminders = buildSchedule([{ deskLabel: 'A-01' }, { deskLabel: 'A-02' }]);

  expect(reminders.map(({ body }) => body)).toEqual([
    'Scan the codes on desks A-01, A-02 by 09:30.',
    'Desks A-01, A-02 are about to be released. Running late? Change the time.',
  ]);
});

it('keeps the earliest 64 reminders', () => {
  const bookings = Array.from({ length: 40 }, (_, index) => ({
    date: addDays('2027-04-09', -index),
  }));

  const reminders = buildSchedule(bookings);

  expect(reminders).toHaveLength(64);
  expect(reminders.at(-1)?.triggerDate).toEqual(new Date('2027-04-01T08:20:00Z'));
});
