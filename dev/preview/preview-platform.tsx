import axios from 'axios';
import { version } from '../../package.json';
import type { Platform } from '../../src/platform/platform';
import { DateTimeInput } from './stand-ins/DateTimeInput';
import { Viewfinder } from './stand-ins/Viewfinder';
import { useCameraAccess } from './stand-ins/camera';
import { connectivity } from './stand-ins/connectivity';
import { deepLinks } from './stand-ins/deep-links';
import { downloadFile, filePicker } from './stand-ins/files';
import { notifications } from './stand-ins/notifications';
import { keyValueStore, tokenStore } from './stand-ins/stores';

export function createPreviewPlatform(
  apiUrl: string,
  httpAdapter: Platform['httpAdapter'],
): Platform {
  const httpClient = axios.create({ baseURL: apiUrl, adapter: httpAdapter });
  const { hour12 } = new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions();

  return {
    config: { apiUrl, appVersion: version },
    httpAdapter,
    tokenStore,
    keyValueStore,
    connectivity,
    camera: {
      useCameraAccess,
      QrScanner: props => <Viewfinder {...props} httpClient={httpClient} />,
    },
    filePicker,
    DateTimePicker: DateTimeInput,
    haptics: { playSelection() {}, playSuccess() {}, playError() {} },
    notifications,
    deepLinks,
    shareFile: downloadFile,
    async clearImageCache() {},
    createUuid: () => crypto.randomUUID(),
    hideSplash() {},
    openSystemSettings: () => console.info('A phone opens its system settings here.'),
    reportError: error => console.error(error),
    setAppearance() {},
    uses24HourClock: () => !hour12,
  };
}
