import { defineRoute, refuseRequest, requireById, type FakeRoute } from '../fake-route';
import type { FakeState } from '../fake-state';

const PAGE_SIZE = 50;

export function createAdminUserRoutes(state: FakeState): FakeRoute[] {
  return [
    defineRoute('get', '/admin/users', ({ query: { search = '', role, status, cursor } }) => {
      const users = state.users
        .filter(user => `${user.name} ${user.email}`.toLowerCase().includes(search.toLowerCase()))
        .filter(user => (!role || user.role === role) && (!status || user.status === status))
        .sort((first, second) => first.name.localeCompare(second.name));
      const startIndex = Number(cursor ?? 0);
      const endIndex = startIndex + PAGE_SIZE;
      return {
        items: users.slice(startIndex, endIndex),
        nextCursor: endIndex < users.length ? String(endIndex) : null,
        totalCount: users.length,
      };
    }),
    defineRoute('patch', '/admin/users/{user_id}', ({ path, body }) => {
      const user = requireById(state.users, path.user_id);
      if (!state.users.some(other => other !== user && other.role === 'admin')) {
        refuseRequest(409, 'lastAdmin');
      }
      return Object.assign(user, body);
    }),
  ];
}
