import { createTestServices } from '@/dev/testing/createTestServices';
import { addCategory, addEntry, createEntryInput } from '@/dev/testing/trainingFixtures';

import { createTask } from '../../planner/tasks';
import { loadEntryEditorData, loadExerciseEntries, saveExerciseEntry } from '../entries';

let services;
let categoryId;

beforeEach(async () => {
  services = await createTestServices();
  categoryId = await addCategory(services, 'Strength');
});

function loadEntries() {
  return loadExerciseEntries(services, { after: null, limit: 10 });
}

function addLinkedTask(linkedCategoryId) {
  const activity = { kind: 'training', categoryId: linkedCategoryId };
  return createTask(services, { title: 'Gym', dueDate: '2027-01-11', activity });
}

function saveEntry(id = services.generateId()) {
  return saveExerciseEntry(services, id, createEntryInput(categoryId));
}

describe('saveExerciseEntry', () => {
  it.each([
    [{ minutes: 0 }, 'from 1 to 600'],
    [{ minutes: 601 }, 'from 1 to 600'],
    [{ count: 0 }, 'from 1 to 999,999'],
    [{ categoryId: '' }, 'Choose a category.'],
    [{ dateTime: { date: '2027-01-12', minuteOfDay: 0 } }, 'That’s in the future.'],
    [{ dateTime: { date: '2027-02-30', minuteOfDay: 0 } }, 'Choose a valid date.'],
  ])('rejects %j', async (changes, message) => {
    await expect(addEntry(services, categoryId, changes)).rejects.toThrow(message);
  });

  it('updates the entry with the same id', async () => {
    const id = await addEntry(services, categoryId);

    await saveExerciseEntry(services, id, createEntryInput(categoryId, { minutes: 600, count: 8 }));

    expect(await loadEntries()).toMatchObject([{ id, minutes: 600, count: 8 }]);
  });

  it('stores a blank note as null', async () => {
    await addEntry(services, categoryId, { note: ' ' });

    expect(await loadEntries()).toMatchObject([{ note: null }]);
  });

  it('completes a task linked to the category of a new entry', async () => {
    const { id } = await addLinkedTask(categoryId);

    expect(await saveEntry()).toMatchObject({ id, title: 'Gym', status: 'completed' });
  });

  it('completes no task linked to another category', async () => {
    await addLinkedTask(await addCategory(services, 'Yoga'));

    expect(await saveEntry()).toBeNull();
  });

  it('completes no task for an edit', async () => {
    const id = await addEntry(services, categoryId);
    await addLinkedTask(categoryId);

    expect(await saveEntry(id)).toBeNull();
  });

  it('stores no entry if completing the linked task fails', async () => {
    await addLinkedTask(categoryId);
    services.adapters.faults.failWhen((sql) => sql.includes('SET completedAt'));

    await expect(saveEntry()).rejects.toThrow();

    expect(await loadEntries()).toEqual([]);
  });
});

describe('loadExerciseEntries', () => {
  it('pages from the newest entry to the oldest', async () => {
    for (const [date, minuteOfDay, minutes] of [
      ['2027-01-10', 600, 2],
      ['2027-01-11', 60, 1],
      ['2027-01-10', 300, 3],
    ]) {
      await addEntry(services, categoryId, { dateTime: { date, minuteOfDay }, minutes });
    }

    const firstPage = await loadExerciseEntries(services, { after: null, limit: 2 });
    const secondPage = await loadExerciseEntries(services, { after: firstPage[1], limit: 2 });

    expect([...firstPage, ...secondPage].map(({ minutes }) => minutes)).toEqual([1, 2, 3]);
  });
});

describe('loadEntryEditorData', () => {
  it('defaults to the category used last, even for an earlier date', async () => {
    const yogaId = await addCategory(services, 'Yoga');
    await addEntry(services, categoryId);
    await addEntry(services, yogaId, { dateTime: { date: '2027-01-01', minuteOfDay: 0 } });

    expect((await loadEntryEditorData(services, null)).defaultCategoryId).toBe(yogaId);
  });

  it('defaults to the first category before any entry', async () => {
    expect((await loadEntryEditorData(services, null)).defaultCategoryId).toBe(categoryId);
  });
});
