import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/render-app';

function renderAdminTab() {
  return renderApp({ userId: 'ada', route: { name: 'Tabs', params: { screen: 'Admin' } } });
}

it.each(['Settings', 'People', 'Bookings', 'Insights', 'Unsent emails'])('opens %s', async name => {
  await renderAdminTab();

  await pressButton(name);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

it.each([
  ['People', 'People3'],
  ['Unsent emails', 'Unsent emails1'],
])('shows the count of %s', async (name, expectedText) => {
  await renderAdminTab();

  expect(screen.getByRole('button', { name })).toHaveTextContent(expectedText);
});

it('shows the new booking hours after they are saved', async () => {
  await renderAdminTab();
  await pressButton('Settings');
  await enterText('Opens', '07:00');
  await pressButton('Save');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Settings' })).toHaveTextContent(/07:00–18:00/);
});
