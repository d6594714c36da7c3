import { createFakeApi } from '../dev/fake-api/fake-api';
import type { Schema } from '../src/types/api';
import { addBooking } from './builders';
import { renderApp } from './render-app';

/** Opens a new booking of Maya's at `time` on 1 March 2027. */
export async function renderBookingDetail(
  time: string,
  fields: Partial<Schema<'Booking'>> = {},
  api = createFakeApi(),
) {
  const booking = addBooking(api, fields);
  const app = await renderApp({
    api,
    now: `2027-03-01T${time}:00Z`,
    route: { name: 'BookingDetail', params: { bookingId: booking.id } },
  });
  return { ...app, booking };
}

/** Starts the app with Maya's booking `own`: desk A-01, today 09:00–17:00. */
export function renderWithBooking(options: Parameters<typeof renderApp>[0] = {}) {
  const api = createFakeApi();
  addBooking(api, { id: 'own' });
  return renderApp({ api, ...options });
}
