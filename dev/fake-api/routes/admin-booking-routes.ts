import type { Schema } from '../../../src/types/api';
import { defineRoute, requireById, type FakeRoute } from '../fake-route';
import type { FakeState } from '../fake-state';

function countAttendance(bookings: Schema<'Booking'>[]): Schema<'FloorAttendance'> {
  const countStatus = (status: Schema<'BookingStatus'>): number =>
    bookings.filter(booking => booking.status === status).length;

  return {
    expectedCount: countStatus('booked'),
    checkedInCount: countStatus('checkedIn') + countStatus('completed'),
    noShowCount: countStatus('noShow'),
  };
}

export function createAdminBookingRoutes(state: FakeState): FakeRoute[] {
  function addOwner(booking: Schema<'Booking'>): Schema<'FloorBooking'> {
    const owner = state.users.find(user => user.id === booking.userId);
    return { ...booking, userName: owner?.name ?? null, userEmail: owner?.email ?? null };
  }

  return [
    defineRoute('get', '/admin/floors/{floor_id}/bookings', ({ path, query }) => {
      const search = query.search?.toLowerCase() ?? '';
      const bookings = state.bookings
        .filter(({ floorId, date }) => floorId === path.floor_id && date === query.date)
        .filter(({ status }) => status !== 'cancelled')
        .map(addOwner);
      const items = bookings.filter(({ userName, deskLabel }) =>
        `${userName} ${deskLabel}`.toLowerCase().includes(search),
      );
      return { items, nextCursor: null, attendance: countAttendance(bookings) };
    }),
    defineRoute('post', '/admin/bookings/{booking_id}/cancel', ({ path, body }) => {
      const booking = requireById(state.bookings, path.booking_id);
      booking.status = 'cancelled';
      booking.cancellationReason = 'adminRequest';
      booking.cancellationNote = body.reason;
      return booking;
    }),
    defineRoute('post', '/admin/bookings/{booking_id}/checkin', ({ path }) => {
      const booking = requireById(state.bookings, path.booking_id);
      booking.status = 'checkedIn';
      booking.checkedInAt = new Date().toISOString();
      return booking;
    }),
  ];
}
