import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../dev/fake-api/fake-api';
import { addBooking } from '../../../test/builders';
import { advanceTime, enterText, pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/render-app';

async function renderColleagues({ visibleToColleagues = true } = {}) {
  const api = createFakeApi();
  api.state.users[0].visibleToColleagues = visibleToColleagues;
  addBooking(api, { userId: 'jonas', deskId: 'london-floor-3-B-02' });
  const app = await renderApp({ api });
  await pressButton('Who’s in: 1 colleague');
  return app;
}

it('lists a colleague with their desk', async () => {
  await renderColleagues();

  expect(screen.getByText('Jonas Lind')).toBeOnTheScreen();
  expect(screen.getByText('Floor 3 · B-02')).toBeOnTheScreen();
});

it('says when no one is in on the chosen day', async () => {
  await renderColleagues();

  await pressControl('radio', 'Tuesday 2 March');

  expect(screen.getByText('No one to show yet')).toBeOnTheScreen();
});

it('says when no one matches the search', async () => {
  await renderColleagues();

  await enterText('Find a colleague', 'Ada');
  await advanceTime(300);

  expect(screen.getByText('No one by that name')).toBeOnTheScreen();
});

it('moves a starred colleague to Favourites', async () => {
  await renderColleagues();

  await pressButton('Add Jonas Lind to favourites');

  expect(screen.getByRole('heading', { name: 'Favourites' })).toBeOnTheScreen();
});

it('suggests a desk on the colleague’s floor after Sit nearby', async () => {
  await renderColleagues();

  await pressButton('Sit near Jonas Lind');

  expect(screen.getByRole('button', { name: 'Floor: Floor 3' })).toBeOnTheScreen();
  expect(screen.getByText(/^Near Jonas Lind/)).toBeOnTheScreen();
});

it.each([
  ['Show me to colleagues', true],
  ['Keep me hidden', false],
])('saves the answer "%s" to the opt-in', async (answer, expectedVisibility) => {
  const { api } = await renderColleagues({ visibleToColleagues: null });

  await pressButton(answer);

  expect(api.state.users[0].visibleToColleagues).toBe(expectedVisibility);
});

it('does not ask again after the opt-in was declined', async () => {
  await renderColleagues({ visibleToColleagues: false });

  expect(screen.queryByText('Let colleagues find you?')).toBeNull();
});
