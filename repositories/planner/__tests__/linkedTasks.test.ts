import { createTestServices } from '@/dev/testing/createTestServices';
import { loadTask } from '@/dev/testing/plannerHelpers';
import { saveExerciseCategory } from '@/repositories/training/categories';

import { completeLinkedTask, reopenLinkedTasks } from '../linkedTasks';
import { createTask, deleteTask } from '../tasks';

const TODAY = '2027-01-11';
const MEDITATION = { kind: 'meditation' };

let services;
beforeEach(async () => {
  services = await createTestServices();
});

const createRun = (distanceMeters) => ({ kind: 'run', distanceMeters });

const addTask = (title, activity, changes = {}) =>
  createTask(services, { title, activity, dueDate: TODAY, ...changes });

function saveActivity(activity, date = TODAY) {
  return services.database.write(['tasks'], (transaction) =>
    completeLinkedTask(transaction, { ...activity, date }, services.clock.getTime()),
  );
}

async function addCategory(name) {
  const id = services.generateId();
  await saveExerciseCategory(services, { id, name, color: '#2C6C54' });
  return { kind: 'training', categoryId: id };
}

it('completes the task that is linked to the activity', async () => {
  await addTask('Sit', MEDITATION);

  await saveActivity(MEDITATION);

  expect((await loadTask(services, TODAY)).isCompleted).toBe(true);
});

it('ignores a task with another activity or none', async () => {
  await addTask('Run', createRun(null));
  await addTask('Shop', null);

  expect(await saveActivity(MEDITATION)).toBeNull();
});

it('ignores a task that is due on another date', async () => {
  await addTask('Sit', MEDITATION, { dueDate: '2027-01-10' });

  expect(await saveActivity(MEDITATION)).toBeNull();
});

it('ignores a deleted occurrence', async () => {
  await addTask('Sit', MEDITATION, { repeat: { rule: 'daily' } });
  await deleteTask(services, (await loadTask(services, TODAY)).id);

  expect(await saveActivity(MEDITATION)).toBeNull();
});

it('completes one task per activity, in list order', async () => {
  await addTask('Low', MEDITATION, { priority: 'low' });
  await addTask('High', MEDITATION, { priority: 'high' });

  const tasks = [await saveActivity(MEDITATION), await saveActivity(MEDITATION)];

  expect(tasks.map((task) => task.title)).toEqual(['High', 'Low']);
});

it('matches training by category', async () => {
  const [strength, yoga] = [await addCategory('Strength'), await addCategory('Yoga')];
  await addTask('Lift', strength);
  await addTask('Flow', yoga);

  expect((await saveActivity(yoga)).title).toBe('Flow');
});

it.each([
  [4994, undefined],
  [4995, '5 km'],
])('with a run of %i m and a 5 km task, completes %p', async (distanceMeters, expected) => {
  await addTask('5 km', createRun(5000));

  expect((await saveActivity(createRun(distanceMeters)))?.title).toBe(expected);
});

it('prefers the longest distance that the run meets', async () => {
  await addTask('Any', createRun(null));
  await addTask('5 km', createRun(5000));
  await addTask('10 km', createRun(10_000));

  expect((await saveActivity(createRun(6000))).title).toBe('5 km');
});

it('completes an occurrence that no screen has created, after midnight', async () => {
  await addTask('Sit', MEDITATION, { repeat: { rule: 'daily' } });
  services.clock.setTimeZone('Pacific/Auckland');
  services.clock.setTime('2027-01-12T00:10:00+13:00');

  await saveActivity(MEDITATION, '2027-01-12');

  expect((await loadTask(services, '2027-01-12')).isCompleted).toBe(true);
});

it('creates no occurrence for an activity dated far in the future', async () => {
  await addTask('Run', createRun(null), { repeat: { rule: 'daily' } });

  expect(await saveActivity(createRun(5000), '2099-01-01')).toBeNull();
});

it('reopens a task on undo', async () => {
  await addTask('Sit', MEDITATION);

  await reopenLinkedTasks(services, [await saveActivity(MEDITATION)]);

  expect((await loadTask(services, TODAY)).isCompleted).toBe(false);
});
