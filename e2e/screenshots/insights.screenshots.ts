import { admin } from '../support/accounts';
import { openInsights, selectPeriod, selectScope, waitForReport } from '../support/insights-page';
import { test } from '../support/screenshot-fixtures';

const REPORT_URL = '**/admin/reports/occupancy*';
const HEAT_MAP_BUTTON = { name: /^Heat map/ };
const DESK_BUTTON = { name: /^Desk .*%$/ };
const HEAT_MAP_HINT = 'Tap a desk to see its figure';

test('insights', async ({ page, openApp, captureScreenshot }) => {
  await openApp(admin);
  await openInsights(page);
  await captureScreenshot('insights');

  await page.getByRole('button', { name: /^Location or floor:/ }).click();
  await captureScreenshot('insights-scopes');

  await page.getByRole('radio', { name: 'Floor 2' }).click();
  await page.getByRole('tab', { name: 'Least used' }).click();
  await page.getByRole('button', DESK_BUTTON).last().scrollIntoViewIfNeeded();
  await captureScreenshot('insights-floor');

  await page.getByRole('button', { name: /^Occupied:/ }).click();
  await captureScreenshot('insights-explanation');

  await page.getByRole('button', { name: 'Got it' }).click();
  await page.getByRole('button', { name: 'Export bookings' }).click();
  await captureScreenshot('insights-export');
});

test('insights dates and states', async ({ page, context, openApp, captureScreenshot }) => {
  await openApp(admin);
  await openInsights(page);
  await page.getByRole('button', { name: /^Dates:/ }).click();
  await captureScreenshot('insights-dates');

  await page.getByRole('radio', { name: 'Custom dates' }).click();
  await page.getByLabel('From', { exact: true }).fill('2027-01-09');
  await captureScreenshot('insights-custom-dates');

  await page.getByRole('button', { name: 'Show these dates' }).click();
  await page.getByText('No desks were open').waitFor();
  await captureScreenshot('insights-empty');

  await selectPeriod(page, 'Last 4 weeks');
  await context.setOffline(true);
  await captureScreenshot('insights-offline');
});

test('heat map', async ({ page, openApp, captureScreenshot }) => {
  await openApp(admin);
  await openInsights(page);
  await selectScope(page, /Leeds/);
  await page.getByRole('button', HEAT_MAP_BUTTON).click();
  await page.getByText(HEAT_MAP_HINT).waitFor();
  await captureScreenshot('heat-map-500-desks');

  await selectScope(page, /Floor 2/);
  await page.getByText('Riverside House, Floor 2').waitFor();
  await captureScreenshot('heat-map');

  await page.route(REPORT_URL, () => undefined);
  await selectPeriod(page, 'Last 7 days');
  await captureScreenshot('heat-map-loading');
});

test('insights with long names', async ({ page, openApp, adminApi, captureScreenshot }) => {
  const [location] = await adminApi('get', '/admin/locations');
  await adminApi('patch', '/admin/locations/{location_id}', {
    path: { location_id: location.id },
    body: { name: 'Riverside House International Headquarters and Conference Centre' },
  });
  await openApp(admin);
  await openInsights(page);
  await selectScope(page, /London/);
  await selectPeriod(page, 'Last 12 months');
  await waitForReport(page);
  await captureScreenshot('insights-long-names');

  await page.getByRole('button', DESK_BUTTON).first().click();
  await page.getByText(/^Used on/).waitFor();
  await captureScreenshot('heat-map-desk');
});
