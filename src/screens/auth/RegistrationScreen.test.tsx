import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../../../test/interactions';
import { submitRegistration } from '../../../test/registration';
import { renderApp } from '../../../test/render-app';

it('acceptance check 1: reports a domain that is not allowed', async () => {
  await submitRegistration({ email: 'ann@example.net' });

  expect(screen.getByRole('alert')).toHaveTextContent('Use your work email address.');
});

it('keeps the typed values after a refusal', async () => {
  await submitRegistration({ email: 'ann@example.net' });

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ann Weber');
});

it('clears the refusal once the email is edited', async () => {
  await submitRegistration({ email: 'ann@example.net' });

  await enterText('Work email', 'ann@example.com');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('asks before discarding typed text', async () => {
  await renderApp({ userId: null, route: { name: 'Registration' } });
  await enterText('Full name', 'Ann Weber');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});

it('points the owner of an existing account to Sign in', async () => {
  await submitRegistration({ email: 'maya.rao@example.com' });

  expect(screen.getByRole('alert')).toHaveTextContent(
    'This email already has an account. Sign in instead.',
  );
});

it('asks for a missing country code', async () => {
  await submitRegistration({ mobile: '07700 900500' });

  expect(screen.getByRole('alert')).toHaveTextContent('Start with your country code, such as +44.');
});

it('updates the password hints while the user types', async () => {
  await renderApp({ userId: null, route: { name: 'Registration' } });

  await enterText('Password', 'abcdefgh');

  expect(screen.getByLabelText('8 characters: done')).toBeOnTheScreen();
  expect(screen.getByLabelText('A digit: still needed')).toBeOnTheScreen();
});

it('names the normalized number in step 2', async () => {
  await submitRegistration({ mobile: '+44 (0)7700-900500' });

  expect(screen.getByText(/We sent it to \+44 7700 900500\./)).toBeOnTheScreen();
});
