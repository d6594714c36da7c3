import { useEffect } from 'react';
import { useReminderSync } from '../hooks/useReminderSync';
import { usePlatform } from '../platform/platform-context';
import { navigationRef } from './navigation-ref';

/** Render it after the stack, which must be mounted to handle the tap that launched the app. */
export function ReminderHandler(): null {
  const { notifications } = usePlatform();
  useReminderSync();

  useEffect(
    () => notifications.subscribeToTaps(() => navigationRef.navigate('DeskScan')),
    [notifications],
  );

  return null;
}
