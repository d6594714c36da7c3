import moment from 'moment-timezone';
import type { Schema } from '../../src/types/api';
import { requireById } from './fake-route';
import type { FakeState } from './fake-state';

type Booking = Schema<'Booking'>;
type BookingFields = Pick<Booking, 'userId' | 'deskId' | 'date' | 'start' | 'end'> &
  Partial<Booking>;

export function isActiveBooking({ status }: Booking): boolean {
  return status === 'booked' || status === 'checkedIn';
}

export function computeCheckInWindow(
  { settings }: FakeState,
  { date, start }: Pick<Booking, 'date' | 'start'>,
): Pick<Booking, 'checkInOpensAt' | 'checkInClosesAt'> {
  const startTime = moment.tz(`${date} ${start}`, settings.timezone);
  return {
    checkInOpensAt: startTime.clone().subtract(settings.checkInBeforeMin, 'minutes').toISOString(),
    checkInClosesAt: startTime.clone().add(settings.checkInAfterMin, 'minutes').toISOString(),
  };
}

/** Adds a booking to `state` without checking any rule. */
export function insertBooking(state: FakeState, fields: BookingFields): Booking {
  const desk = requireById(state.desks, fields.deskId);
  const floor = requireById(
    state.locations.flatMap(({ floors }) => floors),
    desk.floorId,
  );
  const location = requireById(state.locations, floor.locationId);
  const sequenceNumber = state.bookings.length + 1;
  const booking: Booking = {
    id: `booking-${sequenceNumber}`,
    groupId: `group-${sequenceNumber}`,
    status: 'booked',
    deskLabel: desk.label,
    deskX: desk.x,
    deskY: desk.y,
    floorId: floor.id,
    floorName: floor.name,
    locationId: location.id,
    locationName: location.name,
    city: location.city,
    createdAt: new Date().toISOString(),
    checkedInAt: null,
    releasedAt: null,
    cancelledAt: null,
    cancellationReason: null,
    cancellationNote: null,
    ...computeCheckInWindow(state, fields),
    ...fields,
  };
  state.bookings.push(booking);
  return booking;
}
