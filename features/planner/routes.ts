import { MODAL_OPTIONS } from '@/shared/constants/screenOptions';
import type { ScreenRegistry } from '@/shared/types/navigation';

import { HistoryScreen } from './screens/HistoryScreen';
import { RepeatingTasksScreen } from './screens/RepeatingTasksScreen';
import { TaskEditorScreen } from './screens/TaskEditorScreen';

export const PLANNER_SCREENS = {
  TaskEditor: { getComponent: () => TaskEditorScreen, options: MODAL_OPTIONS },
  History: { getComponent: () => HistoryScreen },
  RepeatingTasks: { getComponent: () => RepeatingTasksScreen },
} satisfies Partial<ScreenRegistry>;
