import type { Schema } from '../../../src/types/api';
import { isActiveBooking } from '../fake-bookings';
import { defineRoute, type FakeRoute } from '../fake-route';
import type { FakeState } from '../fake-state';

export function createColleagueRoutes(state: FakeState): FakeRoute[] {
  const favoriteKeys = new Set<string>();

  function listColleagues(userId: string, search = ''): Schema<'Colleague'>[] {
    return state.users
      .filter(user => user.id !== userId && user.visibleToColleagues)
      .filter(user => user.name.toLowerCase().includes(search.trim().toLowerCase()))
      .map(({ id, name }) => ({ id, name, isFavorite: favoriteKeys.has(`${userId}/${id}`) }))
      .sort(
        (first, second) =>
          Number(second.isFavorite) - Number(first.isFavorite) ||
          first.name.localeCompare(second.name),
      );
  }

  return [
    defineRoute('get', '/colleagues', ({ query, requireUser }) => ({
      items: listColleagues(requireUser().id, query.search),
      nextCursor: null,
    })),

    defineRoute('get', '/colleagues/bookings', ({ query, requireUser }) => {
      const bookings = state.bookings
        .filter(isActiveBooking)
        .filter(({ date, locationId }) => date === query.date && locationId === query.locationId);
      const items = listColleagues(requireUser().id, query.search)
        .map(colleague => ({
          ...colleague,
          bookings: bookings.filter(booking => booking.userId === colleague.id),
        }))
        .filter(colleague => colleague.bookings.length > 0);
      return { items, nextCursor: null, totalCount: items.length };
    }),
    defineRoute(
      'put',
      '/me/favorite-colleagues/{colleague_id}',
      ({ path, requireUser }): undefined => {
        favoriteKeys.add(`${requireUser().id}/${path.colleague_id}`);
      },
    ),
    defineRoute(
      'delete',
      '/me/favorite-colleagues/{colleague_id}',
      ({ path, requireUser }): undefined => {
        favoriteKeys.delete(`${requireUser().id}/${path.colleague_id}`);
      },
    ),
    defineRoute('put', '/me/visibility', ({ body, requireUser }) =>
      Object.assign(requireUser(), body),
    ),
  ];
}
