import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getPeriodRange,
  type LocalDate,
} from '@/shared/domain/localDate';
import { getLaterDate } from '@/shared/domain/planner/dateOrder';
import {
  addCheckedRuns,
  getRecentWeeklyMeters,
  VOLUME_DAY_COUNT,
} from '@/shared/domain/racePlan/adaptation';
import type { RacePlan } from '@/shared/domain/racePlan/racePlan';
import type { PlanRequest } from '@/shared/domain/racePlan/readiness';
import { getToday } from '@/shared/domain/timeZone';

import type { Reader, RepositoryContext } from '../database';
import { selectDayDistances, selectPlanRuns, selectRacePlan } from './planRows';

const DEFAULT_WEEK_COUNT = 12;

/** A request without the units, which the screen adds. */
export type PlanDefaults = Omit<PlanRequest, 'units'>;

/** Returns the distances from four weeks before `date` up to `today`. */
function selectRecentDistances(reader: Reader, date: LocalDate, today: LocalDate) {
  const startDate = addDays(date, -VOLUME_DAY_COUNT);
  return selectDayDistances(reader, { startDate, endDate: today });
}

/** A new plan has whole weeks, so it starts on the first Monday from `today`. */
async function selectNewPlanDefaults(reader: Reader, today: LocalDate): Promise<PlanDefaults> {
  const firstWeek = getPeriodRange(addDays(today, DAYS_PER_WEEK - 1), 'week');
  const dayDistances = await selectRecentDistances(reader, today, today);
  return {
    race: 'tenK',
    raceDate: addDays(firstWeek.endDate, (DEFAULT_WEEK_COUNT - 1) * DAYS_PER_WEEK),
    weekdays: [2, 4, 7],
    longRunWeekday: 7,
    lifeAreaId: null,
    isRebuild: false,
    startDate: firstWeek.startDate,
    resumeDate: firstWeek.startDate,
    startingMeters: getRecentWeeklyMeters(dayDistances, today, null),
    longestRunMeters: 0,
  };
}

async function selectRebuildDefaults(
  reader: Reader,
  plan: RacePlan,
  resumeDate: LocalDate,
  today: LocalDate,
): Promise<PlanDefaults> {
  const dayDistances = addCheckedRuns(
    await selectRecentDistances(reader, resumeDate, today),
    await selectPlanRuns(reader, plan),
  ).filter(({ date }) => countDaysBetween(date, resumeDate) <= VOLUME_DAY_COUNT);
  return {
    ...plan,
    isRebuild: true,
    resumeDate,
    startingMeters: getRecentWeeklyMeters(dayDistances, resumeDate, plan),
    longestRunMeters: Math.max(0, ...dayDistances.map(({ meters }) => meters)),
  };
}

/**
 * Returns the initial values of the plan's form. With an active plan they rebuild it from
 * `returnDate`, or else from today or the end of the present days off, and never before its start.
 */
export function loadPlanDefaults(
  { database, clock }: RepositoryContext,
  returnDate: LocalDate | null,
): Promise<PlanDefaults> {
  return database.read(async (reader) => {
    const today = getToday(clock);
    const plan = await selectRacePlan(reader);
    if (!plan) {
      return selectNewPlanDefaults(reader, today);
    }
    const firstDate = returnDate ?? getLaterDate(today, plan.resumeDate);
    return selectRebuildDefaults(reader, plan, getLaterDate(firstDate, plan.startDate), today);
  });
}
