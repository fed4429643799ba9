import { defineQuery } from '@/repositories/defineQuery';
import { parseInput } from '@/shared/domain/fieldSchemas';
import {
  createUniqueCategorySchema,
  type ExerciseCategory,
} from '@/shared/domain/training/exerciseCategory';
import { UserError } from '@/shared/utils/errors';
import { toNameKey } from '@/shared/utils/text';

import type { Reader, RepositoryContext } from '../database';
import { getCategoryHandlesSql } from '../handles';

export interface CategoryUsage extends ExerciseCategory {
  entryCount: number;
  hasLinkedTasks: boolean;
}

function selectExerciseCategories(reader: Reader): Promise<ExerciseCategory[]> {
  return reader.getAll('SELECT id, name, color FROM ExerciseCategory ORDER BY nameKey');
}

export const loadExerciseCategories = defineQuery(
  ['training'],
  ({ database }): Promise<ExerciseCategory[]> => database.read(selectExerciseCategories),
);

/** Returns every category with what deleting it would affect. */
export const loadCategoryUsage = defineQuery(
  ['training', 'tasks'],
  async ({ database }): Promise<CategoryUsage[]> => {
    const handles = getCategoryHandlesSql('ExerciseCategory.id');
    const rows = await database.read((reader) =>
      reader.getAll<ExerciseCategory & { entryCount: number; hasLinkedTasks: number }>(
        `SELECT id, name, color,
         (SELECT count(*) FROM ExerciseEntry WHERE categoryHandle IN ${handles}) AS entryCount,
         EXISTS (SELECT 1 FROM RepeatSeries WHERE activityCategoryHandle IN ${handles})
           OR EXISTS (
             SELECT 1 FROM Task WHERE activityCategoryHandle IN ${handles} AND deletedAt IS NULL
           ) AS hasLinkedTasks
       FROM ExerciseCategory ORDER BY nameKey`,
      ),
    );
    return rows.map((row) => ({ ...row, hasLinkedTasks: row.hasLinkedTasks === 1 }));
  },
);

/** A deleted category's id cannot be used again, because its former entries still hold that handle. */
async function assertNotDeleted(reader: Reader, categoryId: string): Promise<void> {
  const sql = 'SELECT 1 FROM CategoryHandle WHERE handle = ? AND categoryId IS NOT handle';
  if (await reader.getFirst(sql, [categoryId])) {
    throw new UserError('This category has been deleted.');
  }
}

/** Creates the category, or renames and recolours the one with this id. */
export function saveExerciseCategory(
  { database }: RepositoryContext,
  category: ExerciseCategory,
): Promise<void> {
  return database.write(['training'], async (transaction) => {
    await assertNotDeleted(transaction, category.id);
    const categories = await selectExerciseCategories(transaction);
    const schema = createUniqueCategorySchema(categories.filter(({ id }) => id !== category.id));
    const { id, name, color } = parseInput(schema, category);
    await transaction.run(
      `INSERT INTO ExerciseCategory (id, name, nameKey, color) VALUES (?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE
         SET name = excluded.name, nameKey = excluded.nameKey, color = excluded.color`,
      [id, name, toNameKey(name), color],
    );
  });
}

/**
 * Moves the category's entries and task links to `targetCategoryId`, then deletes it. With a null
 * target it clears the links, and rejects if the category has an entry.
 */
export function deleteExerciseCategory(
  { database }: RepositoryContext,
  categoryId: string,
  targetCategoryId: string | null,
): Promise<void> {
  return database.write(['training', 'tasks'], async (transaction) => {
    if (targetCategoryId !== null) {
      await transaction.run('UPDATE CategoryHandle SET categoryId = ? WHERE categoryId = ?', [
        targetCategoryId,
        categoryId,
      ]);
    }
    const remainingEntry = await transaction.getFirst(
      `SELECT 1 FROM ExerciseEntry WHERE categoryHandle IN ${getCategoryHandlesSql('?')} LIMIT 1`,
      [categoryId],
    );
    if (remainingEntry) {
      throw new UserError('Move this category’s entries to another category first.');
    }
    await transaction.run('DELETE FROM ExerciseCategory WHERE id = ?', [categoryId]);
  });
}
