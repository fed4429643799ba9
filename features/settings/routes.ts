import type { ScreenRegistry } from '@/shared/types/navigation';

import { EraseScreen } from './screens/EraseScreen';
import { ExportScreen } from './screens/ExportScreen';
import { RestoreScreen } from './screens/RestoreScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export const SETTINGS_SCREENS = {
  Settings: { getComponent: () => SettingsScreen },
  Export: { getComponent: () => ExportScreen },
  Restore: { getComponent: () => RestoreScreen },
  Erase: { getComponent: () => EraseScreen },
} satisfies Partial<ScreenRegistry>;
