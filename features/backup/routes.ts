import type { ScreenRegistry } from '@/shared/types/navigation';

import { EraseScreen } from './screens/EraseScreen';
import { ExportScreen } from './screens/ExportScreen';
import { RestoreScreen } from './screens/RestoreScreen';

export const BACKUP_SCREENS = {
  Export: { getComponent: () => ExportScreen },
  Restore: { getComponent: () => RestoreScreen },
  Erase: { getComponent: () => EraseScreen },
} satisfies Partial<ScreenRegistry>;
