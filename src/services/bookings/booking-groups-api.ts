import type { Schema } from '../../types/api';
import { sendRequest } from '../http/send-request';

export function createBookingGroup(
  body: Schema<'BookingRequest'>,
): Promise<Schema<'BookingGroup'>> {
  return sendRequest('post', '/bookings', { body });
}
