import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fake-api/fake-api';
import { addBooking } from '../../../../test/builders';
import { advanceTime, enterText, pressButton, pressControl } from '../../../../test/interactions';
import { renderApp } from '../../../../test/render-app';
import type { Schema } from '../../../types/api';

const RENDER_OPTIONS = {
  userId: 'ada',
  now: '2027-03-01T08:50:00Z',
  route: { name: 'DayBookings' },
};

async function renderWithBooking(fields: Partial<Schema<'Booking'>> = {}) {
  const api = createFakeApi();
  const booking = addBooking(api, fields);
  return { booking, ...(await renderApp({ api, ...RENDER_OPTIONS })) };
}

it('lists today’s bookings with their owners', async () => {
  await renderWithBooking();

  expect(screen.getByRole('button', { name: 'Maya Rao' })).toHaveTextContent(/A-01 · 09:00–17:00/);
});

it('steps to the next day', async () => {
  await renderWithBooking();

  await pressButton('Next day');

  expect(screen.getByText('Nobody has booked this floor for Tuesday 2 March.')).toBeOnTheScreen();
});

it('switches to another floor', async () => {
  await renderWithBooking({ deskId: 'manchester-floor-1-A-01' });
  await pressButton('Floor 2');

  await pressControl('radio', /Canal Works/);

  expect(screen.getByRole('button', { name: 'Maya Rao' })).toBeOnTheScreen();
});

it('says when nothing matches the search', async () => {
  await renderWithBooking();

  await enterText('Search by name or desk', 'jonas');
  await advanceTime(250);

  expect(screen.getByText(/No name or desk matches/)).toBeOnTheScreen();
});

it('counts someone as checked in after the administrator checks them in', async () => {
  await renderWithBooking();
  await pressButton('Maya Rao');

  await pressButton('Check in');

  expect(screen.getByLabelText('Checked in: 1')).toBeOnTheScreen();
});

it('does not offer Check in before the window opens', async () => {
  await renderWithBooking({ start: '13:00' });

  await pressButton('Maya Rao');

  expect(screen.queryByRole('button', { name: 'Check in' })).not.toBeOnTheScreen();
});

it('does not offer to cancel a checked-in booking', async () => {
  await renderWithBooking({ status: 'checkedIn' });

  await pressButton('Maya Rao');

  expect(screen.queryByRole('button', { name: 'Cancel booking' })).not.toBeOnTheScreen();
});

it('cancels a booking with a pasted reason on one line', async () => {
  const { booking } = await renderWithBooking();
  await pressButton('Maya Rao');
  await pressButton('Cancel booking');
  await enterText('Reason', ' Broken\tchair\n');

  await pressButton('Cancel booking');

  expect(booking).toMatchObject({ status: 'cancelled', cancellationNote: 'Broken chair' });
});

it('asks for a reason before cancelling', async () => {
  await renderWithBooking();
  await pressButton('Maya Rao');
  await pressButton('Cancel booking');

  await pressButton('Cancel booking');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a reason.');
});

it.each(['Check in', 'Cancel booking'])('disables %s while offline', async name => {
  const { setOnline } = await renderWithBooking();
  await setOnline(false);

  await pressButton('Maya Rao');

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

it('says to add a floor when there is none', async () => {
  const api = createFakeApi();
  api.state.locations = [];

  await renderApp({ api, ...RENDER_OPTIONS });

  expect(screen.getByRole('heading', { name: 'No floors yet' })).toBeOnTheScreen();
});
