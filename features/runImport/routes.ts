import type { ScreenRegistry } from '@/shared/types/navigation';

import { RunImportScreen } from './screens/RunImportScreen';

export const RUN_IMPORT_SCREENS = {
  RunImport: { getComponent: () => RunImportScreen },
} satisfies Partial<ScreenRegistry>;
