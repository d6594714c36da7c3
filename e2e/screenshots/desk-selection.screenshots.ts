import { colleague, employee } from '../support/accounts';
import {
  bookDeskByApi,
  getDeskPosition,
  selectDays,
  tapButton,
  tapDesk,
} from '../support/book-screen';
import { test } from '../support/screenshot-fixtures';

const THREE_DAYS = ['Tuesday 12 January', 'Wednesday 13 January', 'Thursday 14 January'];

test('book from the list', async ({ page, openApp, createApi, captureScreenshot }) => {
  await openApp(employee);
  await page.getByRole('button', { name: /^Book desk/ }).waitFor();
  await captureScreenshot('book-plan');

  await selectDays(page, THREE_DAYS);
  await tapButton(page, 'Show as a list');
  await captureScreenshot('book-list');
  await page.getByRole('checkbox', { name: 'Desk A-01' }).tap();
  await captureScreenshot('book-list-tray');
  await page.getByRole('checkbox', { name: 'Desk A-02' }).tap();
  await tapButton(page, 'Show the plan');
  await captureScreenshot('book-tray');

  await tapButton(page, 'Book');
  await captureScreenshot('book-confirm');
  await bookDeskByApi(await createApi(colleague), 'A-02');
  await tapButton(page, 'Confirm');
  await page.getByText('5 of 6 booked').waitFor();
  await captureScreenshot('book-partial');
  await tapButton(page, 'Pick another desk');
  await page.getByRole('checkbox', { name: THREE_DAYS[1] }).tap();
  await captureScreenshot('book-own-desk');
});

test('book pickers', async ({ page, openApp, phone, captureScreenshot }) => {
  await openApp(employee);
  await selectDays(page, [THREE_DAYS[0]]);
  await phone.pinchAt(await getDeskPosition(page, 'A-02'), 4);
  await captureScreenshot('book-zoomed');

  await tapButton(page, /^Time:/);
  await captureScreenshot('book-time');
  await page.getByRole('radio', { name: 'Morning' }).tap();
  await tapButton(page, /^Use /);

  await tapButton(page, /^Location:/);
  await captureScreenshot('book-locations');
  await page.getByRole('radio', { name: 'Aire Campus' }).tap();
  await page.getByText('of 500 desks free').waitFor();
  await captureScreenshot('book-large-floor');

  await tapButton(page, 'Filters');
  await captureScreenshot('book-filters-empty');
  await page.getByRole('checkbox', { name: 'Monitor', exact: true }).tap();
  await captureScreenshot('book-filters');
  await tapButton(page, /^Show \d+ free/);
  await captureScreenshot('book-filtered');
  await phone.pinchAt(await getDeskPosition(page, 'A-04'), 10);
  await captureScreenshot('book-large-floor-zoomed');
});

test('book with long names, a closure and no network', async ({
  page,
  context,
  openApp,
  adminApi,
  captureScreenshot,
}) => {
  const [{ id, floors }] = await adminApi('get', '/locations');
  await adminApi('patch', '/admin/locations/{location_id}', {
    path: { location_id: id },
    body: { name: 'Riverside House International Headquarters', city: 'Kingston upon Thames' },
  });
  await adminApi('patch', '/admin/floors/{floor_id}', {
    path: { floor_id: floors[0].id },
    body: { name: 'Second floor, east wing' },
  });
  await adminApi('post', '/admin/locations/{location_id}/closures', {
    path: { location_id: id },
    body: { startDate: '2027-01-14', endDate: '2027-01-14', reason: 'Fire drill' },
  });
  await openApp(employee);
  await tapButton(page, /^Floor:/);
  await captureScreenshot('book-floors');
  await page.getByRole('radio', { name: 'Second floor' }).tap();
  await captureScreenshot('book-long-names');

  await context.setOffline(true);
  await page.getByRole('checkbox', { name: THREE_DAYS[0] }).tap();
  await captureScreenshot('book-offline');
});

test('who is in', async ({ page, openApp, captureScreenshot }) => {
  await openApp(employee);
  await tapButton(page, /^Who’s in: /);
  await captureScreenshot('colleagues-opt-in');
  await tapButton(page, 'Show me to colleagues');
  await page
    .getByRole('button', { name: /to favourites$/ })
    .nth(2)
    .tap();
  await page.getByRole('heading', { name: 'Favourites' }).waitFor();
  await captureScreenshot('colleagues');

  await page.getByLabel('Find a colleague').fill('zzz');
  await page.getByText('No one by that name').waitFor();
  await captureScreenshot('colleagues-no-match');
  await tapButton(page, 'Clear search');
  await page
    .getByRole('button', { name: /^Sit near/ })
    .first()
    .tap();
  await captureScreenshot('book-nearby');
  await tapDesk(page, 'A-07');
  await captureScreenshot('book-taken-desk');
});
