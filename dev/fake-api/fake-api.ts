import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';
import { createFakeAdapter, type FakeSwitches } from './fake-adapter';
import { refuseRequest, type FakeRoute } from './fake-route';
import { createFakeState, type FakeState } from './fake-state';
import { createAccountRoutes } from './routes/account-routes';
import { createAdminLocationRoutes } from './routes/admin-location-routes';
import { createAdminOfficeRoutes } from './routes/admin-office-routes';
import { createBookingGroupRoutes } from './routes/booking-group-routes';
import { createBookingLifecycleRoutes } from './routes/booking-lifecycle-routes';
import { createColleagueRoutes } from './routes/colleague-routes';
import { createDeskSelectionRoutes } from './routes/desk-selection-routes';
import { createOrganizationRoutes } from './routes/organization-routes';
import { createReportRoutes } from './routes/report-routes';
import { authenticateHeader, createSessionRoutes } from './routes/session-routes';

const ROUTE_FACTORIES: ((state: FakeState, switches: FakeSwitches) => FakeRoute[])[] = [
  createAccountRoutes,
  createAdminLocationRoutes,
  createAdminOfficeRoutes,
  createBookingGroupRoutes,
  createBookingLifecycleRoutes,
  createColleagueRoutes,
  createDeskSelectionRoutes,
  createOrganizationRoutes,
  createReportRoutes,
  createSessionRoutes,
];

export interface ReceivedRequest {
  method?: string;
  url: string;
  query: unknown;
  body: unknown;
}

export interface FakeApi {
  adapter: AxiosAdapter;
  state: FakeState;
  switches: FakeSwitches;
  requests: ReceivedRequest[];
}

export function createFakeApi(): FakeApi {
  const state = createFakeState();
  const switches: FakeSwitches = { delayMs: 0, failure: 'none', hasConflict: false };
  const routes = ROUTE_FACTORIES.flatMap(createRoutes => createRoutes(state, switches));
  const requests: ReceivedRequest[] = [];

  function routeRequest({
    method,
    url = '',
    params: query = {},
    data,
    headers,
  }: InternalAxiosRequestConfig): unknown {
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    requests.push({ method, url, query, body });

    for (const route of routes) {
      const urlMatch = route.method === method && route.matchUrl(url);
      if (urlMatch) {
        return route.handleRequest({
          path: urlMatch.params,
          query,
          body,
          requireUser: () => authenticateHeader(state, headers.Authorization),
        });
      }
    }
    return refuseRequest(404, 'notFound');
  }

  return { adapter: createFakeAdapter(switches, routeRequest), state, switches, requests };
}
