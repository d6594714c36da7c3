import type { Page, Route } from '@playwright/test';
import { employee } from '../support/accounts';
import { tapButton } from '../support/book-screen';
import { openTab } from '../support/own-bookings';
import { expect, test } from '../support/screenshot-fixtures';

const SCREENS = [
  { name: 'startup', url: '**/me' },
  { name: 'book', url: '**/locations' },
  { name: 'book-floor', url: '**/floors/*/desks?*' },
  {
    name: 'bookings',
    url: '**/bookings/mine?*',
    openScreen: (page: Page) => openTab(page, 'My bookings'),
  },
  {
    name: 'colleagues',
    url: '**/colleagues/bookings?*',
    async openScreen(page: Page) {
      await tapButton(page, 'Who’s in');
      await tapButton(page, 'Keep me hidden');
    },
  },
];

for (const { name, url, openScreen } of SCREENS) {
  test(`${name}: loading, then a server fault`, async ({ page, openApp, captureScreenshot }) => {
    const pendingRoutes: Route[] = [];
    await page.route(url, route => pendingRoutes.push(route));
    await openApp(employee);
    await openScreen?.(page);
    await expect.poll(() => pendingRoutes.length).toBeGreaterThan(0);
    await captureScreenshot(`${name}-loading`);

    await Promise.all(pendingRoutes.map(route => route.fulfill({ status: 503 })));
    await page.getByText('We couldn’t load this').waitFor();
    await captureScreenshot(`${name}-error`);
  });
}

test('crash', async ({ page, openApp, captureScreenshot }) => {
  // A location without `floors` makes the first render of Book throw.
  await page.route('**/locations', route => route.fulfill({ json: [{ id: 'incomplete' }] }));
  await openApp(employee);
  await page.getByText('Your bookings are safe').waitFor();
  await captureScreenshot('crash');
});
