import type { RepositoryContext } from '@/repositories/database';
import { saveExerciseCategory } from '@/repositories/training/categories';
import { saveExerciseEntry } from '@/repositories/training/entries';
import { PALETTE } from '@/shared/constants/colors';
import type { ExerciseEntryInput } from '@/shared/domain/training/exerciseEntry';

/** Returns the id of the new category. */
export async function addCategory(context: RepositoryContext, name: string): Promise<string> {
  const id = context.generateId();
  await saveExerciseCategory(context, { id, name, color: PALETTE.green.light });
  return id;
}

/** Defaults to 20 minutes on 2027-01-11 at 07:00. */
export function createEntryInput(
  categoryId: string,
  changes?: Partial<ExerciseEntryInput>,
): ExerciseEntryInput {
  const dateTime = { date: '2027-01-11', minuteOfDay: 7 * 60 };
  return { categoryId, dateTime, minutes: 20, count: null, note: null, ...changes };
}

/** Returns the id of the new entry. */
export async function addEntry(
  context: RepositoryContext,
  categoryId: string,
  changes?: Partial<ExerciseEntryInput>,
): Promise<string> {
  const id = context.generateId();
  await saveExerciseEntry(context, id, createEntryInput(categoryId, changes));
  return id;
}
