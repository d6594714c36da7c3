import { defineRoute, type FakeRoute } from '../fake-route';
import type { FakeState } from '../fake-state';

export function createOrganizationRoutes(state: FakeState): FakeRoute[] {
  return [
    defineRoute('get', '/health', () => ({ database: 'ok', jobs: 'ok', stalledJobs: [] })),
    defineRoute('get', '/settings', () => ({
      ...state.settings,
      serverTime: new Date().toISOString(),
    })),
    defineRoute('get', '/locations', () => state.locations.filter(location => location.active)),
  ];
}
