import type { Page } from '@playwright/test';
import { admin, employee } from './support/accounts';
import type { ApiClient } from './support/api-requests';
import { tapButton } from './support/book-screen';
import { expect, test } from './support/fixtures';
import {
  addFloor,
  addLocation,
  choosePlanFile,
  getPlanImage,
  getPlanPosition,
  tapPlan,
  tapRowEndpoints,
} from './support/floor-editor';

const SCREEN_CENTER = { x: 195, y: 422 };
const PLAN_CENTER = { x: 0.5, y: 0.5 };

async function createFloorWithPlan(page: Page) {
  await page.getByRole('tab', { name: 'Admin' }).tap();
  await addLocation(page, 'Harbour Point');
  await addFloor(page, 'Harbour Point', 'Ground floor');
  await choosePlanFile(page, 'vector.pdf');
  await page.getByRole('button', { name: 'Next label: A-01' }).waitFor();
}

async function listDesksOfNewestLocation(api: ApiClient) {
  const locations = await api('get', '/admin/locations');
  const path = { floor_id: locations.at(-1)!.floors[0].id };
  return api('get', '/admin/floors/{floor_id}/desks', { path });
}

test('an employee books a desk that an administrator set up through the screens', async ({
  page,
  openApp,
  employeeApi,
}) => {
  await openApp(admin);
  await createFloorWithPlan(page);
  await tapButton(page, 'Add a row');
  await tapRowEndpoints(page, { x: 0.2, y: 0.5 }, { x: 0.8, y: 0.5 });
  await tapButton(page, 'Add row');
  await tapButton(page, 'Print desk stickers');
  const download = page.waitForEvent('download');
  await tapButton(page, 'Share or print');
  expect((await download).suggestedFilename()).toBe('Ground floor desk stickers.pdf');

  await openApp(employee);
  await tapButton(page, /^Location:/);
  await page.getByText('Harbour Point').tap();
  await page.getByText('Where are you working?').waitFor({ state: 'detached' });
  await page.getByText('4 of 4 desks free').waitFor();
  await tapPlan(page, { x: 0.6, y: 0.5 });
  await tapButton(page, 'Book');
  await tapButton(page, 'Confirm');

  await expect
    .poll(() => employeeApi('get', '/bookings/mine'))
    .toMatchObject({ items: [{ deskLabel: 'A-03', locationName: 'Harbour Point' }] });
});

test('a desk placed after zooming to 5× and panning is saved within 0.005', async ({
  page,
  openApp,
  phone,
  adminApi,
}) => {
  await openApp(admin);
  await createFloorWithPlan(page);
  const getPlanWidth = async () => (await getPlanImage(page).boundingBox())!.width;
  const initialWidth = await getPlanWidth();
  const pinchCenter = await getPlanPosition(page, { x: 0.4, y: 0.6 });
  await phone.pinchAt(pinchCenter, 9);
  await phone.pinchAt(pinchCenter, 9);
  await expect.poll(getPlanWidth).toBeCloseTo(5 * initialWidth);
  await phone.dragBetween(SCREEN_CENTER, { x: 375, y: 340 });
  await (await getPlanImage(page).elementHandle())!.waitForElementState('stable');

  await tapPlan(page, { x: 0.25, y: 0.75 });

  await expect
    .poll(() => listDesksOfNewestLocation(adminApi))
    .toMatchObject([{ x: expect.closeTo(0.25, 2), y: expect.closeTo(0.75, 2) }]);
});

test('a desk dragged on a zoomed plan is saved where it is dropped', async ({
  page,
  openApp,
  phone,
  adminApi,
}) => {
  await openApp(admin);
  await createFloorWithPlan(page);
  await tapPlan(page, PLAN_CENTER);
  await page.getByRole('button', { name: 'Next label: A-02' }).waitFor();
  await phone.pinchAt(SCREEN_CENTER, 4);

  await phone.dragBetween(
    await getPlanPosition(page, PLAN_CENTER),
    await getPlanPosition(page, { x: 0.58, y: 0.6 }),
  );

  await expect
    .poll(() => listDesksOfNewestLocation(adminApi))
    .toMatchObject([{ x: expect.closeTo(0.58, 2), y: expect.closeTo(0.6, 2) }]);
});

test('a label typed in the tray is saved when the tray closes', async ({
  page,
  openApp,
  adminApi,
}) => {
  await openApp(admin);
  await createFloorWithPlan(page);
  await tapPlan(page, PLAN_CENTER);
  await page.getByRole('button', { name: 'Undo', disabled: false }).waitFor();
  await tapPlan(page, PLAN_CENTER);
  await page.getByLabel('Desk label').fill('Window 1');

  await tapButton(page, 'QR code');

  await expect
    .poll(() => listDesksOfNewestLocation(adminApi))
    .toMatchObject([{ label: 'Window 1' }]);
});
