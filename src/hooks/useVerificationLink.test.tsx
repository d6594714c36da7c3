import { act, screen } from '@testing-library/react-native';
import { FAKE_SMS_CODE } from '../../dev/fake-api/fake-sms-code';
import { FAKE_LINK_TOKEN } from '../../dev/fake-api/routes/registration-routes';
import { enterText, flushUpdates, pressButton } from '../../test/interactions';
import { REGISTRANT, renderEmailStep, submitRegistration } from '../../test/registration';
import { renderApp } from '../../test/render-app';
import type { TestDevice } from '../../test/test-platform';

const LINK_URL = `pindesk://verify-email?token=${FAKE_LINK_TOKEN}`;

async function openUrl(device: TestDevice, url = LINK_URL) {
  act(() => device.openedUrls.emit(url));
  await flushUpdates();
}

it('acceptance check 2: opens Book when the link reaches the running app', async () => {
  const { device } = await renderEmailStep();

  await openUrl(device);

  expect(screen.getByRole('tab', { name: 'Book' })).toBeSelected();
});

it('opens Book when the link launches the app', async () => {
  const { restartApp } = await renderEmailStep();

  await restartApp({ initialUrl: LINK_URL });

  expect(screen.getByRole('tab', { name: 'Book' })).toBeSelected();
});

it('skips step 3 when the link came before the code', async () => {
  const { device } = await submitRegistration();
  await openUrl(device);

  await enterText('6-digit code', FAKE_SMS_CODE);

  expect(screen.getByRole('tab', { name: 'Book' })).toBeSelected();
});

it('asks a signed-out user to sign in', async () => {
  await renderApp({ userId: null, initialUrl: LINK_URL });

  expect(screen.getByText('Sign in to finish verifying your email.')).toBeOnTheScreen();
});

it('submits the queued link after sign-in', async () => {
  const { restartApp } = await renderEmailStep();
  await restartApp({ token: null, initialUrl: LINK_URL });

  await enterText('Work email', REGISTRANT.email);
  await enterText('Password', REGISTRANT.password);
  await pressButton('Sign in');

  expect(screen.getByRole('tab', { name: 'Book' })).toBeSelected();
});

it('explains a link that belongs to another account', async () => {
  await renderApp({ userId: 'maya', initialUrl: LINK_URL });

  expect(
    screen.getByText('That link is for another account. Sign out, then open it again.'),
  ).toBeOnTheScreen();
});

it('explains an expired link', async () => {
  const { device } = await renderEmailStep();

  await openUrl(device, 'pindesk://verify-email?token=expired');

  expect(screen.getByText('That link has expired. Tap Resend for a new one.')).toBeOnTheScreen();
});

it('confirms the verification when the link arrives twice', async () => {
  const { device } = await renderEmailStep();
  await openUrl(device);

  await openUrl(device);

  expect(screen.getByText('That email is already verified.')).toBeOnTheScreen();
});

it('verifies through Retry after a network failure', async () => {
  const { api, device } = await renderEmailStep();
  api.switches.failure = 'network';
  await openUrl(device);
  api.switches.failure = 'none';

  await pressButton('Retry');

  expect(screen.getByRole('tab', { name: 'Book' })).toBeSelected();
});

it('ignores a URL that only opens the app', async () => {
  await renderApp({ userId: null, initialUrl: 'pindesk://open' });

  expect(screen.queryByText('Sign in to finish verifying your email.')).toBeNull();
});
