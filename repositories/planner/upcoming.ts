import { defineQuery } from '@/repositories/defineQuery';
import { addDays, addPeriods, getPeriodRange, type LocalDate } from '@/shared/domain/localDate';
import { compareDates, getLaterDate } from '@/shared/domain/planner/dateOrder';
import {
  isDailyRepeat,
  listOccurrenceDates,
  MAX_DAYS_AHEAD,
  MONTHS_PER_YEAR,
} from '@/shared/domain/planner/repeat';
import { getFirstUnstoredDate } from '@/shared/domain/planner/series';
import type { TaskListItem } from '@/shared/domain/planner/task';
import {
  groupUpcoming,
  UPCOMING_DAY_COUNT,
  type UpcomingEntry,
  type UpcomingItem,
} from '@/shared/domain/planner/upcoming';
import { toInstant } from '@/shared/domain/timeZone';

import type { Reader } from '../database';
import { selectPlanMemberships } from '../racePlan/planTasks';
import { IS_DAILY_RULE, toSchedule } from './columns';
import { tryEnsureOccurrences } from './occurrences';
import { selectCurrentVersions } from './seriesList';
import { selectTaskListItems, TASK_ORDER, toTaskSummary } from './taskListItems';

/** An occurrence on the date that its rule gave it. A moved one is listed like a single task. */
const IS_REGULAR = 'Task.dueDate IS Task.occurrenceDate';

async function selectDailyCounts(reader: Reader, today: LocalDate) {
  const rows = await reader.getAll<{ dueDate: LocalDate; taskCount: number }>(
    `SELECT dueDate, count(*) AS taskCount FROM Task CROSS JOIN RepeatSeries
     WHERE dueDate > ? AND dueDate <= ? AND deletedAt IS NULL AND RepeatSeries.id = seriesId
       AND ${IS_DAILY_RULE} AND ${IS_REGULAR}
     GROUP BY dueDate`,
    [today, addDays(today, UPCOMING_DAY_COUNT)],
  );
  return new Map(rows.map(({ dueDate, taskCount }) => [dueDate, taskCount]));
}

async function selectStoredEntries(reader: Reader, today: LocalDate): Promise<UpcomingEntry[]> {
  const tasks = await selectTaskListItems(
    reader,
    `WHERE Task.dueDate > ? AND Task.deletedAt IS NULL AND NOT (${IS_DAILY_RULE} AND ${IS_REGULAR})
     ORDER BY Task.dueDate, ${TASK_ORDER}`,
    [today],
  );
  const regularRows = await reader.getAll<{ id: string; originId: string }>(
    `SELECT Task.id, originId FROM Task CROSS JOIN RepeatSeries
     WHERE dueDate > ? AND RepeatSeries.id = seriesId AND ${IS_REGULAR} AND NOT ${IS_DAILY_RULE}`,
    [today],
  );
  const seriesIds = new Map(regularRows.map(({ id, originId }) => [id, originId]));
  const planMemberships = await selectPlanMemberships(reader, today);
  return tasks.map((task) => {
    const membership = planMemberships.get(task.id);
    return {
      kind: 'task',
      task: membership ? { ...task, planName: membership.planName } : task,
      date: String(task.dueDate),
      key: seriesIds.get(task.id) ?? membership?.key ?? task.id,
    };
  });
}

/** Computes each series' first unstored occurrence in each of the next twelve months. */
async function selectUnstoredEntries(reader: Reader, today: LocalDate): Promise<UpcomingEntry[]> {
  const tomorrow = addDays(today, 1);
  const months = Array.from({ length: MONTHS_PER_YEAR + 1 }, (_, monthCount) =>
    getPeriodRange(addPeriods(today, monthCount, 'month'), 'month'),
  );
  return (await selectCurrentVersions(reader, today)).flatMap((version) => {
    const schedule = toSchedule(version);
    const series = { ...toTaskSummary(version), id: version.originId };
    const firstDate = getFirstUnstoredDate(version.generatedUntil, tomorrow);
    return (isDailyRepeat(schedule.repeat) ? [] : months)
      .flatMap(({ startDate, endDate }) =>
        listOccurrenceDates(
          schedule,
          { startDate: getLaterDate(startDate, firstDate), endDate },
          1,
        ),
      )
      .map((date) => ({ kind: 'occurrence', series, date, key: series.id }));
  });
}

/** Returns the days after `today`: a week by day, and then by month. */
export const loadUpcoming = defineQuery(
  ['tasks', 'lifeAreas', 'training'],
  async (context, today: LocalDate): Promise<UpcomingItem[]> => {
    await tryEnsureOccurrences(context, addDays(today, MAX_DAYS_AHEAD), today);
    return context.database.read(async (reader) => {
      const entries = [
        ...(await selectStoredEntries(reader, today)),
        ...(await selectUnstoredEntries(reader, today)),
      ].sort((first, second) => compareDates(first.date, second.date));
      return groupUpcoming(entries, await selectDailyCounts(reader, today), today);
    });
  },
);

/** Returns the open undated tasks, and those completed today, which keep their row. */
export const loadUndatedTasks = defineQuery(
  ['tasks', 'lifeAreas', 'training'],
  ({ database, clock }, today: LocalDate): Promise<TaskListItem[]> =>
    database.read((reader) =>
      selectTaskListItems(
        reader,
        `WHERE Task.dueDate IS NULL AND Task.deletedAt IS NULL AND ifnull(Task.completedAt, ?1) >= ?1
         ORDER BY ${TASK_ORDER}`,
        [toInstant({ date: today, minuteOfDay: 0 }, clock.getTimeZone())],
      ),
    ),
);
