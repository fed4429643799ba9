import { BACKUP_OPERATIONS } from './backup';
import { LOG_OPERATIONS } from './log';
import { RECORDING_OPERATIONS } from './recording';
import { RUN_OPERATIONS } from './runs';
import { STARTUP_OPERATIONS } from './startup';
import type { Operation } from './operation';

export const OPERATIONS: Operation[] = [
  ...BACKUP_OPERATIONS,
  ...LOG_OPERATIONS,
  ...RECORDING_OPERATIONS,
  ...RUN_OPERATIONS,
  ...STARTUP_OPERATIONS,
];
