import type { FakeRoute } from '../fake-route';

export function createAccountRoutes(): FakeRoute[] {
  return [];
}
