import { createTestServices } from '@/dev/testing/createTestServices';
import { loadTask } from '@/dev/testing/plannerHelpers';
import { addCategory, addEntry, createEntryInput } from '@/dev/testing/trainingFixtures';
import { saveMeditationSession } from '@/repositories/meditation/sessions';
import { restoreDeletedRecord } from '@/repositories/recentlyDeleted/restoreDeletedRecord';
import { addUnsavedRun, createRun } from '@/repositories/runs/__tests__/runFixtures';
import { insertCompletedRun } from '@/repositories/runs/insertCompletedRun';
import { trimRun } from '@/repositories/runs/runTrim';
import { deleteRun } from '@/repositories/runs/runWrites';
import { deleteExerciseEntry, saveExerciseEntry } from '@/repositories/training/entries';
import { createIntervalWorkout } from '@/shared/domain/recording/workout';

import { acceptLinkedTask, reopenLinkedTasks, updateTaskLink } from '../linkedTasks';
import { loadDayPlan } from '../plans';
import { createTask, deleteTask, setTaskCompleted } from '../tasks';

const YESTERDAY = '2027-01-10';
const TODAY = '2027-01-11';
const MEDITATION = { kind: 'meditation' };

let services;
beforeEach(async () => {
  services = await createTestServices();
});

const createRunActivity = (distanceMeters) => ({ kind: 'run', distanceMeters });

async function addTask(title, activity, changes = {}) {
  return (await createTask(services, { title, activity, dueDate: TODAY, ...changes })).id;
}

async function addTrainingTask(name, changes = {}) {
  const categoryId = await addCategory(services, name);
  return { categoryId, taskId: await addTask(name, { kind: 'training', categoryId }, changes) };
}

function meditate(date = TODAY) {
  const input = { dateTime: { date, minuteOfDay: 0 }, minutes: 10, note: null };
  return saveMeditationSession(services, services.generateId(), input);
}

/** Saves a run at 5:00 per kilometre. */
function addRun(meters, start?) {
  const legs = [{ meters, seconds: Math.round(meters * 0.3) }];
  return insertCompletedRun(services, createRun({ legs, start }));
}

async function addRunStartedFrom(taskId, meters) {
  const { id } = await addUnsavedRun(services, {
    legs: [{ meters, seconds: meters * 0.3 }],
    start: '2027-01-09T07:00Z',
  });
  return services.database.write(['runs', 'tasks'], async (transaction) => {
    await transaction.run(`UPDATE Run SET state = 'saved' WHERE id = ?`, [id]);
    return updateTaskLink(services, transaction, { kind: 'run', id, taskId });
  });
}

async function loadDoneTitles(date = TODAY) {
  const { tasks } = await loadDayPlan(services, date);
  return tasks.filter((task) => task.isCompleted).map((task) => task.title);
}

