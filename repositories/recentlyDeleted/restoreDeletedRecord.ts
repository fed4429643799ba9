import * as v from 'valibot';

import type { DeletedRecord } from '@/shared/domain/recentlyDeleted/deletedRecord';
import type { SqlValue } from '@/shared/types/sqlConnection';
import { UserError } from '@/shared/utils/errors';

import { ENTITIES, type EntityName, type RowEntityName } from '../backup/entities';
import type { RowEntity } from '../backup/entity';
import { insertBatch } from '../backup/insertBatch';
import type { Reader, RepositoryContext, Transaction } from '../database';
import { selectRecord } from '../records';
import { DELETED_RECORD_GROUPS } from './deletedRecords';
import { selectForeignKeys, type ForeignKey } from './foreignKeys';
import { DELETED_RECORD_TABLE } from './tables';
import { updateTaskLinks } from './updateTaskLinks';

type Fields = Record<string, unknown>;

interface Restoration {
  transaction: Transaction;
  content: DeletedRecord['content'];
  foreignKeys: readonly ForeignKey[];
  getRunKey: () => number;
}

/** The content can come from a file or an earlier release, so it is parsed as a backup is. */
function parseRecords(content: DeletedRecord['content'], entityName: EntityName): Fields[] {
  const result = v.safeParse(v.array(ENTITIES[entityName].schema), content[entityName] ?? []);
  if (!result.success) {
    throw new UserError('This is damaged, and can’t be restored.', { cause: result.issues[0] });
  }
  return result.output as Fields[];
}

async function selectId(reader: Reader, entityName: EntityName, column: string, value: unknown) {
  const sql = `SELECT id FROM ${ENTITIES[entityName].tableName} WHERE ${column} = ?`;
  return (await reader.getFirst<{ id: string }>(sql, [value as SqlValue]))?.id ?? null;
}

/** Brings back a parent that has been deleted since, unless another now has its name. */
async function restoreParent(restoration: Restoration, entityName: EntityName, id: unknown) {
  const { transaction, content, getRunKey } = restoration;
  const parent = parseRecords(content, entityName).find((record) => record.id === id);
  if (!parent) {
    throw new Error(`The deleted record lacks its ${entityName} ${String(id)}`);
  }
  const entity: RowEntity = ENTITIES[entityName as RowEntityName];
  const { nameKey } = entity.toRow(parent, getRunKey);
  const existingId = nameKey ? await selectId(transaction, entityName, 'nameKey', nameKey) : null;
  if (existingId === null) {
    await insertRecords(restoration, entityName, [parent]);
  }
  return existingId ?? id;
}

/** Inserts `records` after making each of their references valid. */
async function insertRecords(restoration: Restoration, entityName: EntityName, records: Fields[]) {
  const { transaction, foreignKeys, getRunKey } = restoration;
  for (const key of foreignKeys.filter(({ childEntityName }) => childEntityName === entityName)) {
    const { childColumn, parentEntityName, parentColumn, onDelete } = key;
    // A `runKey` is no field of a record, and refers to the run that is being restored.
    for (const record of records.filter((fields) => (fields[childColumn] ?? null) !== null)) {
      const value = record[childColumn];
      if ((await selectId(transaction, parentEntityName, parentColumn, value)) === null) {
        record[childColumn] =
          onDelete === 'SET NULL'
            ? null
            : await restoreParent(restoration, parentEntityName, value);
      }
    }
  }
  await insertBatch(transaction, { entityName, records }, getRunKey);
}

async function insertChildren(restoration: Restoration, parentName: EntityName): Promise<void> {
  for (const { childEntityName, parentEntityName, onDelete } of restoration.foreignKeys) {
    if (parentEntityName === parentName && onDelete === 'CASCADE') {
      const records = parseRecords(restoration.content, childEntityName);
      await insertRecords(restoration, childEntityName, records);
      await insertChildren(restoration, childEntityName);
    }
  }
}

async function selectNextRunKey(reader: Reader): Promise<number> {
  const row = await reader.getFirst<{ key: number | null }>('SELECT max(key) AS key FROM Run');
  return (row?.key ?? 0) + 1;
}

async function insertContent(
  { generateId }: RepositoryContext,
  transaction: Transaction,
  { entityName, content }: DeletedRecord,
): Promise<string> {
  const [record] = parseRecords(content, entityName);
  if (!record) {
    throw new Error(`The deleted record lacks its ${entityName}`);
  }
  if ((await selectId(transaction, entityName, 'id', record.id)) !== null) {
    // A week's reflection has a fixed id, which a new note can take. Any other id is the same record.
    if (entityName !== 'Note') {
      throw new UserError('This is already back in Daystride, so there is nothing to restore.');
    }
    record.id = generateId();
  }
  const runKey = await selectNextRunKey(transaction);
  const foreignKeys = await selectForeignKeys(transaction);
  const restoration = { transaction, content, foreignKeys, getRunKey: () => runKey };
  await insertRecords(restoration, entityName, [record]);
  await insertChildren(restoration, entityName);
  return record.id as string;
}

/** Reverts `moveToRecentlyDeleted`. A second call, as from an Undo that is still shown, does nothing. */
export function restoreDeletedRecord(
  context: RepositoryContext,
  deletionId: string,
): Promise<void> {
  return context.database.write(DELETED_RECORD_GROUPS, async (transaction) => {
    const deletedRecord = await selectRecord(transaction, DELETED_RECORD_TABLE, deletionId);
    if (deletedRecord) {
      const recordId = await insertContent(context, transaction, deletedRecord);
      await transaction.run('DELETE FROM DeletedRecord WHERE id = ?', [deletionId]);
      await transaction.run('DELETE FROM DeletedRun WHERE id = ?', [recordId]);
      await updateTaskLinks(context, transaction, deletedRecord.entityName, recordId);
    }
  });
}
