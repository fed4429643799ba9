import { createCorruptBackupError } from '@/shared/domain/backup/backupErrors';
import type { BackupSummary } from '@/shared/domain/backup/backupFormat';
import type { SqlValue } from '@/shared/types/sqlConnection';

import {
  selectBrokenReference,
  TABLE_GROUPS,
  type RepositoryContext,
  type Transaction,
} from '../database';
import { DuplicatePointError, insertRunPoints } from '../runs/runPoints';
import { storeSettings } from '../settings';
import { assertNoActiveRun } from './activeRun';
import type { Row } from '../defineTable';
import { createPlaceholders } from '../records';
import {
  ENTITIES,
  ENTITY_NAMES,
  getEntityName,
  type BackupRecord,
  type EntityName,
  type RecordBatch,
  type RowEntityName,
} from './entities';
import type { RowEntity, RunKeyAllocator } from './entity';
import { upgradeRecords } from './upgradeRecords';

// Keeps the widest table's statement well below SQLite's limit of 32,766 parameters.
const ROWS_PER_STATEMENT = 500;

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
  const tuples = new Array<string>(rows.length).fill(`(${createPlaceholders(columns.length)})`);
  const target = `INTO ${ENTITIES[entityName].tableName} (${columns.join()}) VALUES ${tuples.join()}`;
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

async function insertRowBatch(
  transaction: Transaction,
  { entityName, records }: RecordBatch<RowEntityName>,
  getRunKey: RunKeyAllocator,
): Promise<void> {
  const entity: RowEntity = ENTITIES[entityName];
  const rows = records.map((record) => entity.toRow(record, getRunKey));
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

async function deleteAllRows(transaction: Transaction): Promise<void> {
  // In reverse, each table is emptied before the tables that it references.
  for (const entityName of [...ENTITY_NAMES].reverse()) {
    await transaction.run(`DELETE FROM ${ENTITIES[entityName].tableName}`);
  }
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
    const { version, exportedAt } = await readBatches((batch) =>
      insertBatch(transaction, batch, getRunKey),
    );
    const reference = await selectBrokenReference(transaction);
    if (reference) {
      throw createCorruptBackupError(
        `one ${getEntityName(reference.childTable)} refers to a missing ${getEntityName(reference.parentTable)}`,
      );
    }
    await upgradeRecords(transaction, version);
    // The file's own `lastExportAt` names the export before it.
    await storeSettings(transaction, { lastExportAt: exportedAt });
  });
}
