import { ScaffoldScreen } from '@/shared/components/ScaffoldScreen';
import type { ScreenRegistry } from '@/shared/types/navigation';

export const PLANNER_SCREENS = {
  TaskEditor: { getComponent: () => ScaffoldScreen },
  History: { getComponent: () => ScaffoldScreen },
  RepeatingTasks: { getComponent: () => ScaffoldScreen },
} satisfies Partial<ScreenRegistry>;
