import { readFile } from 'node:fs/promises';
import { admin } from './support/accounts';
import { expect, test } from './support/fixtures';
import { openInsights, selectPeriod, selectScope } from './support/insights-page';

// A new location of two desks, one of which is checked in today.
test.beforeEach(async ({ page, openApp, adminApi, employeeApi }) => {
  const location = await adminApi('post', '/admin/locations', {
    body: { name: 'Zürich HQ', city: 'Zürich' },
  });
  const floor = await adminApi('post', '/admin/locations/{location_id}/floors', {
    path: { location_id: location.id },
    body: { name: 'Ground' },
  });
  const createDesk = (label: string, x: number) =>
    adminApi('post', '/admin/floors/{floor_id}/desks', {
      path: { floor_id: floor.id },
      body: { label, x, y: 0.5 },
    });
  const desk = await createDesk('=1+1', 0.25);
  await createDesk('A-02', 0.75);
  await employeeApi('post', '/bookings', {
    body: { deskIds: [desk.id], dates: ['2027-01-11'], start: '08:45', end: '17:00' },
  });
  await employeeApi('post', '/scan/checkin', { body: { qrToken: desk.qrToken } });

  await openApp(admin);
  await openInsights(page);
  await selectScope(page, /Zürich HQ/);
});

test('a check-in appears in today’s occupied rate', async ({ page }) => {
  await selectPeriod(page, 'Today so far');

  await expect(page.getByRole('button', { name: 'Occupied: 50%' })).toBeVisible();
});

test('the shared CSV file keeps accents, and a formula as text', async ({ page }) => {
  await selectPeriod(page, 'Today so far');
  await page.getByRole('button', { name: 'Export bookings' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share CSV file' }).click();

  expect(await readFile(await (await download).path(), 'utf8')).toBe(
    '\uFEFFLocation,Floor,Desk,Date,Start,End,Status\r\n' +
      "Zürich HQ,Ground,'=1+1,2027-01-11,08:45,17:00,Checked in\r\n",
  );
});
