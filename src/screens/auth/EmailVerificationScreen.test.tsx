import { screen } from '@testing-library/react-native';
import { advanceTime, enterText, pressButton } from '../../../test/interactions';
import { renderEmailStep } from '../../../test/registration';

async function submitCorrectedEmail(email: string) {
  await pressButton('Use a different email');
  await enterText('Work email', email);
  await pressButton('Send link');
}

it('opens Book by itself once the email is verified on another device', async () => {
  const { api } = await renderEmailStep();

  api.state.users = api.state.users.map(user => ({
    ...user,
    emailVerified: true,
    status: 'active',
  }));
  await advanceTime(3_000);

  expect(screen.getByRole('tab', { name: 'Book' })).toBeSelected();
});

it('resumes at step 3 after a restart', async () => {
  const { restartApp } = await renderEmailStep();

  await restartApp();

  expect(screen.getByRole('heading', { name: 'Check your inbox' })).toBeOnTheScreen();
});

it('locks Resend for 60 seconds after each email', async () => {
  await renderEmailStep();
  await advanceTime(61_000);

  await pressButton('Resend');

  expect(screen.getByRole('button', { name: 'Resend in 1:00' })).toBeDisabled();
});

it('disables Resend while offline', async () => {
  const { setOnline } = await renderEmailStep();
  await advanceTime(61_000);

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Resend' })).toBeDisabled();
});

it('sends the link to a corrected email', async () => {
  await renderEmailStep();

  await submitCorrectedEmail('ann.weber@example.com');

  expect(screen.getByText('ann.weber@example.com')).toBeOnTheScreen();
});

it('refuses a corrected email outside the allowed domains', async () => {
  await renderEmailStep();

  await submitCorrectedEmail('ann@example.net');

  expect(screen.getByRole('alert')).toHaveTextContent('Use your work email address.');
});
