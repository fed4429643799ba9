import { defineQuery } from '@/repositories/defineQuery';
import { addDays, type LocalDate } from '@/shared/domain/localDate';
import { getLaterDate } from '@/shared/domain/planner/dateOrder';
import { listNextDates } from '@/shared/domain/planner/repeat';
import type { SeriesListItem } from '@/shared/domain/planner/task';

import type { Reader } from '../database';
import { toSchedule, type ScheduleRow } from './columns';
import { getSummarySql, toTaskSummary, type SummaryRow } from './taskListItems';

export interface NextDateRow extends ScheduleRow {
  generatedUntil: LocalDate | null;
  nextStoredDate: LocalDate | null;
}

/** The columns of RepeatSeries that `getNextDate` reads besides the rule. `?1` is today. */
export const NEXT_DATE_COLUMNS = `startDate, endDate, generatedUntil,
  (SELECT dueDate FROM Task
   WHERE seriesId = RepeatSeries.id AND dueDate >= ?1 AND completedAt IS NULL AND deletedAt IS NULL
   ORDER BY dueDate LIMIT 1) AS nextStoredDate`;

/** Returns the date of the first open occurrence from `today`, whether it is stored yet or not. */
export function getNextDate(row: NextDateRow, today: LocalDate): LocalDate | null {
  const fromDate = row.generatedUntil ? getLaterDate(addDays(row.generatedUntil, 1), today) : today;
  const dates = listNextDates(toSchedule(row), fromDate, 1);
  return [...dates, row.nextStoredDate].filter((date) => date !== null).sort()[0] ?? null;
}

/** Returns each series that has a next date, soonest first. `lifeAreaId` limits them to one area. */
export async function selectSeriesListItems(
  reader: Reader,
  today: LocalDate,
  lifeAreaId: string | null = null,
): Promise<SeriesListItem[]> {
  const { columns, joins } = getSummarySql('RepeatSeries');
  const rows = await reader.getAll<SummaryRow & NextDateRow>(
    `SELECT ${columns}, ${NEXT_DATE_COLUMNS} FROM RepeatSeries ${joins}
     WHERE (endDate IS NULL OR endDate >= ?1) AND (?2 IS NULL OR LifeArea.id = ?2)
     ORDER BY RepeatSeries.sortIndex`,
    [today, lifeAreaId],
  );
  return rows
    .flatMap((row) => {
      const nextDate = getNextDate(row, today);
      return nextDate === null ? [] : [{ ...toTaskSummary(row), nextDate }];
    })
    .sort((first, second) => Date.parse(first.nextDate) - Date.parse(second.nextDate));
}

export const loadSeriesList = defineQuery(
  ['tasks', 'lifeAreas', 'training'],
  ({ database }, today: LocalDate): Promise<SeriesListItem[]> =>
    database.read((reader) => selectSeriesListItems(reader, today)),
);
