import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useReminderSync } from '../hooks/useReminderSync';
import { usePlatform } from '../platform/platform-context';
import { navigationRef } from './navigation-ref';

/** Render it after the stack, which must be mounted to handle the tap that launched the app. */
export function ReminderHandler(): null {
  const { notifications } = usePlatform();
  useReminderSync();

  useEffect(() => notifications.subscribeToTaps(openScanner), [notifications]);

  return null;
}

// `navigate` would reuse a scanner that still shows an earlier check-in.
function openScanner(): void {
  navigationRef.dispatch(StackActions.push('DeskScan'));
}
