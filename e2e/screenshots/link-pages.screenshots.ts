import {
  fillField,
  PHONE_USER_AGENT,
  pressButton,
  readEmailedLink,
  registrant,
  submitResetPage,
} from '../support/account-flows';
import { employee } from '../support/accounts';
import { createApiClient } from '../support/api-requests';
import { test } from '../support/screenshot-fixtures';
import type { ServerControls } from '../support/server-controls';

async function createVerificationLink(server: ServerControls): Promise<string> {
  await createApiClient(server.url)('post', '/auth/register', { body: registrant });
  return readEmailedLink(server, registrant.email);
}

test('verification page', async ({ page, server, captureScreenshot }) => {
  const link = await createVerificationLink(server);
  await page.goto(link);
  await captureScreenshot('page-verify');
  await fillField(page, 'Password', 'incorrect-1');
  await pressButton(page, 'Verify email');
  await captureScreenshot('page-verify-refused');
  await fillField(page, 'Password', registrant.password);
  await pressButton(page, 'Verify email');
  await captureScreenshot('page-verify-done');
  await page.goto(link);
  await captureScreenshot('page-verify-used');
  await page.goto(link.slice(0, -1));
  await captureScreenshot('page-verify-invalid');
});

test('reset page', async ({ page, server, captureScreenshot }) => {
  await createApiClient(server.url)('post', '/auth/forgot', { body: { email: employee.email } });
  const link = await readEmailedLink(server, employee.email);
  await server.freezeClock('2027-01-11T10:00:00Z');
  await page.goto(link);
  await captureScreenshot('page-reset-expired');
  await server.freezeClock('2027-01-11T09:00:00Z');
  await page.goto(link);
  await captureScreenshot('page-reset');
  await submitResetPage(page, 'letters-only');
  await captureScreenshot('page-reset-refused');
  await submitResetPage(page, 'battery-staple-2');
  await captureScreenshot('page-reset-done');
  await page.goto(link);
  await captureScreenshot('page-reset-used');
});

test.describe('on a phone', () => {
  test.use({ userAgent: PHONE_USER_AGENT });

  test('verification page', async ({ page, server, captureScreenshot }) => {
    await page.goto(await createVerificationLink(server));
    await captureScreenshot('page-verify-phone');
  });
});
