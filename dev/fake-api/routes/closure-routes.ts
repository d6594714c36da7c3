import type { Schema } from '../../../src/types/api';
import { addDays } from '../../../src/utils/calendar-dates';
import type { DateRange } from '../../../src/utils/date-ranges';
import { defineRoute, requireById, type FakeRoute } from '../fake-route';
import type { FakeState } from '../fake-state';

function isWithinPeriod(date: string, period: DateRange): boolean {
  return period.startDate <= date && date <= period.endDate;
}

function reopenDates(location: Schema<'Location'>, period: DateRange): void {
  location.closures = location.closures.filter(({ date }) => !isWithinPeriod(date, period));
}

function closeDates(location: Schema<'Location'>, closure: Schema<'ClosureRequest'>): void {
  reopenDates(location, closure);
  for (let date = closure.startDate; date <= closure.endDate; date = addDays(date, 1)) {
    location.closures.push({ id: `${location.id}-${date}`, date, reason: closure.reason });
  }
  location.closures.sort((first, second) => first.date.localeCompare(second.date));
}

export function createClosureRoutes(state: FakeState): FakeRoute[] {
  function listAffectedBookings(
    locationId: string | undefined,
    period: DateRange,
  ): Schema<'Booking'>[] {
    return state.bookings
      .filter(booking => booking.locationId === locationId && booking.status === 'booked')
      .filter(booking => isWithinPeriod(booking.date, period));
  }

  return [
    defineRoute('get', '/admin/locations/{location_id}/closures/impact', ({ path, query }) => ({
      bookingCount: listAffectedBookings(path.location_id, query).length,
    })),
    defineRoute('post', '/admin/locations/{location_id}/closures', ({ path, body }) => {
      closeDates(requireById(state.locations, path.location_id), body);
      const bookings = listAffectedBookings(path.location_id, body);
      for (const booking of bookings) {
        booking.status = 'cancelled';
        booking.cancellationReason = 'locationClosed';
        booking.cancellationNote = body.reason;
      }
      return { bookingCount: bookings.length };
    }),
    defineRoute(
      'delete',
      '/admin/locations/{location_id}/closures',
      ({ path, query }): undefined => {
        reopenDates(requireById(state.locations, path.location_id), query);
      },
    ),
  ];
}
