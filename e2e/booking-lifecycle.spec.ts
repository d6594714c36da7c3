import type { Schema } from '../src/types/api';
import { colleague, employee } from './support/accounts';
import { tapButton, tapDesk } from './support/book-screen';
import { expect, test as base } from './support/fixtures';
import { bookDesks, listSampleDesks, openFirstBooking, openTab } from './support/own-bookings';
import type { ServerControls } from './support/server-controls';

const TEN_MINUTES_BEFORE_START = '2027-01-11T08:50:00Z';

/** `bookedDesk` is A-01, which the employee has booked for today from 09:00. */
const test = base.extend<{ bookedDesk: Schema<'AdminDesk'> }>({
  async bookedDesk({ adminApi, employeeApi }, provide) {
    const [desk] = await listSampleDesks(adminApi);
    await bookDesks(employeeApi, [desk]);
    await provide(desk);
  },
});

async function listSubjects(server: ServerControls) {
  const messages = await server.listMessages(employee.email);
  return messages.map(({ subject }) => subject);
}

test('acceptance check 8: cancelling frees the desk and sends an email', async ({
  page,
  openApp,
  server,
  adminApi,
  bookedDesk,
}) => {
  await openApp(employee);
  await openTab(page, 'My bookings');
  await openFirstBooking(page);

  await tapButton(page, 'Cancel');
  await tapButton(page, 'Cancel booking');

  await openTab(page, 'Cancelled');
  await expect(
    page.getByRole('button', { name: /^Desk A-01.*11 January.*Cancelled/ }),
  ).toBeVisible();
  expect(await bookDesks(adminApi, [bookedDesk])).toMatchObject([{ status: 201 }]);
  expect(await listSubjects(server)).toContain('Cancelled: Desk A-01 on Mon 11 January');
});

test('acceptance check 9: only the booked desk’s code checks in', async ({
  page,
  openApp,
  phone,
  server,
  adminApi,
  employeeApi,
  bookedDesk,
}) => {
  const [, otherDesk] = await listSampleDesks(adminApi);
  await server.freezeClock(TEN_MINUTES_BEFORE_START);
  await openApp(employee);
  await openTab(page, 'My bookings');
  await tapButton(page, 'Check in');

  await phone.scanCode(otherDesk.qrToken);
  await expect(page.getByText('This is not your booked desk')).toBeVisible();
  await phone.scanCode(bookedDesk.qrToken);

  await expect(page.getByRole('heading', { name: 'Checked in' })).toBeVisible();
  expect(await employeeApi('get', '/bookings/mine')).toMatchObject({
    items: [{ status: 'checkedIn' }],
  });
  expect(await listSubjects(server)).toContain('Checked in: Desk A-01 on Mon 11 January');
});

test('acceptance check 10: a missed check-in frees the slot', async ({
  page,
  openApp,
  server,
  adminApi,
  bookedDesk,
}) => {
  await server.freezeClock('2027-01-11T09:31:00Z');
  await server.runJobs();

  await openApp(employee);
  await openTab(page, 'My bookings');
  await openTab(page, 'Past');
  await expect(page.getByRole('button', { name: /^Desk A-01.*11 January.*No-show/ })).toBeVisible();
  expect(await bookDesks(adminApi, [bookedDesk], { start: '09:45' })).toMatchObject([
    { status: 201 },
  ]);
});

test('acceptance check 12: offline shows saved data and disables Book and Cancel', async ({
  page,
  context,
  openApp,
  adminApi,
  employeeApi,
}) => {
  const [desk] = await listSampleDesks(adminApi);
  await bookDesks(employeeApi, [desk], { dates: ['2027-01-12'] });
  await openApp(employee);
  await page.getByTestId('pins-free').waitFor();
  await openTab(page, 'My bookings');
  await page.getByText('This week').waitFor();

  await context.setOffline(true);

  await expect(page.getByText('Offline — showing saved data').last()).toBeVisible();
  await openFirstBooking(page);
  await expect(page.getByRole('button', { name: 'Cancel', exact: true })).toBeDisabled();
  await tapButton(page, 'Back');
  await openTab(page, 'Book');
  await tapDesk(page, 'A-01');
  await expect(page.getByRole('button', { name: /^Book\b/ }).last()).toBeDisabled();
});

test('checking in takes one tap and a scan from launch, with one request', async ({
  page,
  openApp,
  phone,
  server,
  bookedDesk,
}) => {
  await server.freezeClock(TEN_MINUTES_BEFORE_START);
  const counts = { taps: 0, requests: 0 };
  await page.exposeFunction('countTap', () => (counts.taps += 1));
  await page.addInitScript('addEventListener("touchstart", () => countTap(), true)');
  page.on('request', request => (counts.requests += Number(request.url().endsWith('/checkin'))));
  await openApp(employee);

  await tapButton(page, 'Scan a desk');
  await phone.scanCode(bookedDesk.qrToken);

  await expect(page.getByRole('heading', { name: 'Checked in' })).toBeVisible();
  expect(counts).toEqual({ taps: 1, requests: 1 });
});

test('a scanned desk is booked, shortened and released', async ({
  page,
  openApp,
  phone,
  adminApi,
}) => {
  const [desk] = await listSampleDesks(adminApi);
  await openApp(employee);
  await tapButton(page, 'Scan a desk');
  await phone.scanCode(desk.qrToken);
  await tapButton(page, 'Book and check in');
  await tapButton(page, 'Done');

  await openTab(page, 'My bookings');
  await openFirstBooking(page);
  await tapButton(page, 'Change time');
  await page.getByRole('radio', { name: 'Until 17:30' }).tap();
  await tapButton(page, 'Change to 08:45–17:30');
  await expect(page.getByText('Booking changed to 08:45–17:30')).toBeVisible();

  await tapButton(page, 'Release desk');
  await tapButton(page, 'Release now');
  await expect(page.getByText('No bookings yet — book a desk')).toBeVisible();
});

test('a desk of a team booking is transferred to a colleague', async ({
  page,
  openApp,
  createApi,
  adminApi,
  employeeApi,
}) => {
  const desks = await listSampleDesks(adminApi);
  const colleagueApi = await createApi(colleague);
  await colleagueApi('put', '/me/visibility', { body: { visibleToColleagues: true } });
  await bookDesks(employeeApi, desks.slice(0, 2));
  await openApp(employee);
  await openTab(page, 'My bookings');
  await openFirstBooking(page);

  await tapButton(page, 'Hand over');
  await page.getByLabel('Search colleagues').fill(colleague.name);
  await tapButton(page, colleague.name);
  await tapButton(page, 'Hand over desk');

  await expect(page.getByText(`Handed over to ${colleague.name}`)).toBeVisible();
  expect(await colleagueApi('get', '/bookings/mine')).toMatchObject({
    items: [{ deskLabel: 'A-01' }],
  });
});
