import { screen } from '@testing-library/react-native';
import accounts from '../../../dev/accounts.json';
import { advanceTime, enterText, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/render-app';

const [account] = accounts;

async function submitCredentials({ email = account.email, password = account.password } = {}) {
  await enterText('Work email', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

it('opens Book after a correct sign-in', async () => {
  await renderApp({ userId: null });

  await submitCredentials();

  expect(screen.getByRole('tab', { name: 'Book' })).toBeSelected();
});

it('stores the session token in the token store', async () => {
  const { device } = await renderApp({ userId: null });

  await submitCredentials();

  expect(device.token).toBe('token-maya');
});

it('accepts an email typed with capitals and a trailing space', async () => {
  await renderApp({ userId: null });

  await submitCredentials({ email: 'Maya.Rao@Example.com ' });

  expect(screen.getByRole('tab', { name: 'Book' })).toBeSelected();
});

it('reports a wrong password', async () => {
  await renderApp({ userId: null });

  await submitCredentials({ password: 'incorrect-1' });

  expect(screen.getByRole('alert')).toHaveTextContent('Wrong email or password');
});

it('asks for a missing email at its field', async () => {
  await renderApp({ userId: null });

  await submitCredentials({ email: '' });

  expect(screen.getByRole('alert')).toHaveTextContent('Enter your work email.');
});

it('disables the button while the request is in flight', async () => {
  const { api } = await renderApp({ userId: null });
  api.switches.delayMs = 1_000;

  await submitCredentials();

  expect(screen.getByRole('button', { name: 'Sign in', busy: true })).toBeDisabled();
});

it('reports a timeout after 15 seconds', async () => {
  const { api } = await renderApp({ userId: null });
  api.switches.delayMs = 20_000;
  await submitCredentials();

  await advanceTime(15_000);

  expect(screen.getByText('Pindesk took too long to answer.')).toBeOnTheScreen();
});

it('signs in through Retry after a network failure', async () => {
  const { api } = await renderApp({ userId: null });
  api.switches.failure = 'network';
  await submitCredentials();
  api.switches.failure = 'none';

  await pressButton('Retry');

  expect(screen.getByRole('tab', { name: 'Book' })).toBeSelected();
});
