import { listOverlappingBookings, requireOwnBooking } from '../fake-bookings';
import { defineRoute, refuseRequest, type FakeRoute } from '../fake-route';
import type { FakeState } from '../fake-state';

export function createTransferRoutes(state: FakeState): FakeRoute[] {
  const transferKeys = new Set<string>();

  return [
    defineRoute('post', '/bookings/{booking_id}/transfer', (request): undefined => {
      const { colleagueId } = request.body;
      const transferKey = `${request.path.booking_id}/${colleagueId}`;
      if (transferKeys.has(transferKey)) {
        return;
      }
      const booking = requireOwnBooking(state, request);
      if (listOverlappingBookings(state, booking).some(({ userId }) => userId === colleagueId)) {
        refuseRequest(409, 'colleagueAlreadyBooked');
      }
      booking.userId = colleagueId;
      booking.groupId = `transfer-${booking.id}`;
      transferKeys.add(transferKey);
    }),
  ];
}
