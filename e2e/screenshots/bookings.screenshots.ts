import { employee } from '../support/accounts';
import { tapButton } from '../support/book-screen';
import {
  bookDesks,
  listSampleDesks,
  openFirstBooking,
  openTab,
  TODAY,
} from '../support/own-bookings';
import { test } from '../support/screenshot-fixtures';

test('my bookings', async ({
  page,
  context,
  openApp,
  server,
  adminApi,
  employeeApi,
  captureScreenshot,
}) => {
  const [desk, , otherDesk] = await listSampleDesks(adminApi);
  await server.freezeClock('2027-01-11T08:50:00Z');
  await openApp(employee);
  await openTab(page, 'My bookings');
  await captureScreenshot('bookings-empty');

  await bookDesks(employeeApi, [otherDesk]);
  await bookDesks(employeeApi, [desk], {
    dates: ['2027-01-12', '2027-01-13', '2027-01-14', '2027-01-18'],
  });
  await openTab(page, 'Past');
  await page.getByText('January 2027').waitFor();
  await captureScreenshot('bookings-past');
  await openFirstBooking(page);
  await captureScreenshot('booking-detail-past');
  await tapButton(page, 'Back');
  await openTab(page, 'Upcoming');
  await page.getByText('This week').waitFor();
  await captureScreenshot('bookings-upcoming');
  await context.setOffline(true);
  await captureScreenshot('bookings-offline');

  await openFirstBooking(page);
  await captureScreenshot('booking-detail-offline');
  await context.setOffline(false);
  await captureScreenshot('booking-detail');
  await tapButton(page, 'Cancel');
  await captureScreenshot('booking-cancel');
  await tapButton(page, 'Cancel booking');
  await openTab(page, 'Cancelled');
  await captureScreenshot('bookings-cancelled');
  await openFirstBooking(page);
  await captureScreenshot('booking-detail-cancelled');
});

test('team booking with long names', async ({
  page,
  openApp,
  adminApi,
  employeeApi,
  captureScreenshot,
}) => {
  const [desk, otherDesk] = await listSampleDesks(adminApi);
  await adminApi('patch', '/admin/desks/{desk_id}', {
    path: { desk_id: desk.id },
    body: { label: 'A-01 Window North' },
  });
  await adminApi('patch', '/admin/floors/{floor_id}', {
    path: { floor_id: desk.floorId },
    body: { name: 'Second floor, Engineering and Design wing' },
  });
  await bookDesks(employeeApi, [desk, otherDesk], { dates: [TODAY, '2027-01-12'] });
  await openApp(employee);
  await openTab(page, 'My bookings');
  await captureScreenshot('bookings-long-names');
  await openFirstBooking(page);
  await captureScreenshot('booking-detail-long-names');

  await tapButton(page, 'Hand over');
  await captureScreenshot('booking-transfer');
  await page
    .getByRole('button', { name: /^Aisha/ })
    .first()
    .tap();
  await captureScreenshot('booking-transfer-confirm');
  await tapButton(page, 'Not now');
  await page.getByLabel('Search colleagues').fill('zzz');
  await page.getByText('No colleagues found').waitFor();
  await captureScreenshot('booking-transfer-no-match');
  await tapButton(page, 'Back');
  await tapButton(page, 'Change time');
  await captureScreenshot('booking-change-time');
});
