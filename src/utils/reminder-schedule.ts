import { t } from '../i18n/i18n';
import type { LocalNotification } from '../platform/platform';
import type { Schema } from '../types/api';

// iOS keeps only this many pending notifications for an app.
const MAX_REMINDER_COUNT = 64;
const DEADLINE_LEAD_TIME_MS = 10 * 60_000;

type Booking = Schema<'Booking'>;

interface ScheduleOptions {
  /** By the phone's clock. */
  nowMs: number;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
  formatInstant(instant: string): string;
}

/** Builds the reminders still due, earliest first. Bookings that start together share theirs. */
export function buildReminderSchedule(
  bookings: Booking[],
  options: ScheduleOptions,
): LocalNotification[] {
  const pendingBookings = bookings.filter(booking => booking.status === 'booked');
  const bookingByOpening = new Map(
    pendingBookings.map(booking => [booking.checkInOpensAt, booking]),
  );

  return [...bookingByOpening.values()]
    .flatMap(booking => {
      const deskLabels = pendingBookings
        .filter(other => other.checkInOpensAt === booking.checkInOpensAt)
        .map(other => other.deskLabel);
      return buildWindowReminders(booking, deskLabels, options);
    })
    .filter(reminder => reminder.triggerDate.getTime() > options.nowMs)
    .sort((first, second) => first.triggerDate.getTime() - second.triggerDate.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}

function buildWindowReminders(
  booking: Booking,
  deskLabels: string[],
  { clockOffsetMs, formatInstant }: ScheduleOptions,
): LocalNotification[] {
  const values = {
    count: deskLabels.length,
    labels: deskLabels.join(', '),
    deadline: formatInstant(booking.checkInClosesAt),
  };
  const buildReminder = (
    kind: 'opening' | 'deadline',
    serverTimeMs: number,
  ): LocalNotification => ({
    id: `${kind}-${booking.id}`,
    title: t(`reminders.${kind}Title`, values),
    body: t(`reminders.${kind}Body`, values),
    triggerDate: new Date(serverTimeMs - clockOffsetMs),
  });

  const opening = buildReminder('opening', Date.parse(booking.checkInOpensAt));
  const deadline = buildReminder(
    'deadline',
    Date.parse(booking.checkInClosesAt) - DEADLINE_LEAD_TIME_MS,
  );
  return deadline.triggerDate > opening.triggerDate ? [opening, deadline] : [opening];
}
