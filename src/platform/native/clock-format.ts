import { AppState } from 'react-native';
import { uses24HourClock } from 'react-native-localize';

/**
 * Returns a getter of the phone's 24-hour setting. Each list row reads it, and the library's call
 * is a blocking one that creates an `NSDateFormatter`, so the value is cached.
 */
export function createClockFormatGetter(): () => boolean {
  let is24Hour = uses24HourClock();
  AppState.addEventListener('change', () => {
    is24Hour = uses24HourClock();
  });
  return () => is24Hour;
}
