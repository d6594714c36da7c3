import type { Page } from '@playwright/test';
import { admin, colleague, employee } from '../support/accounts';
import { bookDeskByApi, tapButton } from '../support/book-screen';
import { openFirstBooking } from '../support/own-bookings';
import { test } from '../support/screenshot-fixtures';

const LOCATIONS_URL = '**/locations';
const AVAILABILITY_URL = '**/floors/*/desks?*';

async function reloadWithResponse(page: Page, url: string, json: object): Promise<void> {
  await page.route(url, route => route.fulfill({ json }));
  await page.reload();
}

test('nothing to book', async ({ page, openApp, employeeApi, captureScreenshot }) => {
  const [location] = await employeeApi('get', '/locations');
  const settings = await employeeApi('get', '/settings');
  const { desks } = await employeeApi('get', '/floors/{floor_id}/desks', {
    path: { floor_id: location.floors[0].id },
    query: { dates: ['2027-01-11'] },
  });
  await openApp(employee);

  const bookedDesks = desks.map(desk => ({ ...desk, state: 'booked' }));
  await reloadWithResponse(page, AVAILABILITY_URL, { desks: bookedDesks, datesWithFreeDesks: [] });
  await page.getByText('No desks are free').waitFor();
  await captureScreenshot('book-full');

  await reloadWithResponse(page, AVAILABILITY_URL, { desks: [], datesWithFreeDesks: [] });
  await page.getByText('No desks on this floor yet').waitFor();
  await captureScreenshot('book-no-desks');

  await reloadWithResponse(page, '**/settings', { ...settings, bookableWeekdays: [] });
  await page.getByText('No days to book').waitFor();
  await captureScreenshot('book-no-days');

  await reloadWithResponse(page, LOCATIONS_URL, [{ ...location, floors: [] }]);
  await page.getByText('No floors here yet').waitFor();
  await captureScreenshot('book-no-floors');

  await reloadWithResponse(page, LOCATIONS_URL, []);
  await page.getByText('No locations set up yet').waitFor();
  await captureScreenshot('book-no-locations');

  await openApp(admin);
  await page.getByText('Add your first location').waitFor();
  await captureScreenshot('book-no-locations-admin');
});

test('a selected desk is taken', async ({ page, openApp, createApi, captureScreenshot }) => {
  await openApp(employee);
  await tapButton(page, 'Show as a list');
  await page.getByRole('checkbox', { name: 'Desk A-02' }).tap();
  await bookDeskByApi(await createApi(colleague), 'A-02');
  await page.getByRole('checkbox', { name: 'Tuesday 12 January' }).tap();
  await page.getByRole('checkbox', { name: 'Monday 11 January' }).tap();
  await page.getByText('A-02 is no longer free').waitFor();
  await captureScreenshot('book-tray-conflict');

  await tapButton(page, 'Book');
  await tapButton(page, 'Confirm');
  await page.getByText('Nothing was booked').waitFor();
  await captureScreenshot('book-refused');

  await tapButton(page, 'Pick another desk');
  await page.getByLabel('Find a desk').fill('zzz');
  await captureScreenshot('book-list-no-match');
});

test.describe('with a 12-hour clock', () => {
  test.use({ locale: 'en-US' });

  test('book on a Saturday', async ({ page, openApp, server, captureScreenshot }) => {
    await server.freezeClock('2027-01-16T11:00:00Z');
    await openApp(employee);
    await page.getByRole('button', { name: /^Book desk/ }).waitFor();
    await captureScreenshot('12-hour-book');
    await tapButton(page, /^Time:/);
    await captureScreenshot('12-hour-time');
    await tapButton(page, /^Use /);

    await tapButton(page, /^Book desk/);
    await tapButton(page, 'Confirm');
    await page.getByText('Next week').waitFor();
    await captureScreenshot('12-hour-bookings');
    await openFirstBooking(page);
    await captureScreenshot('12-hour-booking-detail');
  });
});

test('no colleagues to show', async ({ page, context, openApp, captureScreenshot }) => {
  await page.route('**/colleagues/bookings?*', route =>
    route.fulfill({ json: { items: [], nextCursor: null, totalCount: 0 } }),
  );
  await openApp(employee);
  await tapButton(page, 'Who’s in');
  await tapButton(page, 'Keep me hidden');
  await captureScreenshot('colleagues-empty');

  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Tuesday 12 January' }).tap();
  await captureScreenshot('colleagues-offline');
});
