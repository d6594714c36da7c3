import type { Page } from '@playwright/test';
import type { Schema } from '../../src/types/api';
import type { ApiClient } from './api-requests';

export const TODAY = '2027-01-11';

/** The desks of the first floor with their codes. The first three, A-01 to A-03, are free. */
export async function listSampleDesks(adminApi: ApiClient) {
  const [location] = await adminApi('get', '/locations');
  return adminApi('get', '/admin/floors/{floor_id}/desks', {
    path: { floor_id: location.floors[0].id },
  });
}

/** Books `desks`, by default for today 09:00–17:00, and returns each pair's result. */
export async function bookDesks(
  api: ApiClient,
  desks: { id: string }[],
  fields: Partial<Schema<'BookingRequest'>> = {},
) {
  const deskIds = desks.map(({ id }) => id);
  const group = await api('post', '/bookings', {
    body: { deskIds, dates: [TODAY], start: '09:00', end: '17:00', ...fields },
  });
  return group.results;
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).tap();
}

export function openFirstBooking(page: Page): Promise<void> {
  return page
    .getByRole('button', { name: /^Desk .*day \d+ \w+, / })
    .first()
    .tap();
}
