import { meditationSessionSchema } from '@/shared/domain/meditation/meditationSession';
import { meditationTimerSchema } from '@/shared/domain/meditation/meditationTimer';

import { defineTable } from '../defineTable';

export const MEDITATION_SESSION_TABLE = defineTable({
  name: 'MeditationSession',
  schema: meditationSessionSchema,
});

export const MEDITATION_TIMER_TABLE = defineTable({
  name: 'MeditationTimer',
  schema: meditationTimerSchema,
  deriveColumns: () => ({ id: 1 }),
});
