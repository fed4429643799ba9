import { saveMantra } from '@/repositories/mantra/mantra';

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

/** Returns past dates at a rate of `tenYearCount` per decade, in streaks of random length. */
function pickStreakDates({ random, dates }: GeneratorContext, tenYearCount: number) {
  const readDates = dates.slice(0, -1);
  while (readDates.length > (tenYearCount * dates.length) / DAYS_IN_TEN_YEARS) {
    readDates.splice(random.getInteger(0, readDates.length - 1), 1);
  }
  return readDates;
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
  await insertRows(context, 'MeditationSession', sessions);
  await saveMantra(services, createSentence(random, 7));
  await insertRows(context, 'MantraRead', reads);
}
