import { employee } from '../support/accounts';
import { tapButton } from '../support/book-screen';
import { test } from '../support/screenshot-fixtures';

const LOCATION_NAMES = { small: 'Riverside House', large: 'Aire Campus' };
const ZOOM_STEP_COUNT = 3;
const ZOOM_DURATION_MS = 500;
// The zoom buttons keep the middle of the plan in view, where the sample floors have no desks.
const PAN_START = { x: 100, y: 290 };
const PAN_END = { x: 170, y: 560 };

for (const [floorSize, locationName] of Object.entries(LOCATION_NAMES)) {
  test(`${floorSize} floor at each zoom`, async ({ page, openApp, phone, captureScreenshot }) => {
    await openApp(employee);
    await tapButton(page, /^Location:/);
    await page.getByRole('radio', { name: locationName }).tap();
    await page.getByTestId('pins-free').waitFor();
    await captureScreenshot(`plan-${floorSize}-zoom-0`);

    for (let step = 1; step <= ZOOM_STEP_COUNT; step++) {
      await tapButton(page, 'Zoom in');
      await phone.dragBetween(PAN_START, PAN_END, ZOOM_DURATION_MS);
      await captureScreenshot(`plan-${floorSize}-zoom-${step}`);
    }
  });
}
