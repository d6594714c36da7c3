import { defineRoute, refuseRequest, type FakeRoute } from '../fake-route';
import type { FakeState, FakeUser } from '../fake-state';

/** The token derives from the user, so that a session outlasts a reload of the preview. */
export function buildSessionToken(userId: string): string {
  return `token-${userId}`;
}

export function authenticateHeader(state: FakeState, authorization: unknown): FakeUser {
  const user = state.users.find(({ id }) => authorization === `Bearer ${buildSessionToken(id)}`);
  return user && user.status !== 'disabled' ? user : refuseRequest(401, 'unauthenticated');
}

export function createSessionRoutes(state: FakeState): FakeRoute[] {
  return [
    defineRoute('post', '/auth/login', ({ body }) => {
      const user = state.users.find(({ email }) => email === body.email.toLowerCase());
      if (user?.password !== body.password) {
        return refuseRequest(401, 'invalidCredentials');
      }
      return { token: buildSessionToken(user.id), user };
    }),
    defineRoute('post', '/auth/logout', () => undefined),
    defineRoute('get', '/me', ({ requireUser }) => requireUser()),
  ];
}
