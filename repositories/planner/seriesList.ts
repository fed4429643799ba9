import { defineQuery } from '@/repositories/defineQuery';
import type { LocalDate } from '@/shared/domain/localDate';
import { compareDates } from '@/shared/domain/planner/dateOrder';
import { listNextDates } from '@/shared/domain/planner/repeat';
import { getFirstUnstoredDate } from '@/shared/domain/planner/series';
import type { SeriesListItem } from '@/shared/domain/planner/task';

import type { Reader } from '../database';
import { toSchedule, type ScheduleRow } from './columns';
import { getSummarySql, toTaskSummary, type SummaryRow } from './taskListItems';

type VersionRow = SummaryRow &
  ScheduleRow & {
    originId: string;
    lifeAreaId: string | null;
    generatedUntil: LocalDate | null;
    nextStoredDate: LocalDate | null;
  };

/** Returns the versions that can occur on or after `today`, in the manual order of their series. */
export function selectCurrentVersions(reader: Reader, today: LocalDate): Promise<VersionRow[]> {
  const { columns, joins } = getSummarySql('RepeatSeries');
  return reader.getAll<VersionRow>(
    `SELECT ${columns}, originId, lifeAreaId, startDate, endDate, skipUntil, generatedUntil,
       (SELECT dueDate FROM Task
        WHERE seriesId = RepeatSeries.id AND dueDate >= ?1
          AND completedAt IS NULL AND deletedAt IS NULL
        ORDER BY dueDate LIMIT 1) AS nextStoredDate
     FROM RepeatSeries ${joins}
     WHERE endDate IS NULL OR endDate >= max(?1, startDate)
     ORDER BY RepeatSeries.sortIndex`,
    [today],
  );
}

/** Returns the date of the first open occurrence from `today`, whether it is stored yet or not. */
function getNextDate(row: VersionRow, today: LocalDate): LocalDate | undefined {
  const dates = listNextDates(toSchedule(row), getFirstUnstoredDate(row.generatedUntil, today), 1);
  return [...dates, row.nextStoredDate].filter((date) => date !== null).sort()[0];
}

/** Returns each series that has a next date, soonest first. `lifeAreaId` limits them to one area. */
export async function selectSeriesListItems(
  reader: Reader,
  today: LocalDate,
  lifeAreaId: string | null = null,
): Promise<SeriesListItem[]> {
  const versionItems = (await selectCurrentVersions(reader, today))
    .filter((row) => lifeAreaId === null || row.lifeAreaId === lifeAreaId)
    .flatMap((row) => {
      const nextDate = getNextDate(row, today);
      return nextDate ? [{ ...toTaskSummary(row), id: row.originId, nextDate }] : [];
    })
    .sort((first, second) => compareDates(first.nextDate, second.nextDate));
  return versionItems.filter((item) => item === versionItems.find(({ id }) => id === item.id));
}

export const loadSeriesList = defineQuery(
  ['tasks', 'lifeAreas', 'training'],
  ({ database }, today: LocalDate): Promise<SeriesListItem[]> =>
    database.read((reader) => selectSeriesListItems(reader, today)),
);
