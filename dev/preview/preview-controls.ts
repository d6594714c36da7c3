import { cameraStatus, visibleCode } from './stand-ins/camera';
import { openedUrl } from './stand-ins/deep-links';
import {
  notificationPermission,
  notificationTapCount,
  scheduledNotifications,
} from './stand-ins/notifications';

/** What the phone's user or system would do, for the browser console and Playwright. */
export const previewControls = {
  setCameraStatus: cameraStatus.setValue,
  scanCode: (content: string): void => visibleCode.setValue({ content }),
  setNotificationPermission: notificationPermission.setValue,
  listNotifications: scheduledNotifications.getValue,
  tapNotification: (): void => notificationTapCount.setValue(notificationTapCount.getValue() + 1),
  openUrl: openedUrl.setValue,
};

declare global {
  interface Window {
    preview: typeof previewControls;
  }
}
