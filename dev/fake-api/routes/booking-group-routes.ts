import type { Schema } from '../../../src/types/api';
import type { FakeSwitches } from '../fake-adapter';
import { insertBooking, listOverlappingBookings } from '../fake-bookings';
import { defineRoute, requireById, type FakeRoute } from '../fake-route';
import type { FakeState } from '../fake-state';

type Slot = Pick<Schema<'Booking'>, 'userId' | 'groupId' | 'deskId' | 'date' | 'start' | 'end'>;

export function createBookingGroupRoutes(state: FakeState, switches: FakeSwitches): FakeRoute[] {
  return [
    defineRoute('post', '/bookings', ({ body, requireUser }) => {
      const { groupId = `group-${state.bookings.length + 1}`, start, end } = body;
      const slots = body.dates.flatMap(date =>
        body.deskIds.map(deskId => ({
          userId: requireUser().id,
          groupId,
          deskId,
          date,
          start,
          end,
        })),
      );
      const results = slots.map(slot =>
        switches.hasConflict && slot === slots.at(-1)
          ? refuseSlot(slot, 'deskAlreadyBooked')
          : bookSlot(state, slot),
      );
      return { groupId, results };
    }),
  ];
}

function bookSlot(state: FakeState, slot: Slot): Schema<'BookingResult'> {
  const { userId, groupId, deskId, date } = slot;
  const overlapping = listOverlappingBookings(state, slot);
  const deskBooking = overlapping.find(booking => booking.deskId === deskId);

  if (deskBooking?.groupId === groupId) {
    return { deskId, date, status: 201, booking: deskBooking };
  }
  if (deskBooking) {
    return refuseSlot(slot, 'deskAlreadyBooked');
  }
  if (!requireById(state.desks, deskId).enabled) {
    return refuseSlot(slot, 'deskDisabled');
  }
  if (overlapping.some(booking => booking.userId === userId && booking.groupId !== groupId)) {
    return refuseSlot(slot, 'userAlreadyBooked');
  }
  return { deskId, date, status: 201, booking: insertBooking(state, slot) };
}

function refuseSlot({ deskId, date }: Slot, code: Schema<'ErrorCode'>): Schema<'BookingResult'> {
  return { deskId, date, status: 409, error: { code, message: `deskId=${deskId} date=${date}` } };
}
