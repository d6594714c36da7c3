import { screen } from '@testing-library/react-native';
import {
  confirmSelection,
  createSmallOfficeApi,
  tapDesk,
  toggleDay,
} from '../../../../test/book-interactions';
import { advanceTime, pressButton, pressControl } from '../../../../test/interactions';
import { renderApp } from '../../../../test/render-app';

async function selectTwoDesksForTwoDays() {
  const app = await renderApp({ api: createSmallOfficeApi() });
  await toggleDay('Tuesday 2 March');
  await tapDesk('A-01');
  await tapDesk('A-02');
  return app;
}

it('lists every desk-day before booking', async () => {
  await selectTwoDesksForTwoDays();

  await pressButton('Book');

  expect(screen.getAllByText(/^Desk A-0[12]$/)).toHaveLength(4);
  expect(screen.getByText('Scan each desk by 08:30 to keep it.')).toBeOnTheScreen();
});

it('opens My bookings with a toast after booking', async () => {
  await selectTwoDesksForTwoDays();

  await confirmSelection();

  expect(screen.getByText('4 bookings confirmed')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'My bookings' })).toBeSelected();
});

it('keeps the selected days after booking', async () => {
  await selectTwoDesksForTwoDays();
  await confirmSelection();

  await pressControl('tab', 'Book');

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

it('lists a refused desk-day with its reason', async () => {
  const { api } = await selectTwoDesksForTwoDays();
  api.switches.hasConflict = true;

  await confirmSelection();

  expect(screen.getByText('3 of 4 booked')).toBeOnTheScreen();
  expect(screen.getByText('A-02 · Tue 2 March')).toBeOnTheScreen();
  expect(screen.getByText('Someone else just booked this desk.')).toBeOnTheScreen();
});

it('books another desk into the same group, on the refused day only', async () => {
  const { api } = await selectTwoDesksForTwoDays();
  api.switches.hasConflict = true;
  await confirmSelection();
  api.switches.hasConflict = false;

  await pressButton('Pick another desk');
  await tapDesk('A-03');
  await confirmSelection();

  const { groupId } = api.state.bookings[0];
  expect(api.state.bookings.slice(3)).toMatchObject([
    { deskLabel: 'A-03', date: '2027-03-02', groupId },
  ]);
});

it('starts a new group for the next confirmation', async () => {
  await selectTwoDesksForTwoDays();
  await confirmSelection();
  await pressControl('tab', 'Book');

  await tapDesk('A-03');
  await confirmSelection();

  expect(screen.getAllByText('You already have a desk at this time.')).toHaveLength(2);
});

it('books once when Retry follows a lost reply', async () => {
  const { api } = await selectTwoDesksForTwoDays();
  api.switches.failure = 'lostReply';
  await confirmSelection();
  api.switches.failure = 'none';

  await pressButton('Retry');

  expect(screen.getByText('4 bookings confirmed')).toBeOnTheScreen();
  expect(api.state.bookings).toHaveLength(4);
});

it('moves the start on when it passes while the sheet is open', async () => {
  const { api } = await renderApp({ api: createSmallOfficeApi(), now: '2027-03-01T09:14:55Z' });
  await pressButton('Book desk A-01');
  await advanceTime(10_000);

  await pressButton('Confirm');

  expect(api.state.bookings).toMatchObject([{ start: '09:30' }]);
});

it('repeats the first request when Confirm follows a lost reply', async () => {
  const { api } = await renderApp({ api: createSmallOfficeApi(), now: '2027-03-01T09:14:55Z' });
  await pressButton('Book desk A-01');
  api.switches.failure = 'lostReply';
  await pressButton('Confirm');
  await advanceTime(10_000);

  await pressButton('Confirm');

  const requests = api.requests.filter(({ url }) => url === '/bookings');
  expect(requests).toMatchObject([{ body: { start: '09:15' } }, { body: { start: '09:15' } }]);
});
