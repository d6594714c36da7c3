import names from '../../server/dev/seed/names.json';
import { listBookingDays } from '../../src/utils/booking-days';
import { convertToWallClock } from '../../src/utils/calendar-dates';
import { insertBooking } from './fake-bookings';
import type { FakeState, FakeUser } from './fake-state';

const FULL_DAY = { start: '09:00', end: '17:00' };
const MORNING = { start: '08:00', end: '13:00' };

// Each interval is a different prime, so the patterns do not line up on the plan.
const ABSENCE_INTERVAL = 3;
const VACANT_DESK_INTERVAL = 5;
const MORNING_INTERVAL = 7;
const DISABLED_DESK_INTERVAL = 31;

/** Adds colleagues and their bookings over the horizon, so that the preview shows a busy office. */
export function addSampleBookings(state: FakeState): void {
  const today = convertToWallClock(Date.now(), state.settings.timezone).date;
  const openDays = listBookingDays(state.settings, [], today).filter(day => !day.restriction);

  state.desks.forEach((desk, deskIndex) => {
    desk.enabled = (deskIndex + 1) % DISABLED_DESK_INTERVAL !== 0;
    if (!desk.enabled || deskIndex % VACANT_DESK_INTERVAL < 2) {
      return;
    }
    const user = buildColleague(deskIndex);
    const hours = deskIndex % MORNING_INTERVAL === 0 ? MORNING : FULL_DAY;
    state.users.push(user);
    openDays
      .filter((_, dayIndex) => (deskIndex + dayIndex) % ABSENCE_INTERVAL !== 0)
      .forEach(({ date }) =>
        insertBooking(state, { userId: user.id, deskId: desk.id, date, ...hours }),
      );
  });
}

function buildColleague(index: number): FakeUser {
  const firstName = names.first[index % names.first.length];
  const lastName = names.last[(index + Math.floor(index / names.first.length)) % names.last.length];
  return {
    id: `colleague-${index}`,
    name: `${firstName} ${lastName}`,
    email: `colleague${index}@example.com`,
    mobile: `+447700900${999 - index}`,
    // The sign-in form never submits an empty password.
    password: '',
    role: 'employee',
    status: 'active',
    emailVerified: true,
    mobileVerified: true,
    visibleToColleagues: true,
    createdAt: new Date().toISOString(),
  };
}
