import type { Page } from '@playwright/test';
import { colleague, employee } from './support/accounts';
import {
  bookDeskByApi,
  getDeskPosition,
  getPinColor,
  selectDays,
  selectHours,
  tapButton,
  tapDesk,
} from './support/book-screen';
import { expect, test } from './support/fixtures';
import { submitSignInForm } from './support/sign-in-form';

const BLUE = '#2563EB';
const GREY = '#868C86';
const UPCOMING = { query: { segment: 'upcoming' } } as const;

async function openConfirmation(page: Page, deskLabels: string[]) {
  for (const label of deskLabels) {
    await tapDesk(page, label);
    await page.getByRole('button', { name: `Remove desk ${label}` }).waitFor();
  }
  await tapButton(page, 'Book');
  await page.getByRole('button', { name: 'Confirm' }).waitFor();
}

async function getPlanWidth(page: Page) {
  return (await page.getByTestId('plan-background').boundingBox())!.width;
}

test('acceptance check 4: the picker blocks a start before opening time', async ({
  page,
  openApp,
}) => {
  await openApp(employee);
  await selectDays(page, ['Tuesday 12 January']);

  await tapButton(page, 'Time: 08:00–18:00');

  await expect(page.getByRole('radio', { name: /^From/, disabled: false }).first()).toHaveText(
    '08:00',
  );
  await expect(page.getByRole('radio', { name: 'From 07:45' })).toBeDisabled();
});

test('acceptance check 5: two desks for three days give one group, one email and blue pins', async ({
  page,
  openApp,
  employeeApi,
  server,
}) => {
  await openApp(employee);
  await selectDays(page, ['Tuesday 12 January', 'Wednesday 13 January', 'Thursday 14 January']);
  await openConfirmation(page, ['A-01', 'A-02']);

  await tapButton(page, 'Confirm');

  await expect(page.getByText('6 bookings confirmed')).toBeVisible();
  const { items } = await employeeApi('get', '/bookings/mine', UPCOMING);
  expect(items).toHaveLength(6);
  expect(new Set(items.map(booking => booking.groupId)).size).toBe(1);
  expect(await server.listMessages(employee.email)).toHaveLength(1);
  await page.getByRole('tab', { name: 'Book', exact: true }).tap();
  await expect.poll(() => getPinColor(page, 'A-01')).toBe(BLUE);
  await expect.poll(() => getPinColor(page, 'A-02')).toBe(BLUE);
});

test('acceptance check 6: an overlapping booking fails and its desk turns grey', async ({
  page,
  openApp,
  createApi,
}) => {
  await openApp(employee);
  await selectDays(page, ['Tuesday 12 January']);
  await selectHours(page, '11:00', '13:00');
  await openConfirmation(page, ['A-01']);
  await bookDeskByApi(await createApi(colleague), 'A-01', { start: '09:00', end: '12:00' });

  await tapButton(page, 'Confirm');

  await expect(page.getByText('A-01 · Tue 12 January')).toBeVisible();
  await expect(page.getByText('Someone else just booked this desk.')).toBeVisible();
  await expect.poll(() => getPinColor(page, 'A-01')).toBe(GREY);
});

test('acceptance check 7: of two devices confirming the same desk at once, one succeeds', async ({
  page,
  browser,
  openApp,
}) => {
  await openApp(employee);
  const otherPage = await browser.newPage();
  await otherPage.goto(page.url());
  await submitSignInForm(otherPage, colleague);
  const devices = [page, otherPage];
  for (const device of devices) {
    await openConfirmation(device, ['A-03']);
  }

  const outcomes = await Promise.all(
    devices.map(async device => {
      await tapButton(device, 'Confirm');
      return device.getByText(/Booking confirmed|Nothing was booked/).innerText();
    }),
  );

  expect(outcomes.sort()).toEqual(['Booking confirmed', 'Nothing was booked']);
  await otherPage.close();
});

test('acceptance check 11: a pinch zooms up to 5× and pins stay on their desks', async ({
  page,
  openApp,
  employeeApi,
  phone,
}) => {
  await bookDeskByApi(employeeApi, 'A-02');
  await openApp(employee);
  await selectDays(page, ['Tuesday 12 January']);
  const initialWidth = await getPlanWidth(page);
  const deskPosition = await getDeskPosition(page, 'A-02');

  await phone.pinchAt(deskPosition, 7);
  await phone.pinchAt(deskPosition, 7);

  await expect.poll(async () => (await getPlanWidth(page)) / initialWidth).toBeCloseTo(5);
  await expect.poll(() => getPinColor(page, 'A-02')).toBe(BLUE);
});

test('Retry after a reply lost past the commit gives one booking and one email', async ({
  page,
  openApp,
  employeeApi,
  server,
}) => {
  await openApp(employee);
  await openConfirmation(page, ['A-01']);
  await page.route(
    `${server.url}/bookings`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await tapButton(page, 'Confirm');

  await tapButton(page, 'Retry');

  await expect(page.getByText('Booking confirmed')).toBeVisible();
  expect((await employeeApi('get', '/bookings/mine', UPCOMING)).items).toHaveLength(1);
  expect(await server.listMessages(employee.email)).toHaveLength(1);
});

test('a booking takes two taps from launch', async ({ page, openApp, employeeApi }) => {
  let tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.addInitScript("addEventListener('pointerdown', () => countTap(), true)");
  await openApp(employee);

  await tapButton(page, /^Book desk/);
  await tapButton(page, 'Confirm');

  await expect(page.getByText('Booking confirmed')).toBeVisible();
  expect((await employeeApi('get', '/bookings/mine', UPCOMING)).items).toHaveLength(1);
  expect(tapCount).toBe(2);
});

test('Sit nearby scrolls Book to the colleague’s day', async ({ page, openApp }) => {
  await openApp(employee);
  await tapButton(page, /^Who’s in: /);
  await tapButton(page, 'Keep me hidden');
  await page.getByRole('radio', { name: 'Wednesday 20 January' }).tap();

  await page
    .getByRole('button', { name: /^Sit near/ })
    .first()
    .tap();

  await expect(page.getByRole('checkbox', { name: 'Wednesday 20 January' })).toBeInViewport();
});
