import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const MESSAGE_DURATION_MS = 4_000;
export const ACTION_DURATION_MS = 10_000;

export type ToastType = 'success' | 'error' | 'info';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export function showToast(type: ToastType, message: string, action?: ToastAction): void {
  Toast.show({
    type,
    text1: message,
    props: { action },
    visibilityTime: action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}
