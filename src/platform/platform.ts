import type { AxiosRequestConfig } from 'axios';
import type { ComponentType } from 'react';
import type { AppearancePreference } from '../themes/theme';

export type Unsubscribe = () => void;
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface BuildConfig {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Connectivity {
  /** Reports whether the phone has a network, now and after each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface CameraAccess {
  status: PermissionStatus | 'unavailable';
  requestPermission(): Promise<void>;
}

export interface QrScannerProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that contains a QR code, so the same `content` repeats. */
  onScan(content: string): void;
  onError(error: Error): void;
}

export interface Camera {
  useCameraAccess(): CameraAccess;
  /** Fills its parent with the viewfinder. */
  QrScanner: ComponentType<QrScannerProps>;
}

export interface PickedFile {
  sizeBytes: number;
  appendTo(formData: FormData, fieldName: string): void;
}

/** Each method resolves to `null` when the user cancels. */
export interface FilePicker {
  pickPhoto(): Promise<PickedFile | null>;
  pickDocument(): Promise<PickedFile | null>;
}

export interface DateTimePickerProps {
  /** `value` is YYYY-MM-DD in `date` mode, and HH:mm in 15-minute steps in `time` mode. */
  mode: 'date' | 'time';
  value: string;
  /** `value` as the user reads it, for platforms whose control does not format it. */
  formattedValue: string;
  accessibilityLabel: string;
  minimumDate?: string;
  maximumDate?: string;
  onChange(value: string): void;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: ArrayBuffer;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
  playError(): void;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** By the phone's clock. */
  triggerDate: Date;
}

export interface Notifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Cancels every scheduled notification, then schedules `notifications`. */
  replaceScheduled(notifications: LocalNotification[]): Promise<void>;
  /** Reports each tap on a notification, including the one that launched the app. */
  subscribeToTaps(listener: () => void): Unsubscribe;
}

export interface DeepLinks {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

/** Everything that needs a phone. The entry point passes one implementation to `App`. */
export interface Platform {
  config: BuildConfig;
  httpAdapter: AxiosRequestConfig['adapter'];
  tokenStore: TokenStore;
  keyValueStore: KeyValueStore;
  connectivity: Connectivity;
  camera: Camera;
  filePicker: FilePicker;
  /** A compact control that shows its value and opens the system picker. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  haptics: Haptics;
  notifications: Notifications;
  deepLinks: DeepLinks;
  /** Opens the share sheet. Resolves when the user dismisses it, too. */
  shareFile(file: SharedFile): Promise<void>;
  clearImageCache(): Promise<void>;
  createUuid(): string;
  hideSplash(): void;
  openSystemSettings(): void;
  reportError(error: unknown): void;
  /** Sets the theme of system controls, such as pickers and the share sheet. */
  setAppearance(appearance: AppearancePreference): void;
  uses24HourClock(): boolean;
}
