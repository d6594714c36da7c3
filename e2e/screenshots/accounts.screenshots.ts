import {
  enterSmsCode,
  fillField,
  pressButton,
  readEmailedLink,
  registrant,
  submitRegistrationForm,
} from '../support/account-flows';
import { admin, employee } from '../support/accounts';
import { test } from '../support/screenshot-fixtures';

const longNamedRegistrant = {
  ...registrant,
  name: 'Alexandra Featherstonehaugh-Cholmondeley',
  email: 'alexandra.featherstonehaugh.cholmondeley@example.com',
};

test('registration', async ({ page, openApp, phone, server, captureScreenshot }) => {
  await openApp();
  await pressButton(page, 'Register');
  await pressButton(page, 'Continue');
  await captureScreenshot('registration-incomplete');
  await submitRegistrationForm(page, { ...registrant, email: 'ann@example.net' });
  await page.getByText('Use your work email address.').waitFor();
  await captureScreenshot('registration-refused');

  await submitRegistrationForm(page, longNamedRegistrant);
  await enterSmsCode(page, server);
  await captureScreenshot('email-verification');
  await pressButton(page, 'Use a different email');
  await captureScreenshot('email-correction');

  const { search } = new URL(await readEmailedLink(server, longNamedRegistrant.email));
  await phone.openUrl(`pindesk://verify-email${search}`);
  await page.getByRole('tab', { name: 'Profile' }).dispatchEvent('click');
  await captureScreenshot('profile-long-name');
});

test('SMS code', async ({ page, openApp, captureScreenshot }) => {
  await openApp();
  await pressButton(page, 'Register');
  await submitRegistrationForm(page);
  await fillField(page, '6-digit code', '481');
  await captureScreenshot('sms-code');
  for (const attemptsLeft of ['2', '1', 'No']) {
    await fillField(page, '6-digit code', '000000');
    await page.getByText(`${attemptsLeft} attempt`).waitFor();
  }
  await captureScreenshot('sms-code-attempts-exceeded');
  await pressButton(page, 'Change number');
  await captureScreenshot('mobile-correction');

  await page.route('**/auth/verification', route =>
    route.fulfill({
      json: { otpState: 'notSent', smsResendAfterSeconds: 0, emailResendAfterSeconds: 0 },
    }),
  );
  await page.reload();
  await page.getByText('We couldn’t send your code').waitFor();
  await captureScreenshot('sms-code-not-sent');
  await pressButton(page, 'Back');
  await captureScreenshot('registration-exit');
});

test('forgot password', async ({ page, openApp, phone, captureScreenshot }) => {
  await openApp();
  await fillField(page, 'Work email', employee.email);
  await phone.openUrl('pindesk://verify-email?token=queued');
  await captureScreenshot('sign-in-queued-link');
  await pressButton(page, 'Forgot password');
  await pressButton(page, 'Send reset link');
  await page.getByText('Check your inbox').waitFor();
  await captureScreenshot('password-reset-sent');
  await pressButton(page, 'Back');
  await pressButton(page, 'Send reset link');
  await page.getByText('Too many attempts').waitFor();
  await captureScreenshot('password-reset-rate-limited');
});

test('profile', async ({ page, openApp, captureScreenshot }) => {
  await openApp(admin);
  await page.getByRole('tab', { name: 'Profile' }).tap();
  await captureScreenshot('profile');
  await page.getByRole('button', { name: 'Appearance' }).tap();
  await captureScreenshot('profile-appearance');
  await page.getByRole('radio', { name: 'System' }).tap();
  await pressButton(page, 'Sign out');
  await captureScreenshot('profile-sign-out');
  await pressButton(page, 'Not now');

  await pressButton(page, 'Change password');
  await fillField(page, 'New password', 'battery-staple');
  await captureScreenshot('password-change');
  await pressButton(page, 'Back');

  await pressButton(page, 'Delete account');
  await fillField(page, 'Password', admin.password);
  await pressButton(page, 'Delete my account');
  await page.getByRole('alert').waitFor();
  await captureScreenshot('account-deletion-last-admin');
});
