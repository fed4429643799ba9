import { ScaffoldScreen } from '@/shared/components/ScaffoldScreen';
import type { ScreenRegistry } from '@/shared/types/navigation';

export const TRAINING_SCREENS = {
  ExerciseEntryEditor: { getComponent: () => ScaffoldScreen },
  ExerciseCategories: { getComponent: () => ScaffoldScreen },
  ExerciseCategoryEditor: { getComponent: () => ScaffoldScreen },
} satisfies Partial<ScreenRegistry>;
