import { defineConfig } from '@playwright/test';
import type { ScreenshotOptions } from './e2e/support/screenshot-fixtures';
import baseConfig from './playwright.config';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const PHONES = [
  { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
];

export default defineConfig<ScreenshotOptions>({
  ...baseConfig,
  testMatch: '*.screenshots.ts',
  projects: COLOR_SCHEMES.flatMap(colorScheme =>
    PHONES.map(phone => ({
      name: `${colorScheme}-${phone.viewport.width}`,
      use: { ...phone, colorScheme, deviceScaleFactor: 2 },
    })),
  ),
});
