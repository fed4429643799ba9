import { MODAL_OPTIONS } from '@/shared/constants/screenOptions';
import type { ScreenRegistry } from '@/shared/types/navigation';

import { CategoriesScreen } from './screens/CategoriesScreen';
import { CategoryEditorScreen } from './screens/CategoryEditorScreen';
import { EntryEditorScreen } from './screens/EntryEditorScreen';
import { ExerciseScreen } from './screens/ExerciseScreen';

export const TRAINING_SCREENS = {
  ExerciseEntryEditor: { getComponent: () => EntryEditorScreen, options: MODAL_OPTIONS },
  Exercise: { getComponent: () => ExerciseScreen },
  ExerciseCategories: { getComponent: () => CategoriesScreen },
  ExerciseCategoryEditor: { getComponent: () => CategoryEditorScreen, options: MODAL_OPTIONS },
} satisfies Partial<ScreenRegistry>;