describe('a new record', () => {
  it('completes the task that is linked to its activity', async () => {
    await addTask('Sit', MEDITATION);

    await meditate();

    expect(await loadDoneTitles()).toEqual(['Sit']);
  });

  it('ignores a task with another activity or none', async () => {
    await addTask('Run', createRunActivity(null));
    await addTask('Shop', null);

    expect(await meditate()).toBeNull();
  });

  it('ignores a task that is due on another date', async () => {
    await addTask('Sit', MEDITATION, { dueDate: YESTERDAY });

    expect(await meditate()).toBeNull();
  });

  it('ignores a deleted occurrence', async () => {
    await addTask('Sit', MEDITATION, { repeat: { rule: 'daily' } });
    await deleteTask(services, (await loadTask(services, TODAY)).id);

    expect(await meditate()).toBeNull();
  });

  it('completes one task, in list order', async () => {
    await addTask('Low', MEDITATION, { priority: 'low' });
    await addTask('High', MEDITATION, { priority: 'high' });

    const tasks = [await meditate(), await meditate()];

    expect(tasks.map((task) => task.title)).toEqual(['High', 'Low']);
  });

  it('matches training by category', async () => {
    await addTrainingTask('Strength');
    const { categoryId } = await addTrainingTask('Yoga');

    await addEntry(services, categoryId);

    expect(await loadDoneTitles()).toEqual(['Yoga']);
  });

  it.each([
    [3900, undefined],
    [4980, 'offered'],
    [4989, 'completed'],
  ])('of %i m leaves a 5 km task %s', async (meters, expectedStatus) => {
    await addTask('5 km', createRunActivity(5000));

    expect((await addRun(meters)).linkedTask?.status).toBe(expectedStatus);
  });

  it('prefers the longest distance that the run reaches', async () => {
    await addTask('Any', createRunActivity(null));
    await addTask('5 km', createRunActivity(5000));
    await addTask('10 km', createRunActivity(10_000));

    await addRun(9000);

    expect(await loadDoneTitles()).toEqual(['5 km']);
  });

  it('prefers the longest meditation that the session reaches', async () => {
    await addTask('5 min', { ...MEDITATION, minutes: 5 });
    await addTask('10 min', { ...MEDITATION, minutes: 10 });

    expect((await meditate()).title).toBe('10 min');
  });

  it('prefers the longest time that the run reaches', async () => {
    await addTask('10 min', { ...createRunActivity(null), durationSeconds: 600 });
    await addTask('20 min', { ...createRunActivity(null), durationSeconds: 1200 });

    expect((await addRun(5000)).linkedTask.title).toBe('20 min');
  });

  it.each([
    [{ kind: 'distance', meters: 800 }, 1000, undefined],
    [{ kind: 'distance', meters: 800 }, 4000, 'offered'],
    [{ kind: 'distance', meters: 800 }, 4800, 'completed'],
    [{ kind: 'time', seconds: 120 }, 1000, undefined],
    [{ kind: 'time', seconds: 120 }, 2400, 'completed'],
  ] as const)('for 6 intervals of %j, of %i m, is %s', async (work, meters, expectedStatus) => {
    const workout = createIntervalWorkout(6, work);
    await addTask('Intervals', { ...createRunActivity(null), workout });

    expect((await addRun(meters)).linkedTask?.status).toBe(expectedStatus);
  });

  it('completes an occurrence that no screen has created, after midnight', async () => {
    await addTask('Sit', MEDITATION, { repeat: { rule: 'daily' } });
    services.clock.setTimeZone('Pacific/Auckland');
    services.clock.setTime('2027-01-12T00:10:00+13:00');

    await meditate('2027-01-12');

    expect(await loadDoneTitles('2027-01-12')).toEqual(['Sit']);
  });

  it('creates no occurrence if it is dated far in the future', async () => {
    await addTask('Run', createRunActivity(null), { repeat: { rule: 'daily' } });

    expect((await addRun(1000, '2099-01-01T07:00Z')).linkedTask).toBeNull();
  });
});

describe('a record that was started from a task', () => {
  it('completes that task and not an earlier one in the list', async () => {
    const { categoryId } = await addTrainingTask('Morning');
    const taskId = await addTask('Evening', { kind: 'training', categoryId });

    await saveExerciseEntry(services, services.generateId(), createEntryInput(categoryId), taskId);

    expect(await loadDoneTitles()).toEqual(['Evening']);
  });

  it('completes that task on another day', async () => {
    const taskId = await addTask('Run', createRunActivity(1000));

    await addRunStartedFrom(taskId, 1000);

    expect(await loadDoneTitles()).toEqual(['Run']);
  });

  it('is offered for that task if it falls short', async () => {
    const taskId = await addTask('Run', createRunActivity(1100));

    expect(await addRunStartedFrom(taskId, 1000)).toMatchObject({ id: taskId, status: 'offered' });
  });
});

describe('a near miss', () => {
  it('is offered for a walk', async () => {
    await addTask('Run', createRunActivity(null));

    const { linkedTask } = await insertCompletedRun(services, createRun({ runType: 'walk' }));

    expect(linkedTask.status).toBe('offered');
  });

  it.each([
    [10, 'completed'],
    [12, 'offered'],
    [20, undefined],
  ])('leaves a task of %i minutes %s after 10 minutes', async (minutes, expectedStatus) => {
    await addTask('Sit', { ...MEDITATION, minutes });

    expect((await meditate())?.status).toBe(expectedStatus);
  });

  it.each([YESTERDAY, '2027-01-12'])('is offered for a run task of %s', async (dueDate) => {
    await addTask('Long run', createRunActivity(1000), { dueDate });

    expect((await addRun(1000)).linkedTask).toMatchObject({ status: 'offered', dueDate });
  });

  it('completes the task only once it is accepted', async () => {
    await addTask('Long run', createRunActivity(14_000));
    const { linkedTask } = await addRun(13_700);
    expect(await loadDoneTitles()).toEqual([]);

    await acceptLinkedTask(services, linkedTask);

    expect(await loadDoneTitles()).toEqual(['Long run']);
  });

  it('is rejected once its run is deleted', async () => {
    await addTask('Long run', createRunActivity(1100));
    const { run, linkedTask } = await addRun(1000);
    await deleteRun(services, run.id);

    await expect(acceptLinkedTask(services, linkedTask)).rejects.toThrow('nothing was checked off');
  });

  it('reopens the task when its run is deleted', async () => {
    await addTask('Long run', createRunActivity(1100));
    const { run, linkedTask } = await addRun(1000);
    await acceptLinkedTask(services, linkedTask);

    await deleteRun(services, run.id);

    expect(await loadDoneTitles()).toEqual([]);
  });
});

