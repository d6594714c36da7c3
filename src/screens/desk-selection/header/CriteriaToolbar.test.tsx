import { screen } from '@testing-library/react-native';
import { createSmallOfficeApi, selectHours, toggleDay } from '../../../../test/book-interactions';
import { pressButton, pressControl } from '../../../../test/interactions';
import { renderApp } from '../../../../test/render-app';

it('acceptance check 4: the picker blocks a start before opening time', async () => {
  await renderApp();

  await pressButton('Time: 08:00–18:00');

  expect(screen.getByLabelText('From 07:45')).toBeDisabled();
  expect(screen.queryByLabelText('From 07:00')).toBeNull();
});

it('sends 12 PM to 1 PM as 12:00–13:00', async () => {
  const { api } = await renderApp({ uses24HourClock: false });
  await selectHours('12:00 PM', '1:00 PM');

  await pressButton('Book desk A-01');
  await pressButton('Confirm');

  expect(api.state.bookings).toMatchObject([{ start: '12:00', end: '13:00' }]);
});

it('offers 17:30–18:00 at 17:20', async () => {
  await renderApp({ now: '2027-03-01T17:20:00Z' });

  expect(screen.getByRole('button', { name: 'Time: 17:30–18:00' })).toBeOnTheScreen();
});

it('does not carry a late start over to a selection without today', async () => {
  await renderApp({ now: '2027-03-01T17:20:00Z' });

  await toggleDay('Tuesday 2 March');
  await toggleDay('Monday 1 March');

  expect(screen.getByRole('button', { name: 'Time: 08:00–18:00' })).toBeOnTheScreen();
});

it('remembers the hours after a restart', async () => {
  const { restartApp } = await renderApp();
  await selectHours('09:00', '17:00');

  await restartApp();

  expect(screen.getByRole('button', { name: 'Time: 09:00–17:00' })).toBeOnTheScreen();
});

it.each([
  ['Location', 'Canal Works'],
  ['Floor', 'Floor 3'],
])('remembers the %s after a restart', async (pickerName, optionName) => {
  const { restartApp } = await renderApp();
  await pressButton(new RegExp(`^${pickerName}:`));
  await pressControl('radio', new RegExp(optionName));

  await restartApp();

  expect(screen.getByRole('button', { name: `${pickerName}: ${optionName}` })).toBeOnTheScreen();
});

it('counts the free desks that have every chosen amenity', async () => {
  await renderApp({ api: createSmallOfficeApi() });
  await pressButton('Filters');

  await pressControl('checkbox', 'Window');
  await pressControl('checkbox', 'Docking station');

  expect(screen.getByRole('button', { name: 'Show 1 free desk' })).toBeOnTheScreen();
});
