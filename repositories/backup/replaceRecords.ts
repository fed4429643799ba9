import { createCorruptBackupError } from '@/shared/domain/backup/backupErrors';
import type { BackupSummary } from '@/shared/domain/backup/backupFormat';

import {
  selectBrokenReference,
  TABLE_GROUPS,
  type RepositoryContext,
  type Transaction,
} from '../database';
import { storeSettings } from '../settings';
import { assertNoActiveRun } from './activeRun';
import { ENTITIES, ENTITY_NAMES, getEntityName, type RecordBatch } from './entities';
import type { RunKeyAllocator } from './entity';
import { insertBatch } from './insertBatch';
import { getRecordLabel } from './recordLabels';
import { deleteStaleTimer } from './staleTimer';
import { upgradeRecords } from './upgradeRecords';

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
  { database, clock }: RepositoryContext,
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
      const childLabel = getRecordLabel(getEntityName(reference.childTable));
      const parentLabel = getRecordLabel(getEntityName(reference.parentTable));
      throw createCorruptBackupError(`a ${childLabel} belongs to a ${parentLabel} that is missing`);
    }
    await upgradeRecords(transaction, version);
    await deleteStaleTimer(transaction, clock.getTime());
    // The file's own `lastExportAt` names the export before it.
    await storeSettings(transaction, { lastExportAt: exportedAt });
  });
}
