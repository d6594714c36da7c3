import type { Page } from '@playwright/test';
import londonFloor2 from '../../dev/floor-plans/london-floor-2.json';
import type { ApiClient } from './api-requests';
import type { Point } from './gestures';

const TUESDAY = '2027-01-12';

/** Where a desk of the first floor is on the screen, going by the plan image alone. */
export async function getDeskPosition(page: Page, label: string): Promise<Point> {
  const desk = londonFloor2.desks.find(sample => sample.label === label)!;
  const plan = (await page.getByTestId('plan-background').boundingBox())!;
  return { x: plan.x + desk.x * plan.width, y: plan.y + desk.y * plan.height };
}

export async function tapDesk(page: Page, label: string): Promise<void> {
  await page.getByTestId('pins-free').waitFor();
  const { x, y } = await getDeskPosition(page, label);
  await page.touchscreen.tap(x, y);
}

/** The fill colour of the pin that is drawn on a desk. */
export async function getPinColor(page: Page, label: string): Promise<string | null | undefined> {
  const position = await getDeskPosition(page, label);
  return page.getByTestId(/^pins-/).evaluateAll((paths: SVGPathElement[], { x, y }) => {
    const containsDesk = (path: SVGPathElement) =>
      path.isPointInFill(new DOMPoint(x, y).matrixTransform(path.getScreenCTM()?.inverse()));
    return paths.find(containsDesk)?.getAttribute('fill');
  }, position);
}

export function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).tap();
}

/** Replaces the default selection, which is today, with the named days. */
export async function selectDays(page: Page, dayNames: string[]): Promise<void> {
  for (const name of [...dayNames, 'Monday 11 January']) {
    await page.getByRole('checkbox', { name }).tap();
  }
  await page.getByText(/^Desk \S+ is (free|yours)$/).waitFor();
}

export async function selectHours(page: Page, start: string, end: string): Promise<void> {
  await tapButton(page, /^Time:/);
  await page.getByRole('radio', { name: `From ${start}` }).tap();
  await page.getByRole('radio', { name: `Until ${end}` }).tap();
  await tapButton(page, `Use ${start}–${end}`);
  await page.getByText('What time?').waitFor({ state: 'detached' });
}

/** Books a desk of the first floor for Tuesday, without the app. */
export async function bookDeskByApi(
  api: ApiClient,
  label: string,
  hours = { start: '09:00', end: '12:00' },
): Promise<void> {
  const [location] = await api('get', '/locations');
  const { desks } = await api('get', '/floors/{floor_id}/desks', {
    path: { floor_id: location.floors[0].id },
    query: { dates: [TUESDAY] },
  });
  const deskIds = desks.filter(desk => desk.label === label).map(desk => desk.id);
  await api('post', '/bookings', { body: { deskIds, dates: [TUESDAY], ...hours } });
}
