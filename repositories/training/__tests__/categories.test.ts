import { createTestServices } from '@/dev/testing/createTestServices';
import { addCategory, addEntry } from '@/dev/testing/trainingFixtures';

import { createTask } from '../../planner/tasks';
import {
  deleteExerciseCategory,
  loadCategoryUsage,
  loadExerciseCategories,
  saveExerciseCategory,
} from '../categories';

async function addLinkedTaskAndSeries(services, categoryId) {
  const task = { title: 'Gym', dueDate: '2027-01-11', activity: { kind: 'training', categoryId } };
  await createTask(services, task);
  await createTask(services, { ...task, repeat: { rule: 'daily' } });
}

function loadLinks(services) {
  return services.database.read((reader) =>
    reader.getAll(
      `SELECT 'series' AS source, activityKind, activityCategoryId FROM RepeatSeries
       UNION SELECT 'task', activityKind, activityCategoryId FROM Task`,
    ),
  );
}

describe('saveExerciseCategory', () => {
  it.each([
    ['Yoga', ' yoga '],
    ['Йога', 'ЙОГА'],
  ])('after "%s" refuses "%s"', async (storedName, name) => {
    const services = await createTestServices();
    await addCategory(services, storedName);

    await expect(addCategory(services, name)).rejects.toThrow('already have a category');
  });

  it.each([
    [' ', 'Enter a name.'],
    ['a'.repeat(31), 'Use 30 characters or fewer.'],
  ])('refuses the name "%s"', async (name, message) => {
    const services = await createTestServices();

    await expect(addCategory(services, name)).rejects.toThrow(message);
  });

  it('updates a category whose name changes only in case', async () => {
    const services = await createTestServices();
    const id = await addCategory(services, 'yoga');

    await saveExerciseCategory(services, { id, name: 'Yoga', color: '#6D28D9' });

    expect(await loadExerciseCategories(services)).toEqual([
      { id, name: 'Yoga', color: '#6D28D9' },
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
  it('refuses a category with entries and no target', async () => {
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
