import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import type { Haptics } from '../platform';

export const haptics: Haptics = {
  playSelection: () => selectionAsync(),
  playSuccess: () => notificationAsync(NotificationFeedbackType.Success),
  playError: () => notificationAsync(NotificationFeedbackType.Error),
};
