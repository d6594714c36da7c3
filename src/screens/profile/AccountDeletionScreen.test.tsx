import { screen } from '@testing-library/react-native';
import accounts from '../../../dev/accounts.json';
import { enterText, pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/render-app';

async function submitDeletion(password = accounts[0].password) {
  await pressControl('tab', 'Profile');
  await pressButton('Delete account');
  await enterText('Password', password);
  await pressButton('Delete my account');
}

it('returns to Sign in with a confirmation', async () => {
  await renderApp();

  await submitDeletion();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
});

it('reports a wrong password', async () => {
  await renderApp();

  await submitDeletion('incorrect-1');

  expect(screen.getByRole('alert')).toHaveTextContent('That isn’t your current password.');
});

it('tells the last administrator what to do first', async () => {
  await renderApp({ userId: 'ada' });

  await submitDeletion();

  expect(screen.getByRole('alert')).toHaveTextContent(/Make someone else an administrator first\./);
});
