import { screen } from '@testing-library/react-native';
import { createSmallOfficeApi, tapDesk, toggleDay } from '../../../../test/book-interactions';
import { addBooking } from '../../../../test/builders';
import { renderApp } from '../../../../test/render-app';
import { navigationRef } from '../../../navigation/navigation-ref';

it('adds a tapped desk to the tray, with its amenities', async () => {
  await renderApp();

  await tapDesk('A-02');

  expect(screen.getByText('1 desk × 1 day')).toBeOnTheScreen();
  expect(screen.getByText('Window · Two monitors')).toBeOnTheScreen();
});

it('gives haptic feedback for a selection', async () => {
  const { platform } = await renderApp();

  await tapDesk('A-02');

  expect(platform.haptics.playSelection).toHaveBeenCalledTimes(1);
});

it('deselects a desk that is tapped again', async () => {
  await renderApp();
  await tapDesk('A-02');

  await tapDesk('A-02');

  expect(screen.queryByText('1 desk × 1 day')).toBeNull();
});

it('refuses more desks than one booking may have', async () => {
  const api = createSmallOfficeApi();
  api.state.settings.maxDesksPerBooking = 1;
  await renderApp({ api });
  await tapDesk('A-01');

  await tapDesk('A-02');

  expect(screen.getByText('You can book one desk at a time.')).toBeOnTheScreen();
});

it('says who has booked a tapped desk, and when', async () => {
  const api = createSmallOfficeApi();
  addBooking(api, { userId: 'jonas' });
  await renderApp({ api });

  await tapDesk('A-01');

  expect(screen.getByText('Desk A-01 is booked by Jonas Lind, 09:00–17:00.')).toBeOnTheScreen();
});

it('says that a tapped desk is disabled', async () => {
  const api = createSmallOfficeApi();
  api.state.desks[0].enabled = false;
  await renderApp({ api });

  await tapDesk('A-01');

  expect(screen.getByText('Desk A-01 is out of use.')).toBeOnTheScreen();
});

it('opens the booking behind the user’s own pin', async () => {
  const api = createSmallOfficeApi();
  addBooking(api);
  await renderApp({ api });

  await tapDesk('A-01');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'BookingDetail',
    params: { bookingId: 'booking-1' },
  });
});

it('flags a selected desk that stops being free', async () => {
  const api = createSmallOfficeApi();
  addBooking(api, { userId: 'jonas', date: '2027-03-02' });
  await renderApp({ api });
  await tapDesk('A-01');

  await toggleDay('Tuesday 2 March');

  expect(screen.getByText('A-01 is no longer free')).toBeOnTheScreen();
});
