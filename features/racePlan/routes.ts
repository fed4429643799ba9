import { MODAL_OPTIONS } from '@/shared/constants/screenOptions';
import type { ScreenRegistry } from '@/shared/types/navigation';

import { RacePlanEditorScreen } from './screens/RacePlanEditorScreen';
import { RacePlanPreviewScreen } from './screens/RacePlanPreviewScreen';
import { RacePlanScreen } from './screens/RacePlanScreen';

export const RACE_PLAN_SCREENS = {
  RacePlan: { getComponent: () => RacePlanScreen },
  RacePlanEditor: { getComponent: () => RacePlanEditorScreen, options: MODAL_OPTIONS },
  RacePlanPreview: { getComponent: () => RacePlanPreviewScreen },
} satisfies Partial<ScreenRegistry>;
