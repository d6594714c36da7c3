import type { FakeApi } from '../dev/fake-api/fake-api';
import { insertBooking } from '../dev/fake-api/fake-bookings';
import type { Schema } from '../src/types/api';

/** Adds a booking to the fake API. The default is Maya's, on desk A-01, today 09:00–17:00. */
export function addBooking(api: FakeApi, fields: Partial<Schema<'Booking'>> = {}) {
  return insertBooking(api.state, {
    userId: 'maya',
    deskId: 'london-floor-2-A-01',
    date: '2027-03-01',
    start: '09:00',
    end: '17:00',
    ...fields,
  });
}
