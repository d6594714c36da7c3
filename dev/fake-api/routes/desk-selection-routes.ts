import { AMENITIES } from '../../../src/constants/amenities';
import type { Schema } from '../../../src/types/api';
import { hasOverlap, type TimeRange } from '../../../src/utils/time-ranges';
import { isActiveBooking } from '../fake-bookings';
import { defineRoute, type FakeRoute } from '../fake-route';
import type { FakeDesk, FakeState } from '../fake-state';

interface Selection extends TimeRange {
  userId: string;
  dates: string[];
}

export function createDeskSelectionRoutes(state: FakeState): FakeRoute[] {
  const favoriteKeys = new Set<string>();

  return [
    defineRoute('get', '/floors/{floor_id}/desks', ({ path, query, requireUser }) => {
      const start = query.start ?? state.settings.openTime;
      const end = query.end ?? state.settings.closeTime;
      const userId = requireUser().id;
      const listDesks = (dates: string[]): Schema<'DeskAvailability'>[] =>
        state.desks
          .filter(desk => desk.floorId === path.floor_id)
          .map(desk => buildAvailability(state, desk, { userId, dates, start, end }));
      return {
        desks: listDesks(query.dates),
        datesWithFreeDesks: query.dates.filter(date =>
          listDesks([date]).some(desk => desk.state === 'free'),
        ),
      };
    }),
    defineRoute('get', '/me/desk-preferences', ({ requireUser }) => {
      const userId = requireUser().id;
      const ownBookings = state.bookings.filter(booking => booking.userId === userId);
      // The desk booked last on each floor stands in for the one booked most.
      const deskIdsByFloor = new Map(ownBookings.map(({ floorId, deskId }) => [floorId, deskId]));
      return {
        favoriteDeskIds: state.desks
          .map(desk => desk.id)
          .filter(deskId => favoriteKeys.has(`${userId}/${deskId}`)),
        mostBookedDesks: [...deskIdsByFloor].map(([floorId, deskId]) => ({ floorId, deskId })),
      };
    }),
    defineRoute('put', '/me/favorite-desks/{desk_id}', ({ path, requireUser }): undefined => {
      favoriteKeys.add(`${requireUser().id}/${path.desk_id}`);
    }),
    defineRoute('delete', '/me/favorite-desks/{desk_id}', ({ path, requireUser }): undefined => {
      favoriteKeys.delete(`${requireUser().id}/${path.desk_id}`);
    }),
  ];
}

function buildAvailability(
  state: FakeState,
  desk: FakeDesk,
  selection: Selection,
): Schema<'DeskAvailability'> {
  const { id, label, x, y } = desk;
  const bookings = state.bookings.filter(
    booking =>
      booking.deskId === id && isActiveBooking(booking) && selection.dates.includes(booking.date),
  );
  const overlapping = bookings.filter(booking => hasOverlap(booking, selection));
  const ownBooking = overlapping.find(booking => booking.userId === selection.userId);
  const rangesByKey = new Map(bookings.map(({ start, end }) => [start + end, { start, end }]));

  return {
    id,
    label,
    x,
    y,
    amenities: AMENITIES.filter(amenity => desk.amenities.includes(amenity)),
    state: getDeskState(desk, ownBooking !== undefined, overlapping.length > 0),
    bookedRanges: [...rangesByKey.values()],
    bookingId: ownBooking?.id ?? null,
    colleagueNames: state.users
      .filter(user => user.visibleToColleagues && user.id !== selection.userId)
      .filter(user => overlapping.some(booking => booking.userId === user.id))
      .map(user => user.name),
  };
}

function getDeskState(desk: FakeDesk, isMine: boolean, isBooked: boolean): Schema<'DeskState'> {
  if (!desk.enabled) {
    return 'disabled';
  }
  if (isMine) {
    return 'mine';
  }
  return isBooked ? 'booked' : 'free';
}
