import { getEntityName, type EntityName } from '../backup/entities';
import type { Reader } from '../database';

export interface ForeignKey {
  childEntityName: EntityName;
  childColumn: string;
  parentEntityName: EntityName;
  parentColumn: string;
  onDelete: 'CASCADE' | 'SET NULL' | 'SET DEFAULT' | 'RESTRICT' | 'NO ACTION';
}

/** Reads the schema, so that a new child table needs no change here. */
export async function selectForeignKeys(reader: Reader): Promise<ForeignKey[]> {
  const rows = await reader.getAll<ForeignKey>(
    `SELECT child.name AS childEntityName, reference."from" AS childColumn,
       reference."table" AS parentEntityName, reference."to" AS parentColumn,
       reference.on_delete AS onDelete
     FROM sqlite_schema AS child, pragma_foreign_key_list(child.name) AS reference
     WHERE child.type = 'table'`,
  );
  return rows.map((row) => ({
    ...row,
    childEntityName: getEntityName(row.childEntityName) as EntityName,
    parentEntityName: getEntityName(row.parentEntityName) as EntityName,
  }));
}
