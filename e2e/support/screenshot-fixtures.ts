import { test as base } from './fixtures';

// Longer than the app's sheet and fade animations, which run in JavaScript.
const ANIMATION_DELAY_MS = 700;

export interface ScreenshotOptions {
  safeAreaInsets: { top: number; bottom: number };
}

interface ScreenshotFixtures {
  /** Writes build/screenshots/<project>/<name>.png. Wait for the screen's content first. */
  captureScreenshot(name: string): Promise<void>;
}

export const test = base.extend<ScreenshotOptions & ScreenshotFixtures>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],

  async page({ page, safeAreaInsets }, provide) {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await provide(page);
  },

  captureScreenshot: ({ page }, provide, { project }) =>
    provide(async name => {
      await page.waitForTimeout(ANIMATION_DELAY_MS);
      await page.screenshot({
        path: `build/screenshots/${project.name}/${name}.png`,
        style: '.developer-tool { visibility: hidden }',
      });
    }),
});

export { expect } from '@playwright/test';
