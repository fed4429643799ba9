import { defineQuery } from '@/repositories/defineQuery';
import { selectLifeAreaProgress } from '@/repositories/direction/roadmap';
import { selectEarlierTasks } from '@/repositories/planner/earlierTasks';
import { tryEnsureOccurrences } from '@/repositories/planner/occurrences';
import { selectTaskListItems, TASK_ORDER } from '@/repositories/planner/taskListItems';
import { IS_PLAN_RUN } from '@/repositories/racePlan/planTasks';
import type { LifeArea } from '@/shared/domain/direction/lifeArea';
import { addDays, listDates, type DateRange, type LocalDate } from '@/shared/domain/localDate';
import type { TaskListItem } from '@/shared/domain/planner/task';

import type { Reader, RepositoryContext } from '../database';
import { selectLastCompletionTime } from './inactiveAreas';

/** The most tasks that one review goes through. Years of open tasks would never let it end. */
export const MAX_UNFINISHED_COUNT = 50;
/** Leaves room for the rows of the Earlier section that the review omits. */
const EARLIER_READ_COUNT = 2 * MAX_UNFINISHED_COUNT;

/** Returns the ids of the series versions whose series has an occurrence in `range`. */
async function selectRecurringSeriesIds(reader: Reader, range: DateRange): Promise<Set<string>> {
  const rows = await reader.getAll<{ id: string }>(
    `SELECT DISTINCT Version.id FROM Task CROSS JOIN RepeatSeries AS Own CROSS JOIN RepeatSeries AS Version
     WHERE dueDate BETWEEN ? AND ? AND deletedAt IS NULL
       AND Own.id = seriesId AND Version.originId = Own.originId`,
    [range.startDate, range.endDate],
  );
  return new Set(rows.map(({ id }) => id));
}

/**
 * Returns the open tasks from before `weekAhead` that are due by now, newest first. Omits what has
 * its own schedule: race plan runs, and occurrences of a series that recurs by the week's end.
 */
export async function loadUnfinishedTasks(
  context: RepositoryContext,
  weekAhead: DateRange,
  today: LocalDate,
): Promise<TaskListItem[]> {
  await tryEnsureOccurrences(context, weekAhead.endDate);
  return context.database.read(async (reader) => {
    const todayTasks = await selectTaskListItems(
      reader,
      `WHERE Task.dueDate = ? AND Task.deletedAt IS NULL AND NOT ${IS_PLAN_RUN}
       ORDER BY ${TASK_ORDER}`,
      [today],
    );
    const earlierTasks = await selectEarlierTasks(
      reader,
      today,
      Number.MAX_SAFE_INTEGER,
      EARLIER_READ_COUNT,
    );
    const recurringIds = await selectRecurringSeriesIds(reader, {
      startDate: addDays(today, 1),
      endDate: weekAhead.endDate,
    });
    return [...todayTasks, ...earlierTasks]
      .filter(({ isCompleted, dueDate }) => !isCompleted && String(dueDate) < weekAhead.startDate)
      .filter(({ seriesId }) => seriesId === null || !recurringIds.has(seriesId))
      .slice(0, MAX_UNFINISHED_COUNT);
  });
}

export interface PlannedDay {
  date: LocalDate;
  tasks: TaskListItem[];
}

export interface WeekAhead {
  days: PlannedDay[];
  /** In Roadmap order. */
  areas: LifeArea[];
  /** The areas with no task in the week. */
  unplannedAreas: (LifeArea & { lastCompletedAt: number | null })[];
}

export const loadWeekAhead = defineQuery(
  ['tasks', 'lifeAreas', 'training'],
  async (context, week: DateRange): Promise<WeekAhead> => {
    await tryEnsureOccurrences(context, week.endDate);
    return context.database.read(async (reader) => {
      const tasks = await selectTaskListItems(
        reader,
        `WHERE Task.dueDate BETWEEN ? AND ? AND Task.deletedAt IS NULL ORDER BY ${TASK_ORDER}`,
        [week.startDate, week.endDate],
      );
      const areas = await selectLifeAreaProgress(reader, week);
      const unplannedAreas: WeekAhead['unplannedAreas'] = [];
      for (const area of areas.filter(({ totalCount }) => totalCount === 0)) {
        const lastCompletedAt = await selectLastCompletionTime(reader, area.id);
        unplannedAreas.push({ ...area, lastCompletedAt });
      }
      const days = listDates(week).map((date) => ({
        date,
        tasks: tasks.filter(({ dueDate }) => dueDate === date),
      }));
      return { days, areas, unplannedAreas };
    });
  },
);
