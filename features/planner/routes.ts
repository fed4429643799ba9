import { MODAL_OPTIONS } from '@/shared/constants/screenOptions';
import type { ScreenRegistry } from '@/shared/types/navigation';

import { HistoryScreen } from './screens/HistoryScreen';
import { PlanAheadScreen } from './screens/PlanAheadScreen';
import { SeriesScreen } from './screens/SeriesScreen';
import { TaskEditorScreen } from './screens/TaskEditorScreen';

export const PLANNER_SCREENS = {
  TaskEditor: { getComponent: () => TaskEditorScreen, options: MODAL_OPTIONS },
  History: { getComponent: () => HistoryScreen },
  PlanAhead: { getComponent: () => PlanAheadScreen },
  Series: { getComponent: () => SeriesScreen },
} satisfies Partial<ScreenRegistry>;
