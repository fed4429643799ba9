import type { ScreenRegistry } from '@/shared/types/navigation';

import { SettingsScreen } from './screens/SettingsScreen';

export const SETTINGS_SCREENS = {
  Settings: { getComponent: () => SettingsScreen },
} satisfies Partial<ScreenRegistry>;
