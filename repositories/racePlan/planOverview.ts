import { addDays, DAYS_PER_WEEK, getPeriodRange, type LocalDate } from '@/shared/domain/localDate';
import type { TaskListItem } from '@/shared/domain/planner/task';
import {
  findMoveSuggestion,
  hasMissedWeek,
  toCurrentDates,
  type DayDistance,
  type MoveSuggestion,
} from '@/shared/domain/racePlan/adaptation';
import {
  EFFORT_DAY_COUNT,
  estimateFinishSeconds,
  type RecentEffort,
} from '@/shared/domain/racePlan/finishTime';
import {
  getWeekNumber,
  isInRange,
  listPlanWeeks,
  sumMeters,
  type PlanWeek,
} from '@/shared/domain/racePlan/planWeeks';
import type { PlanRun, RacePlan } from '@/shared/domain/racePlan/racePlan';
import { isPossibleEffort } from '@/shared/domain/runs/efforts';

import type { Reader } from '../database';
import { defineQuery } from '../defineQuery';
import { selectTaskListItems } from '../planner/taskListItems';
import { selectDayDistances, selectPlanRuns, selectRacePlan } from './planRows';

export interface WeekProgress extends PlanWeek {
  /** Without the runs of race day. */
  actualMeters: number;
}

export interface PlanSummary {
  plan: RacePlan;
  weekCount: number;
  /** The number of today's week, or of the nearest week of the plan. */
  weekNumber: number;
  /** The next two open runs from today on. */
  nextTasks: TaskListItem[];
  hasMissedWeek: boolean;
}

export interface PlanOverview extends PlanSummary {
  weeks: WeekProgress[];
  weekTasks: TaskListItem[];
  dayDistances: DayDistance[];
  finishSeconds: number | null;
  moveSuggestion: MoveSuggestion | null;
}

const PLAN_GROUPS = ['tasks', 'lifeAreas', 'runs'] as const;

const IS_PLAN_TASK = 'Task.id IN (SELECT taskId FROM PlanRun WHERE planId = ?)';

/** A plan with its runs, and the distance that was really run on each of its days. */
interface PlanRecords {
  plan: RacePlan;
  runs: PlanRun[];
  dayDistances: DayDistance[];
}

async function selectPlanRecords(reader: Reader): Promise<PlanRecords | null> {
  const plan = await selectRacePlan(reader);
  if (!plan) {
    return null;
  }
  const range = { startDate: addDays(plan.startDate, -DAYS_PER_WEEK), endDate: plan.raceDate };
  return {
    plan,
    runs: await selectPlanRuns(reader, plan),
    dayDistances: await selectDayDistances(reader, range),
  };
}

async function selectSummary(
  reader: Reader,
  { plan, runs, dayDistances }: PlanRecords,
  today: LocalDate,
): Promise<PlanSummary> {
  const weekCount = getWeekNumber(plan.startDate, plan.raceDate);
  const weekNumber = Math.min(Math.max(getWeekNumber(plan.startDate, today), 1), weekCount);
  // The unary plus makes SQLite start from the plan's tasks, not from every later task.
  const nextTasks = await selectTaskListItems(
    reader,
    `WHERE ${IS_PLAN_TASK} AND +Task.dueDate >= ? AND Task.completedAt IS NULL
       AND Task.deletedAt IS NULL ORDER BY +Task.dueDate LIMIT 2`,
    [plan.id, today],
  );
  return {
    plan,
    weekCount,
    weekNumber,
    nextTasks,
    hasMissedWeek: hasMissedWeek(plan, runs, dayDistances, today),
  };
}

function listWeekProgress({ plan, runs, dayDistances }: PlanRecords): WeekProgress[] {
  const trainingDays = dayDistances.filter(({ date }) => date < plan.raceDate);
  return listPlanWeeks(plan, toCurrentDates(runs)).map((week) => ({
    ...week,
    actualMeters: sumMeters(trainingDays.filter(({ date }) => isInRange(date, week))),
  }));
}

async function selectRecentEfforts(reader: Reader, today: LocalDate): Promise<RecentEffort[]> {
  const efforts = await reader.getAll<RecentEffort>(
    `SELECT runKey, RunEffort.distanceMeters, seconds FROM Run CROSS JOIN RunEffort ON runKey = key
     WHERE state = 'saved' AND date BETWEEN ? AND ? AND runType = 'run' AND NOT isExcludedFromBests`,
    [addDays(today, -EFFORT_DAY_COUNT), today],
  );
  return efforts.filter(isPossibleEffort);
}

/** Counts the one-off tasks of each date up to the race, without the plan's own. */
async function selectTaskCounts(reader: Reader, plan: RacePlan, today: LocalDate) {
  const rows = await reader.getAll<{ dueDate: LocalDate; taskCount: number }>(
    `SELECT dueDate, count(*) AS taskCount FROM Task
     WHERE dueDate BETWEEN ? AND ? AND +seriesId IS NULL AND deletedAt IS NULL
       AND NOT ${IS_PLAN_TASK} GROUP BY dueDate`,
    [today, plan.raceDate, plan.id],
  );
  return new Map(rows.map(({ dueDate, taskCount }) => [dueDate, taskCount]));
}

/** What the Run tab shows of the plan. Null if there is none. */
export const loadPlanSummary = defineQuery(PLAN_GROUPS, ({ database }, today: LocalDate) =>
  database.read(async (reader) => {
    const records = await selectPlanRecords(reader);
    return records && selectSummary(reader, records, today);
  }),
);

/** Everything on the plan's screen. Null if there is no plan. */
export const loadPlanOverview = defineQuery(
  PLAN_GROUPS,
  ({ database }, today: LocalDate): Promise<PlanOverview | null> =>
    database.read(async (reader) => {
      const records = await selectPlanRecords(reader);
      if (!records) {
        return null;
      }
      const { plan, runs, dayDistances } = records;
      const summary = await selectSummary(reader, records, today);
      const week = getPeriodRange(
        addDays(plan.startDate, (summary.weekNumber - 1) * DAYS_PER_WEEK),
        'week',
      );
      const taskCounts = await selectTaskCounts(reader, plan, today);
      return {
        ...summary,
        dayDistances,
        weeks: listWeekProgress(records),
        weekTasks: await selectTaskListItems(
          reader,
          `WHERE Task.dueDate BETWEEN ? AND ? AND ${IS_PLAN_TASK} AND Task.deletedAt IS NULL
           ORDER BY Task.dueDate`,
          [week.startDate, week.endDate, plan.id],
        ),
        finishSeconds: estimateFinishSeconds(plan.race, await selectRecentEfforts(reader, today)),
        moveSuggestion: findMoveSuggestion(plan, runs, taskCounts, today),
      };
    }),
);

/** Returns planned against actual for the week of `date`, or null if no plan covers that week. */
export async function selectRacePlanWeek(
  reader: Reader,
  date: LocalDate,
): Promise<WeekProgress | null> {
  const records = await selectPlanRecords(reader);
  const weeks = records ? listWeekProgress(records) : [];
  return weeks.find((week) => isInRange(date, week)) ?? null;
}
