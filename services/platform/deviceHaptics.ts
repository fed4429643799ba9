import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { Haptics } from '@/shared/types/adapters';
import { logError } from '@/shared/utils/errors';

export const deviceHaptics: Haptics = {
  playFeedback(kind) {
    const feedback =
      kind === 'light'
        ? impactAsync(ImpactFeedbackStyle.Light)
        : notificationAsync(NotificationFeedbackType.Success);
    feedback.catch(logError);
  },
};
