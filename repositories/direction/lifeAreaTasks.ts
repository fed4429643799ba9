import type { Reader } from '@/repositories/database';
import { defineQuery } from '@/repositories/defineQuery';
import { selectSeriesListItems } from '@/repositories/planner/seriesList';
import { selectTaskListItems, TASK_ORDER } from '@/repositories/planner/taskListItems';
import { IS_PLAN_RUN } from '@/repositories/racePlan/planTasks';
import type { LifeAreaProgress, LifeAreaSeries } from '@/shared/domain/direction/lifeArea';
import type { LocalDate } from '@/shared/domain/localDate';
import type { TaskListItem } from '@/shared/domain/planner/task';
import { getToday } from '@/shared/domain/timeZone';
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

/** Like a missed occurrence, a missed run of the race plan is only in History. */
function createMissedRunCondition(todayParameter: string): string {
  return `(Task.completedAt IS NULL AND ifnull(Task.dueDate < ${todayParameter}, FALSE) AND ${IS_PLAN_RUN})`;
}

/**
 * Summarizes the area's stored occurrences by series. Each is represented by its next open
 * occurrence, or else by its last one, whether that was done or missed.
 */
function selectStoredSeries(reader: Reader, lifeAreaId: string, today: LocalDate) {
  return reader.getAll<LifeAreaSeries>(
    `WITH VersionSummary AS (
       SELECT seriesId, count(completedAt) AS doneCount, max(dueDate) AS lastDate,
         min(dueDate) FILTER (WHERE completedAt IS NULL AND dueDate >= ?2) AS nextDate
       FROM Task WHERE ${IS_IN_AREA} AND seriesId IS NOT NULL AND deletedAt IS NULL
       GROUP BY seriesId
     ), Summary AS (
       SELECT originId, sum(doneCount) AS doneCount, max(lastDate) AS lastDate, min(nextDate) AS nextDate
       FROM VersionSummary CROSS JOIN RepeatSeries ON RepeatSeries.id = seriesId
       GROUP BY originId
     )
     SELECT Summary.originId AS id, Task.title, nextDate, doneCount, min(Task.id) AS taskId
     FROM Summary CROSS JOIN RepeatSeries ON RepeatSeries.originId = Summary.originId
       CROSS JOIN Task ON Task.seriesId = RepeatSeries.id AND Task.dueDate IS ifnull(nextDate, lastDate)
     WHERE +${IS_IN_AREA} AND Task.deletedAt IS NULL
     GROUP BY Summary.originId ORDER BY nextDate NULLS LAST, lastDate DESC`,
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
       FROM Task WHERE ${IS_SINGLE_TASK_IN_AREA} AND NOT ${createMissedRunCondition('?2')}`,
        [lifeAreaId, today],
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

/** Matches the tasks that follow the task ?2 in a day's order. */
const IS_AFTER_IN_DAY = `(${TASK_ORDER}) > (SELECT ${TASK_ORDER} FROM Task WHERE id = ?2)`;

function selectDatedTasks(
  reader: Reader,
  lifeAreaId: string,
  page: PageRequest<TaskListItem>,
  today: LocalDate,
) {
  return selectTaskListItems(
    reader,
    `WHERE ${IS_SINGLE_TASK_IN_AREA} AND Task.completedAt IS NULL
       AND Task.dueDate >= ?3 AND (Task.dueDate > ?3 OR ${IS_AFTER_IN_DAY})
       AND NOT ${createMissedRunCondition('?5')}
     ORDER BY Task.dueDate, ${TASK_ORDER} LIMIT ?4`,
    [lifeAreaId, page.after?.id ?? null, page.after?.dueDate ?? '', page.limit, today],
  );
}

function selectUndatedTasks(reader: Reader, lifeAreaId: string, page: PageRequest<TaskListItem>) {
  return selectTaskListItems(
    reader,
    `WHERE ${IS_SINGLE_TASK_IN_AREA} AND Task.completedAt IS NULL
       AND Task.dueDate IS NULL AND (?2 IS NULL OR ${IS_AFTER_IN_DAY})
     ORDER BY ${TASK_ORDER} LIMIT ?3`,
    [lifeAreaId, page.after?.id ?? null, page.limit],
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

const SECTIONS = [selectDatedTasks, selectUndatedTasks, selectDoneTasks];

function getSection({ isCompleted, dueDate }: TaskListItem): (typeof SECTIONS)[number] {
  const openSection = dueDate === null ? selectUndatedTasks : selectDatedTasks;
  return isCompleted ? selectDoneTasks : openSection;
}

/**
 * Returns a page of the area's tasks that do not repeat: the open ones by due date and then as on
 * Today, the undated ones, and the done ones with the latest completion first.
 */
export const loadLifeAreaTasks = defineQuery(
  ['tasks', 'training'],
  (
    { database, clock },
    { after, limit }: PageRequest<TaskListItem>,
    lifeAreaId: string,
  ): Promise<TaskListItem[]> =>
    database.read(async (reader) => {
      const sections = SECTIONS.slice(after ? SECTIONS.indexOf(getSection(after)) : 0);
      const tasks: TaskListItem[] = [];
      for (const [index, selectSection] of sections.entries()) {
        const page = { after: index === 0 ? after : null, limit: limit - tasks.length };
        tasks.push(...(await selectSection(reader, lifeAreaId, page, getToday(clock))));
      }
      return tasks;
    }),
);
