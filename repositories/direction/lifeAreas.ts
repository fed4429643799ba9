import type { Reader, RepositoryContext } from '@/repositories/database';
import { defineQuery } from '@/repositories/defineQuery';
import {
  getNameConflictMessage,
  lifeAreaInputSchema,
  type LifeArea,
  type LifeAreaInput,
} from '@/shared/domain/direction/lifeArea';
import { parseInput } from '@/shared/domain/fieldSchemas';
import { UserError } from '@/shared/utils/errors';
import { toNameKey } from '@/shared/utils/text';

export function selectLifeAreas(reader: Reader): Promise<LifeArea[]> {
  return reader.getAll<LifeArea>(
    'SELECT id, name, color, description, sortIndex FROM LifeArea ORDER BY sortIndex, nameKey',
  );
}

/** Returns every life area in Roadmap order. */
export const loadLifeAreas = defineQuery(['lifeAreas'], ({ database }): Promise<LifeArea[]> =>
  database.read(selectLifeAreas),
);

/** A deleted area's id cannot be used again, because its former tasks still hold that handle. */
async function assertNotDeleted(reader: Reader, lifeAreaId: string): Promise<void> {
  const sql = 'SELECT 1 FROM LifeAreaHandle WHERE handle = ? AND lifeAreaId IS NULL';
  if (await reader.getFirst(sql, [lifeAreaId])) {
    throw new UserError('This life area has been deleted.');
  }
}

/** Updates the area with `lifeAreaId`, or creates it at the end of the Roadmap. */
export async function saveLifeArea(
  { database }: RepositoryContext,
  lifeAreaId: string,
  input: LifeAreaInput,
): Promise<void> {
  const { name, color, description } = parseInput(lifeAreaInputSchema, input);
  await database.write(['lifeAreas'], async (transaction) => {
    await assertNotDeleted(transaction, lifeAreaId);
    const otherAreas = (await selectLifeAreas(transaction)).filter(({ id }) => id !== lifeAreaId);
    const conflictMessage = getNameConflictMessage(name, otherAreas);
    if (conflictMessage) {
      throw new UserError(conflictMessage);
    }
    await transaction.run(
      `INSERT INTO LifeArea (id, name, nameKey, color, description, sortIndex)
       VALUES (?, ?, ?, ?, ?, (SELECT ifnull(max(sortIndex) + 1, 0) FROM LifeArea))
       ON CONFLICT (id) DO UPDATE SET name = excluded.name, nameKey = excluded.nameKey,
         color = excluded.color, description = excluded.description`,
      [lifeAreaId, name, toNameKey(name), color, description],
    );
  });
}

/** Stores the order of `lifeAreaIds` as the Roadmap order. */
export function reorderLifeAreas(
  { database }: RepositoryContext,
  lifeAreaIds: readonly string[],
): Promise<void> {
  return database.write(['lifeAreas'], async (transaction) => {
    await transaction.run(
      `UPDATE LifeArea SET sortIndex = element.key
       FROM json_each(?) AS element WHERE LifeArea.id = element.value`,
      [JSON.stringify(lifeAreaIds)],
    );
  });
}

/** Deletes the area. Its tasks and series stay, and their handle resolves to null. */
export function deleteLifeArea({ database }: RepositoryContext, lifeAreaId: string): Promise<void> {
  return database.write(['lifeAreas', 'tasks'], async (transaction) => {
    await transaction.run('DELETE FROM LifeArea WHERE id = ?', [lifeAreaId]);
  });
}
