import { pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/render-app';

it('hides the user from colleagues when switched off', async () => {
  const { api } = await renderApp();
  await pressControl('tab', 'Profile');

  await pressControl('switch', 'Show me to colleagues');

  expect(api.state.users[0].visibleToColleagues).toBe(false);
});
