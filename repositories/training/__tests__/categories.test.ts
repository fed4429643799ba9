import { exportBlob } from '@/dev/testing/backupFiles';
import { createTestServices } from '@/dev/testing/createTestServices';
import { addCategory, addEntry } from '@/dev/testing/trainingFixtures';

import { loadEditorSubject } from '../../planner/editorSubject';
import { loadDayPlan } from '../../planner/plans';
import { createTask } from '../../planner/tasks';
import {
  deleteExerciseCategory,
  loadCategoryUsage,
  loadExerciseCategories,
  saveExerciseCategory,
} from '../categories';
import { loadEntryEditorData, loadExerciseEntries } from '../entries';
import { loadTrainingTotals } from '../totals';

async function addLinkedTaskAndSeries(services, categoryId) {
  const task = { title: 'Gym', dueDate: '2027-01-11', activity: { kind: 'training', categoryId } };
  await createTask(services, task);
  await createTask(services, { ...task, repeat: { rule: 'daily' } });
}

/** Returns the activity of each series and task, as an export states it. */
async function loadLinks(services) {
  const backup = JSON.parse(await (await exportBlob(services)).text());
  const toLink = (source, { activityKind, activityCategoryId }) => ({
    source,
    activityKind,
    activityCategoryId,
  });
  return [
    ...backup.RepeatSeries.map(({ template }) => toLink('series', template)),
    ...backup.Task.map((task) => toLink('task', task)),
  ];
}

describe('saveExerciseCategory', () => {
  it.each([
    ['Yoga', ' yoga '],
    ['Йога', 'ЙОГА'],
  ])('after "%s" rejects "%s"', async (storedName, name) => {
    const services = await createTestServices();
    await addCategory(services, storedName);

    await expect(addCategory(services, name)).rejects.toThrow(`You already have “${storedName}”`);
  });

  it.each([
    [' ', 'Enter a name.'],
    ['a'.repeat(31), 'Use 30 characters or fewer.'],
  ])('rejects the name "%s"', async (name, message) => {
    const services = await createTestServices();

    await expect(addCategory(services, name)).rejects.toThrow(message);
  });

  it('updates a category whose name changes only in case', async () => {
    const services = await createTestServices();
    const id = await addCategory(services, 'yoga');

    await saveExerciseCategory(services, { id, name: 'Yoga', color: '#6D28D9' });

    expect(await loadExerciseCategories(services)).toEqual([
      { id, name: 'Yoga', color: '#6D28D9', icon: null },
    ]);
  });
});

describe('loadCategoryUsage', () => {
  it('reports the entries and task links of each category', async () => {
    const services = await createTestServices();
    await addEntry(services, await addCategory(services, 'Yoga'));
    await addLinkedTaskAndSeries(services, await addCategory(services, 'Strength'));

    expect(await loadCategoryUsage(services)).toMatchObject([
      { name: 'Strength', entryCount: 0, hasLinkedTasks: true },
      { name: 'Yoga', entryCount: 1, hasLinkedTasks: false },
    ]);
  });
});

describe('deleteExerciseCategory', () => {
  it('rejects a category with entries and no target', async () => {
    const services = await createTestServices();
    const id = await addCategory(services, 'Yoga');
    await addEntry(services, id);

    await expect(deleteExerciseCategory(services, id, null)).rejects.toThrow(
      'Move this category’s entries to another category first.',
    );
  });

  it('moves the entries to the target', async () => {
    const services = await createTestServices();
    const id = await addCategory(services, 'Yoga');
    await addEntry(services, id);
    await addEntry(services, id);

    await deleteExerciseCategory(services, id, await addCategory(services, 'Mobility'));

    expect(await loadCategoryUsage(services)).toMatchObject([{ name: 'Mobility', entryCount: 2 }]);
  });

  it('moves the links of tasks and series to the target', async () => {
    const services = await createTestServices();
    const id = await addCategory(services, 'Yoga');
    const targetId = await addCategory(services, 'Mobility');
    await addLinkedTaskAndSeries(services, id);

    await deleteExerciseCategory(services, id, targetId);

    expect(await loadLinks(services)).toEqual([
      { source: 'series', activityKind: 'training', activityCategoryId: targetId },
      { source: 'task', activityKind: 'training', activityCategoryId: targetId },
    ]);
  });

  it('clears the links of tasks and series without a target', async () => {
    const services = await createTestServices();
    const id = await addCategory(services, 'Yoga');
    await addLinkedTaskAndSeries(services, id);

    await deleteExerciseCategory(services, id, null);

    expect(await loadLinks(services)).toEqual([
      { source: 'series', activityKind: null, activityCategoryId: null },
      { source: 'task', activityKind: null, activityCategoryId: null },
    ]);
  });
});

describe('after two categories are deleted in turn into a third', () => {
  let services;
  let firstId;
  let targetId;
  beforeEach(async () => {
    services = await createTestServices();
    firstId = await addCategory(services, 'Yoga');
    const secondId = await addCategory(services, 'Stretching');
    targetId = await addCategory(services, 'Mobility');
    await addEntry(services, targetId);
    await addEntry(services, secondId);
    await addEntry(services, firstId);
    await addLinkedTaskAndSeries(services, firstId);
    await deleteExerciseCategory(services, firstId, secondId);
    await deleteExerciseCategory(services, secondId, targetId);
  });

  it('lists every entry in the third', async () => {
    const entries = await loadExerciseEntries(services, { after: null, limit: 10 });

    expect(entries.map(({ categoryId }) => categoryId)).toEqual([targetId, targetId, targetId]);
  });

  it('totals the entries as one category', async () => {
    const { categories } = await loadTrainingTotals(services, '2027-01-11', 'week');

    expect(categories).toMatchObject([{ id: targetId, name: 'Mobility' }]);
  });

  it('offers the third for a new entry', async () => {
    expect((await loadEntryEditorData(services, null)).defaultCategoryId).toBe(targetId);
  });

  it('shows the third in the linked tasks', async () => {
    const { tasks } = await loadDayPlan(services, '2027-01-11');

    const link = { categoryName: 'Mobility', activity: { kind: 'training', categoryId: targetId } };
    expect(tasks).toMatchObject([link, link]);
  });

  it('exports only the id of the third', async () => {
    const backup = JSON.parse(await (await exportBlob(services)).text());

    const categoryIds = [
      ...backup.ExerciseEntry.map(({ categoryId }) => categoryId),
      ...(await loadLinks(services)).map(({ activityCategoryId }) => activityCategoryId),
    ];
    expect(new Set(categoryIds)).toEqual(new Set([targetId]));
  });

  it('completes a linked task with an entry in the third', async () => {
    await addEntry(services, targetId);

    const { tasks } = await loadDayPlan(services, '2027-01-11');
    expect(tasks.map(({ isCompleted }) => isCompleted)).toEqual([true, false]);
  });
});

it('shows no activity in a task whose category was deleted without a target', async () => {
  const services = await createTestServices();
  const id = await addCategory(services, 'Yoga');
  await addLinkedTaskAndSeries(services, id);

  await deleteExerciseCategory(services, id, null);

  const [task] = (await loadDayPlan(services, '2027-01-11')).tasks;
  const { template } = await loadEditorSubject(services, { taskId: task.id });
  expect([task.activity, template.activity]).toEqual([null, null]);
});
