import { admin } from '../support/accounts';
import { openAdminScreen } from '../support/admin-navigation';
import { bookDeskByApi, tapButton } from '../support/book-screen';
import { addFloor, addLocation, choosePlanFile, tapRowEndpoints } from '../support/floor-editor';
import { expect, test } from '../support/screenshot-fixtures';

const LONG_LOCATION_NAME = 'Temple Quarter Enterprise Campus, Brunel Building';
const LONG_FLOOR_NAME = 'Lower ground floor, east wing annexe';

test('first location', async ({ page, openApp, captureScreenshot }) => {
  await page.route('**/admin/locations', route => route.fulfill({ json: [] }));
  await openApp(admin);
  await page.getByRole('tab', { name: 'Admin' }).tap();
  await page.getByText('Add your first location').waitFor();
  await captureScreenshot('locations-empty');
  await tapButton(page, 'Bookings');
  await captureScreenshot('day-bookings-no-floors');
  await tapButton(page, 'Back');

  await tapButton(page, 'Add location');
  await captureScreenshot('locations-form');
  await tapButton(page, 'Save');
  await captureScreenshot('locations-form-invalid');
});

test('location menu', async ({ page, context, openApp, captureScreenshot }) => {
  await openApp(admin);
  await page.getByRole('tab', { name: 'Admin' }).tap();
  await page.getByText('Canal Works').waitFor();
  await captureScreenshot('locations');

  await tapButton(page, 'Options for Riverside House');
  await captureScreenshot('locations-menu');
  await tapButton(page, 'Edit and reorder floors');
  await captureScreenshot('locations-floors');
  await tapButton(page, 'Edit Floor 2');
  await captureScreenshot('locations-floor-form');
  await tapButton(page, 'Delete floor');
  await page.getByText('Edit floor').waitFor({ state: 'detached' });
  await captureScreenshot('locations-delete');
  await tapButton(page, 'Delete floor');
  await page.getByText('bookings here').waitFor();
  await captureScreenshot('locations-delete-refused');
  await tapButton(page, 'Not now');
  await tapButton(page, 'Done');

  await context.setOffline(true);
  await captureScreenshot('locations-offline');
});

test('plan upload', async ({ page, openApp, captureScreenshot }) => {
  await openApp(admin);
  await page.getByRole('tab', { name: 'Admin' }).tap();
  await addLocation(page, LONG_LOCATION_NAME);
  await addFloor(page, LONG_LOCATION_NAME, LONG_FLOOR_NAME);
  await captureScreenshot('editor-plan-missing');

  await choosePlanFile(page, 'truncated.jpg');
  await page.getByText('damaged').waitFor();
  await captureScreenshot('editor-plan-refused');

  // A request that is neither continued nor fulfilled stays pending.
  await page.route('**/plan', () => {});
  await choosePlanFile(page, 'vector.pdf');
  await captureScreenshot('editor-plan-uploading');

  await tapButton(page, 'Back');
  await tapButton(page, `Options for ${LONG_LOCATION_NAME}`);
  await page.getByRole('switch', { name: 'Open for booking' }).tap();
  await page.getByText('Inactive').waitFor();
  await tapButton(page, 'Edit and reorder floors');
  await captureScreenshot('locations-floors-long-names');
  await tapButton(page, 'Done');
  await page.getByText('No plan yet').evaluate(element => element.scrollIntoView());
  await captureScreenshot('locations-long-names');
});

test('floor editor', async ({ page, openApp, captureScreenshot }) => {
  await openApp(admin);
  await openAdminScreen(page, 'Floor 2');
  await page.getByText('Tap to add a desk').waitFor();
  await captureScreenshot('editor');

  await tapButton(page, /^Next label/);
  await captureScreenshot('editor-next-label');
  await page.getByLabel('Desk label').fill('G-01');
  await tapButton(page, 'Save');

  await tapButton(page, 'Add a row');
  await tapRowEndpoints(page, { x: 0.2, y: 0.5 }, { x: 0.6, y: 0.5 });
  await captureScreenshot('editor-row');
  await tapButton(page, 'Add row');
  await captureScreenshot('editor-row-added');
  await tapButton(page, 'Done');

  await tapButton(page, 'Print desk stickers');
  await captureScreenshot('editor-stickers');
  await tapButton(page, 'Share or print');

  await tapButton(page, 'Replace the plan');
  await captureScreenshot('editor-plan-replace');
  await choosePlanFile(page, 'lossy.webp');
  await expect(page.getByText('Check the desks')).toBeInViewport();
  await captureScreenshot('editor-plan-shape');
});

test('selected desk', async ({ page, openApp, employeeApi, captureScreenshot }) => {
  await bookDeskByApi(employeeApi, 'A-02');
  await openApp(admin);
  await openAdminScreen(page, 'Floor 2');
  await tapButton(page, 'Find a desk');
  await captureScreenshot('editor-search');
  await tapButton(page, 'Desk A-02');
  await captureScreenshot('editor-desk');

  await page.getByRole('switch', { name: 'Enabled' }).tap();
  await page.getByText('This cancels').waitFor();
  await captureScreenshot('editor-desk-disable');
  await tapButton(page, 'Not now');

  await tapButton(page, 'QR code');
  await captureScreenshot('editor-desk-code');
  await tapButton(page, 'Replace this code');
  await captureScreenshot('editor-desk-code-replace');
});

test('long and unprintable labels', async ({ page, openApp, captureScreenshot }) => {
  await openApp(admin);
  await openAdminScreen(page, 'Floor 2');
  await tapButton(page, 'Find a desk');
  await page.getByLabel('Search by label').fill('zzz');
  await captureScreenshot('editor-search-empty');
  await tapButton(page, 'Clear search');
  await tapButton(page, 'Desk A-01');
  await page.getByLabel('Desk label').fill('Window seat by the kitchen ก-1');
  const response = page.waitForResponse('**/admin/desks/*');
  await page.getByLabel('Desk label').press('Enter');
  await response;

  await tapButton(page, 'QR code');
  await page.getByText('Some letters').waitFor();
  await captureScreenshot('editor-desk-code-long-label');
});

test('deleted floor', async ({ page, openApp, adminApi, captureScreenshot }) => {
  const [location] = await adminApi('get', '/admin/locations');
  const floor = await adminApi('post', '/admin/locations/{location_id}/floors', {
    path: { location_id: location.id },
    body: { name: 'Attic' },
  });
  await openApp(admin);
  await page.getByRole('tab', { name: 'Admin' }).tap();
  await page.getByText('Attic').waitFor();
  await adminApi('delete', '/admin/floors/{floor_id}', { path: { floor_id: floor.id } });
  await tapButton(page, /^Attic/);
  await page.getByText('This floor was deleted').waitFor();
  await captureScreenshot('editor-deleted');
});

test('large floor', async ({ page, context, openApp, captureScreenshot }) => {
  await openApp(admin);
  await openAdminScreen(page, 'Floor 1 500 desks');
  await page.getByText('Tap to add a desk').waitFor();
  await captureScreenshot('editor-large-floor');

  await context.setOffline(true);
  await captureScreenshot('editor-offline');
});
