import type {
  DeletableEntityName,
  DeletedRecord,
} from '@/shared/domain/recentlyDeleted/deletedRecord';

import { ENTITIES, type EntityName } from '../backup/entities';
import { selectRecordPages } from '../backup/selectRecordPages';
import type { Reader, RepositoryContext, Transaction } from '../database';
import { insertRecord } from '../records';
import { selectForeignKeys, type ForeignKey } from './foreignKeys';
import { DELETED_RECORD_TABLE } from './tables';
import { updateTaskLinks } from './updateTaskLinks';

type Summary = Pick<DeletedRecord, 'title' | 'date' | 'distanceMeters' | 'minutes'>;

const EMPTY_SUMMARY: Summary = { title: null, date: null, distanceMeters: null, minutes: null };

const SUMMARY_COLUMNS: Record<DeletableEntityName, string> = {
  Note: "substr(iif(title = '', excerpt, title), 1, 200) AS title, date",
  Task: 'title, dueDate AS date',
  Run: 'name AS title, date, distanceMeters',
  ExerciseEntry:
    '(SELECT name FROM ExerciseCategory WHERE id = categoryId) AS title, date, minutes',
  MeditationSession: 'date, minutes',
};

/** The rows of one entity that match `condition`, whose one parameter is the deleted record's id. */
interface Selection {
  entityName: EntityName;
  condition: string;
}

function createSubquery({ entityName, condition }: Selection, column: string): string {
  return `(SELECT ${column} FROM ${ENTITIES[entityName].tableName} WHERE ${condition})`;
}

/** Returns `root`, and every selection that its deletion cascades to. */
function listOwnedSelections(root: Selection, foreignKeys: readonly ForeignKey[]): Selection[] {
  const children = foreignKeys
    .filter((key) => key.parentEntityName === root.entityName && key.onDelete === 'CASCADE')
    .map((key) => ({
      entityName: key.childEntityName,
      condition: `${key.childColumn} IN ${createSubquery(root, key.parentColumn)}`,
    }));
  return [root, ...children.flatMap((child) => listOwnedSelections(child, foreignKeys))];
}

/** Returns the other rows that `owned` cannot exist without, such as an entry's category. */
function listParentSelections(owned: Selection[], foreignKeys: readonly ForeignKey[]): Selection[] {
  const ownedNames = owned.map(({ entityName }) => entityName);
  return owned.flatMap((child) =>
    foreignKeys
      .filter((key) => key.childEntityName === child.entityName && key.onDelete !== 'SET NULL')
      .filter((key) => !ownedNames.includes(key.parentEntityName))
      .map((key) => ({
        entityName: key.parentEntityName,
        condition: `${key.parentColumn} IN ${createSubquery(child, key.childColumn)}`,
      })),
  );
}

async function selectContent(reader: Reader, rootName: DeletableEntityName, recordId: string) {
  const foreignKeys = await selectForeignKeys(reader);
  const owned = listOwnedSelections({ entityName: rootName, condition: 'id = ?' }, foreignKeys);
  const content: DeletedRecord['content'] = {};
  for (const { entityName, condition } of [...owned, ...listParentSelections(owned, foreignKeys)]) {
    const addPage = (records: object[]) => {
      (content[entityName] ??= []).push(...records);
      return Promise.resolve();
    };
    await selectRecordPages(reader, entityName, addPage, { condition, recordId });
  }
  return content;
}

/**
 * Deletes a record, and keeps it in its backup form, where no other query sees it. Resolves to the
 * id for `restoreDeletedRecord`, or to null if there is no such record.
 */
export async function moveToRecentlyDeleted(
  context: RepositoryContext,
  transaction: Transaction,
  entityName: DeletableEntityName,
  recordId: string,
): Promise<string | null> {
  const summary = await transaction.getFirst<Partial<Summary>>(
    `SELECT ${SUMMARY_COLUMNS[entityName]} FROM ${entityName} WHERE id = ?`,
    [recordId],
  );
  if (!summary) {
    return null;
  }
  const id = context.generateId();
  await insertRecord(transaction, DELETED_RECORD_TABLE, {
    ...EMPTY_SUMMARY,
    ...summary,
    id,
    entityName,
    deletedAt: context.clock.getTime(),
    content: await selectContent(transaction, entityName, recordId),
  });
  await transaction.run(`DELETE FROM ${entityName} WHERE id = ?`, [recordId]);
  await updateTaskLinks(context, transaction, entityName, recordId);
  return id;
}
