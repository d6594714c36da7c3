import { captureException } from '@sentry/react-native';
import { randomUUID } from 'expo-crypto';
import { Appearance, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import Config from 'react-native-config';
import { version } from '../../../package.json';
import type { Platform } from '../platform';
import { DateTimePicker } from './DateTimePicker';
import { QrScanner } from './QrScanner';
import { parseBuildVariables } from './build-variables';
import { useCameraAccess } from './camera-access';
import { createClockFormatGetter } from './clock-format';
import { createConnectivity } from './connectivity';
import { startCrashReporter } from './crash-reporter';
import { deepLinks } from './deep-links';
import { filePicker } from './file-picker';
import { shareFile } from './file-sharing';
import { haptics } from './haptics';
import { clearImageCache } from './image-cache';
import { createKeyValueStore } from './key-value-store';
import { createNotifications } from './notifications';
import { tokenStore } from './token-store';

export function createNativePlatform(): Platform {
  // `import.meta.url` is the URL of the bundle, which Metro serves in a debug build.
  const { apiUrl, sentryDsn } = parseBuildVariables(Config, __DEV__ ? import.meta.url : null);
  const connectivity = createConnectivity();
  startCrashReporter(sentryDsn, connectivity);

  return {
    config: { apiUrl, appVersion: version },
    // Expo's fetch cannot upload the `{ uri }` parts that the file picker appends.
    httpAdapter: 'xhr',
    tokenStore,
    keyValueStore: createKeyValueStore(),
    connectivity,
    camera: { useCameraAccess, QrScanner },
    filePicker,
    DateTimePicker,
    haptics,
    notifications: createNotifications(),
    deepLinks,
    shareFile,
    clearImageCache,
    createUuid: randomUUID,
    hideSplash: () => BootSplash.hide({ fade: true }),
    openSystemSettings: () => Linking.openSettings(),
    reportError: error => captureException(error),
    setAppearance: appearance =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    uses24HourClock: createClockFormatGetter(),
  };
}
