import { screen } from '@testing-library/react-native';
import { createSmallOfficeApi, tapDesk, toggleDay } from '../../../../test/book-interactions';
import { addBooking } from '../../../../test/builders';
import { pressButton, pressControl } from '../../../../test/interactions';
import { renderApp } from '../../../../test/render-app';

function createApiWithFullMonday() {
  const api = createSmallOfficeApi();
  api.state.desks.forEach(desk => addBooking(api, { userId: 'jonas', deskId: desk.id }));
  return api;
}

it('books in two taps for a user with no history', async () => {
  const { api } = await renderApp();

  await pressButton('Book desk A-01');
  await pressButton('Confirm');

  expect(api.state.bookings).toMatchObject([{ deskLabel: 'A-01', date: '2027-03-01' }]);
});

it('offers the most booked desk', async () => {
  const api = createSmallOfficeApi();
  addBooking(api, { deskId: 'london-floor-2-A-03', date: '2027-02-22', status: 'completed' });

  await renderApp({ api });

  expect(screen.getByText('Desk A-03 is free')).toBeOnTheScreen();
  expect(screen.getByText('Your usual desk · Window')).toBeOnTheScreen();
});

it('shows the user’s booking elsewhere instead of a desk that would be refused', async () => {
  const api = createSmallOfficeApi();
  addBooking(api, { deskId: 'london-floor-3-A-02' });

  await renderApp({ api });

  expect(screen.getByText('Desk A-02 is yours')).toBeOnTheScreen();
});

it('says when the floor is full', async () => {
  await renderApp({ api: createApiWithFullMonday() });

  expect(screen.getByText('No desks are free')).toBeOnTheScreen();
});

it('says which of the selected days have room', async () => {
  await renderApp({ api: createApiWithFullMonday() });

  await toggleDay('Tuesday 2 March');

  expect(screen.getByText('There’s room on Tue 2 Mar')).toBeOnTheScreen();
});

it('says when only the filters rule out the free desks', async () => {
  await renderApp({ api: createSmallOfficeApi() });
  await pressButton('Filters');

  await pressControl('checkbox', 'Quiet zone');
  await pressButton('No free desks match');

  expect(screen.getByText('Other desks on this floor are free')).toBeOnTheScreen();
});

it('offers a desk again once the user’s booking was cancelled elsewhere', async () => {
  const api = createSmallOfficeApi();
  const booking = addBooking(api);
  await renderApp({ api });
  await pressControl('tab', 'Profile');
  booking.status = 'cancelled';

  await pressControl('tab', 'Book');

  expect(screen.getByText('Desk A-01 is free')).toBeOnTheScreen();
});

it('offers a desk again once the selected desk was deleted', async () => {
  const { api } = await renderApp({ api: createSmallOfficeApi() });
  await tapDesk('A-03');
  api.state.desks = api.state.desks.filter(desk => desk.label !== 'A-03');

  await toggleDay('Tuesday 2 March');

  expect(screen.getByRole('button', { name: 'Book desk A-01' })).toBeOnTheScreen();
});
