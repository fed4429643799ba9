import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import { logError } from '@/shared/domain/errors';
import type { Haptics } from '@/shared/types/adapters';

export const deviceHaptics: Haptics = {
  playFeedback(kind) {
    const feedback =
      kind === 'light'
        ? impactAsync(ImpactFeedbackStyle.Light)
        : notificationAsync(NotificationFeedbackType.Success);
    feedback.catch(logError);
  },
};
