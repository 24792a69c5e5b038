import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { Haptics } from '../services/haptics';

export function createExpoHaptics(): Haptics {
  return {
    playSelection: () => void selectionAsync(),
    playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  };
}
