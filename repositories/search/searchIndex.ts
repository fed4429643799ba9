import { toSearchText } from '@/shared/domain/notes/searchText';

import type { Database } from '../database';

/** Other reads and writes run between two batches. */
const BATCH_SIZE = 500;
/** Fewer rows take under 150 ms, so their progress would only flash. */
const MIN_PROGRESS_ROW_COUNT = 4000;

/** Returns the SQL of a task's or series' notes and checklist, one item a line. */
export function getTaskTextSql(table: 'Task' | 'RepeatSeries'): string {
  return `ifnull(${table}.notes, '') || ifnull(
    (SELECT group_concat(char(10) || (value ->> 'text'), '') FROM json_each(${table}.checklist)), '')`;
}

/** An entry's note and the names of its exercises, one a line. */
export const ENTRY_TEXT_SQL = `ifnull(note, '') || ifnull(
  (SELECT group_concat(char(10) || name, '') FROM EntryExercise WHERE entryId = ExerciseEntry.id), '')`;

interface IndexedTable {
  name: string;
  keyColumn: string;
  /** The title is last, so that offsets in `searchText` approximate those in the other text. */
  textSql: string;
}

/** Each table has a trigger that clears `searchText` when a column of `textSql` changes. */
const INDEXED_TABLES: IndexedTable[] = [
  { name: 'Task', keyColumn: 'rowid', textSql: `${getTaskTextSql('Task')} || ' ' || title` },
  {
    name: 'RepeatSeries',
    keyColumn: 'rowid',
    textSql: `${getTaskTextSql('RepeatSeries')} || ' ' || title`,
  },
  { name: 'DayFocus', keyColumn: 'date', textSql: 'text' },
  { name: 'Run', keyColumn: 'rowid', textSql: `ifnull(note, '') || ' ' || ifnull(name, '')` },
  { name: 'ExerciseCategory', keyColumn: 'rowid', textSql: 'name' },
  { name: 'ExerciseEntry', keyColumn: 'rowid', textSql: ENTRY_TEXT_SQL },
  { name: 'MeditationSession', keyColumn: 'rowid', textSql: `ifnull(note, '')` },
];

/** Resolves to the number of rows that it filled in. */
function indexBatch(database: Database, { name, keyColumn, textSql }: IndexedTable) {
  // No screen shows the column, so the write names no table group.
  return database.write([], async (transaction) => {
    const rows = await transaction.getAll<{ rowKey: number | string; text: string }>(
      `SELECT ${keyColumn} AS rowKey, ${textSql} AS text FROM ${name}
       WHERE searchText IS NULL LIMIT ${BATCH_SIZE}`,
    );
    if (rows.length > 0) {
      await transaction.run(
        `UPDATE ${name} SET searchText = batch.value ->> 1
         FROM json_each(?) AS batch WHERE ${name}.${keyColumn} = batch.value ->> 0`,
        [JSON.stringify(rows.map(({ rowKey, text }) => [rowKey, toSearchText(text)]))],
      );
    }
    return rows.length;
  });
}

async function countUnindexedRows(database: Database): Promise<number> {
  const counts = INDEXED_TABLES.map(
    ({ name }) => `(SELECT count(*) FROM ${name} WHERE searchText IS NULL)`,
  );
  const row = await database.read((reader) =>
    reader.getFirst<{ rowCount: number }>(`SELECT ${counts.join(' + ')} AS rowCount`),
  );
  return row?.rowCount ?? 0;
}

/**
 * Fills in the `searchText` of the rows that were added or edited since the last search. Calls
 * `onProgress` before each batch, if there are many rows. Concurrent calls share the batches.
 */
export async function updateSearchIndex(
  database: Database,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const totalCount = await countUnindexedRows(database);
  if (totalCount === 0) {
    return;
  }
  for (const table of INDEXED_TABLES) {
    let rowCount = BATCH_SIZE;
    while (rowCount === BATCH_SIZE) {
      if (onProgress && totalCount >= MIN_PROGRESS_ROW_COUNT) {
        onProgress(1 - (await countUnindexedRows(database)) / totalCount);
      }
      rowCount = await indexBatch(database, table);
    }
  }
}
