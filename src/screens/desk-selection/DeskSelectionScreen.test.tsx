import { screen } from '@testing-library/react-native';
import { createSmallOfficeApi, tapDesk, toggleDay } from '../../../test/book-interactions';
import { addBooking } from '../../../test/builders';
import { advanceTime, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/render-app';

it.each([
  ['maya', 'No locations set up yet'],
  ['ada', 'Add your first location'],
])('without locations, shows %s "%s"', async (userId, expectedTitle) => {
  const api = createSmallOfficeApi();
  api.state.locations = [];

  await renderApp({ api, userId });

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('says when the location has no floors', async () => {
  const api = createSmallOfficeApi();
  api.state.locations = [{ ...api.state.locations[0], floors: [] }];

  await renderApp({ api });

  expect(screen.getByText('No floors here yet')).toBeOnTheScreen();
});

it('says when the floor has no desks', async () => {
  const api = createSmallOfficeApi();
  api.state.desks = [];

  await renderApp({ api });

  expect(screen.getByText('No desks on this floor yet')).toBeOnTheScreen();
});

it('says when no day can be booked', async () => {
  const api = createSmallOfficeApi();
  Object.assign(api.state.settings, { bookableWeekdays: [7], horizonDays: 2 });

  await renderApp({ api });

  expect(screen.getByText('No days to book')).toBeOnTheScreen();
});

it('refreshes availability on return to the screen', async () => {
  const { api } = await renderApp({ api: createSmallOfficeApi() });
  await pressControl('tab', 'Profile');
  addBooking(api, { userId: 'jonas' });

  await pressControl('tab', 'Book');

  expect(screen.getByText('London · 2 of 3 desks free')).toBeOnTheScreen();
});

it('shows a viewed floor after a cold start without a network', async () => {
  const { restartApp } = await renderApp({ api: createSmallOfficeApi() });

  await restartApp({ isOnline: false });

  expect(screen.getByText('London · 3 of 3 desks free')).toBeOnTheScreen();
});

it('acceptance check 12: Book is disabled while offline', async () => {
  const { setOnline } = await renderApp({ api: createSmallOfficeApi() });
  await tapDesk('A-01');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
});

it('treats availability that was never loaded as unknown', async () => {
  const { setOnline } = await renderApp({ api: createSmallOfficeApi() });
  await setOnline(false);
  await toggleDay('Tuesday 2 March');

  await tapDesk('A-01');

  expect(screen.getByText('We don’t know yet whether desk A-01 is free.')).toBeOnTheScreen();
});

it('stops showing the previous availability while a slow request is under way', async () => {
  const { api } = await renderApp({ api: createSmallOfficeApi() });
  api.switches.delayMs = 5_000;

  await toggleDay('Tuesday 2 March');
  await advanceTime(500);

  expect(screen.queryByText(/free$/)).toBeNull();
});
