import moment from 'moment-timezone';
import type { Schema } from '../../src/types/api';
import { hasOverlap } from '../../src/utils/time-ranges';
import { requireById, type FakeRequest } from './fake-route';
import type { FakeDesk, FakeState } from './fake-state';

type Booking = Schema<'Booking'>;
type BookingFields = Pick<Booking, 'userId' | 'deskId' | 'date' | 'start' | 'end'> &
  Partial<Booking>;
type DeskPlacement = Pick<
  Booking,
  'deskLabel' | 'deskX' | 'deskY' | 'floorId' | 'floorName' | 'locationId' | 'locationName' | 'city'
>;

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

export function listOverlappingBookings(
  state: FakeState,
  slot: Pick<Booking, 'date' | 'start' | 'end'>,
): Booking[] {
  return state.bookings.filter(
    booking => isActiveBooking(booking) && booking.date === slot.date && hasOverlap(booking, slot),
  );
}

export function requireOwnBooking(state: FakeState, { path, requireUser }: FakeRequest): Booking {
  const user = requireUser();
  return requireById(
    state.bookings.filter(({ userId }) => userId === user.id),
    path.booking_id,
  );
}

export function requireFloor(state: FakeState, floorId: string): Schema<'Floor'> {
  return requireById(
    state.locations.flatMap(({ floors }) => floors),
    floorId,
  );
}

export function getDeskPlacement(state: FakeState, desk: FakeDesk): DeskPlacement {
  const floor = requireFloor(state, desk.floorId);
  const location = requireById(state.locations, floor.locationId);
  return {
    deskLabel: desk.label,
    deskX: desk.x,
    deskY: desk.y,
    floorId: floor.id,
    floorName: floor.name,
    locationId: location.id,
    locationName: location.name,
    city: location.city,
  };
}

/** Adds a booking to `state` without checking any rule. */
export function insertBooking(state: FakeState, fields: BookingFields): Booking {
  const desk = requireById(state.desks, fields.deskId);
  const sequenceNumber = state.bookings.length + 1;
  const booking: Booking = {
    id: `booking-${sequenceNumber}`,
    groupId: `group-${sequenceNumber}`,
    status: 'booked',
    ...getDeskPlacement(state, desk),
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
