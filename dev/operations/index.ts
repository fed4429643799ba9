import { BACKUP_OPERATIONS } from './backup';
import { DIRECTION_OPERATIONS } from './direction';
import { LOG_OPERATIONS } from './log';
import { NOTE_OPERATIONS } from './notes';
import { PLANNER_OPERATIONS } from './planner';
import { RECORDING_OPERATIONS } from './recording';
import { REVIEW_OPERATIONS } from './review';
import { RUN_IMPORT_OPERATIONS } from './runImport';
import { RUN_OPERATIONS } from './runs';
import { STARTUP_OPERATIONS } from './startup';
import type { Operation } from './operation';

export const OPERATIONS: Operation[] = [
  ...BACKUP_OPERATIONS,
  ...DIRECTION_OPERATIONS,
  ...LOG_OPERATIONS,
  ...NOTE_OPERATIONS,
  ...PLANNER_OPERATIONS,
  ...RECORDING_OPERATIONS,
  ...REVIEW_OPERATIONS,
  ...RUN_IMPORT_OPERATIONS,
  ...RUN_OPERATIONS,
  ...STARTUP_OPERATIONS,
];
