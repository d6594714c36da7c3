import type {
  LocalNotification,
  Notifications,
  PermissionStatus,
} from '../../../src/platform/platform';
import { createObservable } from './observable';

export const notificationPermission = createObservable<PermissionStatus>('undetermined');
export const scheduledNotifications = createObservable<LocalNotification[]>([]);
export const notificationTapCount = createObservable(0);

export const notifications: Notifications = {
  getPermission: async () => notificationPermission.getValue(),
  async requestPermission() {
    if (notificationPermission.getValue() === 'undetermined') {
      notificationPermission.setValue('granted');
    }
    return notificationPermission.getValue();
  },
  replaceScheduled: async replacements => scheduledNotifications.setValue(replacements),
  subscribeToTaps: listener => notificationTapCount.subscribe(() => listener()),
};
