import { MODAL_OPTIONS } from '@/shared/constants/screenOptions';
import type { ScreenRegistry } from '@/shared/types/navigation';

import { LiveRunScreen } from './screens/LiveRunScreen';
import { RunSetupScreen } from './screens/RunSetupScreen';
import { RunSummaryScreen } from './screens/RunSummaryScreen';

export const RECORDING_SCREENS = {
  RunSetup: { getComponent: () => RunSetupScreen },
  LiveRun: { getComponent: () => LiveRunScreen, options: MODAL_OPTIONS },
  RunSummary: { getComponent: () => RunSummaryScreen },
} satisfies Partial<ScreenRegistry>;
