import { defineRoute, refuseRequest, type FakeRoute } from '../fake-route';
import type { FakeState, FakeUser } from '../fake-state';
import { createRegistrationRoutes } from './registration-routes';

function requirePassword(user: FakeUser, password: string, field: string): FakeUser {
  return user.password === password
    ? user
    : refuseRequest(422, 'wrongPassword', { fields: { [field]: 'wrongPassword' } });
}

export function createAccountRoutes(state: FakeState): FakeRoute[] {
  return [
    ...createRegistrationRoutes(state),
    defineRoute('post', '/auth/forgot', () => undefined),
    defineRoute('put', '/auth/password', ({ body, requireUser }): undefined => {
      const user = requirePassword(requireUser(), body.currentPassword, 'currentPassword');
      user.password = body.newPassword;
    }),
    defineRoute('post', '/me/delete', ({ body, requireUser }): undefined => {
      const user = requirePassword(requireUser(), body.password, 'password');
      const otherUsers = state.users.filter(({ id }) => id !== user.id);
      if (!otherUsers.some(({ role }) => role === 'admin')) {
        refuseRequest(409, 'lastAdmin');
      }
      state.users = otherUsers;
    }),
  ];
}
