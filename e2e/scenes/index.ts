import { DIRECTION_SCENES } from './direction';
import { FAILURE_SCENES } from './failure';
import { LOG_SCENES } from './log';
import { NOTE_SCENES } from './notes';
import { PLANNER_SCENES } from './planner';
import { RECORDING_SCENES } from './recording';
import { REVIEW_SCENES } from './review';
import { RUN_IMPORT_SCENES } from './runImport';
import { RUN_SCENES } from './runs';
import { SETTINGS_SCENES } from './settings';

/**
 * A scene is `async (app, capture) => {}`. It walks a fresh app through related states and awaits
 * `capture(stateName)` in each. The screenshots and the accessibility tests share these scenes.
 */
export const SCENES = Object.entries({
  ...PLANNER_SCENES,
  ...RECORDING_SCENES,
  ...RUN_SCENES,
  ...RUN_IMPORT_SCENES,
  ...LOG_SCENES,
  ...DIRECTION_SCENES,
  ...REVIEW_SCENES,
  ...NOTE_SCENES,
  ...SETTINGS_SCENES,
  ...FAILURE_SCENES,
});
