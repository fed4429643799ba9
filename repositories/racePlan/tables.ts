import { planRunSchema, racePlanSchema } from '@/shared/domain/racePlan/racePlan';

import { defineTable } from '../defineTable';

export const RACE_PLAN_TABLE = defineTable({ name: 'RacePlan', schema: racePlanSchema });

export const PLAN_RUN_TABLE = defineTable({
  name: 'PlanRun',
  schema: planRunSchema,
  keyColumns: ['taskId'],
  hasRowid: false,
});
