import type { Page } from '@playwright/test';
import {
  enterSmsCode,
  fillField,
  ignoreAppLinks,
  PHONE_USER_AGENT,
  pressButton,
  readEmailedLink,
  registrant,
  submitRegistrationForm,
  submitResetPage,
} from './support/account-flows';
import { employee } from './support/accounts';
import { expect, test } from './support/fixtures';
import { submitSignInForm } from './support/sign-in-form';

function getBookTab(page: Page) {
  return page.getByRole('tab', { name: 'Book', exact: true, selected: true });
}

test('acceptance check 1: a domain that is not allowed creates no account', async ({
  page,
  openApp,
  createApi,
}) => {
  const outsider = { ...registrant, email: 'ann@example.net' };
  await openApp();
  await pressButton(page, 'Register');

  await submitRegistrationForm(page, outsider);

  await expect(page.getByText('Use your work email address.')).toBeVisible();
  await expect(createApi(outsider)).rejects.toThrow('invalidCredentials');
});

test.describe('after the SMS code', () => {
  test.use({ userAgent: PHONE_USER_AGENT });

  test.beforeEach(async ({ page, openApp, server }) => {
    await openApp();
    await pressButton(page, 'Register');
    await submitRegistrationForm(page);
    await enterSmsCode(page, server);
  });

  test('acceptance check 2: the email link activates the account and opens Book', async ({
    page,
    context,
    phone,
    server,
    createApi,
  }) => {
    const linkPage = await context.newPage();
    await linkPage.goto(await readEmailedLink(server, registrant.email));
    const appUrl = await linkPage.getByRole('link', { name: 'Open Pindesk' }).getAttribute('href');

    await phone.openUrl(String(appUrl));

    await expect(getBookTab(page)).toBeVisible();
    const api = await createApi(registrant);
    expect(await api('get', '/me')).toMatchObject({ status: 'active' });
  });

  test('verifying in a computer’s browser moves the app to Book', async ({
    page,
    browser,
    server,
  }) => {
    const linkPage = await browser.newPage({ userAgent: 'Mozilla/5.0 (X11; Linux x86_64)' });
    await linkPage.goto(await readEmailedLink(server, registrant.email));

    await fillField(linkPage, 'Password', registrant.password);
    await pressButton(linkPage, 'Verify email');

    await expect(getBookTab(page)).toBeVisible();
    await linkPage.close();
  });

  test('a phone without the app verifies with the password', async ({ page, server }) => {
    await ignoreAppLinks(page);
    await page.goto(await readEmailedLink(server, registrant.email));

    await page.getByText('Use your password instead').tap();
    await fillField(page, 'Password', registrant.password);
    await pressButton(page, 'Verify email');

    await expect(page.getByRole('heading', { name: 'Email verified' })).toBeVisible();
  });
});

test('acceptance check 3: after a reset only the new password signs in', async ({
  page,
  context,
  openApp,
  server,
}) => {
  await openApp();
  await fillField(page, 'Work email', employee.email);
  await pressButton(page, 'Forgot password');
  await pressButton(page, 'Send reset link');
  await pressButton(page, 'Back to sign in');

  const linkPage = await context.newPage();
  await linkPage.goto(await readEmailedLink(server, employee.email));
  await submitResetPage(linkPage, 'battery-staple-2');
  await linkPage.getByRole('heading', { name: 'Password changed' }).waitFor();

  await submitSignInForm(page, employee);
  await expect(page.getByText('Wrong email or password')).toBeVisible();
  await submitSignInForm(page, { ...employee, password: 'battery-staple-2' });
  await expect(getBookTab(page)).toBeVisible();
});

test('a deleted account cannot sign in', async ({ page, openApp, createApi }) => {
  await openApp(employee);
  await page.getByRole('tab', { name: 'Profile' }).tap();

  await pressButton(page, 'Delete account');
  await fillField(page, 'Password', employee.password);
  await pressButton(page, 'Delete my account');

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(createApi(employee)).rejects.toThrow('invalidCredentials');
});
