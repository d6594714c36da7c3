import type { Schema } from '../../../src/types/api';
import { convertToWallClock } from '../../../src/utils/calendar-dates';
import { insertBooking, isActiveBooking, requireOwnBooking } from '../fake-bookings';
import { defineRoute, refuseRequest, type FakeRoute } from '../fake-route';
import { buildScanOffer } from '../fake-scan-offers';
import type { FakeDesk, FakeState } from '../fake-state';

export function createCheckInRoutes(state: FakeState): FakeRoute[] {
  function requireDesk(qrToken: string): FakeDesk {
    return (
      state.desks.find(desk => desk.qrToken === qrToken) ?? refuseRequest(422, 'unknownDeskCode')
    );
  }

  return [
    defineRoute('post', '/bookings/{booking_id}/checkin', request => {
      const booking = requireOwnBooking(state, request);
      const refusal = attemptCheckIn(booking, requireDesk(request.body.qrToken));
      return refusal ? refuseRequest(409, refusal) : booking;
    }),
    defineRoute('post', '/scan/checkin', ({ body, requireUser }) => {
      const desk = requireDesk(body.qrToken);
      const today = convertToWallClock(Date.now(), state.settings.timezone).date;
      const bookings = state.bookings
        .filter(({ userId, date }) => userId === requireUser().id && date === today)
        .filter(isActiveBooking);
      const booking = bookings.find(({ deskId }) => deskId === desk.id) ?? bookings[0] ?? null;
      return { booking, refusal: booking ? attemptCheckIn(booking, desk) : 'noBooking' };
    }),
    defineRoute('post', '/scan/offer', ({ body }) =>
      buildScanOffer(state, requireDesk(body.qrToken)),
    ),
    defineRoute('post', '/scan/book', ({ body: { qrToken, groupId = qrToken }, requireUser }) => {
      const existingBooking = state.bookings.find(booking => booking.groupId === groupId);
      if (existingBooking) {
        return existingBooking;
      }
      const { desk, ...slot } =
        buildScanOffer(state, requireDesk(qrToken)).offer ??
        refuseRequest(409, 'deskAlreadyBooked');
      return insertBooking(state, {
        ...slot,
        groupId,
        deskId: desk.id,
        userId: requireUser().id,
        status: 'checkedIn',
        checkedInAt: new Date().toISOString(),
      });
    }),
  ];
}

/** Returns the reason for a refusal, or `null` once the booking is checked in. */
function attemptCheckIn(booking: Schema<'Booking'>, desk: FakeDesk): Schema<'ErrorCode'> | null {
  if (booking.deskId !== desk.id) {
    return 'wrongDesk';
  }
  if (booking.status === 'checkedIn') {
    return null;
  }
  if (Date.now() < Date.parse(booking.checkInOpensAt)) {
    return 'checkInTooEarly';
  }
  if (Date.now() > Date.parse(booking.checkInClosesAt)) {
    // The fake API runs no jobs.
    booking.status = 'noShow';
    return 'checkInTooLate';
  }
  booking.status = 'checkedIn';
  booking.checkedInAt = new Date().toISOString();
  return null;
}
