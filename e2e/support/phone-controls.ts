import type { Page } from '@playwright/test';
import type {} from '../../dev/preview/preview-controls';
import type { CameraAccess, PermissionStatus } from '../../src/platform/platform';
import { dragTouch, pinchTouches, type Point } from './gestures';

export type PhoneControls = ReturnType<typeof createPhoneControls>;

/** Drives the preview's stand-ins for an open app. A reload resets their state. */
export function createPhoneControls(page: Page) {
  return {
    async scanCode(content: string) {
      // The viewfinder shows its desk chooser only while the camera is active.
      await page.locator('.desk-chooser').waitFor();
      await page.evaluate(value => window.preview.scanCode(value), content);
    },
    setCameraStatus: (status: CameraAccess['status']) =>
      page.evaluate(value => window.preview.setCameraStatus(value), status),
    setNotificationPermission: (status: PermissionStatus) =>
      page.evaluate(value => window.preview.setNotificationPermission(value), status),
    listNotifications: () => page.evaluate(() => window.preview.listNotifications()),
    tapNotification: () => page.evaluate(() => window.preview.tapNotification()),
    openUrl: (url: string) => page.evaluate(value => window.preview.openUrl(value), url),
    pinchAt: (center: Point, scale: number) => pinchTouches(page, center, scale),
    dragBetween: (start: Point, end: Point, holdMs = 0) => dragTouch(page, { start, end }, holdMs),
  };
}
