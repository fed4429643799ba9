import { createSamplePlanRequest } from '@/dev/testing/racePlanRecords';
import type { TestServices } from '@/dev/testing/createTestServices';
import { loadPlanDefaults } from '@/repositories/racePlan/planDefaults';
import { loadPlanOverview, loadPlanSummary } from '@/repositories/racePlan/planOverview';
import {
  endRacePlan,
  keepRacePlan,
  loadPlanPreview,
  movePlanRun,
  saveRacePlan,
} from '@/repositories/racePlan/planWrites';
import { addDays } from '@/shared/domain/localDate';
import { getToday } from '@/shared/domain/timeZone';

import { RARE_WRITE, type Operation } from './operation';

/** Returns a `prepare` that runs `measure` with an active plan. */
function prepareWithPlan(measure: (services: TestServices) => Promise<unknown>) {
  return async (services: TestServices) => {
    await saveRacePlan(services, await createSamplePlanRequest(services));
    return () => measure(services);
  };
}

export const RACE_PLAN_OPERATIONS: Operation[] = [
  {
    name: 'loadPlanDefaults',
    kind: 'read',
    prepare: (services) => () => loadPlanDefaults(services, null),
  },
  {
    name: 'loadPlanPreview',
    kind: 'read',
    async prepare(services) {
      const request = await createSamplePlanRequest(services);
      return () => loadPlanPreview(services, request);
    },
  },
  {
    name: 'loadPlanSummary',
    kind: 'read',
    prepare: prepareWithPlan((services) => loadPlanSummary(services, getToday(services.clock))),
  },
  {
    name: 'loadPlanOverview',
    kind: 'read',
    prepare: prepareWithPlan((services) => loadPlanOverview(services, getToday(services.clock))),
  },
  {
    name: 'saveRacePlan',
    ...RARE_WRITE,
    async prepare(services) {
      const request = await createSamplePlanRequest(services);
      return () => saveRacePlan(services, request);
    },
  },
  { name: 'endRacePlan', ...RARE_WRITE, prepare: prepareWithPlan(endRacePlan) },
  { name: 'keepRacePlan', kind: 'write', prepare: prepareWithPlan(keepRacePlan) },
  {
    name: 'movePlanRun',
    kind: 'write',
    async prepare(services) {
      await saveRacePlan(services, await createSamplePlanRequest(services));
      const today = getToday(services.clock);
      const taskId = (await loadPlanSummary(services, today))?.nextTasks[0]?.id ?? '';
      return () => movePlanRun(services, taskId, addDays(today, 2));
    },
  },
];
