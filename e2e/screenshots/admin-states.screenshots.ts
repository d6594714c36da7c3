import type { Page } from '@playwright/test';
import { admin } from '../support/accounts';
import { tapButton } from '../support/book-screen';
import { test } from '../support/screenshot-fixtures';

const ADMIN_URL_PATTERN = '**/admin/**';
const SCREENS = [
  { name: 'settings', rowTitle: /^Settings/ },
  { name: 'people', rowTitle: /^People/ },
  { name: 'day-bookings', rowTitle: /^Bookings/ },
  { name: 'insights', rowTitle: /^Insights/ },
  { name: 'failed-emails', rowTitle: /^Unsent emails/ },
  { name: 'editor', rowTitle: /^Floor 2/ },
];

const STATES = [
  {
    name: 'loading',
    // A request that is neither continued nor fulfilled stays pending.
    enterState: (page: Page) => page.route(ADMIN_URL_PATTERN, () => undefined),
    getIndicator: (page: Page) => page.getByRole('progressbar', { name: 'Loading' }),
  },
  {
    name: 'error',
    enterState: (page: Page) =>
      page.route(ADMIN_URL_PATTERN, route => route.fulfill({ status: 500 })),
    getIndicator: (page: Page) => page.getByRole('heading', { name: 'We couldn’t load this' }),
  },
  {
    name: 'offline-uncached',
    enterState: (page: Page) => page.context().setOffline(true),
    getIndicator: (page: Page) => page.getByRole('heading', { name: 'You’re offline' }),
  },
];

for (const state of STATES) {
  test(`locations: ${state.name}`, async ({ page, openApp, captureScreenshot }) => {
    await openApp(admin);
    await page.getByTestId('pins-free').waitFor();
    await state.enterState(page);
    await page.getByRole('tab', { name: 'Admin' }).tap();
    await state.getIndicator(page).evaluate(element => element.scrollIntoView());
    await captureScreenshot(`locations-${state.name}`);
  });

  test(`admin screens: ${state.name}`, async ({ page, openApp, captureScreenshot }) => {
    // The Admin tab would otherwise cache the first pages of these two screens.
    await page.route(/admin\/(users|emails)/, route =>
      route.fulfill({ status: 404, json: { code: 'notFound' } }),
    );
    await openApp(admin);
    await page.getByRole('tab', { name: 'Admin' }).tap();
    await page.getByText('Canal Works').waitFor();
    await state.enterState(page);

    for (const screen of SCREENS) {
      await page.getByRole('button', { name: screen.rowTitle }).tap();
      await page.getByRole('button', { name: 'Back', exact: true }).waitFor();
      await state.getIndicator(page).waitFor();
      await captureScreenshot(`${screen.name}-${state.name}`);
      await tapButton(page, 'Back');
    }
  });
}
