import { defineQuery } from '@/repositories/defineQuery';
import type { LocalDate } from '@/shared/domain/localDate';
import { isHeaviestYet, type Exercise } from '@/shared/domain/training/exercise';
import type { PageRequest } from '@/shared/types/page';
import { toNameKey } from '@/shared/utils/text';

import type { Reader, Transaction } from '../database';
import { insertRecord, selectRecords } from '../records';
import { ENTRY_EXERCISE_TABLE } from './tables';

/** How many of a category's latest entries are searched for one with exercises. */
const RECENT_ENTRY_COUNT = 10;

export async function selectEntryExercises(reader: Reader, entryId: string): Promise<Exercise[]> {
  const clauses = 'WHERE entryId = ? ORDER BY sortIndex';
  const records = await selectRecords(reader, ENTRY_EXERCISE_TABLE, clauses, [entryId]);
  return records.map(({ name, weightUnit, sets }) => ({ name, weightUnit, sets }));
}

export async function replaceEntryExercises(
  transaction: Transaction,
  { id: entryId, at }: { id: string; at: number },
  exercises: readonly Exercise[],
): Promise<void> {
  await transaction.run('DELETE FROM EntryExercise WHERE entryId = ?', [entryId]);
  for (const [sortIndex, exercise] of exercises.entries()) {
    await insertRecord(transaction, ENTRY_EXERCISE_TABLE, { ...exercise, entryId, sortIndex, at });
  }
}

export interface LastSession {
  date: LocalDate;
  minutes: number;
  exercises: Exercise[];
}

/** Returns the category's latest entry that has exercises. */
export const loadLastSession = defineQuery(
  ['training'],
  ({ database }, categoryId: string): Promise<LastSession | null> =>
    database.read(async (reader) => {
      const entry = await reader.getFirst<{ id: string; date: LocalDate; minutes: number }>(
        `SELECT id, date, minutes
         FROM (SELECT * FROM ExerciseEntry WHERE categoryId = ? ORDER BY at DESC LIMIT ?)
         WHERE EXISTS (SELECT 1 FROM EntryExercise WHERE entryId = id)
         ORDER BY at DESC LIMIT 1`,
        [categoryId, RECENT_ENTRY_COUNT],
      );
      return entry && { ...entry, exercises: await selectEntryExercises(reader, entry.id) };
    }),
);

/** Returns each name's latest exercise, most recent first. */
export const loadLatestExercises = defineQuery(
  ['training'],
  ({ database }): Promise<(Exercise & { at: number })[]> =>
    database.read((reader) =>
      // The recursion steps through the index from name to name, and skips their history.
      selectRecords(
        reader,
        ENTRY_EXERCISE_TABLE,
        `WHERE rowid IN (
           WITH RECURSIVE Name (key) AS (
             SELECT min(nameKey) FROM EntryExercise
             UNION ALL
             SELECT (SELECT min(nameKey) FROM EntryExercise WHERE nameKey > key)
             FROM Name WHERE key IS NOT NULL
           )
           SELECT (SELECT rowid FROM EntryExercise WHERE nameKey = key ORDER BY at DESC LIMIT 1)
           FROM Name
         )
         ORDER BY at DESC, sortIndex`,
      ),
    ),
);

interface ExerciseHistory {
  previousExercise: Exercise | null;
  /** Null if the exercise has not been done before. */
  heaviestKilograms: number | null;
}

/** Returns what was done under `name` up to `at`, in entries other than `entryId`. */
export const loadExerciseHistory = defineQuery(
  ['training'],
  ({ database }, name: string, entryId: string, at: number): Promise<ExerciseHistory> =>
    database.read(async (reader) => {
      const params = [toNameKey(name), entryId, at];
      const [previousExercise] = await selectRecords(
        reader,
        ENTRY_EXERCISE_TABLE,
        'WHERE nameKey = ? AND entryId <> ? AND at <= ? ORDER BY at DESC LIMIT 1',
        params,
      );
      const heaviest = await reader.getFirst<{ bestKilograms: number }>(
        `SELECT bestKilograms FROM EntryExercise WHERE nameKey = ? AND entryId <> ? AND +at <= ?
         ORDER BY bestKilograms DESC LIMIT 1`,
        params,
      );
      return {
        previousExercise: previousExercise ?? null,
        heaviestKilograms: heaviest?.bestKilograms ?? null,
      };
    }),
);

export interface ExerciseSession extends Exercise {
  entryId: string;
  sortIndex: number;
  at: number;
  date: LocalDate;
  isHeaviestYet: boolean;
}

/** Returns a page of the times that `name` was done, newest first. */
export const loadExerciseSessions = defineQuery(
  ['training'],
  async (
    { database },
    { after, limit }: PageRequest<ExerciseSession>,
    name: string,
  ): Promise<ExerciseSession[]> => {
    const { at = Number.MAX_SAFE_INTEGER, entryId = '', sortIndex = 0 } = after ?? {};
    const rows = await database.read((reader) =>
      reader.getAll<{ date: LocalDate; bestKilograms: number; previousKilograms: number | null }>(
        `SELECT ${ENTRY_EXERCISE_TABLE.columns}, bestKilograms,
           (SELECT date FROM ExerciseEntry WHERE id = entryId) AS date,
           (SELECT bestKilograms FROM EntryExercise AS Earlier
            WHERE nameKey = ?1 AND +Earlier.at < EntryExercise.at
            ORDER BY bestKilograms DESC LIMIT 1) AS previousKilograms
         FROM EntryExercise WHERE nameKey = ?1 AND (at, entryId, sortIndex) < (?2, ?3, ?4)
         ORDER BY at DESC, entryId DESC, sortIndex DESC LIMIT ?5`,
        [toNameKey(name), at, entryId, sortIndex, limit],
      ),
    );
    return rows.map((row) => ({
      ...ENTRY_EXERCISE_TABLE.toRecord(row),
      date: row.date,
      isHeaviestYet: isHeaviestYet(row.bestKilograms, row.previousKilograms),
    }));
  },
);

export interface BestSetPoint {
  at: number;
  date: LocalDate;
  bestKilograms: number;
  bestReps: number;
}

/** Returns the best set of each time that `name` was done since `startTime`, oldest first. */
export const loadBestSets = defineQuery(
  ['training'],
  ({ database }, name: string, startTime: number): Promise<BestSetPoint[]> =>
    database.read((reader) =>
      reader.getAll(
        `SELECT at, (SELECT date FROM ExerciseEntry WHERE id = entryId) AS date, bestKilograms, bestReps
         FROM EntryExercise WHERE nameKey = ? AND at >= ? ORDER BY at`,
        [toNameKey(name), startTime],
      ),
    ),
);
