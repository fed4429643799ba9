import { ACTIVITY_FILE_OPERATIONS } from './activityFiles';
import { BACKUP_OPERATIONS } from './backup';
import { CHECKLIST_OPERATIONS } from './checklists';
import { DIRECTION_OPERATIONS } from './direction';
import { MANTRA_OPERATIONS } from './mantra';
import { MEDITATION_OPERATIONS } from './meditation';
import { NOTE_OPERATIONS } from './notes';
import type { Operation } from './operation';
import { PLANNER_OPERATIONS } from './planner';
import { RECENTLY_DELETED_OPERATIONS } from './recentlyDeleted';
import { RACE_PLAN_OPERATIONS } from './racePlan';
import { RECORDING_OPERATIONS } from './recording';
import { REMINDER_OPERATIONS } from './reminders';
import { REVIEW_OPERATIONS } from './review';
import { RUN_OPERATIONS } from './runs';
import { SEARCH_OPERATIONS } from './search';
import { STARTUP_OPERATIONS } from './startup';
import { TRAINING_OPERATIONS } from './training';

export const OPERATIONS: Operation[] = [
  ...BACKUP_OPERATIONS,
  ...DIRECTION_OPERATIONS,
  ...TRAINING_OPERATIONS,
  ...MEDITATION_OPERATIONS,
  ...MANTRA_OPERATIONS,
  ...NOTE_OPERATIONS,
  ...PLANNER_OPERATIONS,
  ...RECENTLY_DELETED_OPERATIONS,
  ...RACE_PLAN_OPERATIONS,
  ...RECORDING_OPERATIONS,
  ...REMINDER_OPERATIONS,
  ...REVIEW_OPERATIONS,
  ...ACTIVITY_FILE_OPERATIONS,
  ...RUN_OPERATIONS,
  ...CHECKLIST_OPERATIONS,
  ...SEARCH_OPERATIONS,
  ...STARTUP_OPERATIONS,
];
