import { createTestServices } from '@/dev/testing/createTestServices';
import { loadTask } from '@/dev/testing/plannerHelpers';
import { addEntry, createEntryInput } from '@/dev/testing/trainingFixtures';
import { saveMeditationSession } from '@/repositories/meditation/sessions';
import { addUnsavedRun, createRun } from '@/repositories/runs/__tests__/runFixtures';
import { insertCompletedRun } from '@/repositories/runs/insertCompletedRun';
import { deleteRun } from '@/repositories/runs/runWrites';
import { saveExerciseEntry } from '@/repositories/training/entries';
import { createIntervalWorkout } from '@/shared/domain/recording/workout';

import { acceptLinkedTask, updateTaskLink } from '../linkedTasks';
import { deleteTask } from '../tasks';
import {
  addRun,
  addTask,
  addTrainingTask,
  createRunActivity,
  loadDoneTitles,
  TODAY,
  YESTERDAY,
} from './linkedTaskSupport';

const MEDITATION = { kind: 'meditation' };

let services;
beforeEach(async () => {
  services = await createTestServices();
});

function addMeditationSession(date = TODAY) {
  const input = { dateTime: { date, minuteOfDay: 0 }, minutes: 10, note: null };
  return saveMeditationSession(services, services.generateId(), input);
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

describe('a new record', () => {
  it('completes the task that is linked to its activity', async () => {
    await addTask(services, 'Sit', MEDITATION);

    await addMeditationSession();

    expect(await loadDoneTitles(services)).toEqual(['Sit']);
  });

  it('ignores a task with another activity or none', async () => {
    await addTask(services, 'Run', createRunActivity(null));
    await addTask(services, 'Shop', null);

    expect(await addMeditationSession()).toBeNull();
  });

  it('ignores a task that is due on another date', async () => {
    await addTask(services, 'Sit', MEDITATION, { dueDate: YESTERDAY });

    expect(await addMeditationSession()).toBeNull();
  });

  it('ignores a deleted occurrence', async () => {
    await addTask(services, 'Sit', MEDITATION, { repeat: { rule: 'daily' } });
    await deleteTask(services, (await loadTask(services, TODAY)).id);

    expect(await addMeditationSession()).toBeNull();
  });

  it('completes one task, in list order', async () => {
    await addTask(services, 'Low', MEDITATION, { priority: 'low' });
    await addTask(services, 'High', MEDITATION, { priority: 'high' });

    const tasks = [await addMeditationSession(), await addMeditationSession()];

    expect(tasks.map((task) => task.title)).toEqual(['High', 'Low']);
  });

  it('matches training by category', async () => {
    await addTrainingTask(services, 'Strength');
    const { categoryId } = await addTrainingTask(services, 'Yoga');

    await addEntry(services, categoryId);

    expect(await loadDoneTitles(services)).toEqual(['Yoga']);
  });

  it.each([
    [3900, undefined],
    [4980, 'offered'],
    [4989, 'completed'],
  ])('of %i m leaves a 5 km task %s', async (meters, expectedStatus) => {
    await addTask(services, '5 km', createRunActivity(5000));

    expect((await addRun(services, meters)).linkedTask?.status).toBe(expectedStatus);
  });

  it('prefers the longest distance that the run reaches', async () => {
    await addTask(services, 'Any', createRunActivity(null));
    await addTask(services, '5 km', createRunActivity(5000));
    await addTask(services, '10 km', createRunActivity(10_000));

    await addRun(services, 9000);

    expect(await loadDoneTitles(services)).toEqual(['5 km']);
  });

  it('prefers the longest meditation that the session reaches', async () => {
    await addTask(services, '5 min', { ...MEDITATION, minutes: 5 });
    await addTask(services, '10 min', { ...MEDITATION, minutes: 10 });

    expect((await addMeditationSession()).title).toBe('10 min');
  });

  it('prefers the longest time that the run reaches', async () => {
    await addTask(services, '10 min', { ...createRunActivity(null), durationSeconds: 600 });
    await addTask(services, '20 min', { ...createRunActivity(null), durationSeconds: 1200 });

    expect((await addRun(services, 5000)).linkedTask.title).toBe('20 min');
  });

  it.each([
    [{ kind: 'distance', meters: 800 }, 1000, undefined],
    [{ kind: 'distance', meters: 800 }, 4000, 'offered'],
    [{ kind: 'distance', meters: 800 }, 4800, 'completed'],
    [{ kind: 'time', seconds: 120 }, 1000, undefined],
    [{ kind: 'time', seconds: 120 }, 2400, 'completed'],
  ] as const)('for 6 intervals of %j, of %i m, is %s', async (work, meters, expectedStatus) => {
    const workout = createIntervalWorkout(6, work);
    await addTask(services, 'Intervals', { ...createRunActivity(null), workout });

    expect((await addRun(services, meters)).linkedTask?.status).toBe(expectedStatus);
  });

  it('completes an occurrence that no screen has created, after midnight', async () => {
    await addTask(services, 'Sit', MEDITATION, { repeat: { rule: 'daily' } });
    services.clock.setTimeZone('Pacific/Auckland');
    services.clock.setTime('2027-01-12T00:10:00+13:00');

    await addMeditationSession('2027-01-12');

    expect(await loadDoneTitles(services, '2027-01-12')).toEqual(['Sit']);
  });

  it('creates no occurrence if it is dated far in the future', async () => {
    await addTask(services, 'Run', createRunActivity(null), { repeat: { rule: 'daily' } });

    expect((await addRun(services, 1000, '2099-01-01T07:00Z')).linkedTask).toBeNull();
  });
});

describe('a record that was started from a task', () => {
  it('completes that task and not an earlier one in the list', async () => {
    const { categoryId } = await addTrainingTask(services, 'Morning');
    const taskId = await addTask(services, 'Evening', { kind: 'training', categoryId });

    await saveExerciseEntry(services, services.generateId(), createEntryInput(categoryId), taskId);

    expect(await loadDoneTitles(services)).toEqual(['Evening']);
  });

  it('completes that task on another day', async () => {
    const taskId = await addTask(services, 'Run', createRunActivity(1000));

    await addRunStartedFrom(taskId, 1000);

    expect(await loadDoneTitles(services)).toEqual(['Run']);
  });

  it('is offered for that task if it falls short', async () => {
    const taskId = await addTask(services, 'Run', createRunActivity(1100));

    expect(await addRunStartedFrom(taskId, 1000)).toMatchObject({ id: taskId, status: 'offered' });
  });
});

describe('a near miss', () => {
  it('is offered for a walk', async () => {
    await addTask(services, 'Run', createRunActivity(null));

    const { linkedTask } = await insertCompletedRun(services, createRun({ runType: 'walk' }));

    expect(linkedTask.status).toBe('offered');
  });

  it.each([
    [10, 'completed'],
    [12, 'offered'],
    [20, undefined],
  ])('leaves a task of %i minutes %s after 10 minutes', async (minutes, expectedStatus) => {
    await addTask(services, 'Sit', { ...MEDITATION, minutes });

    expect((await addMeditationSession())?.status).toBe(expectedStatus);
  });

  it.each([YESTERDAY, '2027-01-12'])('is offered for a run task of %s', async (dueDate) => {
    await addTask(services, 'Long run', createRunActivity(1000), { dueDate });

    expect((await addRun(services, 1000)).linkedTask).toMatchObject({ status: 'offered', dueDate });
  });

  it('completes the task only once it is accepted', async () => {
    await addTask(services, 'Long run', createRunActivity(14_000));
    const { linkedTask } = await addRun(services, 13_700);
    expect(await loadDoneTitles(services)).toEqual([]);

    await acceptLinkedTask(services, linkedTask);

    expect(await loadDoneTitles(services)).toEqual(['Long run']);
  });

  it('is rejected once its run is deleted', async () => {
    await addTask(services, 'Long run', createRunActivity(1100));
    const { run, linkedTask } = await addRun(services, 1000);
    await deleteRun(services, run.id);

    await expect(acceptLinkedTask(services, linkedTask)).rejects.toThrow('nothing was checked off');
  });

  it('reopens the task when its run is deleted', async () => {
    await addTask(services, 'Long run', createRunActivity(1100));
    const { run, linkedTask } = await addRun(services, 1000);
    await acceptLinkedTask(services, linkedTask);

    await deleteRun(services, run.id);

    expect(await loadDoneTitles(services)).toEqual([]);
  });
});
