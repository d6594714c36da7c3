import { screen } from '@testing-library/react-native';
import { addBooking } from '../../../test/builders';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/render-app';
import { DESK_CODES, scanCode } from '../../../test/scanner-interactions';

function renderScanner(time = '10:05') {
  return renderApp({ now: `2027-03-01T${time}:00Z`, route: { name: 'DeskScan' } });
}

it('offers a free desk to a user who has no booking', async () => {
  await renderScanner('10:05');

  await scanCode(DESK_CODES['A-01']);

  expect(screen.getByRole('heading', { name: 'Desk A-01 is free' })).toBeOnTheScreen();
  expect(screen.getByText('Today, 10:15–18:00')).toBeOnTheScreen();
});

it('books and checks in with one press', async () => {
  await renderScanner();
  await scanCode(DESK_CODES['A-01']);

  await pressButton('Book and check in');

  expect(screen.getByText('Desk A-01 is yours until 18:00.')).toBeOnTheScreen();
});

it('books once when pressed again after a lost reply', async () => {
  const { api } = await renderScanner();
  await scanCode(DESK_CODES['A-01']);
  api.switches.failure = 'lostReply';
  await pressButton('Book and check in');
  api.switches.failure = 'none';

  await pressButton('Book and check in');

  expect(screen.getByRole('heading', { name: 'Checked in' })).toBeOnTheScreen();
  expect(api.state.bookings).toHaveLength(1);
});

it('points from a taken desk to the nearest free one', async () => {
  const { api } = await renderScanner();
  addBooking(api, { userId: 'jonas' });

  await scanCode(DESK_CODES['A-01']);

  expect(screen.getByText('A-02 is the nearest free desk')).toBeOnTheScreen();
});

it('updates the offer when someone else books the desk first', async () => {
  const { api } = await renderScanner();
  await scanCode(DESK_CODES['A-01']);
  addBooking(api, { userId: 'jonas' });

  await pressButton('Book and check in');

  expect(screen.getByRole('heading', { name: 'Desk A-01 is taken' })).toBeOnTheScreen();
});

it('makes no offer after closing time', async () => {
  await renderScanner('19:00');

  await scanCode(DESK_CODES['A-01']);

  expect(screen.getByRole('heading', { name: 'You can’t book desk A-01 now' })).toBeOnTheScreen();
});

it('says that there is no booking once the sheet is closed', async () => {
  await renderScanner('19:00');
  await scanCode(DESK_CODES['A-01']);

  await pressButton('Done');

  expect(screen.getByRole('alert')).toHaveTextContent('You have no booking for this desk');
});

it('offers the desk again after a missed check-in', async () => {
  const { api } = await renderScanner('10:05');
  addBooking(api, { start: '09:00' });
  await scanCode(DESK_CODES['A-01']);

  await pressButton('See if it’s free now');

  expect(screen.getByRole('button', { name: 'Book and check in' })).toBeEnabled();
});
