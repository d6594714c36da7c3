import type { FakeRoute } from '../fake-route';

export function createAdminOfficeRoutes(): FakeRoute[] {
  return [];
}
