import { admin, employee } from './support/accounts';
import { expect, test } from './support/fixtures';
import { submitSignInForm } from './support/sign-in-form';

test('the correct password opens Book', async ({ page, openApp }) => {
  await openApp();

  await submitSignInForm(page, employee);

  await expect(page.getByRole('tab', { name: 'Book', exact: true, selected: true })).toBeVisible();
});

test('a wrong password is reported', async ({ page, openApp }) => {
  await openApp();

  await submitSignInForm(page, { ...employee, password: 'incorrect-1' });

  await expect(page.getByText('Wrong email or password')).toBeVisible();
});

test('the session survives a restart', async ({ page, openApp }) => {
  await openApp();
  await submitSignInForm(page, employee);
  await page.getByRole('tab', { name: 'Profile' }).waitFor();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
});

test('a session unused for over 30 days returns to Sign in', async ({ page, openApp, server }) => {
  await openApp(employee);
  await page.waitForLoadState('networkidle');

  await server.freezeClock('2027-02-11T08:30:00Z');
  await page.reload();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('an administrator has the Admin tab', async ({ page, openApp }) => {
  await openApp(admin);

  await expect(page.getByRole('tab', { name: 'Admin' })).toBeVisible();
});
