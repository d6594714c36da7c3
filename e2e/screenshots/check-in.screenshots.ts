import { employee } from '../support/accounts';
import { tapButton } from '../support/book-screen';
import { bookDesks, listSampleDesks, openFirstBooking, openTab } from '../support/own-bookings';
import { test } from '../support/screenshot-fixtures';

test('check-in', async ({
  page,
  context,
  openApp,
  phone,
  server,
  adminApi,
  employeeApi,
  captureScreenshot,
}) => {
  const [desk, otherDesk] = await listSampleDesks(adminApi);
  await bookDesks(employeeApi, [desk]);
  await server.freezeClock('2027-01-11T09:11:00Z');
  await openApp(employee);
  await tapButton(page, 'Scan a desk');
  await captureScreenshot('scan');
  await context.setOffline(true);
  await captureScreenshot('scan-offline');
  await context.setOffline(false);

  for (const status of ['undetermined', 'denied', 'unavailable'] as const) {
    await phone.setCameraStatus(status);
    await captureScreenshot(`scan-camera-${status}`);
  }
  await phone.setCameraStatus('granted');
  await phone.scanCode(otherDesk.qrToken);
  await page.getByRole('alert').waitFor();
  await captureScreenshot('scan-wrong-desk');

  await tapButton(page, 'Enter the code instead');
  await page.getByLabel('Desk code').fill('7KQ4 M2XD 9RTB 5HWN');
  await tapButton(page, 'Check in');
  await page.getByText('We don’t recognise this code').waitFor();
  await captureScreenshot('scan-unknown-code');

  await page.getByLabel('Desk code').fill(desk.qrToken);
  await tapButton(page, 'Check in');
  await page.getByRole('heading', { name: 'Checked in' }).waitFor();
  await captureScreenshot('scan-checked-in');
  await tapButton(page, 'Done');
  await openTab(page, 'My bookings');
  await openFirstBooking(page);
  await captureScreenshot('booking-detail-checked-in');
});

test('scan to book', async ({ page, openApp, phone, adminApi, captureScreenshot }) => {
  const [desk, otherDesk] = await listSampleDesks(adminApi);
  await bookDesks(adminApi, [desk], { start: '08:45' });
  await openApp(employee);
  await tapButton(page, 'Scan a desk');

  await phone.scanCode(desk.qrToken);
  await page.getByText('Desk A-01 is taken').waitFor();
  await captureScreenshot('scan-desk-taken');

  await tapButton(page, 'Scan desk A-02');
  await phone.scanCode(otherDesk.qrToken);
  await page.getByText('Book and check in').waitFor();
  await captureScreenshot('scan-desk-free');
});

test('scan outside the window', async ({
  page,
  openApp,
  phone,
  server,
  adminApi,
  employeeApi,
  captureScreenshot,
}) => {
  const [desk] = await listSampleDesks(adminApi);
  await bookDesks(employeeApi, [desk]);

  for (const [name, instant, message] of [
    ['scan-too-early', '2027-01-11T08:30:00Z', 'Check-in isn’t open yet'],
    ['scan-too-late', '2027-01-11T09:31:00Z', 'Check-in has closed'],
    ['scan-weekend', '2027-01-16T11:00:00Z', 'You can’t book desk A-01 now'],
  ]) {
    await server.freezeClock(instant);
    await openApp(employee);
    await tapButton(page, 'Scan a desk');
    await phone.scanCode(desk.qrToken);
    await page.getByText(message).waitFor();
    await captureScreenshot(name);
  }
});
