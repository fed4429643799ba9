import { defineQuery } from '@/repositories/defineQuery';
import { getPeriodRange, type LocalDate } from '@/shared/domain/localDate';
import { getEarlierDate, getLaterDate } from '@/shared/domain/planner/dateOrder';
import type { DayProgress, TaskListItem } from '@/shared/domain/planner/task';
import { getToday, toInstant } from '@/shared/domain/timeZone';

import type { Reader } from '../database';
import { selectEarlierTasks } from './earlierTasks';
import { selectFocus } from './focus';
import { tryEnsureOccurrences } from './occurrences';
import { selectPlannedDates } from './plannedDates';
import { addStreakCounts } from './streaks';
import { selectMovedTasks } from './taskHistory';
import { selectDayProgress, selectDayTasks } from './taskListItems';

export const EARLIER_PAGE_SIZE = 10;

interface DaySummary {
  date: LocalDate;
  focus: string | null;
  tasks: TaskListItem[];
  /** The tasks that were left unfinished on `date`, and have moved since. */
  movedTasks: TaskListItem[];
  /** The counts of the week that contains `date`. Days after today have none. */
  weekProgress: DayProgress[];
}

interface DayPlan extends DaySummary {
  /** The days of the week, after today, that have a task which does not repeat daily. */
  plannedDates: LocalDate[];
  /** Empty unless `date` is today. */
  earlierTasks: TaskListItem[];
  hasMoreEarlierTasks: boolean;
  /** False until the user has a task or a series. */
  hasAnyTask: boolean;
  /** True if a failed write left the occurrences of repeating tasks uncreated. */
  hasMissingOccurrences: boolean;
}

interface History extends DaySummary {
  monthProgress: DayProgress[];
  /** The days of the month, after today, that have a task which does not repeat daily. */
  plannedDates: LocalDate[];
}

function selectPeriodProgress(
  reader: Reader,
  date: LocalDate,
  period: 'week' | 'month',
  today: LocalDate,
) {
  const { startDate, endDate } = getPeriodRange(date, period);
  return selectDayProgress(reader, { startDate, endDate: getEarlierDate(endDate, today) });
}

async function selectDaySummary(
  reader: Reader,
  date: LocalDate,
  today: LocalDate,
): Promise<DaySummary> {
  const tasks = await selectDayTasks(reader, date);
  return {
    date,
    focus: await selectFocus(reader, date),
    tasks: date === today ? await addStreakCounts(reader, tasks, today) : tasks,
    movedTasks: date < today ? await selectMovedTasks(reader, date) : [],
    weekProgress: await selectPeriodProgress(reader, date, 'week', today),
  };
}

async function selectHasAnyTask(reader: Reader): Promise<boolean> {
  const row = await reader.getFirst<{ hasAnyTask: number }>(
    `SELECT (SELECT max(rowid) FROM Task) NOTNULL OR (SELECT max(rowid) FROM RepeatSeries) NOTNULL
     AS hasAnyTask`,
  );
  return row?.hasAnyTask === 1;
}

/** Everything that the Today tab shows for `date`. */
export const loadDayPlan = defineQuery(
  ['tasks', 'focus', 'lifeAreas', 'training'],
  async (
    context,
    date: LocalDate,
    today: LocalDate = getToday(context.clock),
    earlierLimit: number = EARLIER_PAGE_SIZE,
  ): Promise<DayPlan> => {
    const hasOccurrences = await tryEnsureOccurrences(context, getLaterDate(date, today), today);
    const dayStartTime = toInstant({ date: today, minuteOfDay: 0 }, context.clock.getTimeZone());
    return context.database.read(async (reader) => {
      const summary = await selectDaySummary(reader, date, today);
      const earlierTasks =
        date === today
          ? await selectEarlierTasks(reader, today, dayStartTime, earlierLimit + 1)
          : [];
      return {
        ...summary,
        plannedDates: await selectPlannedDates(reader, getPeriodRange(date, 'week'), today),
        earlierTasks: earlierTasks.slice(0, earlierLimit),
        hasMoreEarlierTasks: earlierTasks.length > earlierLimit,
        hasAnyTask: summary.tasks.length > 0 || (await selectHasAnyTask(reader)),
        hasMissingOccurrences: !hasOccurrences,
      };
    });
  },
);

/** The selected day, with the counts of its week and its month. */
export const loadHistory = defineQuery(
  ['tasks', 'focus', 'lifeAreas', 'training'],
  async (
    context,
    date: LocalDate,
    today: LocalDate = getToday(context.clock),
  ): Promise<History> => {
    await tryEnsureOccurrences(context, getLaterDate(date, today), today);
    return context.database.read(async (reader) => ({
      ...(await selectDaySummary(reader, date, today)),
      monthProgress: await selectPeriodProgress(reader, date, 'month', today),
      plannedDates: await selectPlannedDates(reader, getPeriodRange(date, 'month'), today),
    }));
  },
);
