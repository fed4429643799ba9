import { defineQuery } from '@/repositories/defineQuery';
import { parseInput } from '@/shared/domain/fieldSchemas';
import {
  createUniqueCategorySchema,
  type ExerciseCategory,
  type ExerciseCategoryInput,
} from '@/shared/domain/training/exerciseCategory';
import { UserError } from '@/shared/utils/errors';

import type { Reader, RepositoryContext } from '../database';
import { selectRecords, upsertRecord } from '../records';
import { EXERCISE_CATEGORY_TABLE } from './tables';

export interface CategoryUsage extends ExerciseCategory {
  entryCount: number;
  hasLinkedTasks: boolean;
}

function selectExerciseCategories(reader: Reader): Promise<ExerciseCategory[]> {
  return selectRecords(reader, EXERCISE_CATEGORY_TABLE, 'ORDER BY nameKey');
}

export const loadExerciseCategories = defineQuery(
  ['training'],
  ({ database }): Promise<ExerciseCategory[]> => database.read(selectExerciseCategories),
);

/** Returns every category with what deleting it would affect. */
export const loadCategoryUsage = defineQuery(
  ['training', 'tasks'],
  async ({ database }): Promise<CategoryUsage[]> => {
    const rows = await database.read((reader) =>
      reader.getAll<ExerciseCategory & { entryCount: number; hasLinkedTasks: number }>(
        `SELECT ${EXERCISE_CATEGORY_TABLE.columns},
         (SELECT count(*) FROM ExerciseEntry WHERE categoryId = ExerciseCategory.id) AS entryCount,
         EXISTS (SELECT 1 FROM RepeatSeries WHERE activityCategoryId = ExerciseCategory.id)
           OR EXISTS (
             SELECT 1 FROM Task WHERE activityCategoryId = ExerciseCategory.id AND deletedAt IS NULL
           ) AS hasLinkedTasks
       FROM ExerciseCategory ORDER BY nameKey`,
      ),
    );
    return rows.map((row) => ({ ...row, hasLinkedTasks: row.hasLinkedTasks === 1 }));
  },
);

/** Creates the category, or renames and recolours the one with this id. */
export function saveExerciseCategory(
  { database }: RepositoryContext,
  category: ExerciseCategoryInput,
): Promise<void> {
  return database.write(['training'], async (transaction) => {
    const categories = await selectExerciseCategories(transaction);
    const schema = createUniqueCategorySchema(categories.filter(({ id }) => id !== category.id));
    await upsertRecord(transaction, EXERCISE_CATEGORY_TABLE, parseInput(schema, category));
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
      await transaction.run('UPDATE ExerciseEntry SET categoryId = ? WHERE categoryId = ?', [
        targetCategoryId,
        categoryId,
      ]);
    }
    const remainingEntry = await transaction.getFirst(
      'SELECT 1 FROM ExerciseEntry WHERE categoryId = ? LIMIT 1',
      [categoryId],
    );
    if (remainingEntry) {
      throw new UserError('Move this category’s entries to another category first.');
    }
    for (const tableName of ['Task', 'RepeatSeries']) {
      await transaction.run(
        `UPDATE ${tableName} SET activityKind = ?, activityCategoryId = ? WHERE activityCategoryId = ?`,
        [targetCategoryId === null ? null : 'training', targetCategoryId, categoryId],
      );
    }
    await transaction.run('DELETE FROM ExerciseCategory WHERE id = ?', [categoryId]);
  });
}
