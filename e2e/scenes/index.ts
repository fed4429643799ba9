import { ACTIVITY_FILE_SCENES } from './activityFiles';
import { BACKUP_SCENES } from './backup';
import { DIRECTION_SCENES } from './direction';
import { FAILURE_SCENES } from './failure';
import { MANTRA_SCENES } from './mantra';
import { MEDITATION_SCENES } from './meditation';
import { NOTE_SCENES } from './notes';
import { PLAN_AHEAD_SCENES } from './planAhead';
import { PLANNER_SCENES } from './planner';
import { QUICK_ADD_SCENES } from './quickAdd';
import { RACE_PLAN_SCENES } from './racePlan';
import { RECENTLY_DELETED_SCENES } from './recentlyDeleted';
import { RECORDING_SCENES } from './recording';
import { REMINDER_SCENES } from './reminders';
import { REVIEW_SCENES } from './review';
import { RUN_SCENES } from './runs';
import { SEARCH_SCENES } from './search';
import { SETTINGS_SCENES } from './settings';
import { TRAINING_SCENES } from './training';
import { WATCH_SCENES } from './watch';
import { WORKOUT_SCENES } from './workouts';

/**
 * A scene is `async (app, capture) => {}`. It walks a fresh app through related states and awaits
 * `capture(stateName)` in each. The screenshots and the accessibility tests share these scenes.
 */
export const SCENES = Object.entries({
  ...PLANNER_SCENES,
  ...PLAN_AHEAD_SCENES,
  ...QUICK_ADD_SCENES,
  ...RACE_PLAN_SCENES,
  ...RECORDING_SCENES,
  ...WORKOUT_SCENES,
  ...RUN_SCENES,
  ...ACTIVITY_FILE_SCENES,
  ...WATCH_SCENES,
  ...TRAINING_SCENES,
  ...MEDITATION_SCENES,
  ...MANTRA_SCENES,
  ...DIRECTION_SCENES,
  ...REVIEW_SCENES,
  ...NOTE_SCENES,
  ...SEARCH_SCENES,
  ...SETTINGS_SCENES,
  ...BACKUP_SCENES,
  ...REMINDER_SCENES,
  ...RECENTLY_DELETED_SCENES,
  ...FAILURE_SCENES,
});
