import type { Page } from '@playwright/test';
import { admin, employee } from '../support/accounts';
import { openAdminScreen, openClosures } from '../support/admin-navigation';
import { test } from '../support/screenshot-fixtures';

const LONG_NAME = 'Abigail Featherstonehaugh-Cholmondeley';
const LONG_EMAIL = 'abigail.featherstonehaugh-cholmondeley@example.com';

const FAILED_EMAILS = [
  {
    id: '1',
    recipient: employee.email,
    type: 'booked',
    lastError: 'SMTPDataError: (552, Mailbox full)',
  },
  {
    id: '2',
    recipient: LONG_EMAIL,
    type: 'register',
    lastError: 'SMTPConnectTimeoutError: Timed out connecting to mail.example.com on port 587',
  },
].map(email => ({ ...email, attemptCount: 4, createdAt: '2027-01-08T09:12:00Z' }));

function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).first().tap();
}

async function waitUntilToastHides(page: Page, message: string) {
  await page.getByText(message).waitFor();
  await page.getByText(message).waitFor({ state: 'detached' });
}

test('settings', async ({ page, openApp, captureScreenshot }) => {
  await openApp(admin);
  await openAdminScreen(page, 'Settings');
  await page.getByLabel('Opens').waitFor();
  await captureScreenshot('settings');

  await page.getByLabel('Opens').fill('19:00');
  await captureScreenshot('settings-invalid');
  await page.getByLabel('Opens').fill('08:00');

  await tapButton(page, 'Time zone');
  await captureScreenshot('settings-timezone');
  await page.getByLabel('Search cities and regions').fill('zzz');
  await captureScreenshot('settings-timezone-empty');
  await page.getByLabel('Search cities and regions').fill('buenos');
  await page.getByRole('radio', { name: 'Buenos Aires' }).tap();

  await tapButton(page, 'Add domain');
  await page.getByLabel('Email domain').fill('international.subsidiary.example.co.uk');
  await captureScreenshot('settings-domain');
  await tapButton(page, /^Add$/);

  await page.getByRole('switch').tap();
  await page.getByText('Erases who booked').scrollIntoViewIfNeeded();
  await captureScreenshot('settings-retention');

  await tapButton(page, 'Save');
  await captureScreenshot('settings-warnings');
  await tapButton(page, 'Not now');

  await tapButton(page, /^Back$/);
  await captureScreenshot('settings-discard');
});

test('people', async ({ page, openApp, adminApi, captureScreenshot }) => {
  await adminApi('post', '/auth/register', {
    body: {
      name: LONG_NAME,
      email: LONG_EMAIL,
      mobile: '+447700900001',
      password: employee.password,
    },
  });
  await openApp(admin);
  await openAdminScreen(page, 'People');
  await page.getByText(LONG_NAME).waitFor();
  await captureScreenshot('people');

  await tapButton(page, LONG_NAME);
  await captureScreenshot('people-details');
  await tapButton(page, 'Disable account');
  await captureScreenshot('people-confirmation');
  await tapButton(page, 'Disable account');
  await waitUntilToastHides(page, 'can no longer sign in');

  await page.getByLabel('Search by name or email').fill('zzz');
  await page.getByText('Nobody found').waitFor();
  await captureScreenshot('people-empty');
});

test('day bookings', async ({ page, openApp, server, captureScreenshot }) => {
  await server.freezeClock('2027-01-11T08:50:00Z');
  await openApp(admin);
  await openAdminScreen(page, 'Bookings');
  await page.getByLabel(/Expected: \d/).waitFor();
  await captureScreenshot('day-bookings');

  await tapButton(page, /Booked.*09:00–/);
  await captureScreenshot('day-bookings-details');
  await tapButton(page, 'Cancel booking');
  await captureScreenshot('day-bookings-cancellation');
  await page.getByLabel('Reason').fill('Broken chair');
  await tapButton(page, 'Cancel booking');
  await waitUntilToastHides(page, 'Booking cancelled');

  await tapButton(page, /^Floor 2/);
  await captureScreenshot('day-bookings-floors');
  await page.getByRole('radio', { name: 'Floor 3' }).tap();

  await tapButton(page, 'Previous day');
  await page.getByText('Nobody has booked').waitFor();
  await captureScreenshot('day-bookings-empty');
});

test('closures', async ({ page, openApp, captureScreenshot }) => {
  await openApp(admin);
  await openClosures(page, 'Riverside House');
  await captureScreenshot('closures-empty');

  await tapButton(page, 'Add closure');
  await page.getByLabel('Last day').fill('2027-01-13');
  await page.getByLabel('Reason').fill('Replacing the air conditioning on every floor');
  await captureScreenshot('closures-form');
  await tapButton(page, 'Continue');
  await captureScreenshot('closures-confirmation');

  await tapButton(page, 'Confirm closure');
  await waitUntilToastHides(page, 'Closure added');
  await captureScreenshot('closures');
  await tapButton(page, 'Remove Replacing');
  await captureScreenshot('closures-removal');
});

test('admin tab and unsent emails', async ({ page, openApp, captureScreenshot }) => {
  await openApp(admin);
  await openAdminScreen(page, 'Unsent emails');
  await page.getByText('No unsent emails').waitFor();
  await captureScreenshot('failed-emails-empty');

  await page.route('**/admin/emails/failed', route =>
    route.fulfill({
      json: { items: FAILED_EMAILS, nextCursor: null, totalCount: FAILED_EMAILS.length },
    }),
  );
  await tapButton(page, /^Back$/);
  await captureScreenshot('admin-tab');
  await tapButton(page, 'Unsent emails');
  await captureScreenshot('failed-emails');
});
