import { defineQuery } from '@/repositories/defineQuery';
import { editLinkedRecord, type LinkedTask } from '@/repositories/planner/linkedTasks';
import { parseInput } from '@/shared/domain/fieldSchemas';
import type { LocalDate } from '@/shared/domain/localDate';
import { resolveRecordTime } from '@/shared/domain/recordTime';
import { sumReps, type Exercise } from '@/shared/domain/training/exercise';
import {
  createEntryInputSchema,
  getEntryTime,
  type EntryDraft,
  type ExerciseEntry,
  type ExerciseEntryInput,
  type ExerciseEntryItem,
} from '@/shared/domain/training/exerciseEntry';
import type { PageRequest } from '@/shared/types/page';
import { UserError } from '@/shared/utils/errors';

import type { Reader, RepositoryContext, Transaction } from '../database';
import { moveToRecentlyDeleted } from '../recentlyDeleted/moveToRecentlyDeleted';
import { hasRecord, upsertRecord } from '../records';
import { selectEntryDrafts } from './entryDrafts';
import { replaceEntryExercises, selectEntryExercises } from './exercises';
import { EXERCISE_CATEGORY_TABLE, EXERCISE_ENTRY_TABLE } from './tables';

/** CROSS JOIN makes ExerciseEntry the outer table, so that its date index provides the order. */
export const ENTRIES_WITH_CATEGORY =
  'ExerciseEntry CROSS JOIN ExerciseCategory ON ExerciseCategory.id = categoryId';

const SELECT_ITEMS = `
  SELECT ExerciseEntry.*, name AS categoryName, color AS categoryColor, icon AS categoryIcon,
    (SELECT group_concat(name, ', ')
     FROM (SELECT name FROM EntryExercise WHERE entryId = ExerciseEntry.id ORDER BY sortIndex)
    ) AS exerciseNames
  FROM ${ENTRIES_WITH_CATEGORY}`;

/** Returns a page of the entries up to `endDate`, newest first. */
export const loadExerciseEntries = defineQuery(
  ['training'],
  (
    { database },
    { after, limit }: PageRequest<ExerciseEntryItem>,
    endDate: LocalDate = '9999-12-31',
  ): Promise<ExerciseEntryItem[]> => {
    const { date, at, id } = after ?? { date: endDate, at: Number.MAX_SAFE_INTEGER, id: '' };
    return database.read((reader) =>
      reader.getAll(
        `${SELECT_ITEMS} WHERE (date, at, ExerciseEntry.id) < (?, ?, ?)
       ORDER BY date DESC, at DESC, ExerciseEntry.id DESC LIMIT ?`,
        [date, at, id, limit],
      ),
    );
  },
);

export function selectDayExerciseEntries(
  reader: Reader,
  date: LocalDate,
): Promise<ExerciseEntryItem[]> {
  return reader.getAll(`${SELECT_ITEMS} WHERE date = ? ORDER BY at`, [date]);
}

function selectEntry(reader: Reader, entryId: string): Promise<ExerciseEntryItem | null> {
  return reader.getFirst(`${SELECT_ITEMS} WHERE ExerciseEntry.id = ?`, [entryId]);
}

interface EntryEditorData {
  entry: ExerciseEntry | null;
  exercises: Exercise[];
  drafts: EntryDraft[];
  /** The category of the entry that was added last, or else the first category. */
  defaultCategoryId: string | null;
}

export function loadEntryEditorData(
  { database }: RepositoryContext,
  entryId: string | null,
): Promise<EntryEditorData> {
  return database.read(async (reader) => {
    const row = await reader.getFirst<{ categoryId: string | null }>(
      `SELECT ifnull(
         (SELECT categoryId FROM ExerciseEntry
          WHERE rowid = (SELECT max(rowid) FROM ExerciseEntry)),
         (SELECT id FROM ExerciseCategory ORDER BY nameKey LIMIT 1)
       ) AS categoryId`,
    );
    return {
      entry: entryId === null ? null : await selectEntry(reader, entryId),
      exercises: entryId === null ? [] : await selectEntryExercises(reader, entryId),
      drafts: await selectEntryDrafts(reader),
      defaultCategoryId: row?.categoryId ?? null,
    };
  });
}

async function upsertEntry(
  transaction: Transaction,
  entry: ExerciseEntry,
  exercises: readonly Exercise[],
): Promise<void> {
  if (!(await hasRecord(transaction, EXERCISE_CATEGORY_TABLE, entry.categoryId))) {
    throw new UserError('This entry’s category has been deleted.');
  }
  const count = exercises.length > 0 ? sumReps(exercises) : entry.count;
  await upsertRecord(transaction, EXERCISE_ENTRY_TABLE, { ...entry, count });
  await replaceEntryExercises(transaction, entry, exercises);
  await transaction.run('DELETE FROM EntryDraft WHERE id = ?', [entry.id]);
}

/** Creates or updates the entry. `taskId` is the task that it was started from. */
export function saveExerciseEntry(
  context: RepositoryContext,
  entryId: string,
  input: ExerciseEntryInput,
  taskId?: string | null,
): Promise<LinkedTask | null> {
  const { database, clock } = context;
  return database.write(['training', 'tasks', 'drafts'], async (transaction) => {
    const storedEntry = await selectEntry(transaction, entryId);
    const { dateTime, exercises, ...fields } = parseInput(
      createEntryInputSchema(clock, storedEntry),
      input,
    );
    const { instant, utcOffsetMinutes } = resolveRecordTime(
      dateTime,
      clock.getTimeZone(),
      getEntryTime(storedEntry),
    );
    return editLinkedRecord(context, transaction, { kind: 'training', id: entryId, taskId }, () =>
      upsertEntry(
        transaction,
        { ...fields, id: entryId, at: instant, utcOffsetMinutes },
        exercises,
      ),
    );
  });
}

/** Resolves to the id for `restoreDeletedRecord`, or to null if there is no such record. */
export function deleteExerciseEntry(
  context: RepositoryContext,
  entryId: string,
): Promise<string | null> {
  return context.database.write(['training', 'tasks'], (transaction) =>
    moveToRecentlyDeleted(context, transaction, 'ExerciseEntry', entryId),
  );
}
