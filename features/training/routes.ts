import { MODAL_OPTIONS } from '@/shared/constants/screenOptions';
import type { ScreenRegistry } from '@/shared/types/navigation';

import { CategoriesScreen } from './screens/CategoriesScreen';
import { CategoryEditorScreen } from './screens/CategoryEditorScreen';
import { EntryEditorScreen } from './screens/EntryEditorScreen';

export const TRAINING_SCREENS = {
  ExerciseEntryEditor: { getComponent: () => EntryEditorScreen, options: MODAL_OPTIONS },
  ExerciseCategories: { getComponent: () => CategoriesScreen },
  ExerciseCategoryEditor: { getComponent: () => CategoryEditorScreen, options: MODAL_OPTIONS },
} satisfies Partial<ScreenRegistry>;
