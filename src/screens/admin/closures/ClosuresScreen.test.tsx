import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fake-api/fake-api';
import { addBooking } from '../../../../test/builders';
import { enterText, pressButton } from '../../../../test/interactions';
import { renderApp } from '../../../../test/render-app';

function renderClosures(api = createFakeApi()) {
  return renderApp({
    api,
    userId: 'ada',
    route: { name: 'Closures', params: { locationId: 'london' } },
  });
}

async function fillClosureForm({ reason = 'Burst pipe' } = {}) {
  await pressButton('Add closure');
  await enterText('First day', '2027-03-02');
  await enterText('Last day', '2027-03-04');
  await enterText('Reason', reason);
}

it('lists a new range as one closure', async () => {
  await renderClosures();
  await fillClosureForm();
  await pressButton('Continue');

  await pressButton('Confirm closure');

  expect(
    screen.getByRole('button', { name: 'Remove Burst pipe, 2 Mar – 4 Mar 2027' }),
  ).toBeOnTheScreen();
});

it('counts the affected bookings as the dates are chosen', async () => {
  const { api } = await renderClosures();
  addBooking(api, { date: '2027-03-02' });
  addBooking(api, { date: '2027-03-04' });

  await fillClosureForm();

  expect(screen.getByText(/^2 bookings will be cancelled/)).toBeOnTheScreen();
});

it('counts again before asking for confirmation', async () => {
  const { api } = await renderClosures();
  await fillClosureForm();
  addBooking(api, { date: '2027-03-03' });

  await pressButton('Continue');

  expect(screen.getByText(/^1 booking will be cancelled/)).toBeOnTheScreen();
});

it('asks for a reason', async () => {
  await renderClosures();
  await fillClosureForm({ reason: '  ' });

  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a reason.');
});

it('asks before a typed reason is lost', async () => {
  await renderClosures();
  await fillClosureForm();

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});

it('shows the empty state after the only closure is removed', async () => {
  const api = createFakeApi();
  api.state.locations[0].closures = [{ id: 'closure-1', date: '2027-03-05', reason: 'Away day' }];
  await renderClosures(api);
  await pressButton('Remove Away day, Fri 5 Mar 2027');

  await pressButton('Remove closure');

  expect(screen.getByRole('heading', { name: 'No closures planned' })).toBeOnTheScreen();
});

it('disables Add closure while offline', async () => {
  const { setOnline } = await renderClosures();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Add closure' })).toBeDisabled();
});
