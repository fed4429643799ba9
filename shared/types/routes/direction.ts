import type { LocalDate } from '@/shared/domain/localDate';

export interface DirectionRoutes {
  MissionEditor: undefined;
  LifeArea: { lifeAreaId: string };
  /** Creates the area with this id if none exists, so the caller can select it afterwards. */
  LifeAreaEditor: { lifeAreaId: string };
  /** Creates the note with this id at the first keystroke if none exists. */
  NoteEditor: { noteId: string; initialTitle?: string };
  Day: { date: LocalDate };
  WeeklyReview: undefined;
}
