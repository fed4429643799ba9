// FROZEN: this directory is database version 2, as release 1.1.0 creates it. A snapshot of that
// version is checked against these steps. Change the schema in a later migration.
import type { MigrationStep, RecordUpgrade } from '../migrationStep';
import { DIRECTION_STEPS } from './direction';
import { NOTE_STEPS } from './notes';
import { MEDITATION_STEPS } from './meditation';
import { PLANNER_STEPS } from './planner';
import { RACE_PLAN_STEPS } from './racePlan';
import { RECENTLY_DELETED_STEPS } from './recentlyDeleted';
import { RECORDING_STEPS } from './recording';
import { REMINDER_STEPS } from './reminders';
import { TASK_LINK_STEPS } from './taskLinks';
import { addToleratedEfforts, RUN_STEPS } from './runs';
import { SEARCH_STEPS } from './search';
import { TRAINING_STEPS } from './training';

/**
 * Fill in what version 2 derives from version 1 records. They run on the version 2 schema, at the
 * end of the migration and after the restore of a version 1 backup.
 */
export const VERSION_2_RECORD_UPGRADES: RecordUpgrade[] = [addToleratedEfforts];

export const VERSION_2_STEPS: MigrationStep[] = [
  'DROP TRIGGER CreateLifeAreaHandle',
  'DROP TRIGGER CreateCategoryHandle',
  ...TRAINING_STEPS,
  ...PLANNER_STEPS,
  'DROP TABLE LifeAreaHandle',
  'DROP TABLE CategoryHandle',
  ...RUN_STEPS,
  ...RECORDING_STEPS,
  ...TASK_LINK_STEPS,
  ...DIRECTION_STEPS,
  ...NOTE_STEPS,
  ...RECENTLY_DELETED_STEPS,
  ...MEDITATION_STEPS,
  ...REMINDER_STEPS,
  ...RACE_PLAN_STEPS,
  ...SEARCH_STEPS,
  ...VERSION_2_RECORD_UPGRADES,
];
