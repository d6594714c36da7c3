import type { Page } from '@playwright/test';
import type { ServerControls } from './server-controls';

export const registrant = {
  name: 'Ann Weber',
  email: 'ann.newcomer@example.com',
  mobile: '+447700900987',
  password: 'correct-horse-1',
};

export const PHONE_USER_AGENT = 'Mozilla/5.0 (Linux; Android 15) Mobile';

/**
 * Makes `pindesk://` links do nothing, as on a phone without the app. Desktop Chromium would answer
 * them with a modal prompt, which blocks all input to the page and which Playwright cannot close.
 */
export async function ignoreAppLinks(page: Page): Promise<void> {
  await page.addInitScript(`
    navigation.addEventListener('navigate', event => {
      if (event.destination.url.startsWith('pindesk:')) event.preventDefault();
    });
  `);
}

/** Screens below the top one stay in the document, so only a visible field counts. */
export function fillField(page: Page, label: string, value: string): Promise<void> {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
}

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function submitRegistrationForm(page: Page, details = registrant): Promise<void> {
  await fillField(page, 'Full name', details.name);
  await fillField(page, 'Work email', details.email);
  await fillField(page, 'Mobile number', details.mobile);
  await fillField(page, 'Password', details.password);
  await pressButton(page, 'Continue');
}

export async function submitResetPage(page: Page, password: string): Promise<void> {
  await fillField(page, 'New password', password);
  await fillField(page, 'Type it again', password);
  await pressButton(page, 'Save password');
}

async function findInLastMessage(
  server: ServerControls,
  recipient: string,
  pattern: RegExp,
): Promise<string> {
  const messages = await server.listMessages(recipient);
  const match = messages.at(-1)?.text.match(pattern);
  if (!match) {
    throw new Error(`the last message to recipient=${recipient} does not match ${pattern}`);
  }
  return match[0];
}

export function readEmailedLink(server: ServerControls, email: string): Promise<string> {
  return findInLastMessage(server, email, /http\S+\?token=\S+/);
}

export async function enterSmsCode(page: Page, server: ServerControls): Promise<void> {
  await page.getByLabel('6-digit code').waitFor();
  await fillField(
    page,
    '6-digit code',
    await findInLastMessage(server, registrant.mobile, /\d{6}/),
  );
  await page.getByRole('heading', { name: 'Check your inbox' }).waitFor();
}
