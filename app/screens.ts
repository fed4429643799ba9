import { ACTIVITY_FILE_SCREENS } from '@/features/activityFiles';
import { BACKUP_SCREENS } from '@/features/backup';
import { DIRECTION_SCREENS } from '@/features/direction';
import { MANTRA_SCREENS } from '@/features/mantra';
import { MEDITATION_SCREENS } from '@/features/meditation';
import { NOTE_SCREENS } from '@/features/notes';
import { PLANNER_SCREENS } from '@/features/planner';
import { RECENTLY_DELETED_SCREENS } from '@/features/recentlyDeleted';
import { RACE_PLAN_SCREENS } from '@/features/racePlan';
import { RECORDING_SCREENS } from '@/features/recording';
import { REMINDER_SCREENS } from '@/features/reminders';
import { REVIEW_SCREENS } from '@/features/review';
import { RUN_SCREENS } from '@/features/runs';
import { SEARCH_SCREENS } from '@/features/search';
import { SETTINGS_SCREENS } from '@/features/settings';
import { TRAINING_SCREENS } from '@/features/training';
import type { ScreenRegistry } from '@/shared/types/navigation';

/** Every screen above the tabs. A route without a screen is a type error. */
export const SCREENS: ScreenRegistry = {
  ...PLANNER_SCREENS,
  ...RECORDING_SCREENS,
  ...RUN_SCREENS,
  ...RACE_PLAN_SCREENS,
  ...ACTIVITY_FILE_SCREENS,
  ...TRAINING_SCREENS,
  ...MEDITATION_SCREENS,
  ...MANTRA_SCREENS,
  ...DIRECTION_SCREENS,
  ...REVIEW_SCREENS,
  ...NOTE_SCREENS,
  ...SEARCH_SCREENS,
  ...SETTINGS_SCREENS,
  ...REMINDER_SCREENS,
  ...BACKUP_SCREENS,
  ...RECENTLY_DELETED_SCREENS,
};
