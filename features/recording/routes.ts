import { ScaffoldScreen } from '@/shared/components/ScaffoldScreen';
import type { ScreenRegistry } from '@/shared/types/navigation';

export const RECORDING_SCREENS = {
  RunSetup: { getComponent: () => ScaffoldScreen },
  LiveRun: { getComponent: () => ScaffoldScreen },
  RunSummary: { getComponent: () => ScaffoldScreen },
} satisfies Partial<ScreenRegistry>;
