import { createCorruptBackupError } from '@/shared/domain/backup/backupErrors';
import type {
  BackupRecord,
  BackupSummary,
  EntityName,
  RecordBatch,
} from '@/shared/domain/backup/backupFormat';
import type { SqlValue } from '@/shared/types/sqlConnection';

import { TABLE_GROUPS, type Reader, type RepositoryContext, type Transaction } from '../database';
import { DuplicatePointError, insertRunPoints } from '../runs/runPoints';
import { storeSettings } from '../settings';
import { assertNoActiveRun } from './activeRun';
import { TABLE_MAPPINGS, type Row, type RowEntityName } from './tableMappings';
import { deleteAllRows, getEntityName } from './tables';

// Keeps the widest table's statement well below SQLite's limit of 32,766 parameters.
const ROWS_PER_STATEMENT = 500;

type RunKeyAllocator = (runId: string) => number;

/** Numbers runs in order of first mention, so that points can precede their run in the file. */
function createRunKeyAllocator(): RunKeyAllocator {
  const keysById = new Map<string, number>();
  return (runId) => {
    let key = keysById.get(runId);
    if (key === undefined) {
      key = keysById.size + 1;
      keysById.set(runId, key);
    }
    return key;
  };
}

function describeDuplicate(entityName: EntityName): string {
  return `it has the same ${entityName} twice`;
}

async function insertRows(transaction: Transaction, entityName: RowEntityName, rows: Row[]) {
  const columns = Object.keys(rows[0] ?? {});
  const values: SqlValue[] = [];
  for (const row of rows) {
    for (const column of columns) {
      values.push(row[column] ?? null);
    }
  }
  const tuples = new Array<string>(rows.length).fill(`(${columns.map(() => '?').join()})`);
  const target = `INTO ${entityName} (${columns.join()}) VALUES ${tuples.join()}`;
  // expo-sqlite's errors carry no result code. With OR IGNORE, a row that breaks a constraint is
  // skipped, so an error here is always a storage failure.
  const { changes } = await transaction.run(`INSERT OR IGNORE ${target}`, values);
  if (changes < rows.length) {
    // OR REPLACE resolves a uniqueness conflict but not a failed CHECK, which tells them apart.
    const cause = await transaction.run(`INSERT OR REPLACE ${target}`, values).then(
      () => describeDuplicate(entityName),
      () => `one ${entityName} has values that contradict each other`,
    );
    throw createCorruptBackupError(cause);
  }
}

async function insertRowBatch<Name extends RowEntityName>(
  transaction: Transaction,
  { entityName, records }: RecordBatch<Name>,
  getRunKey: RunKeyAllocator,
): Promise<void> {
  const rows = records.map((record) => TABLE_MAPPINGS[entityName].toRow(record, getRunKey));
  for (let index = 0; index < rows.length; index += ROWS_PER_STATEMENT) {
    await insertRows(transaction, entityName, rows.slice(index, index + ROWS_PER_STATEMENT));
  }
}

async function insertPointBatch(
  transaction: Transaction,
  { records }: RecordBatch<'RunPoint'>,
  getRunKey: RunKeyAllocator,
): Promise<void> {
  const pointsByRunId = new Map<string, BackupRecord<'RunPoint'>[]>();
  for (const point of records) {
    const points = pointsByRunId.get(point.runId) ?? [];
    points.push(point);
    pointsByRunId.set(point.runId, points);
  }
  for (const [runId, points] of pointsByRunId) {
    await insertRunPoints(transaction, getRunKey(runId), points).catch((error: unknown) => {
      const isDuplicate = error instanceof DuplicatePointError;
      throw isDuplicate ? createCorruptBackupError(describeDuplicate('RunPoint')) : error;
    });
  }
}

function insertBatch(
  transaction: Transaction,
  batch: RecordBatch,
  getRunKey: RunKeyAllocator,
): Promise<void> {
  return batch.entityName === 'RunPoint'
    ? insertPointBatch(transaction, batch as RecordBatch<'RunPoint'>, getRunKey)
    : insertRowBatch(transaction, batch as RecordBatch<RowEntityName>, getRunKey);
}

function selectBrokenReference(reader: Reader) {
  return reader.getFirst<{ child: string; parent: string }>(
    'SELECT "table" AS child, parent FROM pragma_foreign_key_check LIMIT 1',
  );
}

/**
 * In one transaction, deletes every row and inserts the batches that `readBatches` passes to its
 * callback, in any order. Throws a `UserError` if the records break a constraint.
 */
export function replaceRecords(
  { database }: RepositoryContext,
  readBatches: (handleBatch: (batch: RecordBatch) => Promise<void>) => Promise<BackupSummary>,
): Promise<void> {
  return database.write(TABLE_GROUPS, async (transaction) => {
    await assertNoActiveRun(transaction);
    await deleteAllRows(transaction);
    // SQLite resets this pragma at the end of the transaction.
    await transaction.run('PRAGMA defer_foreign_keys = ON');
    const getRunKey = createRunKeyAllocator();
    const { exportedAt } = await readBatches((batch) => insertBatch(transaction, batch, getRunKey));
    const reference = await selectBrokenReference(transaction);
    if (reference) {
      throw createCorruptBackupError(
        `one ${getEntityName(reference.child)} refers to a missing ${getEntityName(reference.parent)}`,
      );
    }
    // The file's own `lastExportAt` names the export before it.
    await storeSettings(transaction, { lastExportAt: exportedAt });
  });
}
