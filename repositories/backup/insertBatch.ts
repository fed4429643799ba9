import { createCorruptBackupError } from '@/shared/domain/backup/backupErrors';
import type { SqlValue } from '@/shared/types/sqlConnection';

import type { Transaction } from '../database';
import type { Row } from '../defineTable';
import { createPlaceholders } from '../records';
import { DuplicatePointError, insertRunPoints } from '../runs/runPoints';
import { ENTITIES, type BackupRecord, type RecordBatch, type RowEntityName } from './entities';
import type { RowEntity, RunKeyAllocator } from './entity';
import { getRecordLabel } from './recordLabels';

// Keeps the widest table's statement well below SQLite's limit of 32,766 parameters.
const ROWS_PER_STATEMENT = 500;

async function insertRows(transaction: Transaction, entityName: RowEntityName, rows: Row[]) {
  const columns = Object.keys(rows[0] ?? {});
  const values: SqlValue[] = [];
  for (const row of rows) {
    for (const column of columns) {
      values.push(row[column] ?? null);
    }
  }
  const tuples = new Array<string>(rows.length).fill(`(${createPlaceholders(columns.length)})`);
  // expo-sqlite's errors carry no result code. With OR IGNORE, a row that breaks a constraint is
  // skipped, so an error here is always a storage failure.
  const { changes } = await transaction.run(
    `INSERT OR IGNORE INTO ${ENTITIES[entityName].tableName} (${columns.join()}) VALUES ${tuples.join()}`,
    values,
  );
  if (changes < rows.length) {
    throw createCorruptBackupError(
      `a ${getRecordLabel(entityName)} is in it twice, or contradicts itself`,
    );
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
      throw isDuplicate ? createCorruptBackupError('a GPS point is in it twice') : error;
    });
  }
}

/** Inserts records in their backup form. Throws a `UserError` if one breaks a constraint. */
export function insertBatch(
  transaction: Transaction,
  batch: RecordBatch,
  getRunKey: RunKeyAllocator,
): Promise<void> {
  return batch.entityName === 'RunPoint'
    ? insertPointBatch(transaction, batch as RecordBatch<'RunPoint'>, getRunKey)
    : insertRowBatch(transaction, batch as RecordBatch<RowEntityName>, getRunKey);
}
