import fc from 'fast-check';

import { createTestServices } from '@/dev/testing/createTestServices';
import { addCategory, addEntry, createEntryInput } from '@/dev/testing/trainingFixtures';
import { restoreDeletedRecord } from '@/repositories/recentlyDeleted/restoreDeletedRecord';
import { createFormatter } from '@/shared/domain/formatter';
import { parseSetFields } from '@/shared/domain/training/exercise';

import {
  deleteExerciseEntry,
  loadEntryEditorData,
  loadExerciseEntries,
  saveExerciseEntry,
} from '../entries';
import { saveEntryDraft } from '../entryDrafts';
import {
  loadBestSets,
  loadExerciseHistory,
  loadExerciseSessions,
  loadLastSession,
  loadLatestExercises,
} from '../exercises';

const FIRST_PAGE = { after: null, limit: 10 };

let services;
let categoryId;
beforeEach(async () => {
  services = await createTestServices();
  categoryId = await addCategory(services, 'Strength');
});

function createExercise(weight, changes = {}) {
  return { name: 'Squat', weightUnit: 'kg' as const, sets: [{ reps: 5, weight }], ...changes };
}

function addSession(dayOfMonth, ...exercises) {
  const dateTime = { date: `2027-01-0${dayOfMonth}`, minuteOfDay: 420 };
  return addEntry(services, categoryId, { dateTime, exercises });
}

it('takes an entry’s count from the reps of its sets', async () => {
  const exercises = [createExercise(80), createExercise(null, { name: 'Pull-up' })];

  const entryId = await addEntry(services, categoryId, { count: 99, exercises });

  expect((await loadEntryEditorData(services, entryId)).entry.count).toBe(10);
});

it('reads a weight back as it was typed, in either unit and any locale', async () => {
  const entryId = services.generateId();
  const property = fc.asyncProperty(
    fc.integer({ min: 0, max: 2_000_000 }),
    fc.constantFrom('kg', 'lb'),
    fc.constantFrom('en-GB', 'de-DE', 'ar-EG'),
    async (thousandths, weightUnit, languageTag) => {
      const { formatDecimal } = createFormatter(
        { languageTag, uses24HourClock: null },
        '2027-01-11',
      );
      const { weight } = parseSetFields({ reps: '5', weight: formatDecimal(thousandths / 1000) });
      const exercises = [createExercise(weight, { weightUnit })];

      await saveExerciseEntry(services, entryId, createEntryInput(categoryId, { exercises }));

      const stored = await loadEntryEditorData(services, entryId);
      expect(stored.exercises).toEqual([createExercise(thousandths / 1000, { weightUnit })]);
    },
  );
  await fc.assert(property, { numRuns: 50 });
});

it('gives the latest session before an entry as its last time, whatever the case', async () => {
  await addSession(1, createExercise(90));
  await addSession(2, createExercise(70));
  const entryId = await addSession(3, createExercise(95));
  await addSession(4, createExercise(100));

  const history = await loadExerciseHistory(
    services,
    'squat ',
    entryId,
    Date.parse('2027-01-03T07:00Z'),
  );

  expect(history).toMatchObject({ previousExercise: createExercise(70), heaviestKilograms: 90 });
});

it('marks a new heaviest set across units, but not the first or an equal one', async () => {
  await addSession(1, createExercise(100, { weightUnit: 'lb' }));
  await addSession(2, createExercise(45.4));
  await addSession(3, createExercise(46));

  const sessions = await loadExerciseSessions(services, FIRST_PAGE, 'Squat');

  expect(sessions.map((session) => session.isHeaviestYet)).toEqual([true, false, false]);
});

it('suggests each name once, most recent first', async () => {
  await addSession(1, createExercise(80), createExercise(40, { name: 'Row' }));
  await addSession(2, createExercise(85, { name: 'SQUAT' }));

  expect((await loadLatestExercises(services)).map(({ name }) => name)).toEqual(['SQUAT', 'Row']);
});

it('repeats the category’s latest entry that has exercises', async () => {
  await addSession(1, createExercise(80));
  await addSession(2, createExercise(85));
  await addSession(3);

  expect((await loadLastSession(services, categoryId)).exercises).toEqual([createExercise(85)]);
});

it('restores a deleted entry with its exercises', async () => {
  const entryId = await addSession(1, createExercise(80));

  await restoreDeletedRecord(services, await deleteExerciseEntry(services, entryId));

  expect((await loadEntryEditorData(services, entryId)).exercises).toEqual([createExercise(80)]);
});

it('deletes the draft of an entry that is saved', async () => {
  const input = createEntryInput(categoryId);
  const fields = { ...input, minutes: '2', count: '', note: '', exercises: [] };
  const id = services.generateId();
  await saveEntryDraft(services, { id, taskId: null, fields });

  await saveExerciseEntry(services, id, input);

  expect((await loadEntryEditorData(services, id)).drafts).toEqual([]);
});

it('lists entries from the end of an earlier period', async () => {
  await addSession(3);
  await addSession(4);

  expect(await loadExerciseEntries(services, FIRST_PAGE, '2027-01-03')).toMatchObject([
    { date: '2027-01-03' },
  ]);
});

it('keeps the date of a best set after a change of time zone', async () => {
  await addSession(5, createExercise(80));

  services.clock.setTimeZone('Pacific/Honolulu');

  expect(await loadBestSets(services, 'Squat', 0)).toMatchObject([{ date: '2027-01-05' }]);
});
