import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { FAKE_SMS_CODE, UNREACHABLE_MOBILE } from '../../../dev/fake-api/fake-sms-code';
import { advanceTime, enterText, pressButton } from '../../../test/interactions';
import { submitRegistration } from '../../../test/registration';

function enterCode(code: string) {
  return enterText('6-digit code', code);
}

async function exhaustAttempts() {
  for (const code of ['000001', '000002', '000003']) {
    await enterCode(code);
  }
}

it('opens step 3 after the correct code', async () => {
  await submitRegistration();

  await enterCode(FAKE_SMS_CODE);

  expect(screen.getByRole('heading', { name: 'Step 3 of 3' })).toBeOnTheScreen();
});

it('asks the system for SMS autofill', async () => {
  await submitRegistration();

  expect(screen.getByLabelText('6-digit code')).toHaveProp(
    'autoComplete',
    Platform.select({ ios: 'one-time-code', android: 'sms-otp' }),
  );
});

it('shows the attempts left after a wrong code', async () => {
  await submitRegistration();

  await enterCode('000000');

  expect(screen.getByRole('alert')).toHaveTextContent('That code isn’t right. 2 attempts left.');
});

it('empties the cells after a wrong code', async () => {
  await submitRegistration();

  await enterCode('000000');

  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

it('asks for a new code after three wrong ones', async () => {
  await submitRegistration();

  await exhaustAttempts();

  expect(screen.getByRole('alert')).toHaveTextContent(
    'No attempts left. Tap Resend for a new code.',
  );
});

it('accepts a resent code after the attempts ran out', async () => {
  await submitRegistration();
  await exhaustAttempts();
  await advanceTime(61_000);

  await pressButton('Resend');
  await enterCode(FAKE_SMS_CODE);

  expect(screen.getByRole('heading', { name: 'Step 3 of 3' })).toBeOnTheScreen();
});

it('reports an expired code', async () => {
  await submitRegistration();
  await advanceTime(5 * 60_000);

  await enterCode(FAKE_SMS_CODE);

  expect(screen.getByRole('alert')).toHaveTextContent(
    'That code has expired. Tap Resend for a new one.',
  );
});

it('resumes the Resend countdown after a restart', async () => {
  const { restartApp } = await submitRegistration();
  await advanceTime(16_000);

  await restartApp();

  expect(screen.getByRole('button', { name: 'Resend in 0:42' })).toBeDisabled();
});

it('offers Resend at once when the SMS was not sent', async () => {
  await submitRegistration({ mobile: UNREACHABLE_MOBILE });

  expect(screen.getByRole('heading', { name: 'We couldn’t send your code' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resend' })).toBeEnabled();
});

it('reports a resend that failed', async () => {
  await submitRegistration({ mobile: UNREACHABLE_MOBILE });

  await pressButton('Resend');

  expect(screen.getByText('We couldn’t text that number. Please try again.')).toBeOnTheScreen();
});

it('sends the code to a corrected number', async () => {
  await submitRegistration({ mobile: UNREACHABLE_MOBILE });

  await pressButton('Change number');
  await enterText('Mobile number', '+44 7700 900501');
  await pressButton('Send code');

  expect(screen.getByText(/We sent it to \+44 7700 900501\./)).toBeOnTheScreen();
});

it('returns to Sign in through Finish later', async () => {
  await submitRegistration();

  await pressButton('Back');
  await pressButton('Finish later');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
