import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '../../i18n/i18n';
import type { LocalNotification, Notifications, PermissionStatus, Unsubscribe } from '../platform';

const CHANNEL_ID = 'reminders';

// `status` is unusable: Android 13 and later report "denied" before the first request.
function convertPermission({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: t('platform.reminderChannel'),
      importance: ExpoNotifications.AndroidImportance.HIGH,
    });
  }
}

async function replaceScheduled(notifications: LocalNotification[]): Promise<void> {
  await createAndroidChannel();
  await ExpoNotifications.cancelAllScheduledNotificationsAsync();
  for (const { id, title, body, triggerDate } of notifications) {
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: triggerDate,
        channelId: CHANNEL_ID,
      },
    });
  }
}

function subscribeToTaps(listener: () => void): Unsubscribe {
  function reportTap(): void {
    // Otherwise the next subscriber receives the same tap as the one that launched the app.
    ExpoNotifications.clearLastNotificationResponse();
    listener();
  }

  if (ExpoNotifications.getLastNotificationResponse()) {
    reportTap();
  }
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
  return () => subscription.remove();
}

export function createNotifications(): Notifications {
  // Without a handler, a notification is not shown while the app is in the foreground.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  let lastReplacement = Promise.resolve();

  return {
    getPermission: async () => convertPermission(await ExpoNotifications.getPermissionsAsync()),
    async requestPermission() {
      await createAndroidChannel();
      return convertPermission(await ExpoNotifications.requestPermissionsAsync());
    },
    replaceScheduled(notifications) {
      // Calls run in order, so that an earlier one cannot schedule after sign-out has cancelled.
      lastReplacement = Promise.allSettled([lastReplacement]).then(() =>
        replaceScheduled(notifications),
      );
      return lastReplacement;
    },
    subscribeToTaps,
  };
}
