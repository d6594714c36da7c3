import type { Page } from '@playwright/test';
import { tapButton } from './book-screen';
import type { Point } from './gestures';

const PLAN_UPLOAD_DIRECTORY = 'server/tests/data/plan-uploads';

/** Book's plan stays mounted behind the editor, so this selects the visible one. */
export function getPlanImage(page: Page) {
  return page.getByTestId('plan-background').filter({ visible: true }).last();
}

/** Where a plan point, from 0 to 1 on each axis, is on the screen. */
export async function getPlanPosition(page: Page, point: Point): Promise<Point> {
  const plan = (await getPlanImage(page).boundingBox())!;
  return { x: plan.x + point.x * plan.width, y: plan.y + point.y * plan.height };
}

export async function tapPlan(page: Page, point: Point): Promise<void> {
  const { x, y } = await getPlanPosition(page, point);
  await page.touchscreen.tap(x, y);
}

export async function tapRowEndpoints(page: Page, start: Point, end: Point): Promise<void> {
  await page.getByText('Tap the first desk').waitFor();
  await tapPlan(page, start);
  await page.getByText('Now tap the last desk').waitFor();
  await tapPlan(page, end);
  await page.getByText('Drag an end').waitFor();
}

export async function addLocation(page: Page, name: string): Promise<void> {
  await tapButton(page, 'Add location');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'City' }).fill('Bristol');
  await tapButton(page, 'Save');
  await page.getByText('New location').waitFor({ state: 'detached' });
}

export async function addFloor(page: Page, locationName: string, name: string): Promise<void> {
  await tapButton(page, `Add floor to ${locationName}`);
  await page.getByLabel('Floor name').fill(name);
  await tapButton(page, 'Save');
  await page.getByText('Upload the floor plan').waitFor();
}

export async function choosePlanFile(page: Page, fileName: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose a file');
  await (await fileChooser).setFiles(`${PLAN_UPLOAD_DIRECTORY}/${fileName}`);
}
