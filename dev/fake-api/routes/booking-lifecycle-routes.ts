import type { Schema } from '../../../src/types/api';
import { computeCheckInWindow, listOverlappingBookings, requireOwnBooking } from '../fake-bookings';
import { defineRoute, refuseRequest, type FakeRoute } from '../fake-route';
import type { FakeState } from '../fake-state';
import { createCheckInRoutes } from './check-in-routes';
import { createTransferRoutes } from './transfer-routes';

const PAGE_SIZE = 50;

const SEGMENT_STATUSES: Record<Schema<'BookingSegment'>, Schema<'BookingStatus'>[]> = {
  upcoming: ['booked', 'checkedIn'],
  past: ['completed', 'noShow'],
  cancelled: ['cancelled'],
};

export function createBookingLifecycleRoutes(state: FakeState): FakeRoute[] {
  return [
    defineRoute(
      'get',
      '/bookings/mine',
      ({ query: { segment = 'upcoming', cursor }, requireUser }) => {
        const userId = requireUser().id;
        const direction = segment === 'upcoming' ? 1 : -1;
        const bookings = state.bookings
          .filter(
            booking =>
              booking.userId === userId && SEGMENT_STATUSES[segment].includes(booking.status),
          )
          .sort(
            (first, second) =>
              direction * first.checkInOpensAt.localeCompare(second.checkInOpensAt),
          );
        const startIndex = Number(cursor ?? 0);
        const endIndex = startIndex + PAGE_SIZE;
        return {
          items: bookings.slice(startIndex, endIndex),
          nextCursor: endIndex < bookings.length ? String(endIndex) : null,
        };
      },
    ),
    defineRoute('get', '/bookings/{booking_id}', request => requireOwnBooking(state, request)),
    defineRoute('post', '/bookings/{booking_id}/cancel', request => {
      const booking = requireOwnBooking(state, request);
      if (booking.status === 'booked') {
        booking.status = 'cancelled';
        booking.cancelledAt = new Date().toISOString();
        booking.cancellationReason = 'userRequest';
      }
      return booking.status === 'cancelled' ? booking : refuseRequest(409, 'bookingNotCancellable');
    }),
    defineRoute('post', '/bookings/{booking_id}/release', request => {
      const booking = requireOwnBooking(state, request);
      booking.status = 'completed';
      booking.releasedAt = new Date().toISOString();
      return booking;
    }),
    defineRoute('post', '/bookings/{booking_id}/reschedule', request => {
      const booking = requireOwnBooking(state, request);
      const slot = { ...booking, ...request.body };
      if (
        listOverlappingBookings(state, slot).some(
          other => other !== booking && other.deskId === booking.deskId,
        )
      ) {
        return refuseRequest(409, 'deskAlreadyBooked');
      }
      return Object.assign(booking, slot, computeCheckInWindow(state, slot));
    }),
    ...createCheckInRoutes(state),
    ...createTransferRoutes(state),
  ];
}
