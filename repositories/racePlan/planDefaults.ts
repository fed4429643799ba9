import { addDays, DAYS_PER_WEEK, getPeriodRange, type LocalDate } from '@/shared/domain/localDate';
import { getRecentWeeklyMeters, VOLUME_WEEK_COUNT } from '@/shared/domain/racePlan/adaptation';
import { MAX_STARTING_METERS, type PlanChoices } from '@/shared/domain/racePlan/racePlan';
import type { PlanRequest } from '@/shared/domain/racePlan/readiness';
import { getToday } from '@/shared/domain/timeZone';

import type { RepositoryContext } from '../database';
import { selectDayDistances, selectRacePlan } from './planRows';

const DEFAULT_WEEK_COUNT = 12;

/** A request without the units, which the screen adds. */
export type PlanDefaults = Omit<PlanRequest, 'units'>;

function getNewPlanChoices(startDate: LocalDate): Omit<PlanChoices, 'startingMeters'> {
  const firstSunday = getPeriodRange(startDate, 'week').endDate;
  return {
    race: 'tenK',
    raceDate: addDays(firstSunday, (DEFAULT_WEEK_COUNT - 1) * DAYS_PER_WEEK),
    weekdays: [2, 4, 7],
    longRunWeekday: 7,
    lifeAreaId: null,
  };
}

/**
 * Returns the initial values of the plan's form. With an active plan they rebuild it from
 * `requestedDate` or today. A new plan has whole weeks, so it starts on the first Monday from today.
 */
export function loadPlanDefaults(
  { database, clock }: RepositoryContext,
  requestedDate: LocalDate | null,
): Promise<PlanDefaults> {
  return database.read(async (reader) => {
    const today = getToday(clock);
    const plan = await selectRacePlan(reader);
    const resumeDate = plan
      ? (requestedDate ?? today)
      : getPeriodRange(addDays(today, DAYS_PER_WEEK - 1), 'week').startDate;
    const dayDistances = await selectDayDistances(reader, {
      startDate: addDays(resumeDate, -VOLUME_WEEK_COUNT * DAYS_PER_WEEK),
      endDate: today,
    });
    const weeklyMeters = getRecentWeeklyMeters(dayDistances, resumeDate, plan);
    return {
      ...(plan ?? getNewPlanChoices(resumeDate)),
      isRebuild: plan !== null,
      startDate: plan && plan.startDate < resumeDate ? plan.startDate : resumeDate,
      resumeDate,
      startingMeters: Math.min(weeklyMeters, MAX_STARTING_METERS),
      longestRunMeters: plan ? Math.max(0, ...dayDistances.map(({ meters }) => meters)) : 0,
    };
  });
}
