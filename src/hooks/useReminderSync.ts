import { useEffect, useEffectEvent } from 'react';
import { usePlatform } from '../platform/platform-context';
import { useClientState } from '../redux/store';
import { buildReminderSchedule } from '../utils/reminder-schedule';
import { useNotificationPermission } from './useNotificationPermission';
import { useUpcomingBookings } from './useOwnBookings';
import { useSettings } from './useSettings';
import { useTimeFormats } from './useTimeFormats';

/** Schedules the reminders of the upcoming bookings, and asks for permission at the first one. */
export function useReminderSync(): void {
  const { notifications, reportError } = usePlatform();
  const { clockOffsetMs } = useSettings();
  const { formatInstant } = useTimeFormats();
  const bookings = useUpcomingBookings();
  const permission = useNotificationPermission();
  const isEnabled = useClientState(state => state.preferences.areRemindersEnabled);

  const syncReminders = useEffectEvent(async () => {
    if (bookings === undefined) {
      return;
    }
    const reminders = isEnabled
      ? buildReminderSchedule(bookings, { nowMs: Date.now(), clockOffsetMs, formatInstant })
      : [];
    if (permission.status === 'granted') {
      await notifications.replaceScheduled(reminders);
    } else if (permission.status === 'undetermined' && reminders.length > 0) {
      await permission.requestPermission();
    }
  });

  useEffect(() => {
    syncReminders().catch(reportError);
  }, [bookings, clockOffsetMs, isEnabled, permission.status, reportError]);
}
