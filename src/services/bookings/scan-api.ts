import type { Schema } from '../../types/api';
import { sendRequest } from '../http/send-request';

/** Checks in to `bookingId` if given, otherwise to the booking that the server finds. */
export async function submitCheckIn(
  qrToken: string,
  bookingId?: string,
): Promise<Schema<'CheckInResult'>> {
  const body = { qrToken };
  if (bookingId === undefined) {
    return sendRequest('post', '/scan/checkin', { body });
  }
  const booking = await sendRequest('post', '/bookings/{booking_id}/checkin', {
    path: { booking_id: bookingId },
    body,
  });
  return { booking, refusal: null };
}

export function fetchScanOffer(qrToken: string): Promise<Schema<'ScanOffer'>> {
  return sendRequest('post', '/scan/offer', { body: { qrToken } });
}

export function bookScannedDesk(body: Schema<'ScanBookingRequest'>): Promise<Schema<'Booking'>> {
  return sendRequest('post', '/scan/book', { body });
}
