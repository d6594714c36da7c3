import { match } from 'path-to-regexp';
import { buildFakeReport } from '../fake-report';
import { defineRoute, type FakeRoute } from '../fake-route';
import type { FakeState } from '../fake-state';

const BOOKINGS_CSV =
  'Location,Floor,Desk,Date,Start,End,Status\r\n' +
  'Riverside House,Floor 2,A-01,2027-02-22,09:00,17:00,Completed\r\n';

export function createReportRoutes(state: FakeState): FakeRoute[] {
  return [
    defineRoute('get', '/admin/reports/occupancy', ({ query }) => buildFakeReport(state, query)),
    // `defineRoute` types JSON responses only.
    {
      method: 'get',
      matchUrl: match('/admin/reports/bookings'),
      handleRequest: () => new TextEncoder().encode(BOOKINGS_CSV).buffer,
    },
  ];
}
