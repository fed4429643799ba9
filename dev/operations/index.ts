import { LOG_OPERATIONS } from './log';
import { MEDITATION_OPERATIONS } from './meditation';
import { STARTUP_OPERATIONS } from './startup';
import { TRAINING_OPERATIONS } from './training';
import type { Operation } from './operation';

export const OPERATIONS: Operation[] = [
  ...LOG_OPERATIONS,
  ...MEDITATION_OPERATIONS,
  ...STARTUP_OPERATIONS,
  ...TRAINING_OPERATIONS,
];
