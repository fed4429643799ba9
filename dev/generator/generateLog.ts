import { saveMantra } from '@/repositories/mantra/mantra';
import { ENTRY_EXERCISE_TABLE } from '@/repositories/training/tables';

import {
  createNamedRows,
  createSentence,
  DAYS_IN_TEN_YEARS,
  insertRows,
  pickTime,
  spreadDates,
  type GeneratorContext,
} from './generatorContext';

const CATEGORY_NAMES = ['Strength', 'Yoga', 'Cycling', 'Swimming', 'Climbing', 'Mobility'];
const EXERCISES_PER_ENTRY = 4;
const SET_REPS = [8, 6, 5];

/** Returns past dates at a rate of `tenYearCount` per decade, in streaks of random length. */
function pickStreakDates({ random, dates }: GeneratorContext, tenYearCount: number) {
  const readDates = dates.slice(0, -1);
  while (readDates.length > (tenYearCount * dates.length) / DAYS_IN_TEN_YEARS) {
    readDates.splice(random.getInteger(0, readDates.length - 1), 1);
  }
  return readDates;
}

/** Every entry has squats, and three of the other exercises in turn. The weights rise in waves. */
function createExerciseRows(entries: readonly { id: string; at: number }[]) {
  return entries.flatMap(({ id: entryId, at }, entryIndex) =>
    Array.from({ length: EXERCISES_PER_ENTRY }, (_, sortIndex) => {
      const name = sortIndex === 0 ? 'Squat' : `Exercise ${(3 * entryIndex + sortIndex) % 24}`;
      const weight = 40 + 2.5 * (Math.floor(entryIndex / 40) + (entryIndex % 4));
      const sets = SET_REPS.map((reps) => ({ reps, weight }));
      return ENTRY_EXERCISE_TABLE.toRow({ entryId, sortIndex, at, name, weightUnit: 'kg', sets });
    }),
  );
}

export async function generateLog(context: GeneratorContext): Promise<void> {
  const { services, random } = context;
  const createNote = () => (random.getFraction() < 0.3 ? createSentence(random, 6) : null);
  const categories = createNamedRows(context, CATEGORY_NAMES);

  const entries = spreadDates(context, 3000).map((date) => {
    const { instant, utcOffsetMinutes } = pickTime(context, date);
    return {
      id: services.generateId(),
      categoryId: random.pickItem(categories).id,
      at: instant,
      utcOffsetMinutes,
      minutes: random.getInteger(10, 90),
      count: random.getFraction() < 0.4 ? random.getInteger(10, 120) : null,
      note: createNote(),
    };
  });
  const strengthIds = categories.slice(0, 2).map(({ id }) => id);
  const strengthEntries = entries.filter(({ categoryId }) => strengthIds.includes(categoryId));
  for (const entry of strengthEntries) {
    entry.count = EXERCISES_PER_ENTRY * SET_REPS.reduce((sum, reps) => sum + reps);
  }
  const sessions = spreadDates(context, 3000).map((date) => {
    const { instant, utcOffsetMinutes } = pickTime(context, date);
    return {
      id: services.generateId(),
      startedAt: instant,
      utcOffsetMinutes,
      minutes: random.getInteger(5, 40),
      note: createNote(),
    };
  });
  const reads = pickStreakDates(context, 3300).map((date) => ({
    date,
    readAt: pickTime(context, date).instant,
  }));

  await insertRows(context, 'ExerciseCategory', categories);
  await insertRows(context, 'ExerciseEntry', entries);
  await insertRows(context, 'EntryExercise', createExerciseRows(strengthEntries));
  await insertRows(context, 'MeditationSession', sessions);
  await saveMantra(services, createSentence(random, 7));
  await insertRows(context, 'MantraRead', reads);
}
