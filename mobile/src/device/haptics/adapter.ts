import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { HapticsAdapter } from './types';

const FEEDBACK = { success: NotificationFeedbackType.Success, warning: NotificationFeedbackType.Warning };

export const adapter: HapticsAdapter = {
  play: (feel) => (feel === 'tick' ? selectionAsync() : notificationAsync(FEEDBACK[feel])),
};
