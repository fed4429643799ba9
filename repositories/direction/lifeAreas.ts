import type { Reader, RepositoryContext } from '@/repositories/database';
import { defineQuery } from '@/repositories/defineQuery';
import {
  createUniqueLifeAreaSchema,
  type LifeArea,
  type LifeAreaInput,
} from '@/shared/domain/direction/lifeArea';
import { parseInput } from '@/shared/domain/fieldSchemas';
import { selectRecords, upsertRecord } from '../records';
import { LIFE_AREA_TABLE } from './tables';

export function selectLifeAreas(reader: Reader): Promise<LifeArea[]> {
  return selectRecords(reader, LIFE_AREA_TABLE, 'ORDER BY sortIndex, nameKey');
}

/** Returns every life area in Roadmap order. */
export const loadLifeAreas = defineQuery(['lifeAreas'], ({ database }): Promise<LifeArea[]> =>
  database.read(selectLifeAreas),
);

/** Updates the area with `lifeAreaId`, or creates it at the end of the Roadmap. */
export function saveLifeArea(
  { database }: RepositoryContext,
  lifeAreaId: string,
  input: LifeAreaInput,
): Promise<void> {
  return database.write(['lifeAreas'], async (transaction) => {
    const areas = await selectLifeAreas(transaction);
    const otherAreas = areas.filter(({ id }) => id !== lifeAreaId);
    const fields = parseInput(createUniqueLifeAreaSchema(otherAreas), input);
    const nextSortIndex = (areas.at(-1)?.sortIndex ?? -1) + 1;
    const sortIndex = areas.find(({ id }) => id === lifeAreaId)?.sortIndex ?? nextSortIndex;
    await upsertRecord(transaction, LIFE_AREA_TABLE, { id: lifeAreaId, ...fields, sortIndex });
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

/** Deletes the area. Its tasks and series stay, and their foreign key sets `lifeAreaId` to null. */
export function deleteLifeArea({ database }: RepositoryContext, lifeAreaId: string): Promise<void> {
  return database.write(['lifeAreas', 'tasks'], async (transaction) => {
    await transaction.run('DELETE FROM LifeArea WHERE id = ?', [lifeAreaId]);
  });
}
