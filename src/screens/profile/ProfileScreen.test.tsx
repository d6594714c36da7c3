import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/render-app';

function renderProfile() {
  return renderApp({ route: { name: 'Tabs', params: { screen: 'Profile' } } });
}

async function confirmSignOut() {
  await pressButton('Sign out');
  await pressButton('Sign out');
}

it('shows the name, email and mobile number', async () => {
  await renderProfile();

  expect(screen.getByText('Maya Rao')).toBeOnTheScreen();
  expect(screen.getByText('maya.rao@example.com')).toBeOnTheScreen();
  expect(screen.getByText('+44 7700 900123')).toBeOnTheScreen();
});

it('keeps the dark appearance after a restart', async () => {
  const { restartApp } = await renderProfile();
  await pressButton(/Appearance/);
  await pressControl('radio', 'Dark');

  await restartApp();
  await pressControl('tab', 'Profile');

  expect(screen.getByRole('heading', { name: 'Profile' })).toHaveStyle({ color: '#FFFFFF' });
});

it('ends the session on the server at sign-out', async () => {
  const { api } = await renderProfile();

  await confirmSignOut();

  expect(api.requests.map(({ url }) => url)).toContain('/auth/logout');
});

it('clears the saved data at sign-out', async () => {
  const { device } = await renderProfile();
  await advanceTime(2_000);

  await confirmSignOut();
  await advanceTime(2_000);

  expect([...device.storage.values()].join()).not.toContain('Maya');
});

it('signs out while offline', async () => {
  const { device, setOnline } = await renderProfile();
  await setOnline(false);

  await confirmSignOut();

  expect(device.token).toBeNull();
});
