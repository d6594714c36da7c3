import { employee } from '../support/accounts';
import { test } from '../support/screenshot-fixtures';
import { submitSignInForm } from '../support/sign-in-form';

test('sign in', async ({ page, openApp, captureScreenshot }) => {
  await openApp();
  await page.getByLabel('Work email').waitFor();
  await captureScreenshot('sign-in');

  await submitSignInForm(page, { ...employee, password: 'incorrect-1' });
  await page.getByText('Wrong email or password').waitFor();
  await captureScreenshot('sign-in-refused');
});
