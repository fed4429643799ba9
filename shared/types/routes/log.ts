import type { LocalDate } from '@/shared/domain/localDate';

export interface LogRoutes {
  ExerciseEntryEditor: { entryId: string } | { categoryId?: string; date?: LocalDate };
  ExerciseCategories: undefined;
  /** Creates the category with this id if none exists, so the caller can select it afterwards. */
  ExerciseCategoryEditor: { categoryId: string };
  MeditationSessionEditor: { sessionId?: string };
  /** Asks for the real duration of a timer that was left running. */
  MeditationTimerEditor: undefined;
  MantraEditor: undefined;
}
