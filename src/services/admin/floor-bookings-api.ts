import type { Schema } from '../../types/api';
import type { Operation, QueryParameters } from '../http/operation-types';
import { sendRequest } from '../http/send-request';

export type FloorBookingQuery = QueryParameters<
  Operation<'get', '/admin/floors/{floor_id}/bookings'>
>;

export function fetchFloorBookings(
  floorId: string,
  query: FloorBookingQuery,
): Promise<Schema<'FloorBookingPage'>> {
  return sendRequest('get', '/admin/floors/{floor_id}/bookings', {
    path: { floor_id: floorId },
    query,
  });
}

export function cancelAsAdmin(
  bookingId: string,
  body: Schema<'AdminCancellationRequest'>,
): Promise<Schema<'Booking'>> {
  return sendRequest('post', '/admin/bookings/{booking_id}/cancel', {
    path: { booking_id: bookingId },
    body,
  });
}

export function checkInAsAdmin(bookingId: string): Promise<Schema<'Booking'>> {
  return sendRequest('post', '/admin/bookings/{booking_id}/checkin', {
    path: { booking_id: bookingId },
  });
}
