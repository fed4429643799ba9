import type { ScreenRegistry } from '@/shared/types/navigation';

import { BackupsScreen } from './screens/BackupsScreen';
import { EraseScreen } from './screens/EraseScreen';
import { ExportScreen } from './screens/ExportScreen';
import { RestoreScreen } from './screens/RestoreScreen';

export const BACKUP_SCREENS = {
  Backups: { getComponent: () => BackupsScreen },
  Export: { getComponent: () => ExportScreen },
  Restore: { getComponent: () => RestoreScreen },
  Erase: { getComponent: () => EraseScreen },
} satisfies Partial<ScreenRegistry>;
