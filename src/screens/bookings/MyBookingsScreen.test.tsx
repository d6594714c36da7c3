import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createFakeApi, type FakeApi } from '../../../dev/fake-api/fake-api';
import { addBooking } from '../../../test/builders';
import { advanceTime, flushUpdates, pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/render-app';
import type { Schema } from '../../types/api';
import { addDays } from '../../utils/calendar-dates';

async function renderMyBookings(...bookings: Partial<Schema<'Booking'>>[]) {
  const api = createFakeApi();
  bookings.forEach(fields => addBooking(api, fields));
  const app = await renderApp({ api, now: '2027-03-01T08:50:00Z' });
  await pressControl('tab', 'My bookings');
  return app;
}

async function renderThreePastPages() {
  const dates = Array.from({ length: 150 }, (_, index) => addDays('2027-02-26', -index));
  const app = await renderMyBookings(
    ...dates.map(date => ({ date, status: 'completed' as const })),
  );
  await pressControl('tab', 'Past');
  await scrollToEnd();
  await scrollToEnd();
  return app;
}

async function scrollToEnd() {
  fireEvent(screen.getByText('February 2027'), 'endReached');
  await flushUpdates();
}

function listPastCursors({ requests }: FakeApi) {
  const queries = requests.map(({ query }) => query as { segment?: string; cursor?: string });
  return queries.filter(({ segment }) => segment === 'past').map(({ cursor }) => cursor);
}

it('leads from the empty state to Book', async () => {
  await renderMyBookings();
  expect(screen.getByText('No bookings yet — book a desk')).toBeOnTheScreen();

  await pressButton('Book a desk');

  expect(screen.getByRole('tab', { name: 'Book' })).toBeSelected();
});

it('shows the deadline of today’s booking', async () => {
  await renderMyBookings({ start: '09:00' });

  expect(screen.getByText('Check in by 09:30')).toBeOnTheScreen();
});

it('opens the scanner from today’s booking', async () => {
  await renderMyBookings({ start: '09:00' });

  await pressButton('Check in');

  expect(screen.getByText('Scan the code on desk A-01')).toBeOnTheScreen();
});

it.each([
  ['Upcoming', 'booked', 'Booked'],
  ['Past', 'completed', 'Completed'],
  ['Past', 'noShow', 'No-show'],
  ['Cancelled', 'cancelled', 'Cancelled'],
] as const)('lists under %s a booking that is %s', async (segment, status, statusLabel) => {
  await renderMyBookings({ date: '2027-03-02', status });

  await pressControl('tab', segment);

  const name = `Desk A-01, Floor 2, Tuesday 2 March, 09:00–17:00, ${statusLabel}`;
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('shows a skeleton while a segment loads', async () => {
  const { api } = await renderMyBookings();
  api.switches.delayMs = 1_000;

  await pressControl('tab', 'Past');

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('reports a segment that fails to load', async () => {
  const { api } = await renderMyBookings();
  api.switches.failure = 'network';

  await pressControl('tab', 'Past');

  expect(screen.getByRole('status')).toHaveTextContent('We couldn’t reach Pindesk.');
});

it('loads new bookings on pull to refresh', async () => {
  const { api } = await renderMyBookings({ date: '2027-03-02' });
  addBooking(api, { date: '2027-03-03' });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await flushUpdates();

  expect(screen.getByRole('button', { name: /Wednesday 3 March/ })).toBeOnTheScreen();
});

it('returns to Upcoming after a visit to another tab', async () => {
  await renderMyBookings();
  await pressControl('tab', 'Past');

  await pressControl('tab', 'Book');
  await pressControl('tab', 'My bookings');

  expect(screen.getByRole('tab', { name: 'Upcoming' })).toBeSelected();
});

it('loads each older page once and stops at the last', async () => {
  const { api } = await renderThreePastPages();

  await scrollToEnd();

  expect(listPastCursors(api)).toEqual([undefined, '50', '100']);
});

it('refetches only the first page on return from a booking', async () => {
  const { api } = await renderThreePastPages();
  await pressButton(/Friday 26 February/);
  api.requests.length = 0;

  await pressButton('Back');

  expect(listPastCursors(api)).toEqual([undefined]);
});

it('saves only the first page for offline use', async () => {
  const { device } = await renderThreePastPages();

  await advanceTime(2_000);

  expect(device.storage.get('query-cache')?.match(/"status":"completed"/g)).toHaveLength(50);
});

it('acceptance check 12: shows the saved list, with Check in disabled, after an offline start', async () => {
  const { restartApp } = await renderMyBookings({ start: '09:00' });

  await restartApp({ isOnline: false });
  await pressControl('tab', 'My bookings');

  expect(screen.getByText('Offline — showing saved data')).toBeOnTheScreen();
  expect(screen.getByText('Desk A-01')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
});
