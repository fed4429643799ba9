import { addDays, type DateRange, type LocalDate } from '@/shared/domain/localDate';
import { getLaterDate } from '@/shared/domain/planner/dateOrder';
import { listOccurrenceDates } from '@/shared/domain/planner/repeat';
import { getFirstUnstoredDate } from '@/shared/domain/planner/series';

import type { Reader } from '../database';
import { IS_DAILY_RULE, toSchedule } from './columns';
import { selectPendingVersions } from './occurrences';

/** Returns the dates in `range` after `today` with an open task that does not repeat daily. */
export async function selectPlannedDates(
  reader: Reader,
  range: DateRange,
  today: LocalDate,
): Promise<LocalDate[]> {
  const { endDate } = range;
  const startDate = getLaterDate(range.startDate, addDays(today, 1));
  if (startDate > endDate) {
    return [];
  }
  const storedRows = await reader.getAll<{ dueDate: LocalDate }>(
    `SELECT DISTINCT dueDate FROM Task LEFT JOIN RepeatSeries ON RepeatSeries.id = seriesId
     WHERE dueDate BETWEEN ? AND ? AND completedAt IS NULL AND deletedAt IS NULL
       AND NOT ${IS_DAILY_RULE}`,
    [startDate, endDate],
  );
  const versions = await selectPendingVersions(reader, endDate, `NOT ${IS_DAILY_RULE}`);
  const unstoredDates = versions.flatMap((version) =>
    listOccurrenceDates(toSchedule(version), {
      startDate: getFirstUnstoredDate(version.generatedUntil, startDate),
      endDate,
    }),
  );
  return [...new Set([...storedRows.map(({ dueDate }) => dueDate), ...unstoredDates])].sort();
}
