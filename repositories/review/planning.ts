import { defineQuery } from '@/repositories/defineQuery';
import { selectLifeAreaProgress } from '@/repositories/direction/roadmap';
import { selectEarlierTasks } from '@/repositories/planner/earlierTasks';
import { tryEnsureOccurrences } from '@/repositories/planner/occurrences';
import {
  selectDayTasks,
  selectTaskListItems,
  TASK_ORDER,
} from '@/repositories/planner/taskListItems';
import type { LifeArea } from '@/shared/domain/direction/lifeArea';
import { listDates, type DateRange, type LocalDate } from '@/shared/domain/localDate';
import type { TaskListItem } from '@/shared/domain/planner/task';

import type { RepositoryContext } from '../database';
import { selectLastCompletionTime } from './inactiveAreas';

/** The most tasks that one review goes through. Years of open tasks would never let it end. */
export const MAX_UNFINISHED_COUNT = 50;

/**
 * Returns the open tasks from before `weekAhead` that are due by now, newest first: those of the
 * Earlier section, and today's that do not repeat.
 */
export function loadUnfinishedTasks(
  { database }: RepositoryContext,
  weekAhead: DateRange,
  today: LocalDate,
): Promise<TaskListItem[]> {
  return database.read(async (reader) => {
    const todayTasks = (await selectDayTasks(reader, today)).filter(
      (task) => task.seriesId === null,
    );
    const earlierTasks = await selectEarlierTasks(
      reader,
      today,
      Number.MAX_SAFE_INTEGER,
      MAX_UNFINISHED_COUNT,
    );
    return [...todayTasks, ...earlierTasks]
      .filter(({ isCompleted, dueDate }) => !isCompleted && String(dueDate) < weekAhead.startDate)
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
