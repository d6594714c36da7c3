import type { Schema } from '../../../src/types/api';
import { defineRoute, type FakeRoute } from '../fake-route';
import type { FakeState } from '../fake-state';
import { createAdminBookingRoutes } from './admin-booking-routes';
import { createAdminUserRoutes } from './admin-user-routes';
import { createClosureRoutes } from './closure-routes';

const DEFAULT_ADMIN_SETTINGS = { allowedDomains: ['example.com'], retentionDays: null };

const FAILED_EMAIL: Schema<'FailedEmail'> = {
  id: 'email-1',
  recipient: 'jonas.lind@example.com',
  type: 'booked',
  attemptCount: 4,
  lastError: 'SMTPDataError: (552, Mailbox full)',
  createdAt: '2027-01-04T09:12:00Z',
};

export function createAdminOfficeRoutes(state: FakeState): FakeRoute[] {
  const getSettings = (): Schema<'AdminSettings'> => ({
    ...DEFAULT_ADMIN_SETTINGS,
    ...state.settings,
  });

  return [
    defineRoute('get', '/admin/settings', getSettings),
    defineRoute('patch', '/admin/settings', ({ body }) => {
      Object.assign(state.settings, body);
      return getSettings();
    }),
    defineRoute('get', '/admin/emails/failed', () => ({
      items: [FAILED_EMAIL],
      nextCursor: null,
      totalCount: 1,
    })),
    ...createAdminBookingRoutes(state),
    ...createAdminUserRoutes(state),
    ...createClosureRoutes(state),
  ];
}
