import type { FakeRoute } from '../fake-route';

export function createBookingLifecycleRoutes(): FakeRoute[] {
  return [];
}
