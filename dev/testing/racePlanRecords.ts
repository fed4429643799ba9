import type { RepositoryContext } from '@/repositories/database';
import { loadPlanDefaults } from '@/repositories/racePlan/planDefaults';
import { saveRacePlan } from '@/repositories/racePlan/planWrites';
import { addDays } from '@/shared/domain/localDate';
import { MIN_PLAN_DAY_COUNT } from '@/shared/domain/racePlan/planRules';
import type { PlanRequest } from '@/shared/domain/racePlan/readiness';

/** Returns a twelve-week half marathon plan from 25 km a week. */
export async function createSamplePlanRequest(context: RepositoryContext): Promise<PlanRequest> {
  const defaults = await loadPlanDefaults(context, null);
  return { ...defaults, race: 'halfMarathon', startingMeters: 25_000, units: 'km' };
}

/** Saves the shortest possible plan. */
export async function addSampleRacePlan(context: RepositoryContext): Promise<void> {
  const request = await createSamplePlanRequest(context);
  const raceDate = addDays(request.startDate, MIN_PLAN_DAY_COUNT);
  await saveRacePlan(context, { ...request, race: 'fiveK', raceDate });
}
