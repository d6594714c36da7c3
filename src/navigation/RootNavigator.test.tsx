import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../dev/fake-api/fake-api';
import { advanceTime } from '../../test/interactions';
import { renderApp } from '../../test/render-app';

it('hides the splash once the session is known', async () => {
  const { platform } = await renderApp();

  expect(platform.hideSplash).toHaveBeenCalledTimes(1);
});

it('shows the Admin tab to an administrator', async () => {
  await renderApp({ userId: 'ada' });

  expect(screen.getByRole('tab', { name: 'Admin' })).toBeOnTheScreen();
});

it('hides the Admin tab from an employee', async () => {
  await renderApp({ userId: 'maya' });

  expect(screen.queryByRole('tab', { name: 'Admin' })).toBeNull();
});

it('returns to Sign in when the token belongs to a disabled user', async () => {
  const api = createFakeApi();
  api.state.users[0].status = 'disabled';

  await renderApp({ api });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('clears the saved data after a 401', async () => {
  const { api, device, restartApp } = await renderApp();
  api.state.users[0].status = 'disabled';

  await restartApp();
  await advanceTime(2_000);

  expect([...device.storage.values()].join()).not.toContain('Maya');
});

it('keeps the session after a timeout', async () => {
  const { api, device, restartApp } = await renderApp();
  api.switches.delayMs = 20_000;

  await restartApp();
  await advanceTime(15_000);

  expect(device.token).toBe('token-maya');
});

it('keeps the session token out of the key-value store', async () => {
  const { device } = await renderApp();

  await advanceTime(2_000);

  expect([...device.storage.values()].join()).not.toContain('token-maya');
});

it('shows the offline banner after a cold start with no network', async () => {
  const { restartApp } = await renderApp();

  await restartApp({ isOnline: false });

  expect(screen.getByText('Offline — showing saved data')).toBeOnTheScreen();
});

it('counts an unreachable server as offline', async () => {
  const { api, restartApp } = await renderApp();
  api.switches.failure = 'network';

  await restartApp();

  expect(screen.getByText('Offline — showing saved data')).toBeOnTheScreen();
});

it('goes online by itself when the server is reachable again', async () => {
  const { api, restartApp } = await renderApp();
  api.switches.failure = 'network';
  await restartApp();
  api.switches.failure = 'none';

  await advanceTime(5_000);

  expect(screen.queryByText('Offline — showing saved data')).toBeNull();
});

it('explains an offline start when nothing is saved', async () => {
  await renderApp({ isOnline: false });

  expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
});

it('offers a single Retry when a server fault leaves the screen without data', async () => {
  const api = createFakeApi();
  api.switches.failure = 'server';

  await renderApp({ api });

  expect(screen.getAllByRole('button', { name: 'Retry' })).toHaveLength(1);
});
