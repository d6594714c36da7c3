import type { FakeRoute } from '../fake-route';

export function createDeskSelectionRoutes(): FakeRoute[] {
  return [];
}
