import type { ScreenRegistry } from '@/shared/types/navigation';

import { ReminderSettingsScreen } from './screens/ReminderSettingsScreen';

export const REMINDER_SCREENS = {
  ReminderSettings: { getComponent: () => ReminderSettingsScreen },
} satisfies Partial<ScreenRegistry>;
