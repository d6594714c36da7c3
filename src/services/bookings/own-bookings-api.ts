import type { Schema } from '../../types/api';
import { sendRequest } from '../http/send-request';

type Booking = Schema<'Booking'>;
type BookingPage = Schema<'BookingPage'>;

export function fetchBookingPage(
  segment: Schema<'BookingSegment'>,
  cursor?: string | null,
): Promise<BookingPage> {
  return sendRequest('get', '/bookings/mine', { query: { segment, cursor } });
}

/** Joins all pages. Reminders need every upcoming booking, and the horizon bounds their number. */
export async function fetchUpcomingBookings(): Promise<BookingPage> {
  let page = await fetchBookingPage('upcoming');
  const items = [...page.items];
  while (page.nextCursor !== null) {
    page = await fetchBookingPage('upcoming', page.nextCursor);
    items.push(...page.items);
  }
  return { items, nextCursor: null };
}

export function fetchBooking(bookingId: string): Promise<Booking> {
  return sendRequest('get', '/bookings/{booking_id}', { path: { booking_id: bookingId } });
}

export function cancelBooking(bookingId: string): Promise<Booking> {
  return sendRequest('post', '/bookings/{booking_id}/cancel', { path: { booking_id: bookingId } });
}

export function releaseBooking(bookingId: string): Promise<Booking> {
  return sendRequest('post', '/bookings/{booking_id}/release', { path: { booking_id: bookingId } });
}

export function rescheduleBooking(
  bookingId: string,
  body: Schema<'RescheduleRequest'>,
): Promise<Booking> {
  return sendRequest('post', '/bookings/{booking_id}/reschedule', {
    path: { booking_id: bookingId },
    body,
  });
}

export function transferBooking(bookingId: string, colleagueId: string): Promise<void> {
  return sendRequest('post', '/bookings/{booking_id}/transfer', {
    path: { booking_id: bookingId },
    body: { colleagueId },
  });
}
