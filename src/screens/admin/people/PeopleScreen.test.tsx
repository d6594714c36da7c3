import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fake-api/fake-api';
import { requireById } from '../../../../dev/fake-api/fake-route';
import type { FakeUser } from '../../../../dev/fake-api/fake-state';
import { advanceTime, enterText, pressButton, pressControl } from '../../../../test/interactions';
import { renderApp } from '../../../../test/render-app';

function renderPeople({ jonas }: { jonas?: Partial<FakeUser> } = {}) {
  const api = createFakeApi();
  Object.assign(requireById(api.state.users, 'jonas'), jonas);
  return renderApp({ api, userId: 'ada', route: { name: 'People' } });
}

async function searchPeople(text: string) {
  await enterText('Search by name or email', text);
  await advanceTime(250);
}

async function confirmAction(userName: string, actionLabel: string) {
  await pressButton(userName);
  await pressButton(actionLabel);
  await pressButton(actionLabel);
}

it('narrows the list to the search', async () => {
  await renderPeople();

  await searchPeople('lind');

  expect(screen.getByText(/@example.com/)).toHaveTextContent('jonas.lind@example.com');
});

it('says when nobody matches the search', async () => {
  await renderPeople();

  await searchPeople('zzz');

  expect(screen.getByRole('heading', { name: 'Nobody found' })).toBeOnTheScreen();
});

it('narrows the list to disabled accounts', async () => {
  await renderPeople({ jonas: { status: 'disabled' } });

  await pressControl('tab', 'Disabled');

  expect(screen.getByText(/@example.com/)).toHaveTextContent('jonas.lind@example.com');
});

it('requests the next page of a search at the end of the list', async () => {
  const { api } = await renderPeople();
  const [maya] = api.state.users;
  api.state.users.push(
    ...Array.from({ length: 50 }, (_, index) => ({ ...maya, id: `user-${index}` })),
  );

  // Jest measures no row heights, so the end of the list is in view at once.
  await searchPeople('maya');

  expect(api.requests.at(-1)?.query).toEqual({ search: 'maya', cursor: '50' });
});

it.each([
  { action: 'Make administrator', jonas: {}, expectedText: /Jonas LindAdmin/ },
  { action: 'Disable account', jonas: {}, expectedText: /Jonas LindDisabled/ },
  { action: 'Remove admin access', jonas: { role: 'admin' }, expectedText: /Jonas Lindjonas/ },
  { action: 'Enable account', jonas: { status: 'disabled' }, expectedText: /Jonas Lindjonas/ },
] as const)('updates the badge after "$action"', async ({ action, jonas, expectedText }) => {
  await renderPeople({ jonas });

  await confirmAction('Jonas Lind', action);

  expect(screen.getByRole('button', { name: 'Jonas Lind' })).toHaveTextContent(expectedText);
});

it('explains why the last administrator cannot be demoted', async () => {
  await renderPeople();

  await confirmAction('Ada Okafor', 'Remove admin access');

  expect(screen.getByText(/needs at least one administrator/)).toBeOnTheScreen();
});

it('closes the admin screens when administrators demote themselves', async () => {
  await renderPeople({ jonas: { role: 'admin' } });

  await confirmAction('Ada Okafor', 'Remove admin access');

  expect(screen.queryByRole('heading', { name: 'People' })).not.toBeOnTheScreen();
});

it('disables the actions while offline', async () => {
  const { setOnline } = await renderPeople();
  await setOnline(false);

  await pressButton('Jonas Lind');

  expect(screen.getByRole('button', { name: 'Disable account' })).toBeDisabled();
});
