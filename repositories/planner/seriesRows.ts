import type { LocalDate } from '@/shared/domain/localDate';
import { getLaterDate } from '@/shared/domain/planner/dateOrder';
import type { SeriesRecord, TaskRecord } from '@/shared/domain/planner/records';
import type { Occurrence, Series, SeriesVersion } from '@/shared/domain/planner/series';
import { getToday } from '@/shared/domain/timeZone';
import { isDeepEqual } from '@/shared/utils/structuralSharing';

import type { Reader, RepositoryContext, Transaction } from '../database';
import { insertRecord, selectRecords, updateRecords } from '../records';
import { toRepeat, toRepeatFields, toTemplate, toTemplateRecord } from './columns';
import { clampToHorizon, createOccurrences } from './occurrences';
import { SERIES_TABLE, TASK_TABLE, TEMPLATE_FIELDS } from './tables';
import { recordMoves } from './taskMoves';

// Converts between a Series and its RepeatSeries and Task rows.

function toVersion(record: SeriesRecord): SeriesVersion {
  const { id, startDate, endDate, skipUntil, generatedUntil, sortIndex, keepsLastMiss } = record;
  const schedule = { repeat: toRepeat(record), startDate, endDate, skipUntil };
  return { id, template: toTemplate(record), schedule, generatedUntil, sortIndex, keepsLastMiss };
}

function getStatus({ deletedAt, completedAt }: TaskRecord): Occurrence['status'] {
  if (deletedAt !== null) {
    return 'deleted';
  }
  return completedAt === null ? 'open' : 'completed';
}

function toOccurrence(task: TaskRecord, versions: SeriesVersion[]): Occurrence {
  return {
    id: task.id,
    versionIndex: versions.findIndex(({ id }) => id === task.seriesId),
    occurrenceDate: String(task.occurrenceDate),
    dueDate: task.dueDate,
    status: getStatus(task),
    template: toTemplate(task),
  };
}

/** Reads the series that has the version `versionId`, including the occurrence `taskId`. */
export async function selectSeries(
  reader: Reader,
  versionId: string,
  today: LocalDate,
  taskId: string | null = null,
): Promise<Series | null> {
  const records = await selectRecords(
    reader,
    SERIES_TABLE,
    `WHERE originId = (SELECT originId FROM RepeatSeries WHERE id = ?) ORDER BY startDate, rowid`,
    [versionId],
  );
  const id = records[0]?.firstVersionId ?? records[0]?.id;
  if (id === undefined) {
    return null;
  }
  const tasks = await selectRecords(
    reader,
    TASK_TABLE,
    `WHERE rowid IN (
       WITH Version AS (SELECT id FROM RepeatSeries WHERE originId = ?1)
       SELECT rowid FROM Task WHERE seriesId IN Version AND dueDate >= ?2
       UNION ALL SELECT rowid FROM Task WHERE seriesId IN Version AND occurrenceDate >= ?2
       UNION ALL SELECT rowid FROM Task WHERE id = ?3
       UNION ALL SELECT (
         SELECT rowid FROM Task WHERE seriesId = Version.id AND dueDate < ?2 AND deletedAt IS NULL
         ORDER BY dueDate DESC LIMIT 1) FROM Version)
     ORDER BY occurrenceDate`,
    [id, today, taskId],
  );
  const versions = records.map(toVersion);
  return { id, versions, occurrences: tasks.map((task) => toOccurrence(task, versions)) };
}

export async function insertVersion(
  transaction: Transaction,
  ids: { id: string; firstVersionId: string | null },
  { template, schedule, generatedUntil, sortIndex, keepsLastMiss }: Omit<SeriesVersion, 'id'>,
): Promise<void> {
  const { repeat, ...dates } = schedule;
  await insertRecord(transaction, SERIES_TABLE, {
    ...ids,
    ...toTemplateRecord(template),
    ...toRepeatFields(repeat),
    ...dates,
    generatedUntil,
    sortIndex,
    keepsLastMiss,
  });
}

/** Inserts the new versions, ends the stored ones, and returns the id of each. */
async function saveVersions(transaction: Transaction, series: Series, generateId: () => string) {
  const versionIds: string[] = [];
  for (const version of series.versions) {
    const id = version.id ?? generateId();
    if (version.id === null) {
      await insertVersion(transaction, { id, firstVersionId: series.id }, version);
    } else {
      const changes = { endDate: version.schedule.endDate, keepsLastMiss: version.keepsLastMiss };
      await updateRecords(transaction, SERIES_TABLE, changes, 'id = ?', [id]);
    }
    versionIds.push(id);
  }
  return versionIds;
}

/** Uses one statement, since compiling one for each of up to 60 rows would take most of the write. */
async function updateOccurrences(
  transaction: Transaction,
  occurrences: Occurrence[],
  versionIds: string[],
) {
  const rows = occurrences.map(({ id, versionIndex, occurrenceDate, dueDate, template }) => {
    const link =
      versionIndex === null
        ? { seriesId: null, occurrenceDate: null }
        : { seriesId: versionIds[versionIndex], occurrenceDate };
    return TASK_TABLE.toColumns({ id, ...link, dueDate, ...toTemplateRecord(template) });
  });
  const assignments = ['seriesId', 'occurrenceDate', 'dueDate', ...TEMPLATE_FIELDS].map(
    (column) => `${column} = value ->> '${column}'`,
  );
  await transaction.run(
    `UPDATE Task SET ${assignments.join()} FROM json_each(?) WHERE Task.id = value ->> 'id'`,
    [JSON.stringify(rows)],
  );
}

/** Replaces `stored`, which this transaction read, by `edited`. */
export async function saveSeries(
  { clock, generateId }: RepositoryContext,
  transaction: Transaction,
  stored: Series,
  edited: Series,
): Promise<void> {
  const today = getToday(clock);
  const versionIds = await saveVersions(transaction, edited, generateId);
  const editedIds = new Set(edited.occurrences.map(({ id }) => id));
  await transaction.run('DELETE FROM Task WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(stored.occurrences.map(({ id }) => id).filter((id) => !editedIds.has(id))),
  ]);

  const storedById = new Map(stored.occurrences.map((occurrence) => [occurrence.id, occurrence]));
  const changed = edited.occurrences.filter((row) => !isDeepEqual(row, storedById.get(row.id)));
  await recordMoves(transaction, changed, today);
  await updateOccurrences(transaction, changed, versionIds);

  // A reader takes each date after generatedUntil to be free, so no stored row may lie beyond it.
  const occurrenceDates = edited.occurrences.map((row) => row.occurrenceDate);
  const lastDate = occurrenceDates.reduce(getLaterDate, today);
  await createOccurrences(transaction, clampToHorizon(lastDate, today), clock.getTime());
  // Beyond the horizon, that row is the occurrence that a version starts with.
  await transaction.run(
    `UPDATE RepeatSeries SET generatedUntil = startDate
     WHERE originId = ? AND generatedUntil IS NULL AND startDate IN (SELECT value FROM json_each(?))`,
    [edited.id, JSON.stringify(occurrenceDates)],
  );
}
