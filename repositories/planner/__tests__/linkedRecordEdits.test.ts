import { createTestServices } from '@/dev/testing/createTestServices';
import { addEntry, createEntryInput } from '@/dev/testing/trainingFixtures';
import { restoreDeletedRecord } from '@/repositories/recentlyDeleted/restoreDeletedRecord';
import { trimRun } from '@/repositories/runs/runTrim';
import { deleteExerciseEntry, saveExerciseEntry } from '@/repositories/training/entries';

import { reopenLinkedTasks } from '../linkedTasks';
import { setTaskCompleted } from '../tasks';
import {
  addRun,
  addTask,
  addTrainingTask,
  createRunActivity,
  loadDoneTitles,
  YESTERDAY,
} from './linkedTaskSupport';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

describe('a changed record', () => {
  it('moves the check from Strength to Yoga', async () => {
    const [strength, yoga] = [
      await addTrainingTask(services, 'Strength'),
      await addTrainingTask(services, 'Yoga'),
    ];
    const entryId = await addEntry(services, strength.categoryId);

    await saveExerciseEntry(services, entryId, createEntryInput(yoga.categoryId));

    expect(await loadDoneTitles(services)).toEqual(['Yoga']);
  });

  it('reopens its task when it moves to another day', async () => {
    const { categoryId } = await addTrainingTask(services, 'Strength');
    const entryId = await addEntry(services, categoryId);
    const input = createEntryInput(categoryId, { dateTime: { date: YESTERDAY, minuteOfDay: 0 } });

    expect(await saveExerciseEntry(services, entryId, input)).toMatchObject({ status: 'reopened' });
  });

  it('completes the shorter task after a trim', async () => {
    await addTask(services, '1 km', createRunActivity(1000));
    await addTask(services, '2 km', createRunActivity(2000));
    const { run } = await addRun(services, 2000);

    await trimRun(services, run.id, 330);

    expect(await loadDoneTitles(services)).toEqual(['1 km']);
  });

  it('does not check a task again after Undo', async () => {
    const { categoryId, taskId } = await addTrainingTask(services, 'Strength');
    const entryId = await addEntry(services, categoryId);
    await reopenLinkedTasks(services, [{ id: taskId }]);

    await saveExerciseEntry(services, entryId, createEntryInput(categoryId, { note: 'Tired' }));

    expect(await loadDoneTitles(services)).toEqual([]);
  });
});

describe('a deleted record', () => {
  it('does not check a task that the user unchecked, when it is restored and edited', async () => {
    const { categoryId, taskId } = await addTrainingTask(services, 'Strength');
    const entryId = await addEntry(services, categoryId);
    const deletionId = await deleteExerciseEntry(services, entryId);
    await setTaskCompleted(services, taskId, true);
    await restoreDeletedRecord(services, deletionId);
    await setTaskCompleted(services, taskId, false);

    await saveExerciseEntry(services, entryId, createEntryInput(categoryId, { note: 'Tired' }));

    expect(await loadDoneTitles(services)).toEqual([]);
  });

  it('completes the task that it was started from again when it is restored', async () => {
    const { categoryId } = await addTrainingTask(services, 'Morning');
    const taskId = await addTask(services, 'Evening', { kind: 'training', categoryId });
    const entryId = services.generateId();
    await saveExerciseEntry(services, entryId, createEntryInput(categoryId), taskId);

    await restoreDeletedRecord(services, await deleteExerciseEntry(services, entryId));

    expect(await loadDoneTitles(services)).toEqual(['Evening']);
  });

  it('reopens its task', async () => {
    const { categoryId } = await addTrainingTask(services, 'Strength');

    await deleteExerciseEntry(services, await addEntry(services, categoryId));

    expect(await loadDoneTitles(services)).toEqual([]);
  });

  it('leaves the task to another record of the day', async () => {
    const { categoryId } = await addTrainingTask(services, 'Strength');
    const entryId = await addEntry(services, categoryId);
    await addEntry(services, categoryId);

    await deleteExerciseEntry(services, entryId);

    expect(await loadDoneTitles(services)).toEqual(['Strength']);
  });

  it('leaves a task that the user then checked by hand', async () => {
    const { categoryId, taskId } = await addTrainingTask(services, 'Strength');
    const entryId = await addEntry(services, categoryId);
    await setTaskCompleted(services, taskId, false);
    await setTaskCompleted(services, taskId, true);

    await deleteExerciseEntry(services, entryId);

    expect(await loadDoneTitles(services)).toEqual(['Strength']);
  });
});
