import { listOverlappingBookings, requireOwnBooking } from '../fake-bookings';
import { defineRoute, refuseRequest, type FakeRoute } from '../fake-route';
import type { FakeState } from '../fake-state';

export function createTransferRoutes(state: FakeState): FakeRoute[] {
  return [
    defineRoute('post', '/bookings/{booking_id}/transfer', (request): undefined => {
      const booking = requireOwnBooking(state, request);
      const { colleagueId } = request.body;
      if (listOverlappingBookings(state, booking).some(({ userId }) => userId === colleagueId)) {
        refuseRequest(409, 'colleagueAlreadyBooked');
      }
      booking.userId = colleagueId;
      booking.groupId = `transfer-${booking.id}`;
    }),
  ];
}
