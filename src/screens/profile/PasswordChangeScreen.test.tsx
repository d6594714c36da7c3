import { screen } from '@testing-library/react-native';
import accounts from '../../../dev/accounts.json';
import { advanceTime, enterText, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/render-app';

const route = { name: 'PasswordChange' };

async function submitPasswords({
  currentPassword = accounts[0].password,
  newPassword = 'battery-staple-2',
} = {}) {
  await enterText('Current password', currentPassword);
  await enterText('New password', newPassword);
  await pressButton('Save password');
}

it('saves the new password', async () => {
  const { api } = await renderApp({ route });

  await submitPasswords();

  expect(api.state.users[0].password).toBe('battery-staple-2');
});

it('closes with a confirmation after saving', async () => {
  await renderApp({ route });

  await submitPasswords();

  expect(screen.getByText('Your password has been changed.')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
});

it('reports a wrong current password', async () => {
  await renderApp({ route });

  await submitPasswords({ currentPassword: 'incorrect-1' });

  expect(screen.getByRole('alert')).toHaveTextContent('That isn’t your current password.');
});

it('reports a weak new password', async () => {
  await renderApp({ route });

  await submitPasswords({ newPassword: 'short' });

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Use at least 8 characters, with a letter and a digit.',
  );
});

it('disables saving while offline', async () => {
  const { setOnline } = await renderApp({ route });

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Save password' })).toBeDisabled();
});

it('leaves a screen open that the user reached while saving', async () => {
  const { api } = await renderApp({ route });
  api.switches.delayMs = 1_000;
  await submitPasswords();
  await pressButton('Back');
  await pressButton('Scan a desk');

  await advanceTime(1_000);

  expect(screen.getByText('Scan the code on a desk')).toBeOnTheScreen();
});
