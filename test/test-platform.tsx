import { useState } from 'react';
import { TextInput, View } from 'react-native';
import type {
  CameraAccess,
  LocalNotification,
  PermissionStatus,
  Platform,
} from '../src/platform/platform';

function createEmitter<Value = void>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach(listener => listener(value)),
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** The state of a simulated phone. It outlasts the app, so a test can start the app twice. */
export function createTestDevice() {
  return {
    token: null as string | null,
    storage: new Map<string, string>(),
    isOnline: true,
    uses24HourClock: true,
    initialUrl: null as string | null,
    cameraStatus: 'granted' as CameraAccess['status'],
    notificationPermission: 'granted' as PermissionStatus,
    /** What the user answers to a permission prompt. */
    permissionResponse: 'granted' as PermissionStatus,
    scheduledNotifications: [] as LocalNotification[],
    connectivityChanges: createEmitter<boolean>(),
    openedUrls: createEmitter<string>(),
    notificationTaps: createEmitter(),
  };
}

export type TestDevice = ReturnType<typeof createTestDevice>;

export function createTestPlatform(device: TestDevice, httpAdapter: Platform['httpAdapter']) {
  return {
    config: { apiUrl: 'https://pindesk.test', appVersion: '1.0.0' },
    httpAdapter,
    tokenStore: {
      readToken: async () => device.token,
      writeToken: async token => void (device.token = token),
      deleteToken: async () => void (device.token = null),
    },
    keyValueStore: {
      getItem: async key => device.storage.get(key) ?? null,
      setItem: async (key, value) => void device.storage.set(key, value),
      removeItem: async key => void device.storage.delete(key),
    },
    connectivity: {
      subscribe(listener) {
        listener(device.isOnline);
        return device.connectivityChanges.subscribe(listener);
      },
    },
    camera: {
      useCameraAccess() {
        const [status, setStatus] = useState(device.cameraStatus);
        return { status, requestPermission: async () => setStatus(device.permissionResponse) };
      },
      QrScanner: props => <View testID="qr-scanner" {...props} />,
    },
    filePicker: { pickPhoto: jest.fn(), pickDocument: jest.fn() },
    DateTimePicker: ({ accessibilityLabel, value, onChange }) => (
      <TextInput aria-label={accessibilityLabel} value={value} onChangeText={onChange} />
    ),
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn(), playError: jest.fn() },
    notifications: {
      getPermission: async () => device.notificationPermission,
      requestPermission: async () => (device.notificationPermission = device.permissionResponse),
      replaceScheduled: async notifications => void (device.scheduledNotifications = notifications),
      subscribeToTaps: device.notificationTaps.subscribe,
    },
    deepLinks: {
      getInitialUrl: async () => device.initialUrl,
      subscribe: device.openedUrls.subscribe,
    },
    shareFile: jest.fn(),
    clearImageCache: jest.fn(),
    createUuid: () => crypto.randomUUID(),
    hideSplash: jest.fn(),
    openSystemSettings: jest.fn(),
    reportError: jest.fn(),
    setAppearance: jest.fn(),
    uses24HourClock: () => device.uses24HourClock,
  } satisfies Platform;
}
