import { screen } from '@testing-library/react-native';
import type { FakeApi } from '../../../../dev/fake-api/fake-api';
import { enterText, pressButton, pressControl } from '../../../../test/interactions';
import { renderApp } from '../../../../test/render-app';

function renderSettings() {
  return renderApp({ userId: 'ada', route: { name: 'Settings' } });
}

function listUpdates(api: FakeApi) {
  return api.requests.filter(({ method }) => method === 'patch').map(({ body }) => body);
}

async function addDomain(text: string) {
  await pressButton('Add domain');
  await enterText('Email domain', text);
  await pressButton('Add');
}

it('sends only the changed fields', async () => {
  const { api } = await renderSettings();
  await pressButton('Increase Book ahead');
  await pressControl('checkbox', 'Saturday');

  await pressButton('Save');

  expect(listUpdates(api)).toEqual([{ horizonDays: 15, bookableWeekdays: [1, 2, 3, 4, 5, 6] }]);
});

it('disables Save once a change is reverted', async () => {
  await renderSettings();
  await pressControl('checkbox', 'Monday');

  await pressControl('checkbox', 'Monday');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('disables Save while offline', async () => {
  const { setOnline } = await renderSettings();
  await pressButton('Increase Book ahead');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('stops a stepper at its minimum', async () => {
  await renderSettings();

  await pressButton('Decrease Shortest booking');

  expect(screen.getByRole('button', { name: 'Decrease Shortest booking' })).toBeDisabled();
});

it.each([
  ['19:00', 'Closing time must be after opening time.'],
  ['17:45', 'The shortest booking must fit within the booking hours.'],
])('reports an opening time of %s at once', async (openTime, expectedMessage) => {
  await renderSettings();

  await enterText('Opens', openTime);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('does not send invalid settings', async () => {
  const { api } = await renderSettings();
  await enterText('Closes', '07:00');

  await pressButton('Save');

  expect(listUpdates(api)).toEqual([]);
});

it('saves a domain typed as "@Acme.COM "', async () => {
  const { api } = await renderSettings();
  await addDomain('@Acme.COM ');

  await pressButton('Save');

  expect(listUpdates(api)).toEqual([{ allowedDomains: ['acme.com', 'example.com'] }]);
});

it('explains that removing the last domain stops registration', async () => {
  await renderSettings();

  await pressButton('Remove example.com');

  expect(screen.getByText('Nobody can register until you add a domain.')).toBeOnTheScreen();
});

it('warns that bookings keep their clock times in a new time zone', async () => {
  await renderSettings();
  await pressButton('Time zone');
  await enterText('Search cities and regions', 'new york');
  await pressControl('radio', 'New York');

  await pressButton('Save');

  expect(
    screen.getByText(/keeps its date and clock times, now in America\/New York/),
  ).toBeOnTheScreen();
});

it('does not turn retention on before it is confirmed', async () => {
  const { api } = await renderSettings();
  await pressControl('switch', 'Anonymise old bookings');

  await pressButton('Save');

  expect(listUpdates(api)).toEqual([]);
});

it('turns retention on once it is confirmed', async () => {
  const { api } = await renderSettings();
  await pressControl('switch', 'Anonymise old bookings');
  await pressButton('Save');

  await pressButton('Save and erase');

  expect(listUpdates(api)).toEqual([{ retentionDays: 365 }]);
});

it('saves through Retry after a network failure', async () => {
  const { api } = await renderSettings();
  await pressButton('Increase Book ahead');
  api.switches.failure = 'network';
  await pressButton('Save');
  api.switches.failure = 'none';

  await pressButton('Retry');

  expect(api.state.settings.horizonDays).toBe(15);
});

it('keeps unsaved changes when the administrator keeps editing', async () => {
  await renderSettings();
  await pressButton('Increase Book ahead');
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(screen.getByText('15 days')).toBeOnTheScreen();
});

it('leaves the screen when unsaved changes are discarded', async () => {
  await renderSettings();
  await pressButton('Increase Book ahead');
  await pressButton('Back');

  await pressButton('Discard');

  expect(screen.queryByRole('heading', { name: 'Settings' })).not.toBeOnTheScreen();
});
