import type { Reader } from '@/repositories/database';
import { defineQuery } from '@/repositories/defineQuery';
import { selectSeriesListItems } from '@/repositories/planner/seriesList';
import { selectTaskListItems } from '@/repositories/planner/taskListItems';
import type { LifeAreaProgress, LifeAreaSeries } from '@/shared/domain/direction/lifeArea';
import type { LocalDate } from '@/shared/domain/localDate';
import type { TaskListItem } from '@/shared/domain/planner/task';
import type { PageRequest } from '@/shared/types/page';

import { loadRoadmap } from './roadmap';

export interface LifeAreaOverview {
  area: LifeAreaProgress;
  series: LifeAreaSeries[];
  /** Counts of the tasks that do not repeat. */
  openTaskCount: number;
  doneTaskCount: number;
}

// In these statements ?1 is the id of the life area.
const IS_IN_AREA = 'Task.lifeAreaId = ?1';
const IS_SINGLE_TASK_IN_AREA = `${IS_IN_AREA} AND Task.seriesId IS NULL AND Task.deletedAt IS NULL`;

/** Summarizes the area's stored occurrences by series: its next open one, or else its last done one. */
function selectStoredSeries(reader: Reader, lifeAreaId: string, today: LocalDate) {
  return reader.getAll<LifeAreaSeries>(
    `WITH Summary AS (
       SELECT seriesId, count(completedAt) AS doneCount,
         min(dueDate) FILTER (WHERE completedAt IS NULL AND dueDate >= ?2) AS nextDate,
         max(dueDate) FILTER (WHERE completedAt IS NOT NULL) AS lastDoneDate
       FROM Task WHERE ${IS_IN_AREA} AND seriesId IS NOT NULL AND deletedAt IS NULL
       GROUP BY seriesId
     )
     SELECT Summary.seriesId AS id, Task.title, nextDate, doneCount, min(Task.id) AS taskId
     FROM Summary CROSS JOIN Task
       ON Task.seriesId = Summary.seriesId AND Task.dueDate = ifnull(nextDate, lastDoneDate)
     WHERE +${IS_IN_AREA} AND Task.deletedAt IS NULL
     GROUP BY Summary.seriesId ORDER BY nextDate NULLS LAST, lastDoneDate DESC`,
    [lifeAreaId, today],
  );
}

async function selectSeries(
  reader: Reader,
  lifeAreaId: string,
  today: LocalDate,
): Promise<LifeAreaSeries[]> {
  const storedSeries = await selectStoredSeries(reader, lifeAreaId, today);
  const activeSeries = await selectSeriesListItems(reader, today, lifeAreaId);
  return [
    ...activeSeries.map(({ id, title, nextDate }) => {
      const doneCount = storedSeries.find((series) => series.id === id)?.doneCount ?? 0;
      return { id, title, nextDate, doneCount, taskId: null };
    }),
    ...storedSeries.filter(({ id }) => !activeSeries.some((series) => series.id === id)),
  ];
}

/** Returns null if the area does not exist. */
export const loadLifeAreaOverview = defineQuery(
  ['lifeAreas', 'tasks'],
  async (context, lifeAreaId: string, today: LocalDate): Promise<LifeAreaOverview | null> => {
    const area = (await loadRoadmap(context, today)).find(({ id }) => id === lifeAreaId);
    if (!area) {
      return null;
    }
    return context.database.read(async (reader) => {
      const counts = await reader.getFirst<{ openCount: number; doneCount: number }>(
        `SELECT count(*) - count(completedAt) AS openCount, count(completedAt) AS doneCount
       FROM Task WHERE ${IS_SINGLE_TASK_IN_AREA}`,
        [lifeAreaId],
      );
      return {
        area,
        series: await selectSeries(reader, lifeAreaId, today),
        openTaskCount: counts?.openCount ?? 0,
        doneTaskCount: counts?.doneCount ?? 0,
      };
    });
  },
);

function selectOpenTasks(reader: Reader, lifeAreaId: string, page: PageRequest<TaskListItem>) {
  return selectTaskListItems(
    reader,
    `WHERE ${IS_SINGLE_TASK_IN_AREA} AND Task.completedAt IS NULL
       AND (Task.dueDate, Task.id) > (?2, ?3)
     ORDER BY Task.dueDate, Task.id LIMIT ?4`,
    [lifeAreaId, page.after?.dueDate ?? '', page.after?.id ?? '', page.limit],
  );
}

function selectDoneTasks(reader: Reader, lifeAreaId: string, page: PageRequest<TaskListItem>) {
  return selectTaskListItems(
    reader,
    `WHERE ${IS_SINGLE_TASK_IN_AREA}
       AND (Task.completedAt, Task.id) < (ifnull((SELECT completedAt FROM Task WHERE id = ?2), ?3), ?2)
     ORDER BY Task.completedAt DESC, Task.id DESC LIMIT ?4`,
    [lifeAreaId, page.after?.id ?? '', Number.MAX_SAFE_INTEGER, page.limit],
  );
}

/**
 * Returns a page of the area's tasks that do not repeat: the open ones by due date, followed by
 * the done ones, latest completion first.
 */
export const loadLifeAreaTasks = defineQuery(
  ['tasks', 'training'],
  ({ database }, page: PageRequest<TaskListItem>, lifeAreaId: string): Promise<TaskListItem[]> =>
    database.read(async (reader) => {
      if (page.after?.isCompleted) {
        return selectDoneTasks(reader, lifeAreaId, page);
      }
      const openTasks = await selectOpenTasks(reader, lifeAreaId, page);
      const donePage = { after: null, limit: page.limit - openTasks.length };
      return [...openTasks, ...(await selectDoneTasks(reader, lifeAreaId, donePage))];
    }),
);
