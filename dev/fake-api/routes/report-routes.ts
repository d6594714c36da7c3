import type { FakeRoute } from '../fake-route';

export function createReportRoutes(): FakeRoute[] {
  return [];
}
