import type { Page } from '@playwright/test';

const STEP_COUNT = 30;
const STEP_SECONDS = 1 / 60;
const MIN_PINCH_RADIUS = 15;

export interface Point {
  x: number;
  y: number;
}

interface TouchPath {
  start: Point;
  end: Point;
}

/** Playwright's touchscreen only taps, so this sends touch events through the DevTools protocol. */
async function moveTouches(page: Page, paths: TouchPath[], holdMs: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const interpolatePoints = (progress: number) =>
    paths.map(({ start, end }, id) => ({
      id,
      x: start.x + (end.x - start.x) * progress,
      y: start.y + (end.y - start.y) * progress,
    }));

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: interpolatePoints(0),
  });
  await page.waitForTimeout(holdMs);
  const startSeconds = Date.now() / 1000;
  for (let step = 1; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: interpolatePoints(step / STEP_COUNT),
      // Even timestamps make the release velocity independent of the machine's load.
      timestamp: startSeconds + step * STEP_SECONDS,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export function dragTouch(page: Page, path: TouchPath, holdMs: number): Promise<void> {
  return moveTouches(page, [path], holdMs);
}

/** `scale` is the ratio of finger distances. The recogniser's threshold makes the zoom smaller. */
export function pinchTouches(page: Page, center: Point, scale: number): Promise<void> {
  const startRadius = MIN_PINCH_RADIUS / Math.min(scale, 1);
  const paths = [-1, 1].map(direction => ({
    start: { x: center.x + direction * startRadius, y: center.y },
    end: { x: center.x + direction * startRadius * scale, y: center.y },
  }));
  return moveTouches(page, paths, 0);
}
