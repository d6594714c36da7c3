import { screen } from '@testing-library/react-native';
import { createSmallOfficeApi, toggleDay } from '../../../../test/book-interactions';
import { addBooking } from '../../../../test/builders';
import { advanceTime, pressButton } from '../../../../test/interactions';
import { renderApp } from '../../../../test/render-app';

function getSelectedDay() {
  return screen.getByRole('checkbox', { checked: true });
}

it('selects the next bookable day at 17:50', async () => {
  await renderApp({ now: '2027-03-01T17:50:00Z' });

  expect(getSelectedDay()).toHaveAccessibleName('Tuesday 2 March');
});

it('takes today from the organisation’s timezone', async () => {
  const api = createSmallOfficeApi();
  api.state.settings.timezone = 'America/Los_Angeles';

  await renderApp({ api, now: '2027-03-02T01:00:00Z' });

  expect(screen.getByRole('checkbox', { name: 'Monday 1 March' })).toHaveTextContent('Today1');
  expect(screen.getByText('17:15–18:00')).toBeOnTheScreen();
});

it('drops yesterday when the app stays open past midnight', async () => {
  await renderApp({ now: '2027-03-01T23:59:30Z' });

  await advanceTime(60_000);

  expect(getSelectedDay()).toHaveTextContent('Today2');
  expect(screen.queryByText('1')).toBeNull();
});

it.each(['00:05', '23:55'])('at %s offers 15 March but not 16 March', async time => {
  await renderApp({ now: `2027-03-01T${time}:00Z` });

  expect(screen.getAllByRole('checkbox').at(-1)).toHaveAccessibleName('Monday 15 March');
});

it('keeps the last selected day', async () => {
  await renderApp();

  await toggleDay('Monday 1 March');

  expect(screen.getByText('Pick another day before you remove this one.')).toBeOnTheScreen();
});

it('gives the reason for a closure', async () => {
  const api = createSmallOfficeApi();
  api.state.locations[0].closures = [{ id: 'closure-1', date: '2027-03-03', reason: 'Fire drill' }];
  await renderApp({ api });

  await pressButton(/Wednesday 3 March/);

  expect(screen.getByText('Closed on Wednesday 3 March: Fire drill')).toBeOnTheScreen();
});

it('counts a desk as free only if it is free on every selected day', async () => {
  const api = createSmallOfficeApi();
  addBooking(api, { userId: 'jonas', date: '2027-03-02' });
  await renderApp({ api });

  await toggleDay('Tuesday 2 March');

  expect(screen.getByText('London · 2 of 3 desks free')).toBeOnTheScreen();
});
