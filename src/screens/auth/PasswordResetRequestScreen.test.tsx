import { screen } from '@testing-library/react-native';
import { advanceTime, enterText, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/render-app';

async function requestResetLink(email = 'maya.rao@example.com') {
  const app = await renderApp({ userId: null });
  await enterText('Work email', email);
  await pressButton('Forgot password');
  await pressButton('Send reset link');
  return app;
}

it.each(['maya.rao@example.com', 'nobody@example.com'])(
  'shows the same confirmation for %s',
  async email => {
    await requestResetLink(email);

    expect(
      screen.getByText(`If this email has an account, we’ve sent it a reset link: ${email}`),
    ).toBeOnTheScreen();
  },
);

it('asks for a missing email at its field', async () => {
  await requestResetLink('');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter your work email.');
});

it('requests another link after 60 seconds', async () => {
  const { api } = await requestResetLink();
  await advanceTime(61_000);

  await pressButton('Resend');

  expect(api.requests.filter(({ url }) => url === '/auth/forgot')).toHaveLength(2);
});

it('leads back to Sign in', async () => {
  await requestResetLink();

  await pressButton('Back to sign in');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
