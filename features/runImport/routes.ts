import { ScaffoldScreen } from '@/shared/components/ScaffoldScreen';
import type { ScreenRegistry } from '@/shared/types/navigation';

export const RUN_IMPORT_SCREENS = {
  RunImport: { getComponent: () => ScaffoldScreen },
} satisfies Partial<ScreenRegistry>;
