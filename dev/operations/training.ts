import type { TestServices } from '@/dev/testing/createTestServices';
import {
  deleteExerciseCategory,
  loadCategoryUsage,
  loadExerciseCategories,
  saveExerciseCategory,
} from '@/repositories/training/categories';
import {
  deleteExerciseEntry,
  loadEntryEditorData,
  loadExerciseEntries,
  saveExerciseEntry,
} from '@/repositories/training/entries';
import { saveEntryDraft } from '@/repositories/training/entryDrafts';
import {
  loadBestSets,
  loadExerciseHistory,
  loadExerciseSessions,
  loadLastSession,
} from '@/repositories/training/exercises';
import { loadTrainingOverview } from '@/repositories/training/overview';
import { loadTrainingTotals } from '@/repositories/training/totals';
import { PALETTE } from '@/shared/constants/colors';
import { addPeriods, type Period } from '@/shared/domain/localDate';
import { getInitialDateTime } from '@/shared/domain/recordTime';
import { getToday } from '@/shared/domain/timeZone';

import { RARE_WRITE, type Operation } from './operation';

const FIRST_PAGE = { after: null, limit: 40 };

/** Returns the last entry of the first page. */
async function loadSampleEntry(services: TestServices) {
  const entries = await loadExerciseEntries(services, FIRST_PAGE);
  const lastEntry = entries.at(-1);
  if (!lastEntry) {
    throw new Error('The database must hold at least one ExerciseEntry');
  }
  return lastEntry;
}

function createCategory({ generateId }: TestServices) {
  const id = generateId();
  return { id, name: id.slice(0, 30), color: PALETTE.teal.light };
}

function createInput({ clock }: TestServices, categoryId: string) {
  const dateTime = getInitialDateTime(clock, null);
  const sets = [5, 5, 5].map((reps) => ({ reps, weight: 80 }));
  const exercises = ['Squat', 'Bench press', 'Row'].map((name) => ({
    name,
    weightUnit: 'kg' as const,
    sets,
  }));
  return { categoryId, dateTime, minutes: 30, count: null, note: 'Felt strong', exercises };
}

function createTotalsOperation(name: string, period: Period): Operation {
  return {
    name,
    kind: 'read',
    prepare(services) {
      const date = addPeriods(getToday(services.clock), -1, period);
      return () => loadTrainingTotals(services, date, period);
    },
  };
}

export const TRAINING_OPERATIONS: Operation[] = [
  {
    name: 'loadExerciseEntries',
    kind: 'read',
    prepare: (services) => () => loadExerciseEntries(services, FIRST_PAGE),
  },
  {
    name: 'loadExerciseEntriesNextPage',
    kind: 'read',
    async prepare(services) {
      const after = await loadSampleEntry(services);
      return () => loadExerciseEntries(services, { ...FIRST_PAGE, after });
    },
  },
  createTotalsOperation('loadTrainingWeekTotals', 'week'),
  createTotalsOperation('loadTrainingMonthTotals', 'month'),
  createTotalsOperation('loadTrainingYearTotals', 'year'),
  {
    name: 'loadEntryEditorData',
    kind: 'read',
    async prepare(services) {
      const { id } = await loadSampleEntry(services);
      return () => loadEntryEditorData(services, id);
    },
  },
  {
    name: 'loadTrainingOverview',
    kind: 'read',
    prepare: (services) => () => loadTrainingOverview(services),
  },
  {
    name: 'loadLastSession',
    kind: 'read',
    async prepare(services) {
      const { categoryId } = await loadSampleEntry(services);
      return () => loadLastSession(services, categoryId);
    },
  },
  {
    name: 'loadExerciseHistory',
    kind: 'read',
    prepare: (services) => () =>
      loadExerciseHistory(services, 'Squat', '', services.clock.getTime()),
  },
  {
    name: 'loadExerciseSessions',
    kind: 'read',
    prepare: (services) => () => loadExerciseSessions(services, FIRST_PAGE, 'Squat'),
  },
  {
    name: 'loadAllBestSets',
    kind: 'read',
    isBounded: false,
    prepare: (services) => () => loadBestSets(services, 'Squat', 0),
  },
  {
    name: 'saveEntryDraft',
    kind: 'write',
    async prepare(services) {
      const { id, categoryId } = await loadSampleEntry(services);
      const fields = {
        ...createInput(services, categoryId),
        minutes: '30',
        count: '',
        exercises: [],
      };
      return () => saveEntryDraft(services, { id, taskId: null, fields });
    },
  },
  {
    name: 'loadExerciseCategories',
    kind: 'read',
    prepare: (services) => () => loadExerciseCategories(services),
  },
  {
    name: 'loadCategoryUsage',
    kind: 'read',
    isBounded: false,
    prepare: (services) => () => loadCategoryUsage(services),
  },
  {
    name: 'createExerciseEntry',
    kind: 'write',
    async prepare(services) {
      const { categoryId } = await loadSampleEntry(services);
      const input = createInput(services, categoryId);
      return () => saveExerciseEntry(services, services.generateId(), input);
    },
  },
  {
    name: 'updateExerciseEntry',
    kind: 'write',
    async prepare(services) {
      const { id, categoryId } = await loadSampleEntry(services);
      const input = createInput(services, categoryId);
      return () => saveExerciseEntry(services, id, input);
    },
  },
  {
    name: 'deleteExerciseEntry',
    kind: 'write',
    async prepare(services) {
      const id = services.generateId();
      const { categoryId } = await loadSampleEntry(services);
      await saveExerciseEntry(services, id, createInput(services, categoryId));
      return () => deleteExerciseEntry(services, id);
    },
  },
  {
    name: 'saveExerciseCategory',
    kind: 'write',
    async prepare(services) {
      const { categoryId, categoryName } = await loadSampleEntry(services);
      const category = { id: categoryId, name: categoryName, color: PALETTE.teal.light };
      return () => saveExerciseCategory(services, category);
    },
  },
  {
    // Moves every entry of the category.
    name: 'deleteExerciseCategory',
    ...RARE_WRITE,
    async prepare(services) {
      const { categoryId } = await loadSampleEntry(services);
      const targetCategory = createCategory(services);
      await saveExerciseCategory(services, targetCategory);
      return () => deleteExerciseCategory(services, categoryId, targetCategory.id);
    },
  },
];
