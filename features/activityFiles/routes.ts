import type { ScreenRegistry } from '@/shared/types/navigation';

import { RunImportScreen } from './screens/RunImportScreen';

export const ACTIVITY_FILE_SCREENS = {
  RunImport: { getComponent: () => RunImportScreen },
} satisfies Partial<ScreenRegistry>;
