import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../dev/fake-api/fake-api';
import { addBooking } from '../../../test/builders';
import { advanceTime, enterText, pressButton } from '../../../test/interactions';
import { renderBookingDetail } from '../../../test/render-booking';

async function renderTransfer() {
  const api = createFakeApi();
  addBooking(api, { groupId: 'team', deskId: 'london-floor-2-A-02' });
  const app = await renderBookingDetail('08:00', { groupId: 'team' }, api);
  await pressButton('Hand over');
  return app;
}

async function searchColleagues(text: string) {
  await enterText('Search colleagues', text);
  await advanceTime(500);
}

it('offers no transfer for a single desk', async () => {
  await renderBookingDetail('08:00');

  expect(screen.queryByRole('button', { name: 'Hand over' })).toBeNull();
});

it('transfers a team booking to the chosen colleague', async () => {
  const { booking } = await renderTransfer();

  await pressButton(/Jonas Lind/);
  await pressButton('Hand over desk');

  expect(booking.userId).toBe('jonas');
  expect(screen.getByRole('status')).toHaveTextContent('Handed over to Jonas Lind');
});

it('reports a colleague who already has a desk', async () => {
  const { api } = await renderTransfer();
  addBooking(api, { userId: 'jonas', deskId: 'london-floor-2-A-03' });

  await pressButton(/Jonas Lind/);
  await pressButton('Hand over desk');

  expect(screen.getByRole('status')).toHaveTextContent('They already have a desk at that time.');
});

it('narrows the colleagues by name', async () => {
  await renderTransfer();

  await searchColleagues('ada');

  expect(screen.getByText('Ada Okafor')).toBeOnTheScreen();
  expect(screen.queryByText('Jonas Lind')).toBeNull();
});

it('explains a search without results', async () => {
  await renderTransfer();

  await searchColleagues('zed');

  expect(screen.getByText('No colleagues found')).toBeOnTheScreen();
});

it('disables the transfer offline', async () => {
  const { setOnline } = await renderTransfer();
  await pressButton(/Jonas Lind/);

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Hand over desk' })).toBeDisabled();
});

it('confirms the transfer when Retry follows a lost reply', async () => {
  const { api } = await renderTransfer();
  await pressButton(/Jonas Lind/);
  api.switches.failure = 'lostReply';
  await pressButton('Hand over desk');
  api.switches.failure = 'none';

  await pressButton('Retry');

  expect(screen.getByRole('status')).toHaveTextContent('Handed over to Jonas Lind');
});
