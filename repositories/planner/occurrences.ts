import type { Reader, RepositoryContext, Transaction } from '@/repositories/database';
import { addDays, type LocalDate } from '@/shared/domain/localDate';
import { getEarlierDate } from '@/shared/domain/planner/dateOrder';
import { listOccurrenceDates, MAX_DAYS_AHEAD } from '@/shared/domain/planner/repeat';
import { getToday } from '@/shared/domain/timeZone';
import { logError } from '@/shared/utils/errors';

import { REPEAT_COLUMNS, TEMPLATE_COLUMNS, toSchedule, type ScheduleRow } from './columns';

type PendingVersionRow = ScheduleRow & { id: string; generatedUntil: LocalDate | null };

/** Matches a series that may lack an occurrence on or before the date `?1`. */
const IS_PENDING = `startDate <= ?1
  AND (generatedUntil IS NULL OR generatedUntil < min(?1, ifnull(endDate, ?1)))`;

/**
 * Replaces the first group of the series' UUID by the date's digits. An occurrence therefore has
 * one id in every backup, whenever its row was created.
 */
export function getOccurrenceId(seriesId: string, date: LocalDate): string {
  const digits = date.replaceAll('-', '');
  return digits + seriesId.slice(digits.length);
}

/** Returns the versions that meet the SQL `condition` and may lack an occurrence up to `endDate`. */
export function selectPendingVersions(reader: Reader, endDate: LocalDate, condition = 'true') {
  return reader.getAll<PendingVersionRow>(
    `SELECT id, ${REPEAT_COLUMNS}, startDate, endDate, skipUntil, generatedUntil FROM RepeatSeries
     WHERE ${IS_PENDING} AND ${condition}`,
    [endDate],
  );
}

/** Returns `date`, or the last date that may have occurrences if that is earlier. */
export function clampToHorizon(date: LocalDate, today: LocalDate): LocalDate {
  return getEarlierDate(date, addDays(today, MAX_DAYS_AHEAD));
}

/**
 * Creates each series' missing occurrences up to `endDate`, which must be within the horizon.
 * A deleted or moved occurrence keeps its row and `occurrenceDate`, so no version creates it again.
 */
export async function createOccurrences(
  transaction: Transaction,
  endDate: LocalDate,
  createdAt: number,
): Promise<void> {
  const pendingVersions = await selectPendingVersions(transaction, endDate);
  if (pendingVersions.length === 0) {
    return;
  }
  const occurrences = pendingVersions.flatMap((series) => {
    const startDate = series.generatedUntil ? addDays(series.generatedUntil, 1) : series.startDate;
    const dates = listOccurrenceDates(toSchedule(series), { startDate, endDate });
    return dates.map((date) => [getOccurrenceId(series.id, date), series.id, date]);
  });
  await transaction.run(
    `INSERT INTO Task (id, seriesId, occurrenceDate, dueDate, createdAt, sortIndex, ${TEMPLATE_COLUMNS})
     SELECT value ->> 0, RepeatSeries.id, value ->> 2, value ->> 2, ?, sortIndex, ${TEMPLATE_COLUMNS}
     FROM json_each(?) CROSS JOIN RepeatSeries WHERE RepeatSeries.id = value ->> 1
       AND NOT EXISTS (
         SELECT 1 FROM RepeatSeries AS Version CROSS JOIN Task
         WHERE Version.originId = RepeatSeries.originId
           AND seriesId = Version.id AND occurrenceDate = value ->> 2)
     ON CONFLICT DO NOTHING`,
    [createdAt, JSON.stringify(occurrences)],
  );
  await transaction.run(`UPDATE RepeatSeries SET generatedUntil = ?1 WHERE ${IS_PENDING}`, [
    endDate,
  ]);
}

/** Creates the missing occurrences up to `date`, and never more than 60 days after today. */
export async function ensureOccurrences(
  { database, clock }: RepositoryContext,
  date: LocalDate,
  today = getToday(clock),
): Promise<void> {
  const endDate = clampToHorizon(date, today);
  const pendingVersions = await database.read((reader) => selectPendingVersions(reader, endDate));
  if (pendingVersions.length > 0) {
    await database.write(['tasks'], (transaction) =>
      createOccurrences(transaction, endDate, clock.getTime()),
    );
  }
}

/**
 * `ensureOccurrences` for a screen read, which must still show the stored tasks when the disk is
 * full. Logs a failure and resolves to false.
 */
export function tryEnsureOccurrences(
  context: RepositoryContext,
  date: LocalDate,
  today?: LocalDate,
): Promise<boolean> {
  return ensureOccurrences(context, date, today).then(
    () => true,
    (error: unknown) => {
      logError(error);
      return false;
    },
  );
}

/** Creates the occurrences of the days since the last launch. */
export function generateMissingOccurrences(context: RepositoryContext): Promise<void> {
  return ensureOccurrences(context, getToday(context.clock));
}
