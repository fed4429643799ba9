import type { Operation } from './operation';
import { STARTUP_OPERATIONS } from './startup';

export const OPERATIONS: Operation[] = [...STARTUP_OPERATIONS];
