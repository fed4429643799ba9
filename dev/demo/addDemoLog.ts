import { markMantraRead, saveMantra } from '@/repositories/mantra/mantra';
import { saveMeditationSession } from '@/repositories/meditation/sessions';
import { loadExerciseCategories, saveExerciseCategory } from '@/repositories/training/categories';
import { saveExerciseEntry } from '@/repositories/training/entries';
import type { Services } from '@/services/createServices';
import { PALETTE } from '@/shared/constants/colors';
import { addDays, countDaysBetween, getWeekday, type LocalDate } from '@/shared/domain/localDate';
import { getToday, toInstant, type LocalDateTime } from '@/shared/domain/timeZone';
import type { Exercise } from '@/shared/domain/training/exercise';
import { toNameKey } from '@/shared/utils/text';

import { createRandom, type Random } from './random';

const DAY_COUNT = 56;
const UNREAD_DAYS_AGO = [13, 14, 20, 52];

const CATEGORIES = [
  {
    name: 'Strength',
    icon: 'zap' as const,
    color: PALETTE.amber.light,
    weekdays: [1, 3],
    minuteOfDay: 18 * 60 + 30,
    minutes: [20, 30, 40],
    counts: [null],
    notes: [null, null, 'Felt strong'],
  },
  {
    name: 'Yoga',
    icon: 'sun' as const,
    color: PALETTE.violet.light,
    weekdays: [1, 2, 4, 7],
    minuteOfDay: 7 * 60 + 10,
    minutes: [15, 25, 35],
    counts: [null],
    notes: [null, 'Hips and hamstrings', 'Slow flow'],
  },
  {
    name: 'Cycling',
    icon: 'map' as const,
    color: PALETTE.sky.light,
    weekdays: [6],
    minuteOfDay: 10 * 60,
    minutes: [45, 60, 75],
    counts: [null],
    notes: [null, 'Along the canal'],
  },
];

/** Returns `minuteOfDay` on each demo day, oldest first, without a time that is still to come. */
function listDateTimes({ clock }: Services, minuteOfDay: number): LocalDateTime[] {
  const today = getToday(clock);
  return Array.from({ length: DAY_COUNT }, (_, index) => ({
    date: addDays(today, index + 1 - DAY_COUNT),
    minuteOfDay,
  })).filter((dateTime) => toInstant(dateTime, clock.getTimeZone()) <= clock.getTime());
}

/** Returns a session whose squat gains 2.5 kg every second week. */
function createExercises({ clock }: Services, date: LocalDate): Exercise[] {
  const weight = 80 - 2.5 * Math.floor(countDaysBetween(date, getToday(clock)) / 14);
  return [
    { name: 'Squat', weightUnit: 'kg', sets: [5, 5, 5].map((reps) => ({ reps, weight })) },
    { name: 'Pull-up', weightUnit: 'kg', sets: [8, 6].map((reps) => ({ reps, weight: null })) },
  ];
}

async function addTraining(services: Services, random: Random): Promise<void> {
  const storedNameKeys = (await loadExerciseCategories(services)).map(({ name }) =>
    toNameKey(name),
  );
  for (const category of CATEGORIES) {
    if (storedNameKeys.includes(toNameKey(category.name))) {
      continue;
    }
    const categoryId = services.generateId();
    await saveExerciseCategory(services, { ...category, id: categoryId });
    for (const dateTime of listDateTimes(services, category.minuteOfDay)) {
      if (category.weekdays.includes(getWeekday(dateTime.date))) {
        await saveExerciseEntry(services, services.generateId(), {
          categoryId,
          dateTime,
          minutes: random.pickItem(category.minutes),
          count: random.pickItem<number | null>(category.counts),
          note: random.pickItem(category.notes),
          exercises: category.name === 'Strength' ? createExercises(services, dateTime.date) : [],
        });
      }
    }
  }
}

async function addMeditation(services: Services, random: Random): Promise<void> {
  for (const { date, minuteOfDay } of listDateTimes(services, 21 * 60 + 40)) {
    if (random.getFraction() < 0.65) {
      await saveMeditationSession(services, services.generateId(), {
        dateTime: { date, minuteOfDay: minuteOfDay - random.getInteger(0, 50) },
        minutes: random.pickItem([10, 15, 20]),
        note: random.pickItem([null, null, 'Restless at first', 'Body scan']),
      });
    }
  }
}

/** Leaves today unread, on a 12-day streak. */
async function addMantra(services: Services): Promise<void> {
  const { clock } = services;
  await saveMantra(services, 'Slow is smooth, smooth is fast.');
  for (let daysAgo = 1; daysAgo < DAY_COUNT; daysAgo += 1) {
    if (!UNREAD_DAYS_AGO.includes(daysAgo)) {
      const dateTime = { date: addDays(getToday(clock), -daysAgo), minuteOfDay: 7 * 60 };
      const readAt = toInstant(dateTime, clock.getTimeZone());
      await markMantraRead({ ...services, clock: { ...clock, getTime: () => readAt } });
    }
  }
}

export async function addDemoLog(services: Services): Promise<void> {
  const random = createRandom(5);
  await addTraining(services, random);
  await addMeditation(services, random);
  await addMantra(services);
}
