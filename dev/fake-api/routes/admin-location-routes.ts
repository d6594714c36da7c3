import type { FakeRoute } from '../fake-route';

export function createAdminLocationRoutes(): FakeRoute[] {
  return [];
}
