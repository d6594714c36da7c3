import { FAKE_SMS_CODE } from '../dev/fake-api/fake-sms-code';
import { enterText, pressButton } from './interactions';
import { renderApp } from './render-app';

export const REGISTRANT = {
  name: 'Ann Weber',
  email: 'ann@example.com',
  mobile: '+44 7700 900500',
  password: 'correct-horse-1',
};

/** Starts a fresh install and submits step 1. */
export async function submitRegistration(overrides: Partial<typeof REGISTRANT> = {}) {
  const { name, email, mobile, password } = { ...REGISTRANT, ...overrides };
  const app = await renderApp({ userId: null });
  await pressButton('Register');
  await enterText('Full name', name);
  await enterText('Work email', email);
  await enterText('Mobile number', mobile);
  await enterText('Password', password);
  await pressButton('Continue');
  return app;
}

export async function renderEmailStep() {
  const app = await submitRegistration();
  await enterText('6-digit code', FAKE_SMS_CODE);
  return app;
}
