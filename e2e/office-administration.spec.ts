import { admin, employee } from './support/accounts';
import { openAdminScreen, openClosures } from './support/admin-navigation';
import { expect, test } from './support/fixtures';
import { bookDesks, listSampleDesks } from './support/own-bookings';

test('an administrator changes the hours, time zone and domains', async ({
  page,
  openApp,
  adminApi,
}) => {
  await openApp(admin);
  await openAdminScreen(page, 'Settings');

  await page.getByLabel('Opens').fill('07:30');
  await page.getByRole('button', { name: 'Time zone' }).tap();
  await page.getByLabel('Search cities and regions').fill('Zürich');
  await page.getByRole('radio', { name: 'Zurich' }).tap();
  await page.getByRole('button', { name: 'Add domain' }).tap();
  await page.getByLabel('Email domain').fill('@Acme.COM ');
  await page.getByRole('button', { name: 'Add', exact: true }).tap();
  await page.getByRole('button', { name: 'Save' }).tap();
  await page.getByRole('button', { name: 'Save changes' }).tap();
  await page.getByText('Settings saved').waitFor();

  expect(await adminApi('get', '/admin/settings')).toMatchObject({
    openTime: '07:30',
    timezone: 'Europe/Zurich',
    allowedDomains: ['acme.com', 'example.com'],
  });
});

test('a closure emails its reason to the owner of a cancelled booking', async ({
  page,
  openApp,
  adminApi,
  employeeApi,
  server,
}) => {
  const [desk] = await listSampleDesks(adminApi);
  await bookDesks(employeeApi, [desk]);
  await openApp(admin);
  await openClosures(page, 'Riverside House');

  await page.getByRole('button', { name: 'Add closure' }).tap();
  await page.getByLabel('Last day').fill('2027-01-12');
  await page.getByLabel('Reason').fill('Burst pipe');
  await page.getByRole('button', { name: 'Continue' }).tap();
  await page.getByRole('button', { name: 'Confirm closure' }).tap();
  await page.getByRole('button', { name: 'Remove Burst pipe' }).waitFor();

  const emails = await server.listMessages(employee.email);
  expect(emails.at(-1)?.text).toContain('Reason: Burst pipe');
});

test('an administrator checks in someone whose sticker is missing', async ({
  page,
  openApp,
  adminApi,
  employeeApi,
  server,
}) => {
  const [desk] = await listSampleDesks(adminApi);
  await bookDesks(employeeApi, [desk]);
  await server.freezeClock('2027-01-11T08:50:00Z');
  await openApp(admin);
  await openAdminScreen(page, 'Bookings');

  await page.getByLabel('Search by name or desk').fill(employee.name);
  await page.getByRole('button', { name: employee.name }).tap();
  await page.getByRole('button', { name: 'Check in', exact: true }).tap();

  await expect(page.getByRole('button', { name: employee.name })).toContainText('Checked in');
});

test('disabling a person ends their session', async ({ page, openApp, employeeApi }) => {
  await openApp(admin);
  await openAdminScreen(page, 'People');

  await page.getByLabel('Search by name or email').fill(employee.email);
  await page.getByRole('button', { name: employee.name }).tap();
  await page.getByRole('button', { name: 'Disable account' }).tap();
  await page.getByRole('heading', { name: `Disable ${employee.name}?` }).waitFor();
  await page.getByRole('button', { name: 'Disable account' }).tap();
  await page.getByText('can no longer sign in').waitFor();

  await expect(employeeApi('get', '/me')).rejects.toThrow('401');
});