describe('a changed record', () => {
  it('moves the check from Strength to Yoga', async () => {
    const [strength, yoga] = [await addTrainingTask('Strength'), await addTrainingTask('Yoga')];
    const entryId = await addEntry(services, strength.categoryId);

    await saveExerciseEntry(services, entryId, createEntryInput(yoga.categoryId));

    expect(await loadDoneTitles()).toEqual(['Yoga']);
  });

  it('reopens its task when it moves to another day', async () => {
    const { categoryId } = await addTrainingTask('Strength');
    const entryId = await addEntry(services, categoryId);
    const input = createEntryInput(categoryId, { dateTime: { date: YESTERDAY, minuteOfDay: 0 } });

    expect(await saveExerciseEntry(services, entryId, input)).toMatchObject({ status: 'reopened' });
  });

  it('completes the shorter task after a trim', async () => {
    await addTask('1 km', createRunActivity(1000));
    await addTask('2 km', createRunActivity(2000));
    const { run } = await addRun(2000);

    await trimRun(services, run.id, 330);

    expect(await loadDoneTitles()).toEqual(['1 km']);
  });

  it('does not check a task again after Undo', async () => {
    const { categoryId, taskId } = await addTrainingTask('Strength');
    const entryId = await addEntry(services, categoryId);
    await reopenLinkedTasks(services, [{ id: taskId }]);

    await saveExerciseEntry(services, entryId, createEntryInput(categoryId, { note: 'Tired' }));

    expect(await loadDoneTitles()).toEqual([]);
  });
});

describe('a deleted record', () => {
  it('does not check a task that the user unchecked, when it is restored and edited', async () => {
    const { categoryId, taskId } = await addTrainingTask('Strength');
    const entryId = await addEntry(services, categoryId);
    const deletionId = await deleteExerciseEntry(services, entryId);
    await setTaskCompleted(services, taskId, true);
    await restoreDeletedRecord(services, deletionId);
    await setTaskCompleted(services, taskId, false);

    await saveExerciseEntry(services, entryId, createEntryInput(categoryId, { note: 'Tired' }));

    expect(await loadDoneTitles()).toEqual([]);
  });

  it('completes the task that it was started from again when it is restored', async () => {
    const { categoryId } = await addTrainingTask('Morning');
    const taskId = await addTask('Evening', { kind: 'training', categoryId });
    const entryId = services.generateId();
    await saveExerciseEntry(services, entryId, createEntryInput(categoryId), taskId);

    await restoreDeletedRecord(services, await deleteExerciseEntry(services, entryId));

    expect(await loadDoneTitles()).toEqual(['Evening']);
  });

  it('reopens its task', async () => {
    const { categoryId } = await addTrainingTask('Strength');

    await deleteExerciseEntry(services, await addEntry(services, categoryId));

    expect(await loadDoneTitles()).toEqual([]);
  });

  it('leaves the task to another record of the day', async () => {
    const { categoryId } = await addTrainingTask('Strength');
    const entryId = await addEntry(services, categoryId);
    await addEntry(services, categoryId);

    await deleteExerciseEntry(services, entryId);

    expect(await loadDoneTitles()).toEqual(['Strength']);
  });

  it('leaves a task that the user then checked by hand', async () => {
    const { categoryId, taskId } = await addTrainingTask('Strength');
    const entryId = await addEntry(services, categoryId);
    await setTaskCompleted(services, taskId, false);
    await setTaskCompleted(services, taskId, true);

    await deleteExerciseEntry(services, entryId);

    expect(await loadDoneTitles()).toEqual(['Strength']);
  });
});
